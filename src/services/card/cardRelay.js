import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import {
  INSTRUCTION,
  MAX_RESPONSE_BYTE_COUNT,
  STATUS,
  buildApdu,
  buildAuthenticateApdu,
  buildSelectApdu,
  encodeFileRange,
  getStatus,
  parseResponse,
} from '@tich/domain/card/apdu';
import {
  APPLICATION_ID,
  CARD_FILES,
  KEY_NUMBER,
  TRANSFER_BYTE_COUNT,
  getRecordByteCount,
} from '@tich/domain/card/layout';
import { OWN_PHONE_SCOPE, TAP_LIFETIME_MS } from '@tich/domain/card/tapScopes';
import { AppError } from '@tich/domain/errors';
import { cardIdSchema } from '@tich/domain/schemas/card';

// The phone holds no key: it relays APDUs between the server and the card in its field.
// A `relay` is `{ nfcUid, transceive(bytes), callFunction(name, data) }`.

/** Returns whether the card has Tích's application. Throws `foreignTag` unless it is a DESFire. */
async function selectApplication({ nfcUid, transceive }) {
  const hasFixedUid = cardIdSchema.safeParse(nfcUid).success;
  const response = hasFixedUid ? await transceive(buildSelectApdu(APPLICATION_ID)) : null;
  const status = getStatus(response);
  if (status === null) {
    throw new AppError('foreignTag', 'the tag must have a 7-byte UID and answer DESFire commands');
  }
  if (status === STATUS.applicationNotFound) return false;
  parseResponse(response, { byteCount: 0 });
  return true;
}

async function requestChallenge({ transceive }, keyNumber) {
  const response = await transceive(buildAuthenticateApdu(keyNumber));
  return bytesToHex(parseResponse(response, { status: STATUS.additionalFrame, byteCount: 16 }));
}

/** Returns the card's answer to the server's challenge, or null if the card has another key. */
async function relayChallenge({ transceive }, apdu) {
  const response = await transceive(hexToBytes(apdu));
  if (getStatus(response) === STATUS.authenticationFailed) return null;
  return bytesToHex(parseResponse(response, { byteCount: 32 }));
}

/** Reads a range of a file, in as many frames as the card sends. */
async function readRange({ transceive }, fileNumber, offset, byteCount) {
  let content = new Uint8Array();
  let response = await transceive(
    buildApdu(INSTRUCTION.readData, encodeFileRange(fileNumber, offset, byteCount)),
  );
  while (
    getStatus(response) === STATUS.additionalFrame &&
    response.length > 2 &&
    content.length < byteCount
  ) {
    content = concatBytes(content, parseResponse(response, { status: STATUS.additionalFrame }));
    response = await transceive(buildApdu(INSTRUCTION.additionalFrame));
  }
  return concatBytes(content, parseResponse(response, { byteCount: byteCount - content.length }));
}

/** Reads a file up to the end of its record. */
async function readRecord(relay, { fileNumber, byteCount }) {
  let content = new Uint8Array();
  let endOffset = byteCount;
  while (content.length < endOffset) {
    const chunkByteCount = Math.min(TRANSFER_BYTE_COUNT, endOffset - content.length);
    content = concatBytes(
      content,
      await readRange(relay, fileNumber, content.length, chunkByteCount),
    );
    endOffset = Math.min(byteCount, getRecordByteCount(content));
  }
  return bytesToHex(content.subarray(0, endOffset));
}

/**
 * Authenticates the card for `scope` in one round trip, and reads its files. Returns
 * `{ tap, expiresAt, card, templates }`, where `tap` is the proof that a later request carries.
 */
export async function relayTap(relay, scope, { readsTemplates = false } = {}) {
  const { nfcUid, callFunction } = relay;
  // The server gives the reason for a card without the application or the key, and logs it.
  const cardChallenge = (await selectApplication(relay))
    ? await requestChallenge(relay, KEY_NUMBER.read)
    : null;
  const expiresAt = Date.now() + TAP_LIFETIME_MS;
  const { challengeId, apdu, card, templates } = await callFunction('startCardTap', {
    nfcUid,
    cardChallenge,
    scope,
    readsTemplates,
  });
  const tap = { challengeId, cardResponse: await relayChallenge(relay, apdu), files: {} };
  if (!tap.cardResponse) await callFunction('checkCardTap', { tap, scope });

  const modalities = templates
    .filter(({ location }) => location === 'card')
    .map(({ modality }) => modality);
  for (const fileName of ['identity', ...modalities]) {
    tap.files[fileName] = await readRecord(relay, CARD_FILES[fileName]);
  }
  return { tap, expiresAt, card, templates };
}

/**
 * Returns the user's own card, `{ id, last4, walletId, reading }`, once the server has checked its
 * tap. `reading` is the value of `relayTap`, which one request can still use.
 */
export async function relayOwnCard(relay) {
  const reading = await relayTap(relay, OWN_PHONE_SCOPE, { readsTemplates: true });
  const card = await relay.callFunction('checkCardTap', {
    tap: reading.tap,
    scope: OWN_PHONE_SCOPE,
  });
  return { ...card, reading };
}

/**
 * Writes the files that `startWrite({ nfcUid, cardChallenge })` gets from the server, and commits
 * them. Returns the receipt, `{ writeId, commitResponse }`.
 */
export async function relayWrite(relay, startWrite) {
  const { nfcUid, transceive, callFunction } = relay;
  if (!(await selectApplication(relay))) {
    throw new AppError('cardUnknown', `the card must have the application ${APPLICATION_ID}`);
  }
  const cardChallenge = await requestChallenge(relay, KEY_NUMBER.write);
  const { writeId, apdu, writeApdus } = await startWrite({ nfcUid, cardChallenge });
  const cardResponse = await relayChallenge(relay, apdu);
  if (!cardResponse) throw new AppError('cardNotAuthentic', 'the card must hold the write key');
  for (const writeApdu of writeApdus) {
    parseResponse(await transceive(hexToBytes(writeApdu)), { byteCount: 0 });
  }
  const commit = await callFunction('commitCardWrite', { writeId, cardResponse });
  const commitResponse = await transceive(hexToBytes(commit.apdu));
  parseResponse(commitResponse);
  return { writeId, commitResponse: bytesToHex(commitResponse) };
}

/** Returns the responses to `apdus`, up to and including the first error. */
async function relayBatch({ transceive }, apdus) {
  const responses = [];
  for (const apdu of apdus) {
    const response = await transceive(hexToBytes(apdu));
    if (response.length > MAX_RESPONSE_BYTE_COUNT) {
      throw new AppError(
        'cardResponseInvalid',
        `response must have at most ${MAX_RESPONSE_BYTE_COUNT} bytes, received ${response.length}`,
      );
    }
    responses.push(bytesToHex(response));
    if (![STATUS.success, STATUS.additionalFrame].includes(getStatus(response))) break;
  }
  return responses;
}

/** Personalises a blank or interrupted card. Returns `{ card, wasIssued }`. */
export async function relayPersonalisation(relay, reportProgress) {
  const { nfcUid, callFunction } = relay;
  await selectApplication(relay);
  let step = await callFunction('personaliseCard', { nfcUid });
  while (step.apdus) {
    reportProgress?.(step.progress);
    const responses = await relayBatch(relay, step.apdus);
    step = await callFunction('personaliseCard', { nfcUid, sessionId: step.sessionId, responses });
  }
  return step;
}
