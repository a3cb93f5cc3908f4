import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export function createTemplateKey() {
  return randomBytes(KEY_BYTE_COUNT);
}

// Bytes copied into another subject's secret, or another version of it, fail authentication.
function createAssociatedData({ id, subjectId, modality }) {
  return Buffer.from([id, subjectId, modality].join('\n'));
}

/** Returns nonce, ciphertext and tag, bound to the document `secret` that will hold them. */
export function encryptForSecret(secret, key, plaintext) {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(createAssociatedData(secret));
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptFromSecret(secret, key, bytes) {
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_BYTE_COUNT))
    .setAAD(createAssociatedData(secret))
    .setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  const ciphertext = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

/** Returns the fields of `secret` that hold `key` under the current master key. */
export function wrapTemplateKey({ secrets }, secret, key) {
  const { keys, currentVersion } = secrets.templateMasterKeys;
  return {
    masterKeyVersion: currentVersion,
    wrappedKey: encryptForSecret(secret, keys.get(currentVersion), key),
  };
}

export function unwrapTemplateKey({ secrets }, secret) {
  const masterKey = secrets.templateMasterKeys.keys.get(secret.masterKeyVersion);
  if (!masterKey) {
    throw new Error(`TEMPLATE_MASTER_KEYS must include version ${secret.masterKeyVersion}`);
  }
  return decryptFromSecret(secret, masterKey, secret.wrappedKey);
}
