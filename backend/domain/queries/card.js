export const ownedCardsQuery = {
  collection: 'cards',
  where: { ownerId: ['ownerId', '=='] },
};

export const cardsByKeyVersionQuery = {
  collection: 'cards',
  where: { masterKeyVersion: ['masterKeyVersion', '=='], status: ['status', '=='] },
};

export const cardIssuesQuery = {
  collection: 'cardIssues',
  where: { issuerId: ['issuerId', '=='] },
  orderBy: [['updatedAt', 'desc']],
};

export const walletTransactionsByStatusQuery = {
  collection: 'transactions',
  where: { walletId: ['walletId', '=='], status: ['status', '=='] },
};
