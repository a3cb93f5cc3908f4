import { addDuration, DAY_MS } from '@tich/domain/time';
import { recordTransaction } from '../../backend/services/transactionRecords.js';
import { createReference } from '../../backend/utils/ids.js';

const BATCH_SIZE = 500;

/**
 * Writes `count` payments of 1,000 plus a fee of 1 into `user`'s statement, without ledger entries.
 * The payee "Shop 0" is paid at `latestAt`, and each next one `intervalMs` earlier.
 */
export async function insertTransactions(
  { store },
  user,
  { count, latestAt = Date.now(), intervalMs = 0, fields },
) {
  const insertTransaction = (writer, index) => {
    const clock = { now: () => addDuration(latestAt, -index * intervalMs) };
    recordTransaction({ clock }, writer, {
      reference: createReference(),
      direction: 'out',
      ownerId: user.uid,
      walletId: user.walletId,
      walletKind: 'phone',
      type: 'payment',
      amount: 1_000,
      fee: 1,
      counterparty: `Shop ${index}`,
      ...fields,
    });
  };
  for (let startIndex = 0; startIndex < count; startIndex += BATCH_SIZE) {
    await store.writeBatch((writer) => {
      const endIndex = Math.min(startIndex + BATCH_SIZE, count);
      for (let index = startIndex; index < endIndex; index++) insertTransaction(writer, index);
    });
  }
}

/**
 * Returns a `payer` who received 200,000 from `friend` 40 days ago. Today the payer received
 * 500,000 more, sent 100,000 back with `note`, and paid `merchant` for an order of 30,000.
 */
export async function createStatementHistory(backend, { note = 'Tiền ăn trưa' } = {}) {
  const payer = await backend.createUser();
  const friend = await backend.createUser({ fullName: 'Lê Minh Châu', balance: 1_000_000 });
  const merchant = await backend.createMerchant();
  const sendMoney = (sender, { walletId }, fields) =>
    sender.pay({ walletId: sender.walletId, target: { type: 'wallet', walletId }, ...fields });

  await backend.clock.runAt(addDuration(backend.clock.now(), -40 * DAY_MS), () =>
    sendMoney(friend, payer, { amount: 200_000 }),
  );
  await sendMoney(friend, payer, { amount: 500_000 });
  await sendMoney(payer, friend, { amount: 100_000, note });
  const order = await merchant.call('createOrder', {
    pointId: merchant.point.id,
    lines: [{ product: 'Cà phê đen', qty: 2, unitPrice: 15_000 }],
  });
  await payer.pay({ walletId: payer.walletId, target: { type: 'code', payload: order.qrPayload } });
  return { payer, friend, merchant };
}
