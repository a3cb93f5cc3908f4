import { accountErrorCodes } from './errorCodes/account.js';
import { bankingErrorCodes } from './errorCodes/banking.js';
import { biometricErrorCodes } from './errorCodes/biometric.js';
import { cardErrorCodes } from './errorCodes/card.js';
import { commonErrorCodes } from './errorCodes/common.js';
import { identificationErrorCodes } from './errorCodes/identification.js';
import { merchantErrorCodes } from './errorCodes/merchant.js';
import { paymentErrorCodes } from './errorCodes/payment.js';
import { profileErrorCodes } from './errorCodes/profile.js';
import { statementErrorCodes } from './errorCodes/statement.js';

/** Each error code, with the status of the callable protocol that carries it. */
export const STATUS_BY_ERROR_CODE = {
  ...accountErrorCodes,
  ...bankingErrorCodes,
  ...biometricErrorCodes,
  ...cardErrorCodes,
  ...commonErrorCodes,
  ...identificationErrorCodes,
  ...merchantErrorCodes,
  ...paymentErrorCodes,
  ...profileErrorCodes,
  ...statementErrorCodes,
};

/**
 * An expected refusal. `message` is for developers. The app shows the translation of `code`,
 * interpolated with `details`.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    if (!isErrorCode(code)) throw new Error(`code must be listed in errorCodes/, received ${code}`);
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }

  toRefusal() {
    return { ...this.details, code: this.code };
  }
}

export function isErrorCode(code) {
  return Object.hasOwn(STATUS_BY_ERROR_CODE, code);
}
