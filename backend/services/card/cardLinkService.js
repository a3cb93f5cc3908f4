import { DEFAULT_CARD_LIMITS, MAX_CARDS_PER_USER } from '@tich/domain/card/limits';
import { LINK_SCOPE } from '@tich/domain/card/tapScopes';
import { AppError } from '@tich/domain/errors';
import { walletTransactionsByStatusQuery } from '@tich/domain/queries/card';
import { createReference } from '../../utils/ids.js';
import { getBiometricStore } from '../biometric/templateDirectory.js';
import { settleInternally } from '../payees/internalSettlement.js';
import { acceptRequest } from '../requestService.js';
import {
  closeWallet,
  findWalletOfKind,
  listWallets,
  openWallet,
  requireActiveWallet,
} from '../walletService.js';
import { describeCard, getOwnedCard } from './cardDirectory.js';
import { releaseCard } from './cardRelease.js';
import { verifyTap } from './tapService.js';

async function openCardWallet(context, transaction) {
  const ownerId = context.user.id;
  const wallets = await listWallets(transaction, ownerId);
  if (wallets.filter(({ kind }) => kind === 'card').length >= MAX_CARDS_PER_USER) {
    throw new AppError('tooManyCards', `a user may link at most ${MAX_CARDS_PER_USER} cards`, {
      maxCount: MAX_CARDS_PER_USER,
    });
  }
  const { id } = openWallet(context, transaction, { ownerId, kind: 'card' });
  transaction.update(`wallets/${id}`, { cardLimits: DEFAULT_CARD_LIMITS, cardSpending: null });
  return id;
}

async function takeOverCardWallet(context, transaction, replacedCardId) {
  const replacedCard = await getOwnedCard(context, transaction, replacedCardId);
  await releaseCard(transaction, replacedCard, { isLost: true });
  return replacedCard.linkedAccount;
}

/** Links the tapped card to a new card wallet, or to the wallet of the card that it replaces. */
export async function linkCard(context, transaction, { params: { tap, replacedCardId } }) {
  const ownerId = context.user.id;
  const { card } = await verifyTap(context, transaction, tap, LINK_SCOPE);
  const walletId = replacedCardId
    ? await takeOverCardWallet(context, transaction, replacedCardId)
    : await openCardWallet(context, transaction);
  const link = { status: 'active', ownerId, linkedAccount: walletId };
  const biometricStore = await getBiometricStore(transaction, { id: card.id, ownerId });
  transaction.update(card.path, { ...link, biometricStore });
  transaction.update(`wallets/${walletId}`, {
    cardId: card.id,
    cardLast4: card.last4,
    cardStatus: 'active',
  });
  return acceptRequest({ card: describeCard(context, { ...card, ...link }) });
}

/** A payment reads only its wallet, so the wallet carries a copy of the card's status. */
async function setCardStatus(context, transaction, cardId, status) {
  const card = await getOwnedCard(context, transaction, cardId);
  transaction.update(card.path, { status });
  transaction.update(`wallets/${card.linkedAccount}`, { cardStatus: status });
}

export function blockCard(context, { cardId }) {
  return context.store.runTransaction((transaction) =>
    setCardStatus(context, transaction, cardId, 'blocked'),
  );
}

export async function unblockCard(context, transaction, { params }) {
  await setCardStatus(context, transaction, params.cardId, 'active');
  return acceptRequest();
}

async function requireClosableWallet(transaction, wallet) {
  requireActiveWallet(wallet);
  const values = { walletId: wallet.id, status: 'pending' };
  const pendingRecords = await transaction.query(walletTransactionsByStatusQuery, values, {
    limit: 1,
  });
  if (pendingRecords.length > 0) {
    throw new AppError('cardWalletPending', 'the card wallet must have no pending transaction');
  }
}

/** Moves the whole balance, which `pay` would refuse for a blocked card or under its minimum. */
async function moveBalanceToPhoneWallet(
  context,
  transaction,
  wallet,
  { authMethod, clientRequestId },
) {
  const { user } = context;
  const ownerId = user.id;
  const phoneWallet =
    (await findWalletOfKind(transaction, ownerId, 'phone')) ??
    openWallet(context, transaction, { ownerId, kind: 'phone' });
  await settleInternally(context, transaction, {
    payer: user,
    payee: {
      recipient: { walletId: phoneWallet.id, walletKind: 'phone', ownerId, feeKind: 'none' },
    },
    payerFields: {
      reference: createReference(),
      direction: 'out',
      ownerId,
      walletId: wallet.id,
      walletKind: wallet.kind,
      type: 'transfer',
      amount: wallet.balance,
      fee: 0,
      counterparty: user.fullName,
      authMethod,
      clientRequestId,
    },
  });
}

/** Closes the card's wallet, after moving its money to the holder's phone wallet. */
export async function unlinkCard(context, transaction, request) {
  const card = await getOwnedCard(context, transaction, request.params.cardId);
  const wallet = await transaction.get(`wallets/${card.linkedAccount}`);
  await requireClosableWallet(transaction, wallet);
  if (wallet.balance > 0) await moveBalanceToPhoneWallet(context, transaction, wallet, request);
  closeWallet(transaction, { id: wallet.id, balance: 0 });
  await releaseCard(transaction, card);
  return acceptRequest();
}
