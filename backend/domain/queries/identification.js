const MEMBERS = 'identificationPoints/{pointId}/members';
const VISITS = 'identificationPoints/{pointId}/visits';
const TIME_RANGE = { from: ['createdAt', '>='], before: ['createdAt', '<'] };
const NEWEST_FIRST = [['createdAt', 'desc']];

export const roleRequestsQuery = {
  collection: 'roleRequests',
  where: { status: ['status', '=='] },
  orderBy: [['createdAt', 'asc']],
};

export const roleHoldersQuery = {
  collection: 'users',
  where: { role: ['roles', 'array-contains'] },
};

export const administeredPointsQuery = {
  collection: 'identificationPoints',
  where: { adminId: ['adminIds', 'array-contains'] },
  orderBy: [
    ['status', 'asc'],
    ['name', 'asc'],
  ],
};

export const membersQuery = {
  collection: MEMBERS,
  optionalWhere: { searchToken: ['searchTokens', 'array-contains'] },
  orderBy: [['sortName', 'asc']],
};

/** Current members who are neither present nor excused. Both values are today's day key. */
export const absentMembersQuery = {
  collection: MEMBERS,
  where: { unmarkedOn: ['attendanceDay', '<'], validOn: ['validThroughDay', '>='] },
  orderBy: [
    ['sortName', 'asc'],
    ['attendanceDay', 'asc'],
    ['validThroughDay', 'asc'],
  ],
};

export const pointVisitsQuery = { collection: VISITS };

export const dayVisitsQuery = {
  collection: VISITS,
  where: { day: ['day', '=='], result: ['result', '=='] },
  orderBy: NEWEST_FIRST,
};

export const occupantsQuery = {
  collection: VISITS,
  where: { direction: ['direction', '=='] },
  orderBy: NEWEST_FIRST,
};

export const userVisitsQuery = { collectionGroup: 'visits', where: { userId: ['userId', '=='] } };

export const pointCheckInsQuery = {
  collection: 'checkIns',
  where: { pointId: ['idPointId', '=='] },
  optionalWhere: { result: ['result', '=='], memberId: ['memberId', '=='], ...TIME_RANGE },
  orderBy: NEWEST_FIRST,
};

export const arrivalsQuery = {
  collection: 'checkIns',
  where: { pointId: ['idPointId', '=='], isArrival: ['isArrival', '=='], ...TIME_RANGE },
  orderBy: [['createdAt', 'asc']],
};

export const latestArrivalsQuery = { ...arrivalsQuery, orderBy: NEWEST_FIRST };

export const ownCheckInsQuery = {
  collection: 'checkIns',
  where: { userId: ['userId', '=='] },
  orderBy: NEWEST_FIRST,
};

export const markedCheckInsQuery = {
  collection: 'checkIns',
  where: { userId: ['markedById', '=='] },
};

export const markedVisitsQuery = { collectionGroup: 'visits', where: markedCheckInsQuery.where };
