const OPTIONAL_FIELDS = {
  fee: 0,
  status: 'succeeded',
  failureReason: null,
  counterpartyDetail: null,
  category: null,
  note: null,
  pointId: null,
  orderId: null,
  authMethod: null,
  clientRequestId: null,
};

/** A journal entry has at most one transaction per `direction`, `in` or `out`. */
export function getTransactionId(reference, direction) {
  return `${reference}-${direction}`;
}

/**
 * Returns the fields that statements sum: what the transaction has added to and taken from the
 * balance. Pending money has left the wallet, or has not yet arrived.
 */
function calculateMovement({ direction, status, amount, fee }) {
  return {
    moneyIn: direction === 'in' && status === 'succeeded' ? amount - fee : 0,
    moneyOut: direction === 'out' && status !== 'failed' ? amount + fee : 0,
  };
}

/**
 * Writes one wallet's view of a journal entry, and returns it. `fields` holds `reference` (the
 * entry's id), `direction`, `ownerId`, `walletId`, `walletKind`, `type`, `amount` and
 * `counterparty`, and any of OPTIONAL_FIELDS.
 */
export function recordTransaction(context, transaction, fields) {
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  const base = { ...OPTIONAL_FIELDS, ...Object.fromEntries(definedFields) };
  const record = { ...base, ...calculateMovement(base), createdAt: context.clock.now() };
  const id = getTransactionId(record.reference, record.direction);
  transaction.create(`transactions/${id}`, record);
  return { ...record, id };
}

/** Changes the status of `record`, a transaction as read or recorded, and returns the new record. */
export function updateTransactionStatus(transaction, record, status, failureReason = null) {
  const changes = { status, failureReason, ...calculateMovement({ ...record, status }) };
  transaction.update(`transactions/${record.id}`, changes);
  return { ...record, ...changes };
}
