import { MINUTE_MS } from './time.js';

export const ORDER_LIFETIME_MS = 15 * MINUTE_MS;

export function calculateOrderTotal(lines) {
  return lines.reduce((total, { qty, unitPrice }) => total + qty * unitPrice, 0);
}

/** Returns the status at `now`. An order expires on time, whether or not the job has stored that. */
export function getOrderStatus(order, now) {
  if (order.reversedAt) return 'reversed';
  return order.status === 'open' && order.expiresAt <= now ? 'expired' : order.status;
}

export function formatOrderNumber(orderNumber) {
  return String(orderNumber).padStart(4, '0');
}
