import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { AppError } from '@tich/domain/errors';
import { LIVE_CODE_INTERVAL_MS, LIVE_CODE_LIFETIME_MS } from '@tich/domain/identification';
import { createCheckInPayload } from '@tich/domain/qr/tichCodes';
import { createId } from '../../utils/ids.js';
import { getAdministeredPoint, getPointPath, requireActivePoint } from './pointAccess.js';

// Five minutes of codes, so that the display survives a short loss of connection.
const LIVE_CODE_BATCH_SIZE = 20;
const LIVE_TOKEN_PATTERN = /^(\d{1,12})\./;

const getPosterPath = (pointId) => `${getPointPath(pointId)}/codes/poster`;
const getSecretPath = (pointId) => `${getPointPath(pointId)}/secrets/liveCode`;

export function writePosterCode(writer, pointId) {
  const qrPayload = createCheckInPayload({ pointId, token: createId() });
  writer.set(getPosterPath(pointId), { qrPayload });
  return { qrPayload };
}

export function writeLiveCodeSecret(writer, pointId) {
  writer.set(getSecretPath(pointId), { key: randomBytes(32) });
}

function createLivePayload(pointId, key, intervalIndex) {
  const mac = createHmac('sha256', key).update(String(intervalIndex)).digest('base64url');
  return createCheckInPayload({ pointId, token: `${intervalIndex}.${mac.slice(0, 16)}` });
}

export function replacePosterCode(context, { pointId }) {
  return context.store.runTransaction(async (transaction) => {
    await getAdministeredPoint(context, transaction, pointId);
    return writePosterCode(transaction, pointId);
  });
}

/** Returns the current live code and those that follow. Their secret never leaves the server. */
export async function getLiveCodes(context, { pointId }) {
  const { store, clock } = context;
  requireActivePoint(await getAdministeredPoint(context, store, pointId));
  const { key } = await store.get(getSecretPath(pointId));
  const serverTime = clock.now();
  const firstIndex = Math.floor(serverTime / LIVE_CODE_INTERVAL_MS);
  const codes = Array.from({ length: LIVE_CODE_BATCH_SIZE }, (_, offset) => ({
    qrPayload: createLivePayload(pointId, key, firstIndex + offset),
    startsAt: (firstIndex + offset) * LIVE_CODE_INTERVAL_MS,
  }));
  return { serverTime, codes };
}

function requirePayload(code, expectedPayload = '') {
  const hashText = (text) => createHash('sha256').update(text).digest();
  if (!timingSafeEqual(hashText(createCheckInPayload(code)), hashText(expectedPayload))) {
    throw new AppError('checkInCodeInvalid', 'token must be a current code of the point');
  }
}

async function verifyLiveCode({ store, clock }, code, intervalIndex) {
  const [point, secret] = await store.getAll([
    getPointPath(code.pointId),
    getSecretPath(code.pointId),
  ]);
  requirePayload(code, secret ? createLivePayload(point.id, secret.key, intervalIndex) : '');
  requireActivePoint(point);
  const ageMs = clock.now() - intervalIndex * LIVE_CODE_INTERVAL_MS;
  if (ageMs < 0 || ageMs >= LIVE_CODE_LIFETIME_MS) {
    throw new AppError(
      'checkInCodeExpired',
      `the code's age must be in [0, ${LIVE_CODE_LIFETIME_MS}) ms, received ${ageMs}`,
    );
  }
  return point;
}

async function verifyPosterCode({ store }, code) {
  const [point, poster] = await store.getAll([
    getPointPath(code.pointId),
    getPosterPath(code.pointId),
  ]);
  requirePayload(code, poster?.qrPayload);
  requireActivePoint(point);
  if (!point.acceptsPoster) {
    throw new AppError('liveCodeRequired', 'point.acceptsPoster must be true for a poster code');
  }
  return point;
}

/** Returns the point of a scanned `{ pointId, token }`, if the point takes that code now. */
export function verifyPointCode(context, code) {
  const liveMatch = LIVE_TOKEN_PATTERN.exec(code.token);
  return liveMatch
    ? verifyLiveCode(context, code, Number(liveMatch[1]))
    : verifyPosterCode(context, code);
}
