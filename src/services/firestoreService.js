import { planQuery } from '@tich/domain/queryPlan';
import * as realtimeSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { getFirebase } from './firebase.js';
import { runRemoteCall } from './serviceError.js';

// Reads and writes use Firestore Lite, where each is one HTTP request. The realtime SDK would
// answer a poll from its listener's own view, and would queue a write offline without failing.

function isTimestamp(value) {
  return value instanceof liteSdk.Timestamp || value instanceof realtimeSdk.Timestamp;
}

function convertTimestamps(value) {
  if (isTimestamp(value)) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value?.constructor !== Object) return value;
  const entries = Object.entries(value).map(([name, field]) => [name, convertTimestamps(field)]);
  return Object.fromEntries(entries);
}

function convertSnapshot(snapshot) {
  return snapshot.exists() ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;
}

function buildQuery(sdk, database, plan, constraints = []) {
  return sdk.query(
    plan.collectionGroup
      ? sdk.collectionGroup(database, plan.collectionGroup)
      : sdk.collection(database, plan.collectionPath),
    ...plan.filters.map((filter) => sdk.where(...filter)),
    ...plan.orderBy.map((order) => sdk.orderBy(...order)),
    ...constraints,
  );
}

/** A cursor is plain JSON, so that a list restored from the offline copy can load its next page. */
function encodeCursor(plan, snapshot) {
  const orderValues = plan.orderBy
    .map(([field]) => snapshot.get(field))
    .map((value) => (isTimestamp(value) ? { timeMs: value.toMillis() } : value));
  return [...orderValues, plan.collectionGroup ? snapshot.ref.path : snapshot.id];
}

function createCursorConstraints(plan, cursor) {
  const values = cursor.map((value) =>
    value?.timeMs === undefined ? value : new Date(value.timeMs),
  );
  const lastDirection = plan.orderBy.at(-1)?.[1];
  return [liteSdk.orderBy(liteSdk.documentId(), lastDirection), liteSdk.startAfter(...values)];
}

/** Resolves to the document's fields and `id`, with times as epoch milliseconds, or to null. */
export async function getDocument(path) {
  const reference = liteSdk.doc(getFirebase().firestoreLite, path);
  return convertSnapshot(await runRemoteCall(() => liteSdk.getDoc(reference)));
}

/** Resolves to `{ items, nextCursor }`. `nextCursor` is null after the last page. */
export async function getPage(definition, values, { limit, cursor }) {
  const plan = planQuery(definition, values);
  const query = buildQuery(liteSdk, getFirebase().firestoreLite, plan, [
    ...(cursor ? createCursorConstraints(plan, cursor) : []),
    liteSdk.limit(limit),
  ]);
  const { docs } = await runRemoteCall(() => liteSdk.getDocs(query));
  return {
    items: docs.map(convertSnapshot),
    nextCursor: docs.length === limit ? encodeCursor(plan, docs.at(-1)) : null,
  };
}

export function updateDocument(path, fields) {
  const reference = liteSdk.doc(getFirebase().firestoreLite, path);
  return runRemoteCall(() => liteSdk.updateDoc(reference, fields));
}

function watchServerSnapshots(target, onSnapshot, onError) {
  // Without a connection the SDK reports its empty cache, which must not replace the offline copy.
  const handleSnapshot = (snapshot) => {
    if (!snapshot.metadata.fromCache) onSnapshot(snapshot);
  };
  return realtimeSdk.onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, onError);
}

export function watchDocument(path, onData, onError) {
  const reference = realtimeSdk.doc(getFirebase().firestore, path);
  return watchServerSnapshots(reference, (snapshot) => onData(convertSnapshot(snapshot)), onError);
}

export function watchQuery({ definition, values, limit }, onData, onError) {
  const plan = planQuery(definition, values);
  const query = buildQuery(realtimeSdk, getFirebase().firestore, plan, [realtimeSdk.limit(limit)]);
  return watchServerSnapshots(query, ({ docs }) => onData(docs.map(convertSnapshot)), onError);
}
