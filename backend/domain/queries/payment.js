export const ownedWalletsQuery = {
  collection: 'wallets',
  where: { ownerId: ['ownerId', '=='] },
};

export const transactionsQuery = {
  collection: 'transactions',
  where: { ownerId: ['ownerId', '=='] },
  optionalWhere: {
    walletId: ['walletId', '=='],
    pointId: ['pointId', '=='],
    type: ['type', '=='],
    from: ['createdAt', '>='],
    before: ['createdAt', '<'],
  },
  orderBy: [['createdAt', 'desc']],
};

export const allWalletsQuery = { collection: 'wallets' };

export const allJournalEntriesQuery = { collection: 'journalEntries' };
