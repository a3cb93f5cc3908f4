import { AppError } from '@tich/domain/errors';
import { closeOrder, getOrderPath, requireOpenOrder } from '../merchant/orderRecords.js';
import { getTransactionId } from '../transactionRecords.js';
import { settleInternally } from './internalSettlement.js';
import { pointRoute } from './pointRoute.js';

async function markPaid(context, transaction, { payee, reference }) {
  closeOrder(transaction, await transaction.get(getOrderPath(payee.orderId)), 'paid', {
    paidAt: context.clock.now(),
    transactionId: getTransactionId(reference, 'in'),
  });
}

// A payment reads and writes its order in one transaction, so of two racing payers one is refused.
export const orderRoute = {
  getReadPaths: ({ id }) => [getOrderPath(id)],

  async resolve(context, reader, { id }) {
    const order = await reader.get(getOrderPath(id));
    if (!order) throw new AppError('payeeNotFound', 'target must name an existing order');
    requireOpenOrder(context, order);
    return {
      ...(await pointRoute.resolve(context, reader, { id: order.pointId })),
      kind: 'order',
      orderId: id,
      fixedAmount: order.total,
      lines: order.lines,
    };
  },

  async settle(context, transaction, payment) {
    const record = await settleInternally(context, transaction, payment);
    await markPaid(context, transaction, { payee: payment.payee, reference: record.reference });
    return record;
  },

  /** An incoming bank transfer credits the merchant itself, and then calls this. */
  markPaid,
};
