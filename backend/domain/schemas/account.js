import { z } from 'zod';
import {
  createHexSchema,
  createRequiredTextSchema,
  fullNameSchema,
  languageSchema,
  pinSchema,
} from './common.js';
import { phoneSchema } from './phone.js';

const REPEATED_DIGIT = /^(\d)\1+$/;

function isGuessablePin(pin) {
  return REPEATED_DIGIT.test(pin) || '01234567890'.includes(pin) || '09876543210'.includes(pin);
}

export const newPinSchema = pinSchema.refine((pin) => !isGuessablePin(pin), 'guessablePin');

export const oneTimeCodeSchema = z.string('invalidCode').regex(/^\d{6}$/, 'invalidCode');

/** An uncompressed P-256 point. */
export const publicKeySchema = createHexSchema(65).startsWith('04');

const deviceSchema = z.object({
  name: createRequiredTextSchema(80),
  publicKey: publicKeySchema.nullable(),
});

export const requestCodeSchema = z.object({ phone: phoneSchema, language: languageSchema });

export const verifyCodeSchema = z.object({ phone: phoneSchema, code: oneTimeCodeSchema });

export const registerAccountSchema = z.object({
  fullName: fullNameSchema,
  pin: newPinSchema,
  language: languageSchema,
  device: deviceSchema,
});

export const registerDeviceSchema = z.object({ pin: pinSchema, device: deviceSchema });
