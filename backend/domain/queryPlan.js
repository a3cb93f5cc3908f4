import { SHARDS } from './shards.js';

/**
 * Resolves a query definition from `queries/` and its values into the clauses that the server's
 * and the app's Firestore SDKs both apply. Definitions are data, so that a test can derive the
 * indexes that they need:
 *
 *   export const membersQuery = {
 *     collection: 'identificationPoints/{pointId}/members', // or collectionGroup: 'members'
 *     where: { status: ['status', '=='] },                  // value name: [field, operator]
 *     optionalWhere: { from: ['createdAt', '>='] },         // skipped when the value is nullish
 *     orderBy: [['createdAt', 'desc']],
 *     sum: ['amount'],                                      // the fields that an aggregation sums
 *     isSharded: true,                                      // the index starts with `shard`
 *   };
 */
export function planQuery(definition, values = {}) {
  const { collection, collectionGroup, where = {}, optionalWhere = {}, orderBy = [] } = definition;
  const getRequiredValue = (name) => {
    if (values[name] === undefined) {
      throw new Error(`query on ${collection ?? collectionGroup} requires the value ${name}`);
    }
    return values[name];
  };
  const clauses = [
    ...Object.entries(where),
    ...Object.entries(optionalWhere).filter(([name]) => (values[name] ?? null) !== null),
  ];
  return {
    collectionPath: collection?.replace(/\{(\w+)\}/g, (_match, name) => getRequiredValue(name)),
    collectionGroup,
    filters: [
      ...(definition.isSharded ? [['shard', 'in', SHARDS]] : []),
      ...clauses.map(([name, [field, operator]]) => [field, operator, getRequiredValue(name)]),
    ],
    orderBy,
  };
}
