import { computeCmac } from './primitives.js';

/** Derives an AES-128 key as in NXP AN10922, which equals standard CMAC for these input sizes. */
export function diversifyKey(masterKey, input) {
  if (input.length < 16 || input.length > 31) {
    throw new RangeError(`input must have 16 to 31 bytes, received ${input.length}`);
  }
  return computeCmac(masterKey, [0x01], input);
}
