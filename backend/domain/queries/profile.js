export const unfinishedDeletionsQuery = {
  collection: 'users',
  where: { statuses: ['status', 'in'], now: ['deletionRequestedAt', '<='] },
  orderBy: [['deletionRequestedAt', 'asc']],
};

export const pinResetsQuery = {
  collection: 'users',
  where: { latestRequestTime: ['pinReset.requestedAt', '<='] },
  orderBy: [['pinReset.requestedAt', 'asc']],
};

export const userRequestsQuery = {
  collection: 'requests',
  where: { userId: ['userId', '=='] },
};
