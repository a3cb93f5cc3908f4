export const ownedPointsQuery = {
  collection: 'paymentPoints',
  where: { ownerId: ['ownerId', '=='] },
  // "active" sorts before "archived".
  orderBy: [
    ['status', 'asc'],
    ['createdAt', 'asc'],
  ],
};

export const pointOrdersQuery = {
  collection: 'orders',
  where: { ownerId: ['ownerId', '=='], pointId: ['pointId', '=='] },
  optionalWhere: { status: ['status', '=='] },
  orderBy: [['createdAt', 'desc']],
};

export const ownedOrdersQuery = { collection: 'orders', where: { ownerId: ['ownerId', '=='] } };

export const overdueOrdersQuery = {
  collection: 'orders',
  where: { status: ['status', '=='], now: ['expiresAt', '<='] },
  orderBy: [['expiresAt', 'asc']],
  isSharded: true,
};

export const heldPaymentRequestsQuery = {
  collection: 'paymentRequests',
  where: { holderId: ['holderId', '=='] },
  orderBy: [['expiresAt', 'desc']],
};

export const merchantApprovalsQuery = {
  collection: 'merchantApprovals',
  where: { holderId: ['holderId', '=='] },
};

export const cardApprovalsQuery = {
  collection: 'merchantApprovals',
  where: { holderId: ['holderId', '=='], cardId: ['cardId', '=='], walletId: ['walletId', '=='] },
  orderBy: [['approvedAt', 'desc']],
};

export const pointTotalsQuery = {
  collection: 'transactions',
  where: {
    ownerId: ['ownerId', '=='],
    pointId: ['pointId', '=='],
    type: ['type', '=='],
    direction: ['direction', '=='],
    from: ['createdAt', '>='],
    before: ['createdAt', '<'],
  },
  sum: ['amount', 'fee'],
};

// Every id sorts after the empty `afterPointId`, and null does not, which leaves out transfers.
export const totalTakingsQuery = {
  collection: 'transactions',
  where: {
    ownerId: ['ownerId', '=='],
    type: ['type', '=='],
    afterPointId: ['pointId', '>'],
    from: ['createdAt', '>='],
    before: ['createdAt', '<'],
  },
  sum: ['amount'],
};

export const refundsQuery = {
  collection: 'transactions',
  where: { ownerId: ['ownerId', '=='], refundOfId: ['refundOfId', '=='] },
  orderBy: [['createdAt', 'asc']],
};
