import { timingSafeEqual } from 'node:crypto';
import { buildApdu, parseResponse, STATUS } from '@tich/domain/card/apdu';
import { AppError } from '@tich/domain/errors';
import { COMMAND_LABEL } from './authentication.js';
import { BLOCK_BYTE_COUNT, computeCmac, encryptCbc, joinBytes } from './primitives.js';

// The reader's side of EV2 secure messaging. A `command` is from `commands.js`, and `counter` is
// the number of commands sent since the authentication, Plain ones included.

const MAC_BYTE_COUNT = 8;

function encodeCounter(counter) {
  return [counter & 0xff, counter >> 8];
}

function computeMac({ macKey, transactionId }, code, counter, ...parts) {
  const cmac = computeCmac(macKey, [code], encodeCounter(counter), transactionId, ...parts);
  return cmac.filter((_byte, index) => index % 2 === 1);
}

function encryptPayload({ encryptionKey, transactionId }, counter, payload) {
  const ivInput = joinBytes(COMMAND_LABEL, transactionId, encodeCounter(counter), Buffer.alloc(8));
  const padding = Buffer.alloc(BLOCK_BYTE_COUNT - (payload.length % BLOCK_BYTE_COUNT));
  padding[0] = 0x80;
  return encryptCbc(encryptionKey, joinBytes(payload, padding), encryptCbc(encryptionKey, ivInput));
}

export function wrapCommand(session, counter, { instruction, mode, header = [], payload = [] }) {
  if (mode === 'plain') return buildApdu(instruction, header, payload);
  const body =
    mode === 'full' && payload.length > 0 ? encryptPayload(session, counter, payload) : payload;
  return buildApdu(
    instruction,
    header,
    body,
    computeMac(session, instruction, counter, header, body),
  );
}

/** Checks the status and the MAC of the `response` to `command`. No Tích command returns data. */
export function verifyResponse(session, counter, command, response) {
  if (command.mode === 'plain' || command.endsAuthentication) {
    parseResponse(response, { byteCount: 0 });
    return;
  }
  const data = parseResponse(response);
  const mac = data.subarray(-MAC_BYTE_COUNT);
  const body = data.subarray(0, -MAC_BYTE_COUNT);
  const expectedMac = computeMac(session, STATUS.success, counter + 1, body);
  if (mac.length !== MAC_BYTE_COUNT || !timingSafeEqual(mac, expectedMac)) {
    throw new AppError(
      'cardResponseInvalid',
      `the response to instruction ${command.instruction} must carry the MAC for counter ${counter + 1}`,
    );
  }
}
