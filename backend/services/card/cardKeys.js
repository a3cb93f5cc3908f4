import { hkdfSync } from 'node:crypto';
import { AppError } from '@tich/domain/errors';
import { cardsByKeyVersionQuery } from '@tich/domain/queries/card';
import { diversifyKey } from '../../desfire/keyDiversification.js';
import { joinBytes } from '../../desfire/primitives.js';

const SYSTEM_IDENTIFIER = Buffer.from('vn.tich.wallet');

function getMasterKey({ secrets }, { masterKeyVersion }) {
  const masterKey = secrets.cardMasterKeys.keys.get(masterKeyVersion);
  if (!masterKey) {
    throw new AppError('cardKeyRetired', `CARD_MASTER_KEYS must hold version ${masterKeyVersion}`);
  }
  return masterKey;
}

/** Returns one of the four keys that `card` holds. */
export function deriveCardKey(context, card, applicationId, keyNumber) {
  const input = joinBytes(
    Buffer.from(card.nfcUid + applicationId, 'hex'),
    [keyNumber],
    SYSTEM_IDENTIFIER,
  );
  return diversifyKey(getMasterKey(context, card), input);
}

/** Returns the key of the card's identity record, which the card itself never holds. */
export function deriveIdentityRecordKey(context, card) {
  return Buffer.from(
    hkdfSync('sha256', getMasterKey(context, card), card.nfcUid, 'identityRecord', 32),
  );
}

/** Returns, for each master key, the number of cards in each status that depend on it. */
export async function countCardsByKeyVersion({ secrets, store }) {
  const countsByVersion = {};
  for (const masterKeyVersion of secrets.cardMasterKeys.keys.keys()) {
    const counts = {};
    for (const status of ['personalising', 'issued', 'active', 'blocked']) {
      counts[status] = (
        await store.aggregate(cardsByKeyVersionQuery, { masterKeyVersion, status })
      ).count;
    }
    countsByVersion[masterKeyVersion] = counts;
  }
  return countsByVersion;
}
