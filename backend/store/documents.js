import { FieldValue, Timestamp } from 'firebase-admin/firestore';

export const { arrayRemove, arrayUnion, delete: deleteField, increment } = FieldValue;

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
  );
}

/**
 * Returns the fields with Dates for timestamps, and `id`; or null for a missing document.
 * `path` and `cursor` (for `startAfter`) are not enumerable, so they are never stored or sent.
 */
export function convertSnapshot(snapshot) {
  if (!snapshot.exists) return null;
  return Object.defineProperties(
    { ...convertTimestamps(snapshot.data()), id: snapshot.id },
    { path: { value: snapshot.ref.path }, cursor: { value: snapshot } },
  );
}
