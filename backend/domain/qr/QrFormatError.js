/**
 * Thrown by the parser of one kind of code, and turned into an `unsupported` result by
 * `parseQrPayload`. `reason` is `crc`, `truncated`, `malformed`, `missingField`, `invalidAmount`
 * or `unknownScheme`.
 */
export class QrFormatError extends Error {
  constructor(reason) {
    super(`payload was rejected with the reason ${reason}`);
    this.name = 'QrFormatError';
    this.reason = reason;
  }
}
