import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { findOwnerData } from './ownerData.js';

export const getCollectionId = (path) => path.split('/').at(-2);

function findDocument({ recorder, resources }, row) {
  const [field, , value] = row.filter?.(resources) ?? [];
  const entries = [...recorder.baseline].filter(([path, fields]) =>
    row.path
      ? path === row.path(resources)
      : getCollectionId(path) === row.collection && fields[field] === value,
  );
  if (entries.length === 0) throw new Error(`the world must have a document in ${row.collection}`);
  return entries.find((entry) => findOwnerData(resources, entry).length > 0) ?? entries[0];
}

/** Returns each operation as `[description, allowedCallerNames, run]`. */
function listOperations(database, row, { path, fields, filter, triesEachField }) {
  const reference = doc(database, path);
  const filters = filter ? [where(...filter)] : [];
  const listDocuments = (...clauses) =>
    getDocs(query(collection(database, reference.parent.path), ...clauses));
  const fixedFieldNames = Object.keys(fields).filter((name) => !(name in (row.changes ?? {})));
  const copy = JSON.parse(JSON.stringify(fields));
  const createFieldOperations = (name) => [
    [`update ${name}`, [], () => updateDoc(reference, { [name]: 'changed' })],
    [`remove ${name}`, [], () => updateDoc(reference, { [name]: deleteField() })],
  ];
  return [
    ['get', row.get, () => getDoc(reference)],
    ['list', row.list, () => listDocuments(...filters, limit(500))],
    ['list without a limit', [], () => listDocuments(...filters)],
    [
      'list everything',
      [],
      () => getDocs(query(collectionGroup(database, row.collection), limit(1))),
    ],
    ['create', [], () => setDoc(doc(reference.parent), copy)],
    ['update', row.update, () => updateDoc(reference, row.changes ?? copy)],
    ...(triesEachField ? fixedFieldNames.flatMap(createFieldOperations) : []),
    ...(triesEachField ? createFieldOperations('newField').slice(0, 1) : []),
    ['delete', [], () => deleteDoc(reference)],
  ];
}

function isPermitted(runOperation) {
  return runOperation().then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
}

/** Tries every operation on `row` through the caller's `database`, and describes each violation. */
export async function listCollectionViolations(world, row, { callerName, database }) {
  const [path, fields] = findDocument(world, row);
  const filter = row.filter?.(world.resources);
  const operations = listOperations(database, row, {
    path,
    fields,
    filter,
    triesEachField: callerName === 'owner',
  });
  const violations = [];
  // A client's write does not pass through the recorder, and this restores the document after it.
  await world.recorder.runWithFields(path, {}, async () => {
    for (const [description, allowedCallerNames = [], runOperation] of operations) {
      const isExpected = allowedCallerNames.includes(callerName);
      if ((await isPermitted(runOperation)) !== isExpected) {
        violations.push(`${description} must be ${isExpected ? 'allowed' : 'denied'}`);
      }
    }
  });
  return violations;
}
