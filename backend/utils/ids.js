import { customAlphabet } from 'nanoid';

export const createId = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);

/** The id of a journal entry, which people read aloud: Crockford's base 32 has no look-alikes. */
export const createReference = customAlphabet('0123456789ABCDEFGHJKMNPQRSTVWXYZ', 12);

/** `createDigits(digitCount)` returns that many cryptographically random digits. */
export const createDigits = customAlphabet('0123456789');
