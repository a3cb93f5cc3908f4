import { getSpentToday } from '@tich/domain/card/limits';
import { AppError } from '@tich/domain/errors';
import { getDayKey } from '@tich/domain/time';
import { acceptRequest } from '../requestService.js';
import { getOwnedCard } from './cardDirectory.js';

/** Counts `total` against the limits of `card`, or refuses it. `transaction` has read `wallet`. */
export function consumeCardLimit(context, transaction, { card, wallet, total }) {
  if (wallet.cardId !== card.id) {
    throw new AppError(
      'cardWalletMismatch',
      'walletId must name the wallet of the card in authProof',
    );
  }
  const now = context.clock.now();
  const { perPayment, perDay } = wallet.cardLimits;
  const amount = getSpentToday(wallet, now) + total;
  // A merchant may see these refusals, so they carry no details.
  if (total > perPayment) {
    throw new AppError(
      'cardPaymentLimitExceeded',
      `total must be within cardLimits.perPayment, received ${total}`,
    );
  }
  if (amount > perDay) {
    throw new AppError(
      'cardDailyLimitExceeded',
      `total must be within the rest of cardLimits.perDay, received ${total}`,
    );
  }
  transaction.update(wallet.path, { cardSpending: { dayKey: getDayKey(now), amount } });
}

/** Undoes `consumeCardLimit` for `payment`, a transaction that the bank has refused or reversed. */
export async function releaseCardLimit(transaction, payment) {
  if (payment.authMethod !== 'cardBiometric') return;
  const wallet = await transaction.get(`wallets/${payment.walletId}`);
  const spentAmount = wallet ? getSpentToday(wallet, payment.createdAt) : 0;
  if (spentAmount === 0) return;
  transaction.update(wallet.path, {
    'cardSpending.amount': Math.max(0, spentAmount - payment.amount - payment.fee),
  });
}

export async function setCardLimits(context, transaction, { params }) {
  const card = await getOwnedCard(context, transaction, params.cardId);
  transaction.update(`wallets/${card.linkedAccount}`, { cardLimits: params.limits });
  return acceptRequest();
}
