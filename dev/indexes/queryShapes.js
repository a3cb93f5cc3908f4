import { readdir } from 'node:fs/promises';

const QUERIES_URL = new URL('../../backend/domain/queries/', import.meta.url);
const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];

function listSubsets(items) {
  return items.reduce(
    (subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])],
    [[]],
  );
}

/** Orders the fields as Firestore scans them: equalities, then orderings, ranges and sums. */
function createShape(name, definition, filters) {
  const { collection, collectionGroup, orderBy = [], sum = [] } = definition;
  const listFields = (matchesOperator) =>
    filters
      .filter(([, operator]) => matchesOperator(operator))
      .map(([field]) => field)
      .sort();
  const equalityFields = listFields((operator) => EQUALITY_OPERATORS.includes(operator));
  const arrayFields = listFields((operator) => ARRAY_OPERATORS.includes(operator));
  const rangeFields = listFields(
    (operator) => ![...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator),
  );

  const directionByField = new Map(orderBy.map(([field, direction = 'asc']) => [field, direction]));
  for (const field of [...rangeFields, ...sum.toSorted()]) {
    if (!directionByField.has(field)) directionByField.set(field, orderBy.at(-1)?.[1] ?? 'asc');
  }
  directionByField.delete('__name__');

  return {
    name,
    collectionGroup: collectionGroup ?? collection.split('/').at(-1),
    queryScope: collectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields: [
      ...(definition.isSharded ? [{ fieldPath: 'shard', order: 'ASCENDING' }] : []),
      ...arrayFields.map((fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' })),
      ...equalityFields.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
      ...[...directionByField].map(([fieldPath, direction]) => ({
        fieldPath,
        order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
      })),
    ],
  };
}

/** Lists the index that each declared query needs, once per combination of its optional filters. */
export async function listQueryShapes() {
  const fileNames = (await readdir(QUERIES_URL)).sort();
  const modules = await Promise.all(fileNames.map((name) => import(new URL(name, QUERIES_URL))));
  return modules
    .flatMap(Object.entries)
    .filter(([, value]) => value.collection ?? value.collectionGroup)
    .flatMap(([name, definition]) =>
      listSubsets(Object.values(definition.optionalWhere ?? {})).map((optionalFilters) =>
        createShape(name, definition, [
          ...Object.values(definition.where ?? {}),
          ...optionalFilters,
        ]),
      ),
    );
}
