import { AppError } from '@tich/domain/errors';
import { createPointIndexFields } from '@tich/domain/points';
import { createVirtualAccountCode, createVirtualAccountNumber } from '../virtualAccounts.js';
import { findWalletOfKind } from '../walletService.js';

export function createPaymentPoint(context, fields) {
  const { store, user, clock } = context;
  const id = createVirtualAccountNumber(context, 'point');
  return store.runTransaction(async (transaction) => {
    const wallet = await findWalletOfKind(transaction, user.id, 'business');
    if (!wallet) throw new AppError('permissionDenied', `user ${user.id} has no business wallet`);
    const point = {
      ...fields,
      ...createPointIndexFields(fields),
      ownerId: user.id,
      merchantWalletId: wallet.id,
      staticQr: createVirtualAccountCode(context, id),
      ...createStatusFields('active'),
      createdAt: clock.now(),
    };
    transaction.create(`paymentPoints/${id}`, point);
    return { ...point, id };
  });
}

/** The point's last order number and recent products. Only a new order writes it. */
export function getTillPath(pointId) {
  return `paymentPoints/${pointId}/private/till`;
}

export async function getOwnedPoint({ user }, reader, pointId) {
  const point = await reader.get(`paymentPoints/${pointId}`);
  if (point?.ownerId !== user.id) {
    throw new AppError('permissionDenied', `pointId must name a payment point of user ${user.id}`);
  }
  return point;
}

export function requireActivePoint(point) {
  if (point.status !== 'active') {
    throw new AppError('pointArchived', `point.status must be active, received ${point.status}`);
  }
  return point;
}

export function createStatusFields(status) {
  return { status, isListed: status === 'active' };
}

export function setPaymentPointStatus(context, { pointId, status }) {
  return context.store.runTransaction(async (transaction) => {
    const point = await getOwnedPoint(context, transaction, pointId);
    // Reading the account serialises this with a concurrent closing of the wallet.
    const account = await transaction.get(`virtualAccounts/${point.merchantWalletId}`);
    if (account.status !== 'open') {
      throw new AppError('accountClosed', 'point.merchantWalletId must name an open wallet');
    }
    transaction.update(point.path, createStatusFields(status));
  });
}
