import { AppError } from '@tich/domain/errors';
import { acceptRequest } from '../requestService.js';
import { freezeWallet, getOwnedWallet, unfreezeWallet } from '../walletService.js';

export function freezeOwnWallet({ store, user }, { walletId }) {
  return store.runTransaction(async (transaction) => {
    await getOwnedWallet(transaction, walletId, user.id);
    freezeWallet(transaction, walletId, 'owner');
  });
}

export async function unfreezeOwnWallet({ user }, transaction, { params }) {
  const wallet = await getOwnedWallet(transaction, params.walletId, user.id);
  if (wallet.status === 'frozen' && !wallet.frozenBy.includes('owner')) {
    throw new AppError(
      'freezeNotOwn',
      `wallet.frozenBy must include owner, received ${wallet.frozenBy}`,
    );
  }
  unfreezeWallet(transaction, wallet, 'owner');
  return acceptRequest();
}
