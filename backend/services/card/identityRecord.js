import { deriveIdentityRecordKey } from './cardKeys.js';
import { openCardRecord, sealCardRecord } from './cardRecords.js';

// File 01 holds the JSON array [cardId, printedQr, faceRef, handRef, fingerprintRef].
const REFERENCE_ORDER = ['face', 'hand', 'fingerprint'];

function describeFile(context, card) {
  return { key: deriveIdentityRecordKey(context, card), nfcUid: card.nfcUid, fileName: 'identity' };
}

export function sealIdentityRecord(context, card, templateRefs = {}) {
  const references = REFERENCE_ORDER.map((modality) => templateRefs[modality] ?? null);
  const plaintext = Buffer.from(JSON.stringify([card.id, card.printedQr, ...references]));
  return sealCardRecord({ ...describeFile(context, card), plaintext });
}

/** Returns the template references in `record` by modality, or null if it is not this card's. */
export function readTemplateRefs(context, card, record) {
  const plaintext = openCardRecord({ ...describeFile(context, card), record });
  if (!plaintext) return null;
  const [, , ...references] = JSON.parse(plaintext);
  const entries = REFERENCE_ORDER.map((modality, index) => [modality, references[index]]);
  return Object.fromEntries(entries.filter(([, reference]) => reference));
}
