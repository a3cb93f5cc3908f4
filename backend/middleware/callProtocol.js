import { AppError, STATUS_BY_ERROR_CODE } from '@tich/domain/errors';
import { HttpsError } from 'firebase-functions/https';
import { stringifyJson } from '../utils/json.js';
import { checkInputSize } from './validation.js';

// gRPC's DEADLINE_EXCEEDED, ABORTED and UNAVAILABLE: the same call may succeed when it is resent.
const TRANSIENT_GRPC_CODES = new Set([4, 10, 14]);

function describeCaller({ auth, rawRequest }) {
  return {
    uid: auth?.uid,
    deviceId: auth?.token.deviceId,
    verifiedPhone: auth?.token.verifiedPhone,
    verifiedAtMs: auth?.token.verifiedAtMs,
    // Google's front end appends the peer's address. Earlier entries are the client's own text.
    ipAddress: rawRequest?.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? rawRequest?.ip,
  };
}

function convertError(error) {
  if (error instanceof AppError) {
    return new HttpsError(
      STATUS_BY_ERROR_CODE[error.code],
      error.message,
      toWireValue(error.toRefusal()),
    );
  }
  if (TRANSIENT_GRPC_CODES.has(error?.code)) {
    return new HttpsError('unavailable', `Firestore failed with gRPC code ${error.code}`);
  }
  return error;
}

function toWireValue(value) {
  return JSON.parse(stringifyJson(value ?? null));
}

/** Adapts an endpoint to the callable protocol. Dates leave as epoch milliseconds. */
export async function handleCall(context, endpoint, call) {
  try {
    checkInputSize(call.data, endpoint.maxInputSize);
    const callContext = { ...context, caller: describeCaller(call) };
    return toWireValue(await endpoint.handle(callContext, call.data, endpoint.name));
  } catch (error) {
    throw convertError(error);
  }
}
