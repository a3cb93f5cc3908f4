import { AppError } from '@tich/domain/errors';
import { requireActivePoint } from '../merchant/paymentPointService.js';
import { settleInternally } from './internalSettlement.js';

// Payments never write a point, so its document serves as its virtual-account record.
export const pointRoute = {
  getReadPaths: ({ id }) => [`paymentPoints/${id}`],

  async resolve(_context, reader, { id, code }) {
    const point = await reader.get(`paymentPoints/${id}`);
    if (!point) throw new AppError('payeeNotFound', 'target must name an existing payment point');
    requireActivePoint(point);
    return {
      kind: 'point',
      name: point.name,
      detail: point.address,
      category: point.category,
      pointId: id,
      feeKind: 'payment',
      fixedAmount: code?.minorAmount,
      note: code?.note,
      repeatTarget: { type: 'point', pointId: id },
      recipient: {
        walletId: point.merchantWalletId,
        walletKind: 'business',
        ownerId: point.ownerId,
        feeKind: 'receive',
      },
    };
  },

  settle: settleInternally,
};
