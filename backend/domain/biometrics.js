import { captureAdviceCodes } from './errorCodes/biometric.js';

export const MODALITIES = ['face', 'hand', 'fingerprint'];

export const MAX_IMAGE_BYTE_COUNT = 2 * 1024 * 1024;
export const MAX_IMAGE_PIXEL_COUNT = 16_000_000;

/** How many captures an enrolment takes. Each must match every other. */
export const ENROLLMENT_CAPTURE_COUNTS = { face: 2, hand: 3, fingerprint: 3 };
export const MAX_ENROLLMENT_CAPTURE_COUNT = Math.max(...Object.values(ENROLLMENT_CAPTURE_COUNTS));

/** The version of the notice that the app shows before consent. Raise it when that text changes. */
export const CONSENT_VERSION = 1;

export function isCaptureAdvice(errorCode) {
  return Object.hasOwn(captureAdviceCodes, errorCode);
}
