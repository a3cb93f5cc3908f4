import {
  INSTRUCTION,
  STATUS,
  buildApdu,
  buildAuthenticateApdu,
  buildSelectApdu,
  getStatus,
  parseResponse,
} from '@tich/domain/card/apdu';
import { APPLICATION_ID, CARD_FILES, CARD_LEVEL_ID, KEY_NUMBER } from '@tich/domain/card/layout';
import { AppError } from '@tich/domain/errors';
import { buildChallengeApdu, openSession } from './authentication.js';
import {
  COMMIT_COMMAND,
  buildChangeKeyCommand,
  buildCreateFileCommand,
  buildWriteCommands,
} from './commands.js';
import {
  DES_BLOCK_BYTE_COUNT,
  buildLegacyChallengeApdu,
  buildLegacyChangeKeyApdu,
  buildLegacyKeySettingsApdu,
  openLegacySession,
} from './legacyDes.js';
import { BLOCK_BYTE_COUNT } from './primitives.js';
import { verifyResponse, wrapCommand } from './secureMessaging.js';

// Each generator here yields a batch of APDUs and is resumed with the card's responses.

/** The batches that a blank card takes. A resumed one takes fewer. */
export const BLANK_CARD_BATCH_COUNT = 19;

const FACTORY_KEY = Buffer.alloc(BLOCK_BYTE_COUNT);
const FACTORY_KEY_VERSION = 0;
const DERIVED_KEY_VERSION = 1;
// Anyone may list the content. Only key 0 may create, delete and change keys.
const KEY_SETTINGS = 0x0b;
const THREE_AES_KEYS = 0x83;
const FOREIGN_CONTENT_STATUSES = [
  STATUS.permissionDenied,
  STATUS.authenticationFailed,
  STATUS.outOfMemory,
];

function* sendBatch(...apdus) {
  const responses = yield apdus;
  const status = getStatus(responses.at(-1));
  if (FOREIGN_CONTENT_STATUSES.includes(status)) {
    throw new AppError(
      'cardNotBlank',
      `the card must have factory keys and free memory, received status ${status}`,
    );
  }
  return apdus.map((_apdu, index) => responses[index]);
}

function* sendUnauthenticated(...apdus) {
  return (yield* sendBatch(...apdus)).map((response) => parseResponse(response));
}

function* sendCommands(session, commands) {
  const responses = yield* sendBatch(
    ...commands.map((command, counter) => wrapCommand(session, counter, command)),
  );
  commands.forEach((command, counter) =>
    verifyResponse(session, counter, command, responses[counter]),
  );
}

function requireSession(session) {
  if (!session) throw new AppError('cardNotAuthentic', 'cardResponse must hold the rotated rndA');
  return session;
}

function* authenticate({ deriveKey, createRandom }, applicationId, keyNumber, knownKey) {
  const [, firstResponse] = yield* sendBatch(
    buildSelectApdu(applicationId),
    buildAuthenticateApdu(keyNumber),
  );
  const handshake = {
    key: knownKey ?? deriveKey(applicationId, keyNumber),
    rndA: createRandom(BLOCK_BYTE_COUNT),
    cardChallenge: parseResponse(firstResponse, { status: STATUS.additionalFrame, byteCount: 16 }),
  };
  const [secondResponse] = yield* sendBatch(buildChallengeApdu(handshake));
  const cardResponse = parseResponse(secondResponse, { byteCount: 32 });
  return requireSession(openSession({ ...handshake, cardResponse }));
}

/** Returns whether the card already has the application. */
function* inspectChip({ nfcUid }) {
  const nextFrameApdu = buildApdu(INSTRUCTION.additionalFrame);
  const [firstFrame, , lastFrame, selection] = yield* sendBatch(
    buildApdu(INSTRUCTION.getVersion),
    nextFrameApdu,
    nextFrameApdu,
    buildSelectApdu(APPLICATION_ID),
  );
  const hardware = parseResponse(firstFrame, { status: STATUS.additionalFrame, byteCount: 7 });
  const [vendor, type, , majorVersion, , storageSize] = hardware;
  if (vendor !== 0x04 || type !== 0x01 || majorVersion !== 0x33 || storageSize !== 0x1a) {
    throw new AppError(
      'cardModelUnsupported',
      `the chip must be a DESFire EV3 8K, received version ${hardware.toString('hex')}`,
    );
  }
  if (parseResponse(lastFrame).toString('hex', 0, 7) !== nfcUid) {
    throw new AppError('cardNotAuthentic', 'GetVersion must report the UID in nfcUid');
  }
  return getStatus(selection) !== STATUS.applicationNotFound;
}

