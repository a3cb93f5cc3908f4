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
    return {
      kind: 'wallet',
      name: owner.fullName,
      detail: `Tích ${maskAccountNumber(id)}`,
      feeKind: ownerId === user?.id ? 'none' : 'transfer',
      fixedAmount: code?.minorAmount,
      note: code?.note,
      repeatTarget: { type: 'wallet', walletId: id },
      recipient: { walletId: id, walletKind, ownerId, feeKind: 'none' },
    };
  },

  settle: settleInternally,
};
