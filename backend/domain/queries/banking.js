export const MAX_BANK_ACCOUNT_COUNT = 10;

export const ownedBankAccountsQuery = {
  collection: 'bankAccounts',
  where: { ownerId: ['ownerId', '=='] },
  orderBy: [['createdAt', 'desc']],
};

export const bankLinkRevocationsQuery = { collection: 'bankLinkRevocations' };

export const dueBankTransfersQuery = {
  collection: 'bankTransfers',
  where: { now: ['nextCheckAt', '<='] },
  orderBy: [['nextCheckAt', 'asc']],
  isSharded: true,
};

export const bankTransfersByStatusQuery = {
  collection: 'bankTransfers',
  where: { status: ['status', '=='] },
  optionalWhere: { ownerId: ['ownerId', '=='] },
};

export const receivablesQuery = {
  collection: 'receivables',
  optionalWhere: { ownerId: ['ownerId', '=='] },
};

export const bankBookingsQuery = {
  collection: 'bankBookings',
  where: { dayKey: ['dayKey', '=='] },
  isSharded: true,
};

export const unclaimedFundsQuery = { collection: 'unclaimedFunds' };

export const transactionsByTypesQuery = {
  collection: 'transactions',
  where: { ownerId: ['ownerId', '=='], types: ['type', 'in'] },
  orderBy: [['createdAt', 'desc']],
};
