import { openCardRecord, sealCardRecord } from '../card/cardRecords.js';
import { unwrapTemplateKey } from './templateCipher.js';

function describeFile(context, secret) {
  const key = unwrapTemplateKey(context, secret);
  return { key, nfcUid: secret.subjectId, fileName: secret.modality };
}

export function sealCardTemplate(context, secret, plaintext) {
  return sealCardRecord({ ...describeFile(context, secret), plaintext });
}

/** Returns the template in `record`, or null unless it was sealed under `secret`. */
export function openCardTemplate(context, secret, record) {
  return openCardRecord({ ...describeFile(context, secret), record });
}