function* createApplication() {
  const applicationId = Buffer.from(APPLICATION_ID, 'hex');
  yield* sendUnauthenticated(
    buildSelectApdu(CARD_LEVEL_ID),
    buildApdu(INSTRUCTION.createApplication, applicationId, [KEY_SETTINGS, THREE_AES_KEYS]),
  );
}

function* completeApplication(card) {
  // Key 0 goes last: changing it ends the session, and its version marks this step as done.
  const keyNumbers = [KEY_NUMBER.read, KEY_NUMBER.write, KEY_NUMBER.admin];
  const [, fileNumbers, ...keyVersions] = yield* sendUnauthenticated(
    buildSelectApdu(APPLICATION_ID),
    buildApdu(INSTRUCTION.getFileIds),
    ...keyNumbers.map((keyNumber) => buildApdu(INSTRUCTION.getKeyVersion, [keyNumber])),
  );
  const factoryKeyNumbers = keyNumbers.filter(
    (_, index) => keyVersions[index][0] === FACTORY_KEY_VERSION,
  );
  if (!factoryKeyNumbers.includes(KEY_NUMBER.admin)) return;

  const session = yield* authenticate(card, APPLICATION_ID, KEY_NUMBER.admin, FACTORY_KEY);
  const missingFiles = Object.values(CARD_FILES).filter(
    (file) => !fileNumbers.includes(file.fileNumber),
  );
  yield* sendCommands(session, [
    ...missingFiles.map(buildCreateFileCommand),
    ...factoryKeyNumbers.map((keyNumber) =>
      buildChangeKeyCommand({
        keyNumber,
        oldKey: FACTORY_KEY,
        newKey: card.deriveKey(APPLICATION_ID, keyNumber),
        keyVersion: DERIVED_KEY_VERSION,
      }),
    ),
  ]);
}

/** With the factory's card-level key, anyone could format the card. */
function* replaceCardLevelKey({ deriveKey, createRandom }) {
  const [, [keyVersion]] = yield* sendUnauthenticated(
    buildSelectApdu(CARD_LEVEL_ID),
    buildApdu(INSTRUCTION.getKeyVersion, [KEY_NUMBER.admin]),
  );
  if (keyVersion !== FACTORY_KEY_VERSION) return;

  const byteCount = DES_BLOCK_BYTE_COUNT;
  const [firstResponse] = yield* sendBatch(
    buildApdu(INSTRUCTION.authenticateLegacy, [KEY_NUMBER.admin]),
  );
  const handshake = {
    rndA: createRandom(byteCount),
    cardChallenge: parseResponse(firstResponse, { status: STATUS.additionalFrame, byteCount }),
  };
  const [secondResponse] = yield* sendBatch(buildLegacyChallengeApdu(handshake));
  const cardResponse = parseResponse(secondResponse, { byteCount });
  const sessionKey = requireSession(openLegacySession({ ...handshake, cardResponse }));
  yield* sendUnauthenticated(
    buildLegacyKeySettingsApdu(sessionKey, KEY_SETTINGS),
    buildLegacyChangeKeyApdu(sessionKey, {
      newKey: deriveKey(CARD_LEVEL_ID, KEY_NUMBER.admin),
      keyVersion: DERIVED_KEY_VERSION,
    }),
  );
}

/**
 * Takes a card from the factory state, or from any interrupted one, to the issued state. `card` is
 * `{ nfcUid, deriveKey(applicationId, keyNumber), createRandom(byteCount), identityRecord }`.
 */
export function* generatePersonalisationBatches(card) {
  const hasApplication = yield* inspectChip(card);
  if (!hasApplication) yield* createApplication();
  yield* completeApplication(card);
  yield* replaceCardLevelKey(card);

  yield* authenticate(card, CARD_LEVEL_ID, KEY_NUMBER.admin);
  yield* authenticate(card, APPLICATION_ID, KEY_NUMBER.admin);
  yield* authenticate(card, APPLICATION_ID, KEY_NUMBER.read);
  const session = yield* authenticate(card, APPLICATION_ID, KEY_NUMBER.write);
  const writeCommands = buildWriteCommands(CARD_FILES.identity.fileNumber, card.identityRecord);
  yield* sendCommands(session, [...writeCommands, COMMIT_COMMAND]);
}
