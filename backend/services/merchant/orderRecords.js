import { AppError } from '@tich/domain/errors';
import { getOrderStatus } from '@tich/domain/orders';

const ERROR_CODE_BY_STATUS = {
  paid: 'orderPaid',
  expired: 'orderExpired',
  cancelled: 'orderCancelled',
  reversed: 'orderReversed',
};

export const getOrderPath = (orderId) => `orders/${orderId}`;

export const getPaymentRequestPath = (paymentRequestId) => `paymentRequests/${paymentRequestId}`;

export function requireOpenOrder({ clock }, order) {
  const status = getOrderStatus(order, clock.now());
  if (status !== 'open') {
    throw new AppError(
      ERROR_CODE_BY_STATUS[status],
      `order.status must be open, received ${status}`,
    );
  }
  return order;
}

export async function getOwnedOrder({ user }, reader, orderId) {
  const order = await reader.get(getOrderPath(orderId));
  if (order?.ownerId !== user.id) {
    throw new AppError('permissionDenied', `orderId must name an order of user ${user.id}`);
  }
  return order;
}

/** Removes the request, if any, that a card holder has been asked to approve for `order`. */
export function withdrawPaymentRequest(transaction, order) {
  if (order.paymentRequest) transaction.delete(getPaymentRequestPath(order.paymentRequest.id));
}

/** Stores the final `status`, and other `fields`, of an order that `transaction` has read. */
export function closeOrder(transaction, order, status, fields = {}) {
  withdrawPaymentRequest(transaction, order);
  transaction.update(order.path, { ...fields, status, paymentRequest: null });
}

/** Records that the bank took back the transfer that paid the order, unless its owner is deleted. */
export async function markOrderReversed({ clock }, transaction, orderId) {
  const order = await transaction.get(getOrderPath(orderId));
  if (order) transaction.update(order.path, { reversedAt: clock.now() });
}
