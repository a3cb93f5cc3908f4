import { AppError } from '@tich/domain/errors';
import { MINUTE_MS, addDuration } from '@tich/domain/time';
import { captureRefusal } from '../../utils/captureRefusal.js';
import { createId } from '../../utils/ids.js';
import { getCardPath } from '../card/cardDirectory.js';
import { executePayment } from '../paymentService.js';
import { refuseRequest } from '../requestService.js';
import { recordMerchantApproval } from './merchantApprovalService.js';
import { getOrderPath, getPaymentRequestPath, withdrawPaymentRequest } from './orderRecords.js';

const PAYMENT_REQUEST_LIFETIME_MS = 3 * MINUTE_MS;

/**
 * Asks the holder of `card` to approve `order`, in place of any earlier request for it. Only the
 * holder reads the request; the merchant follows it in `order.paymentRequest`.
 */
export function openPaymentRequest({ clock }, transaction, { order, point, card, reason }) {
  const id = createId();
  const expiresAt = new Date(
    Math.min(addDuration(clock.now(), PAYMENT_REQUEST_LIFETIME_MS), order.expiresAt),
  );
  withdrawPaymentRequest(transaction, order);
  transaction.create(getPaymentRequestPath(id), {
    holderId: card.ownerId,
    cardId: card.id,
    cardLast4: card.last4,
    walletId: card.linkedAccount,
    merchantId: order.ownerId,
    orderId: order.id,
    point: { name: point.name, address: point.address, category: point.category },
    lines: order.lines,
    amount: order.total,
    expiresAt,
    deleteAt: expiresAt,
  });
  transaction.update(order.path, {
    paymentRequest: { id, status: 'pending', reason, cardLast4: card.last4, expiresAt },
  });
}

async function findHeldRequest({ user, clock }, transaction, paymentRequestId) {
  const paymentRequest = await transaction.get(getPaymentRequestPath(paymentRequestId));
  const isOpen = paymentRequest?.holderId === user.id && paymentRequest.expiresAt > clock.now();
  return isOpen ? paymentRequest : null;
}

function markDeclined(transaction, paymentRequest) {
  transaction.delete(paymentRequest.path);
  transaction.update(getOrderPath(paymentRequest.orderId), { 'paymentRequest.status': 'declined' });
}

export function declinePaymentRequest(context, { paymentRequestId }) {
  return context.store.runTransaction(async (transaction) => {
    const paymentRequest = await findHeldRequest(context, transaction, paymentRequestId);
    if (paymentRequest) markDeclined(transaction, paymentRequest);
  });
}

/** Pays the request's order from the card's wallet. The merchant sees a refusal only as "declined". */
export async function approvePaymentRequest(context, transaction, request) {
  const { paymentRequestId, total } = request.params;
  const paymentRequest = await findHeldRequest(context, transaction, paymentRequestId);
  if (!paymentRequest) {
    throw new AppError(
      'paymentRequestClosed',
      `paymentRequestId must name an open request to user ${context.user.id}`,
    );
  }
  const { cardId, walletId, orderId, amount, holderId, merchantId, point } = paymentRequest;
  const card = await transaction.get(getCardPath(cardId));
  const payment = {
    ...request,
    identity: { userId: holderId, card },
    params: { walletId, target: { type: 'order', orderId }, amount, total },
  };
  const { value, error } = await captureRefusal(() =>
    transaction.runWithSavepoint(() => executePayment(context, transaction, payment)),
  );
  const answer = error ? refuseRequest(error) : value;

  if (answer.refusal) {
    markDeclined(transaction, paymentRequest);
  } else {
    recordMerchantApproval(context, transaction, { card, merchantId, point });
  }
  return answer;
}
