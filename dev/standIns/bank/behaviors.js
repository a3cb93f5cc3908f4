/**
 * How the stand-in bank can behave. The first mode of each group is the default.
 *
 * transfer
 *   normal          pays a code at once; confirms a deposit or withdrawal after a short delay
 *   slow            answers "pending" and confirms after a long delay
 *   down            answers every request with 503, and does nothing
 *   refusing        declines transfers and new links
 *   timingOut       moves the money and never answers; the webhook follows the long delay
 *   reversing       succeeds, then reverses the transfer
 * webhook
 *   normal          sends each event once, after the answer
 *   twice           sends each event twice
 *   early           sends the outcome first, then answers the request with a stale "pending"
 *   outOfOrder      sends a transfer's events together, the last one first
 *   wrongSignature  signs with another secret
 *   lost            sends nothing
 * lookup            the answer to a name enquiry or a quote
 */
export const MODES = {
  transfer: ['normal', 'slow', 'down', 'refusing', 'timingOut', 'reversing'],
  webhook: ['normal', 'twice', 'early', 'outOfOrder', 'wrongSignature', 'lost'],
  lookup: ['normal', 'accountNotFound', 'noRoute'],
};

const DEFAULT_BEHAVIOR = {
  transfer: 'normal',
  webhook: 'normal',
  lookup: 'normal',
  confirmDelayMs: 2_000,
  slowDelayMs: 20_000,
  reversalDelayMs: 10_000,
  quoteLifetimeMs: 120_000,
  // Overrides the currency's usual rate.
  rate: null,
};

/** Holds the bank's behaviour, and the overrides of single accounts. */
export function createBehaviors() {
  const overridesByAccount = new Map();

  const getBehavior = (accountNumber) => ({
    ...DEFAULT_BEHAVIOR,
    ...overridesByAccount.get(undefined),
    ...overridesByAccount.get(accountNumber),
  });

  function setBehavior({ accountNumber, ...changes }) {
    for (const [name, value] of Object.entries(changes)) {
      if (!Object.hasOwn(DEFAULT_BEHAVIOR, name) || MODES[name]?.includes(value) === false) {
        throw new RangeError(`behavior has no setting ${name} with the value ${value}`);
      }
    }
    overridesByAccount.set(accountNumber, { ...overridesByAccount.get(accountNumber), ...changes });
  }

  return { getBehavior, setBehavior, resetBehaviors: () => overridesByAccount.clear() };
}
