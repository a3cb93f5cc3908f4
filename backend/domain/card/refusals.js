/** The error codes that refuse the card itself. After any other, touching it again may work. */
export const CARD_REFUSAL_CODES = [
  'cardBlocked',
  'cardKeyRetired',
  'cardNotAuthentic',
  'cardNotLinked',
  'cardUnknown',
];
