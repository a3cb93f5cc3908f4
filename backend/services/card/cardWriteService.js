import { CARD_FILES, KEY_NUMBER } from '@tich/domain/card/layout';
import { AppError } from '@tich/domain/errors';
import { MINUTE_MS } from '@tich/domain/time';
import { COMMIT_COMMAND, buildWriteCommands } from '../../desfire/commands.js';
import { verifyResponse, wrapCommand } from '../../desfire/secureMessaging.js';
import {
  createCardScopedId,
  extractCardId,
  getCardPath,
  requireCardStatus,
} from './cardDirectory.js';
import {
  beginExchange,
  completeExchange,
  encodeApdu,
  requireOwnExchange,
} from './cardExchanges.js';
import { sealIdentityRecord } from './identityRecord.js';

// The card has committed by then, so its receipt may outlast a lost connection.
const RECEIPT_LIFETIME_MS = 30 * MINUTE_MS;

function getWritePath(writeId) {
  return `cardWrites/${writeId}`;
}

async function readWrite(context, reader, writeId, lifetimeMs) {
  const [write, card] = await reader.getAll([
    getWritePath(writeId),
    getCardPath(extractCardId(writeId)),
  ]);
  return {
    write: requireOwnExchange(context, write, lifetimeMs),
    card: requireCardStatus(card, 'active'),
  };
}

function requireSession(context, { card, write }, cardResponse) {
  const session = cardResponse && completeExchange(context, card, write, cardResponse);
  if (!session) throw new AppError('cardNotAuthentic', 'cardResponse must prove the write key');
  return session;
}

/**
 * The first round trip of a write, for a caller who may write `card`. `records` holds the new
 * content by file name, where null fills the file with zeros; it is not stored. `templateRefs`
 * replaces those in the identity record. `verifyCardWrite` returns `payload`.
 */
export async function startCardWrite(
  context,
  { card, cardChallenge, records, templateRefs, payload = null },
) {
  requireCardStatus(card, 'active');
  const contents = { ...records, identity: sealIdentityRecord(context, card, templateRefs) };
  const commands = Object.entries(contents).flatMap(([fileName, record]) => {
    const { fileNumber, byteCount } = CARD_FILES[fileName];
    return buildWriteCommands(fileNumber, record ?? Buffer.alloc(byteCount));
  });
  const { exchange, apdu } = beginExchange(context, card, KEY_NUMBER.write, cardChallenge);
  const writeId = createCardScopedId(card.id);
  await context.store.create(getWritePath(writeId), {
    ...exchange,
    commandCount: commands.length,
    payload,
  });
  const writeApdus = commands.map((command, counter) =>
    encodeApdu(wrapCommand(null, counter, command)),
  );
  return { writeId, apdu, writeApdus };
}

/** The second round trip: returns the commit, without which the card keeps its old content. */
export async function commitCardWrite(context, { writeId, cardResponse }) {
  const state = await readWrite(context, context.store, writeId);
  const session = requireSession(context, state, cardResponse);
  await context.store.update(state.write.path, { cardResponse });
  return { apdu: encodeApdu(wrapCommand(session, state.write.commandCount, COMMIT_COMMAND)) };
}

/** Checks, once, the card's receipt for the commit. Returns `{ card, payload }`. */
export async function verifyCardWrite(context, transaction, { writeId, commitResponse }) {
  const { card, write } = await readWrite(context, transaction, writeId, RECEIPT_LIFETIME_MS);
  const session = requireSession(context, { card, write }, write.cardResponse);
  verifyResponse(session, write.commandCount, COMMIT_COMMAND, Buffer.from(commitResponse, 'hex'));
  transaction.delete(write.path);
  return { card, payload: write.payload };
}
