/** The collections in which Firestore deletes a document some time after its `deleteAt`. */
export const EXPIRING_COLLECTIONS = [
  'bankLinkRequests',
  'cardChallenges',
  'cardPersonalisations',
  'cardWrites',
  'nameEnquiries',
  'oneTimeCodes',
  'paymentRequests',
  'queues',
  'quotes',
  'rateLimits',
  'templateSecrets',
];

/** The collections that are written often and read only by id. */
export const UNQUERIED_COLLECTIONS = ['bankCredits', 'requests', 'usedCaptures'];
