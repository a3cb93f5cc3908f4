import { randomBytes } from 'node:crypto';
import { decryptAesGcm, encryptAesGcm } from '../../utils/aesGcm.js';

const KEY_BYTE_COUNT = 32;

export function createTemplateKey() {
  return randomBytes(KEY_BYTE_COUNT);
}

// Bytes copied into another subject's secret, or another version of it, fail authentication.
function createAssociatedData({ id, subjectId, modality }) {
  return Buffer.from([id, subjectId, modality].join('\n'));
}

/** Returns nonce, ciphertext and tag, bound to the document `secret` that will hold them. */
export function encryptForSecret(secret, key, plaintext) {
  return encryptAesGcm({ key, associatedData: createAssociatedData(secret) }, plaintext);
}

export function decryptFromSecret(secret, key, bytes) {
  return decryptAesGcm({ key, associatedData: createAssociatedData(secret) }, bytes);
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
