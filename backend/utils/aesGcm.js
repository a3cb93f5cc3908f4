import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Returns a random nonce, the ciphertext and the tag. `key` has 32 bytes. */
export function encryptAesGcm({ key, associatedData }, plaintext) {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(associatedData);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Returns the plaintext of a value of `encryptAesGcm`. Throws unless `bytes` are authentic. */
export function decryptAesGcm({ key, associatedData }, bytes) {
  const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTE_COUNT })
    .setAAD(associatedData)
    .setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  const ciphertext = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}
