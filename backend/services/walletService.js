import { AppError } from '@tich/domain/errors';
import { MAX_WALLET_COUNT, ownedWalletsQuery } from '@tich/domain/queries/payment';
import { arrayUnion } from '../store/documents.js';
import { grantRole } from './roleService.js';
import { getOpenAccount } from './userDirectory.js';
import { createVirtualAccountNumber } from './virtualAccounts.js';

export function listWallets(reader, ownerId) {
  return reader.query(ownedWalletsQuery, { ownerId }, { limit: MAX_WALLET_COUNT });
}

/** Returns the user's `phone` or `business` wallet, or undefined. */
export async function findWalletOfKind(reader, ownerId, kind) {
  return (await listWallets(reader, ownerId)).find((wallet) => wallet.kind === kind);
}

export async function getOwnedWallet(reader, walletId, ownerId) {
  const wallet = await reader.get(`wallets/${walletId}`);
  if (!wallet || wallet.ownerId !== ownerId) {
    throw new AppError('walletNotOwned', `walletId must name a wallet of user ${ownerId}`);
  }
  return wallet;
}

export function requireActiveWallet(wallet) {
  if (wallet.status !== 'active') {
    throw new AppError('walletFrozen', `wallet.status must be active, received ${wallet.status}`);
  }
}

/** Returns the wallet if `ownerId` may take money out of it now. */
export async function getSpendableWallet(reader, walletId, ownerId) {
  const wallet = await getOwnedWallet(reader, walletId, ownerId);
  requireActiveWallet(wallet);
  if (wallet.cardStatus === 'blocked') {
    throw new AppError('cardBlocked', 'wallet.cardStatus must not be blocked');
  }
  return wallet;
}

/** Writes an empty wallet and its virtual account, which payments read in the wallet's place. */
export function openWallet(context, transaction, { ownerId, kind }) {
  const id = createVirtualAccountNumber(context, 'wallet');
  const wallet = {
    ownerId,
    kind,
    cardId: null,
    balance: 0,
    currency: 'VND',
    status: 'active',
    frozenBy: [],
    bankBin: context.settings.partnerBankBin,
    createdAt: context.clock.now(),
  };
  transaction.create(`wallets/${id}`, wallet);
  transaction.create(`virtualAccounts/${id}`, { ownerId, walletKind: kind, status: 'open' });
  return { ...wallet, id };
}

/** Removes a wallet that `transaction` has read. Its journal entries and transactions stay. */
export function closeWallet(transaction, wallet) {
  if (wallet.balance !== 0) throw new Error(`wallet.balance must be 0, received ${wallet.balance}`);
  transaction.delete(`wallets/${wallet.id}`);
  transaction.update(`virtualAccounts/${wallet.id}`, { status: 'closed' });
}

/** `actor` is the owner, the operator or a receivable. Each lifts only its own freeze. */
export function freezeWallet(writer, walletId, actor) {
  return writer.update(`wallets/${walletId}`, { status: 'frozen', frozenBy: arrayUnion(actor) });
}

export function unfreezeWallet(transaction, wallet, actor) {
  const frozenBy = wallet.frozenBy.filter((other) => other !== actor);
  transaction.update(wallet.path, { frozenBy, status: frozenBy.length > 0 ? 'frozen' : 'active' });
}

/** A user has one phone wallet and one business wallet, so a repeat returns the existing one. */
export function createWallet(context, { kind }) {
  const ownerId = context.user.id;
  return context.store.runTransaction(async (transaction) => {
    // Reading the user serialises this with a concurrent deletion of the account.
    const [existingWallet] = await Promise.all([
      findWalletOfKind(transaction, ownerId, kind),
      getOpenAccount(transaction, ownerId),
    ]);
    if (existingWallet) return existingWallet;
    if (kind === 'business') grantRole(transaction, ownerId, 'merchant');
    return openWallet(context, transaction, { ownerId, kind });
  });
}
