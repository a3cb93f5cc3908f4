import { overdueOrdersQuery } from '@tich/domain/queries/merchant';
import { defineJob } from '../middleware/endpoint.js';
import { closeOrder } from '../services/merchant/orderRecords.js';

const BATCH_SIZE = 200;

/** Expires one batch of overdue orders, and returns the batch's size. */
async function expireBatch({ store, clock }) {
  const values = { status: 'open', now: clock.now() };
  const candidates = await store.query(overdueOrdersQuery, values, { limit: BATCH_SIZE });
  await store.runTransaction(async (transaction) => {
    // A payment that began in time may have committed since the query.
    const orders = await transaction.getAll(candidates.map(({ path }) => path));
    for (const order of orders) {
      if (order?.status === 'open') closeOrder(transaction, order, 'expired');
    }
  });
  return candidates.length;
}

export const expireOrdersJob = defineJob({
  schedule: 'every 1 minutes',
  async handle(context) {
    let orderCount;
    do {
      orderCount = await expireBatch(context);
    } while (orderCount === BATCH_SIZE);
  },
});
