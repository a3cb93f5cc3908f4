import { AppError } from '@tich/domain/errors';
import { createPointIndexFields } from '@tich/domain/points';
import { createVirtualAccountCode, createVirtualAccountNumber } from '../virtualAccounts.js';
import { listWallets } from '../walletService.js';

export function createPaymentPoint(context, fields) {
  const { store, user, clock } = context;
  const id = createVirtualAccountNumber(context, 'point');
  return store.runTransaction(async (transaction) => {
    const wallet = (await listWallets(transaction, user.id)).find(
      ({ kind }) => kind === 'business',
    );
    if (!wallet) throw new AppError('permissionDenied', `user ${user.id} has no business wallet`);
    const point = {
      ...fields,
      ...createPointIndexFields(fields),
      ownerId: user.id,
      merchantWalletId: wallet.id,
      staticQr: createVirtualAccountCode(context, id),
      status: 'active',
      isListed: true,
      createdAt: clock.now(),
    };
    transaction.create(`paymentPoints/${id}`, point);
    return { ...point, id };
  });
}
