import {
  merchantApprovalsQuery,
  ownedOrdersQuery,
  ownedPointsQuery,
} from '@tich/domain/queries/merchant';
import { withdrawPaymentRequest } from './orderRecords.js';
import { createStatusFields, getTillPath } from './paymentPointService.js';

/**
 * Archives the user's points. Call it in the transaction that closes their business wallet, so that
 * no payment is credited to a closed wallet.
 */
export async function archiveOwnedPoints(transaction, ownerId) {
  for await (const point of transaction.iterate(ownedPointsQuery, { ownerId })) {
    transaction.update(point.path, createStatusFields('archived'));
  }
}

/** Removes the user's points, orders and approvals. The transactions keep what the ledger needs. */
export async function removeMerchantData({ store }, userId) {
  for await (const order of store.iterate(ownedOrdersQuery, { ownerId: userId })) {
    await store.writeBatch((batch) => {
      withdrawPaymentRequest(batch, order);
      batch.delete(order.path);
    });
  }
  for await (const point of store.iterate(ownedPointsQuery, { ownerId: userId })) {
    await store.writeBatch((batch) => {
      batch.delete(getTillPath(point.id));
      batch.delete(point.path);
    });
  }
  for await (const approval of store.iterate(merchantApprovalsQuery, { holderId: userId })) {
    await store.delete(approval.path);
  }
}
