/** Groups a transaction's reference in fours, for reading aloud. */
export function formatReference(reference) {
  return reference.match(/.{1,4}/g).join(' ');
}
