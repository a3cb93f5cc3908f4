/** An unusable capture. The user is asked for another, and no attempt is counted. */
export const captureAdviceCodes = {
  captureTooDark: 'failed-precondition',
  captureTooBright: 'failed-precondition',
  captureBlurred: 'failed-precondition',
  captureTooFar: 'failed-precondition',
  captureCutOff: 'failed-precondition',
  noFaceFound: 'failed-precondition',
  multipleFaces: 'failed-precondition',
  noHandFound: 'failed-precondition',
  noFingerFound: 'failed-precondition',
};

export const biometricErrorCodes = {
  ...captureAdviceCodes,
  imageTooLarge: 'invalid-argument',
  imageUnreadable: 'invalid-argument',
  captureReused: 'permission-denied',
  capturesDiffer: 'failed-precondition',
  biometricMismatch: 'permission-denied',
  templateNotFound: 'not-found',
  templateUnreadable: 'failed-precondition',
  templateOutdated: 'failed-precondition',
  enrollmentExpired: 'failed-precondition',
  otherCardTouched: 'failed-precondition',
};
