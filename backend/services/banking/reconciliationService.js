import {
  bankBookingsQuery,
  bankTransfersByStatusQuery,
  unclaimedFundsQuery,
} from '@tich/domain/queries/banking';

const READ_BATCH_SIZE = 300;

/** Sums movements of the settlement account by the bank's reference. Money in is positive. */
function createTotals() {
  const amountByReference = new Map();
  return {
    amountByReference,
    lineCount: 0,
    getAmount: (reference) => amountByReference.get(reference) ?? 0,
    addLine(reference, amount) {
      amountByReference.set(reference, this.getAmount(reference) + amount);
      this.lineCount += 1;
    },
  };
}

async function listDocuments(reader, definition, values, selectFields) {
  const items = [];
  for await (const item of reader.iterate(definition, values)) items.push(selectFields(item));
  return items;
}

async function sumStatement({ bank }, dayKey) {
  const totals = createTotals();
  let page;
  do {
    page = await bank.getStatement(dayKey, page?.entries.at(-1).entryId);
    for (const { reference, amount } of page.entries) totals.addLine(reference, amount);
  } while (page.hasMore);
  return totals;
}

async function sumLedger({ store }, dayKey) {
  const totals = createTotals();
  const bookings = await listDocuments(store, bankBookingsQuery, { dayKey }, (booking) => ({
    entryPath: `journalEntries/${booking.id}`,
    reference: booking.bankReference,
  }));
  for (let offset = 0; offset < bookings.length; offset += READ_BATCH_SIZE) {
    const batch = bookings.slice(offset, offset + READ_BATCH_SIZE);
    const entries = await store.getAll(batch.map(({ entryPath }) => entryPath));
    for (const [index, entry] of entries.entries()) {
      const line = entry?.lines.find(({ account }) => account === 'bankClearing');
      if (line) totals.addLine(batch[index].reference, -line.amount);
    }
  }
  return totals;
}

/** Returns null for a movement that was reversed before it was posted: its two lines cancel. */
async function describeDifference(store, reference, { statement, ledger }) {
  const records = await store.getAll([`bankTransfers/${reference}`, `bankCredits/${reference}`]);
  const record = records.find(Boolean);
  if (record?.status === 'reversed' && !record.isPosted) return null;

  let kind = 'amountMismatch';
  if (!ledger.amountByReference.has(reference)) kind = 'missingInLedger';
  if (!statement.amountByReference.has(reference)) kind = 'missingAtBank';
  return {
    reference,
    kind,
    bankAmount: statement.getAmount(reference),
    ledgerAmount: ledger.getAmount(reference),
    status: record?.status ?? 'unknown',
  };
}

/**
 * Compares the bank's statement of the day `dayKey` with the journal, and changes nothing. It also
 * lists the money that waits for the bank or for the operator, whatever its day.
 */
export async function reconcileDay(context, dayKey) {
  const { store } = context;
  const [statement, ledger, pendingTransfers, unclaimedFunds] = await Promise.all([
    sumStatement(context, dayKey),
    sumLedger(context, dayKey),
    listDocuments(store, bankTransfersByStatusQuery, { status: 'pending' }, (transfer) => {
      const { id, kind, amount, createdAt } = transfer;
      return { reference: id, kind, amount, createdAt };
    }),
    listDocuments(store, unclaimedFundsQuery, {}, ({ id, ...fields }) => ({
      reference: id,
      ...fields,
    })),
  ]);

  const differences = [];
  const references = [statement, ledger].flatMap((totals) => [...totals.amountByReference.keys()]);
  for (const reference of new Set(references)) {
    if (statement.getAmount(reference) === ledger.getAmount(reference)) continue;
    const difference = await describeDifference(store, reference, { statement, ledger });
    if (difference) differences.push(difference);
  }
  return {
    dayKey,
    statementLineCount: statement.lineCount,
    ledgerLineCount: ledger.lineCount,
    differences,
    pendingTransfers,
    unclaimedFunds,
  };
}
