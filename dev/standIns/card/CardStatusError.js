export const CARD_STATUS = {
  ok: 0x00,
  outOfMemory: 0x0e,
  illegalCommand: 0x1c,
  integrityError: 0x1e,
  noSuchKey: 0x40,
  lengthError: 0x7e,
  permissionDenied: 0x9d,
  applicationNotFound: 0xa0,
  authenticationError: 0xae,
  additionalFrame: 0xaf,
  boundaryError: 0xbe,
  commandAborted: 0xca,
  duplicate: 0xde,
  fileNotFound: 0xf0,
};

/** Ends a command with the status `statusName`, a key of CARD_STATUS. */
export class CardStatusError extends Error {
  constructor(statusName) {
    super(`the command failed with status ${statusName}`);
    this.status = CARD_STATUS[statusName];
  }
}

export function requireCondition(condition, statusName) {
  if (!condition) throw new CardStatusError(statusName);
}
