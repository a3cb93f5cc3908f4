import { AppError } from '@tich/domain/errors';
import { maskAccountNumber } from '@tich/domain/text';
import { settleInternally } from './internalSettlement.js';

export const walletRoute = {
  getReadPaths: ({ id }) => [`virtualAccounts/${id}`],

  async resolve({ user }, reader, { id, code }) {
    const account = await reader.get(`virtualAccounts/${id}`);
    if (!account) throw new AppError('payeeNotFound', 'target must name an existing wallet');
    if (account.status !== 'open')
      throw new AppError('payeeClosed', 'target names a closed wallet');
    const { ownerId, walletKind } = account;
    const owner = await reader.get(`users/${ownerId}`);
    const isOwn = ownerId === user?.id;
    // Its holder knows a card wallet by the card's digits.
    const ownCardWallet = isOwn && walletKind === 'card' ? await reader.get(`wallets/${id}`) : null;
    return {
      kind: 'wallet',
      name: owner.fullName,
      detail: `Tích ${maskAccountNumber(ownCardWallet?.cardLast4 ?? id)}`,
      feeKind: isOwn ? 'none' : 'transfer',
      fixedAmount: code?.minorAmount,
      note: code?.note,
      repeatTarget: { type: 'wallet', walletId: id },
      recipient: { walletId: id, walletKind, ownerId, feeKind: 'none' },
    };
  },

  settle: settleInternally,
};
