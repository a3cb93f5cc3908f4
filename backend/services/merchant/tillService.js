import { createTillScope } from '@tich/domain/card/tapScopes';
import { AppError } from '@tich/domain/errors';
import { listTapTemplates } from '../biometric/templateDirectory.js';
import { getCardByPrintedCode } from '../card/cardDirectory.js';
import { inspectTap, verifyTap } from '../card/tapService.js';
import { executePayment } from '../paymentService.js';
import { enforceRateLimit } from '../rateLimitService.js';
import { acceptRequest } from '../requestService.js';
import { isMerchantApproved } from './merchantApprovalService.js';
import { getOwnedOrder, requireOpenOrder } from './orderRecords.js';
import { getOwnedPoint, requireActivePoint } from './paymentPointService.js';
import { openPaymentRequest } from './paymentRequestService.js';

function requireCardWallet(card) {
  if (!card.linkedAccount)
    throw new AppError('cardHasNoWallet', 'card.linkedAccount must name a wallet');
  return card;
}

/** Returns the `card`, and the `reason` why its holder must approve, or null if a match will do. */
async function identifyCard(context, { orderId, tap, payload }) {
  const { store } = context;
  if (!tap) return { card: await getCardByPrintedCode(store, payload), reason: 'printedCode' };
  const { card } = await inspectTap(context, store, tap, createTillScope(orderId));
  const [templates, isApproved] = await Promise.all([
    listTapTemplates(store, card),
    isMerchantApproved(context, store, card),
  ]);
  if (templates.length === 0) return { card, reason: 'noTemplate' };
  return { card, reason: isApproved ? null : 'firstPayment' };
}

/**
 * Begins the card payment of an order from a `tap` or a printed code's `payload`. `nextStep` is
 * `match` if `chargeCard` can follow on the same tap, or `approval` once the holder has been asked.
 */
export async function startCardPayment(context, input) {
  const { orderId, tap } = input;
  const { card, reason } = await identifyCard(context, input);
  requireCardWallet(card);
  if (!reason) return { nextStep: 'match' };

  // Counted per merchant, so that one who has photographed the card cannot lock the others out.
  await enforceRateLimit(context, 'paymentRequestPerCard', `${card.id}_${context.user.id}`);
  await context.store.runTransaction(async (transaction) => {
    if (tap) await verifyTap(context, transaction, tap, createTillScope(orderId));
    const order = requireOpenOrder(context, await getOwnedOrder(context, transaction, orderId));
    const point = requireActivePoint(await getOwnedPoint(context, transaction, order.pointId));
    openPaymentRequest(context, transaction, { order, point, card, reason });
  });
  return { nextStep: 'approval' };
}

/** Pays the merchant's order from the wallet of the card that the request's proof identifies. */
export async function chargeCard(context, transaction, request) {
  const { orderId, total } = request.params;
  const card = requireCardWallet(request.identity.card);
  const [order, isApproved, holder] = await Promise.all([
    getOwnedOrder(context, transaction, orderId),
    isMerchantApproved(context, transaction, card),
    transaction.get(`users/${card.ownerId}`),
  ]);
  if (!isApproved) {
    throw new AppError(
      'approvalRequired',
      `the card's holder must have approved user ${context.user.id}`,
    );
  }
  const params = {
    walletId: card.linkedAccount,
    target: { type: 'order', orderId },
    amount: order.total,
    total,
  };
  const answer = await executePayment(context, transaction, { ...request, params }, holder);
  // The payment's own result holds the payer's wallet and balance, which the merchant must not see.
  return answer.refusal ? answer : acceptRequest();
}
