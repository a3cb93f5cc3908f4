/** A transaction that the bank took back is stored as `succeeded`, and must not pass for one. */
export function getDisplayStatus({ status, reversedAt }) {
  return reversedAt ? 'reversed' : status;
}
