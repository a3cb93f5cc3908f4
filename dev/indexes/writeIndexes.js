import { writeFile } from 'node:fs/promises';
import { EXPIRING_COLLECTIONS, UNQUERIED_COLLECTIONS } from './collections.js';
import { listQueryShapes } from './queryShapes.js';

function listUnique(values) {
  return [...new Set(values.map((value) => JSON.stringify(value)))]
    .sort()
    .map((json) => JSON.parse(json));
}

/**
 * Firestore indexes every field by default, and an index on a time caps its collection at 500
 * writes a second. So the default is switched off, and only what a query uses is switched on.
 */
function listFieldOverrides(collectionGroup, shapes) {
  const singleFieldIndexes = shapes
    .filter((shape) => shape.collectionGroup === collectionGroup && shape.fields.length === 1)
    .map(({ queryScope, fields: [field] }) => ({ ...field, queryScope }));
  return [
    { fieldPath: '*', indexes: [] },
    ...listUnique(singleFieldIndexes.map(({ fieldPath }) => fieldPath)).map((fieldPath) => ({
      fieldPath,
      indexes: listUnique(
        singleFieldIndexes
          .filter((index) => index.fieldPath === fieldPath)
          .map((index) => ({ ...index, fieldPath: undefined })),
      ),
    })),
    ...(EXPIRING_COLLECTIONS.includes(collectionGroup)
      ? [{ fieldPath: 'deleteAt', ttl: true, indexes: [] }]
      : []),
  ].map((override) => ({ collectionGroup, ...override }));
}

const shapes = await listQueryShapes();
const indexes = listUnique(
  shapes.filter(({ fields }) => fields.length > 1).map((shape) => ({ ...shape, name: undefined })),
);
const fieldOverrides = listUnique([
  ...shapes.map(({ collectionGroup }) => collectionGroup),
  ...EXPIRING_COLLECTIONS,
  ...UNQUERIED_COLLECTIONS,
]).flatMap((collectionGroup) => listFieldOverrides(collectionGroup, shapes));

await writeFile(
  new URL('../../firestore.indexes.json', import.meta.url),
  JSON.stringify({ indexes, fieldOverrides }),
);
