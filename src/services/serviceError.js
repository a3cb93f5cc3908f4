import { onlineManager } from '@tanstack/react-query';

const ERROR_CODE_BY_SDK_CODE = {
  'auth/network-request-failed': 'noConnection',
  'functions/deadline-exceeded': 'noConnection',
  'functions/unavailable': 'noConnection',
  'deadline-exceeded': 'noConnection',
  unavailable: 'noConnection',
  // Firestore Lite reports a failed fetch as `unknown`.
  unknown: 'noConnection',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'permissionDenied',
  'not-found': 'notFound',
};

const SESSION_ENDING_CODES = ['deviceNotRegistered', 'accountClosed'];

/** What every service rejects with. `code` is a server's code, `noConnection` or `unexpected`. */
export class ServiceError extends Error {
  constructor(code, { details = {}, cause } = {}) {
    super(`the operation failed with code ${code}`, { cause });
    this.name = 'ServiceError';
    this.code = code;
    this.details = details;
  }
}

/** Whether the server refused the call. After any other error, its outcome is unknown. */
export function isRefusal(error) {
  return error instanceof ServiceError && !['noConnection', 'unexpected'].includes(error.code);
}

/** Whether the server answered that the caller's device or account is gone. */
export function isSessionEndingError(error) {
  return SESSION_ENDING_CODES.includes(error.code);
}

function convertError(cause) {
  const { code: serverCode, ...details } = cause.details ?? {};
  // The Functions SDK reports a failed fetch as `internal`, with HTTP status 0 in the message.
  const isFetchFailure = cause.code === 'functions/internal' && cause.message.endsWith('[0]');
  const sdkCode = isFetchFailure ? 'noConnection' : ERROR_CODE_BY_SDK_CODE[cause.code];
  return new ServiceError(serverCode ?? sdkCode ?? 'unexpected', { details, cause });
}

/** Runs a Firebase SDK call, unless the phone is offline, and rejects only with a ServiceError. */
export async function runRemoteCall(call) {
  if (!onlineManager.isOnline()) throw new ServiceError('noConnection');
  try {
    return await call();
  } catch (error) {
    throw convertError(error);
  }
}
