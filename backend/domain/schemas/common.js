import { z } from 'zod';

// A check's message is a key: an error code, or an entry of the translations' `validation` group.

export const MIN_AMOUNT = 1_000;
export const MAX_AMOUNT = 500_000_000;
export const LANGUAGES = ['vi', 'en'];

/**
 * A document id. It excludes `/`, Firestore's reserved `__…__` and inherited names such as
 * `constructor`, so it is safe inside a path and as the key of a map.
 */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/)
  .refine((id) => !(id in Object.prototype));

export const languageSchema = z.enum(LANGUAGES);

/** A day in the years 1900 to 2999, so that the day after it is a four-digit year's too. */
export const dayKeySchema = z.iso.date('invalidDate').regex(/^(19|2)/, 'invalidDate');

export const amountSchema = z
  .number('amountNotNumeric')
  .min(0, 'amountNegative')
  .refine(Number.isInteger, 'amountNotInteger')
  .min(MIN_AMOUNT, 'amountTooSmall')
  .max(MAX_AMOUNT, 'amountTooLarge');

export const pinSchema = z.string('invalidPin').regex(/^\d{6}$/, 'invalidPin');

/** One line of a user's text, composed (NFC), with white space and control characters collapsed. */
export function createTextSchema(maxLength) {
  return z
    .string('required')
    .overwrite((text) =>
      text
        .normalize('NFC')
        .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
        .trim(),
    )
    .max(maxLength, 'tooLong');
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).min(1, 'required');
}

export function createHexSchema(byteCount) {
  return z.hex().length(byteCount * 2);
}

export const fullNameSchema = createRequiredTextSchema(80);

/** The fields that payment points and identification points share. */
export const pointFieldsSchema = z.object({
  name: createRequiredTextSchema(80),
  address: createRequiredTextSchema(200),
  lat: z.number('invalidLocation').min(-90, 'invalidLocation').max(90, 'invalidLocation'),
  lng: z.number('invalidLocation').min(-180, 'invalidLocation').max(180, 'invalidLocation'),
});

export const clientRequestIdSchema = idSchema.min(16).max(64);
