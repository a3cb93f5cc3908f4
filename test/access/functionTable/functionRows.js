import { accountRows } from './accountRows.js';
import { bankingRows } from './bankingRows.js';
import { biometricRows } from './biometricRows.js';
import { cardRows } from './cardRows.js';
import { ALLOWED, OWN_DATA } from './expectations.js';
import { identificationRows } from './identificationRows.js';
import { merchantRows } from './merchantRows.js';
import { paymentRows } from './paymentRows.js';

/**
 * At least one row per callable:
 *
 * - `name`, and `variant` to tell its rows apart.
 * - `input(resources)`: a valid input, or a request's `params`, on the owner's resources.
 * - `proofs`: the methods that a request accepts. `proof(resources)` replaces the signature.
 * - `expected`: what each kind of caller gets.
 * - `emptyAnswer(resources)`: the answer for OWN_DATA, where the owner's answer holds no name or id.
 * - `rateLimits`: the RATE_LIMITS that count the call. One that reaches a gateway or names another
 *   person needs a rate limit, or `boundedBy` to say what limits it instead.
 */
export const FUNCTION_ROWS = [
  ...accountRows,
  ...paymentRows,
  ...bankingRows,
  ...merchantRows,
  ...cardRows,
  ...biometricRows,
  ...identificationRows,
].map((row) => ({ ...row, title: [row.name, row.variant].filter(Boolean).join(' ') }));

/** The rows that succeed for some caller, each with that `callerName`: the owner's, if it can be. */
export const SUCCEEDING_ROWS = FUNCTION_ROWS.flatMap((row) => {
  const callerName = ['owner', 'stranger', 'verifiedPhone', 'newPhone'].find((name) =>
    [ALLOWED, OWN_DATA].includes(row.expected[name]),
  );
  return callerName ? { ...row, callerName } : [];
});

/** Only the bank's signature authorises these. */
export const WEBHOOK_NAMES = ['bankWebhook'];

/** Only Cloud Scheduler invokes these. */
export const JOB_NAMES = [
  'collectReceivables',
  'expireOrders',
  'expirePinResets',
  'finishDeletions',
  'revokeBankLinks',
  'settleBankTransfers',
];
