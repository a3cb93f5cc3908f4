const OWNER_WITH_ROLE = ['owner'];
const OWNER = ['owner', 'revokedRole'];
const ACTIVE_USERS = [...OWNER, 'stranger', 'merchant', 'pointAdmin', 'cardIssuer'];

const POINT_CHANGES = {
  name: 'Tên mới',
  address: '1 Tràng Tiền',
  lat: 10,
  lng: 106,
  geohash: 'w3gv2c5k8p',
  searchTokens: ['ten', 'moi'],
};

const readBy = (callerNames) => ({ get: callerNames, list: callerNames });
const selectOwned =
  (field) =>
  ({ owner }) => [field, '==', owner.uid];
const selectListed = () => ['isListed', '==', true];

function createOwnedRow(collection, field, permissions = readBy(OWNER)) {
  return { collection, filter: selectOwned(field), ...permissions };
}

const SERVER_ONLY_COLLECTIONS = [
  'authLocks',
  'bankBookings',
  'bankCredits',
  'bankCursors',
  'bankLinkRequests',
  'bankLinkRevocations',
  'bankLinks',
  'bankTransfers',
  'cardChallenges',
  'cardPersonalisations',
  'cardWrites',
  'counters',
  'credentials',
  'journalEntries',
  'memberKeys',
  'nameEnquiries',
  'oneTimeCodes',
  'phoneNumbers',
  'queues',
  'quotes',
  'rateLimits',
  'requests',
  'secrets',
  'templateSecrets',
  'unclaimedFunds',
  'usedCaptures',
  'virtualAccounts',
];

/**
 * At least one row per collection or subcollection. It is tried on a document that the server wrote,
 * the owner's where the collection has owners.
 *
 * - `filter(resources)`: the query that lists it. `path(resources)` names it where that is ambiguous.
 * - `get`, `list`, `update`: the callers who may. `changes` holds every field that they may update.
 *
 * Nobody may create or delete a document, or list without a limit or without the filter.
 */
export const COLLECTION_ROWS = [
  {
    collection: 'users',
    get: OWNER,
    update: OWNER,
    changes: { fullName: 'Tên Mới', language: 'vi' },
  },
  { collection: 'roleRequests', get: OWNER },
  createOwnedRow('wallets', 'ownerId'),
  createOwnedRow('transactions', 'ownerId'),
  createOwnedRow('bankAccounts', 'ownerId'),
  createOwnedRow('receivables', 'ownerId'),
  createOwnedRow('cards', 'ownerId'),
  createOwnedRow('cardIssues', 'issuerId', { list: OWNER_WITH_ROLE }),
  createOwnedRow('biometricTemplates', 'userId'),

  createOwnedRow('orders', 'ownerId'),
  createOwnedRow('paymentRequests', 'holderId', { list: OWNER }),
  createOwnedRow('merchantApprovals', 'holderId', { list: OWNER }),
  { collection: 'private', get: OWNER },
  ...[
    { variant: 'by owner', filter: selectOwned('ownerId'), list: OWNER },
    { variant: 'when listed', filter: selectListed, list: ACTIVE_USERS },
    {
      variant: 'when archived',
      path: ({ archivedPointId }) => `paymentPoints/${archivedPointId}`,
      filter: () => ['isListed', '==', false],
      get: OWNER,
    },
  ].map((row) => ({
    collection: 'paymentPoints',
    get: ACTIVE_USERS,
    update: OWNER_WITH_ROLE,
    changes: { ...POINT_CHANGES, category: 'school' },
    ...row,
  })),

  ...[
    { variant: 'when listed', filter: selectListed, ...readBy(ACTIVE_USERS) },
    {
      variant: 'when unlisted',
      path: ({ classroom }) => `identificationPoints/${classroom.id}`,
      filter: ({ owner }) => ['adminIds', 'array-contains', owner.uid],
      ...readBy(OWNER_WITH_ROLE),
    },
  ].map((row) => ({
    collection: 'identificationPoints',
    update: OWNER_WITH_ROLE,
    changes: POINT_CHANGES,
    ...row,
  })),
  { collection: 'codes', get: OWNER_WITH_ROLE },
  { collection: 'members', ...readBy(OWNER_WITH_ROLE) },
  { collection: 'visits', ...readBy(OWNER_WITH_ROLE) },
  {
    collection: 'checkIns',
    variant: "at the owner's point",
    filter: ({ parkingLot }) => ['idPointId', '==', parkingLot.id],
    ...readBy(OWNER_WITH_ROLE),
  },
  {
    ...createOwnedRow('checkIns', 'userId'),
    variant: "of the owner at the other administrator's point",
    path: ({ ownCheckInId }) => `checkIns/${ownCheckInId}`,
    get: [...OWNER, 'pointAdmin'],
  },

  ...SERVER_ONLY_COLLECTIONS.map((collection) => ({ collection })),
];
