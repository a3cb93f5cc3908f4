import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

/** At most `maxCount` calls per subject in each fixed window. `docs/limits.md` lists them all. */
export const RATE_LIMITS = {
  smsPerPhone: { maxCount: 5, windowMs: HOUR_MS },
  smsPerPhoneDaily: { maxCount: 15, windowMs: DAY_MS },
  // A school or a mobile carrier puts many people behind one address.
  smsPerAddress: { maxCount: 300, windowMs: HOUR_MS },
  // Every caller counts against this one, so it is spread over several documents.
  smsOverall: { maxCount: 3_200, windowMs: MINUTE_MS, shardCount: 64 },
  nameEnquiry: { maxCount: 100, windowMs: 10 * MINUTE_MS },
  refusedPayment: { maxCount: 100, windowMs: 10 * MINUTE_MS },
  bankLink: { maxCount: 10, windowMs: HOUR_MS },
  bankLinkCode: { maxCount: 40, windowMs: HOUR_MS },
  // Deposits and withdrawals cost the user no fee, so nothing else bounds them.
  bankTransfer: { maxCount: 60, windowMs: HOUR_MS },
  biometricMatch: { maxCount: 90, windowMs: MINUTE_MS },
  biometricEnrollment: { maxCount: 600, windowMs: HOUR_MS },
  cardChallenge: { maxCount: 240, windowMs: MINUTE_MS },
  // Personalisation shows a card's keys to the issuer's phone.
  cardPersonalisation: { maxCount: 3_000, windowMs: DAY_MS },
  paymentRequest: { maxCount: 30, windowMs: MINUTE_MS },
  paymentRequestPerCard: { maxCount: 10, windowMs: 10 * MINUTE_MS },
  orderCreation: { maxCount: 120, windowMs: MINUTE_MS },
  pointCreation: { maxCount: 200, windowMs: DAY_MS },
  adminInvitation: { maxCount: 200, windowMs: DAY_MS },
  // A preview reads every member of the point.
  rosterPreview: { maxCount: 120, windowMs: HOUR_MS },
  rosterBatch: { maxCount: 1_000, windowMs: HOUR_MS },
  report: { maxCount: 240, windowMs: MINUTE_MS },
};
