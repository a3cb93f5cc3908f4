/** One phone wallet, one business wallet, and one per card. */
export const MAX_WALLET_COUNT = 20;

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
