import { timingSafeEqual } from 'node:crypto';
import { AppError } from '@tich/domain/errors';
import { MAX_FAILED_ATTEMPT_COUNT } from '@tich/domain/proofs';
import { MINUTE_MS, SECOND_MS, addDuration } from '@tich/domain/time';
import { createDigits } from '../utils/ids.js';
import { computeKeyedHash } from '../utils/keyedHash.js';
import { enforceRateLimit } from './rateLimitService.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const RESEND_DELAY_MS = 30 * SECOND_MS;

// Each text fits one UCS-2 message of 70 characters.
const MESSAGE_BY_LANGUAGE = {
  vi: (code) => `${code} là mã Tích của bạn, dùng trong 5 phút. Đừng đưa mã cho ai.`,
  en: (code) => `${code} is your Tích code, valid for 5 minutes. Never share it.`,
};

function getCodePath(context, phone) {
  return `oneTimeCodes/${computeKeyedHash(context, 'phone', phone).toString('hex')}`;
}

function hashCode(context, phone, code) {
  return computeKeyedHash(context, 'oneTimeCode', phone, code);
}

function createExpiredError() {
  return new AppError('codeExpired', 'phone has no unexpired code with attempts left');
}

export async function sendOneTimeCode(context, { phone, language }) {
  const { store, clock, caller, sms } = context;
  const path = getCodePath(context, phone);
  const now = clock.now();
  const retryAt = (await store.get(path))?.resendAt;
  if (retryAt > now) {
    throw new AppError('resendTooSoon', `a code was sent within ${RESEND_DELAY_MS} ms`, {
      retryAt,
    });
  }
  await enforceRateLimit(context, 'smsPerAddress', caller.ipAddress);
  await enforceRateLimit(context, 'smsPerPhone', phone);
  await enforceRateLimit(context, 'smsPerPhoneDaily', phone);
  await enforceRateLimit(context, 'smsOverall');

  const code = createDigits(6);
  // The code is stored after it is sent, so a failed send leaves the previous code usable.
  await sms.sendMessage({ to: phone, text: MESSAGE_BY_LANGUAGE[language](code) });
  await store.set(path, {
    codeHash: hashCode(context, phone, code),
    attemptCount: 0,
    resendAt: addDuration(now, RESEND_DELAY_MS),
    deleteAt: addDuration(now, CODE_LIFETIME_MS),
  });
  return { resendDelayMs: RESEND_DELAY_MS, lifetimeMs: CODE_LIFETIME_MS };
}

function countAttempt({ store, clock }, path) {
  return store.runTransaction(async (transaction) => {
    const record = await transaction.get(path);
    if (
      !record ||
      record.deleteAt <= clock.now() ||
      record.attemptCount >= MAX_FAILED_ATTEMPT_COUNT
    ) {
      throw createExpiredError();
    }
    const attemptCount = record.attemptCount + 1;
    transaction.update(path, { attemptCount });
    return { codeHash: record.codeHash, attemptCount };
  });
}

/** Uses up the code that was sent to `phone`, or throws. The attempt is counted before the check. */
export async function consumeOneTimeCode(context, { phone, code }) {
  const path = getCodePath(context, phone);
  const { codeHash, attemptCount } = await countAttempt(context, path);
  if (!timingSafeEqual(codeHash, hashCode(context, phone, code))) {
    throw new AppError('wrongCode', `attempt ${attemptCount} does not match the code`, {
      remainingAttemptCount: MAX_FAILED_ATTEMPT_COUNT - attemptCount,
    });
  }
  await context.store.runTransaction(async (transaction) => {
    const record = await transaction.get(path);
    if (!record?.codeHash.equals(codeHash)) throw createExpiredError();
    transaction.delete(path);
  });
}
