import { ORDER_LIFETIME_MS, calculateOrderTotal } from '@tich/domain/orders';
import { chooseShard } from '@tich/domain/shards';
import { addDuration } from '@tich/domain/time';
import { createVirtualAccountCode, createVirtualAccountNumber } from '../virtualAccounts.js';
import { closeOrder, getOrderPath, getOwnedOrder, requireOpenOrder } from './orderRecords.js';
import { getOwnedPoint, getTillPath, requireActivePoint } from './paymentPointService.js';

const MAX_ORDER_NUMBER = 9_999;
const MAX_RECENT_PRODUCT_COUNT = 20;

/** Returns the products of `lines`, then the earlier ones, each once and at its latest price. */
function mergeRecentProducts(lines, recentProducts) {
  return [...lines, ...recentProducts]
    .filter(
      ({ product }, index, all) => all.findIndex((other) => other.product === product) === index,
    )
    .slice(0, MAX_RECENT_PRODUCT_COUNT)
    .map(({ product, unitPrice }) => ({ product, unitPrice }));
}

export function createOrder(context, { pointId, lines, amount }) {
  const total = amount ?? calculateOrderTotal(lines);
  return context.store.runTransaction(async (transaction) => {
    const point = requireActivePoint(await getOwnedPoint(context, transaction, pointId));
    const { lastOrderNumber } = await transaction.compareAndSet(getTillPath(pointId), (till) => ({
      lastOrderNumber: ((till?.lastOrderNumber ?? 0) % MAX_ORDER_NUMBER) + 1,
      recentProducts: mergeRecentProducts(lines ?? [], till?.recentProducts ?? []),
    }));
    const id = createVirtualAccountNumber(context, 'order');
    const createdAt = context.clock.now();
    const order = {
      ownerId: point.ownerId,
      pointId,
      pointName: point.name,
      number: lastOrderNumber,
      lines: lines ?? [],
      total,
      qrPayload: createVirtualAccountCode(context, id, { amount: total }),
      status: 'open',
      paymentRequest: null,
      createdAt,
      expiresAt: addDuration(createdAt, ORDER_LIFETIME_MS),
    };
    transaction.create(getOrderPath(id), { ...order, shard: chooseShard() });
    return { ...order, id };
  });
}

export function cancelOrder(context, { orderId }) {
  return context.store.runTransaction(async (transaction) => {
    const order = await getOwnedOrder(context, transaction, orderId);
    if (order.status === 'cancelled') return;
    closeOrder(transaction, requireOpenOrder(context, order), 'cancelled');
  });
}
