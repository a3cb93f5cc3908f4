import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../errors.js';

export const INSTRUCTION = {
  authenticateLegacy: 0x0a,
  changeKeySettings: 0x54,
  selectApplication: 0x5a,
  getVersion: 0x60,
  getKeyVersion: 0x64,
  getFileIds: 0x6f,
  authenticateEv2First: 0x71,
  writeData: 0x8d,
  readData: 0xad,
  additionalFrame: 0xaf,
  changeKey: 0xc4,
  commitTransaction: 0xc7,
  createApplication: 0xca,
  createBackupDataFile: 0xcb,
};

export const STATUS = {
  success: 0x00,
  outOfMemory: 0x0e,
  permissionDenied: 0x9d,
  applicationNotFound: 0xa0,
  authenticationFailed: 0xae,
  additionalFrame: 0xaf,
};

/** A short APDU's 256 bytes of data, and the status word. */
export const MAX_RESPONSE_BYTE_COUNT = 258;

const NATIVE_CLASS = 0x90;
const NATIVE_STATUS_PREFIX = 0x91;

/** Wraps a native DESFire command in an ISO 7816-4 APDU. Each of `parts` is a sequence of bytes. */
export function buildApdu(instruction, ...parts) {
  const data = concatBytes(...parts.map((part) => Uint8Array.from(part)));
  const body = data.length > 0 ? [data.length, ...data] : [];
  return Uint8Array.of(NATIVE_CLASS, instruction, 0, 0, ...body, 0);
}

export function buildSelectApdu(applicationId) {
  return buildApdu(INSTRUCTION.selectApplication, hexToBytes(applicationId));
}

export function buildAuthenticateApdu(keyNumber) {
  return buildApdu(INSTRUCTION.authenticateEv2First, [keyNumber, 0]);
}

export function encodeUint24(value) {
  return [value & 0xff, (value >> 8) & 0xff, value >> 16];
}

export function encodeFileRange(fileNumber, offset, byteCount) {
  return [fileNumber, ...encodeUint24(offset), ...encodeUint24(byteCount)];
}

/** Returns the DESFire status of `response`, or null if it is another kind of card's answer. */
export function getStatus(response) {
  return response?.at(-2) === NATIVE_STATUS_PREFIX ? response.at(-1) : null;
}

/** Returns the data of `response`, which must have this `status`, and this `byteCount` if given. */
export function parseResponse(response, { status = STATUS.success, byteCount } = {}) {
  const data = response?.subarray(0, -2);
  const isExpected =
    getStatus(response) === status &&
    response.length <= MAX_RESPONSE_BYTE_COUNT &&
    data.length === (byteCount ?? data.length);
  if (!isExpected) {
    throw new AppError(
      'cardResponseInvalid',
      `response must have status ${status} and ${byteCount ?? 'at most 256'} bytes, received status ${getStatus(response)} and ${data?.length} bytes`,
    );
  }
  return data;
}
