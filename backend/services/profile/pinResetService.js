import { AppError } from '@tich/domain/errors';
import { pinResetsQuery } from '@tich/domain/queries/profile';
import { DAY_MS, addDuration } from '@tich/domain/time';
import { listBankAccounts } from '../banking/bankAccountService.js';
import { listBankingDeletionBlockers } from '../banking/bankingDeletion.js';
import { consumeOneTimeCode } from '../oneTimeCodeService.js';
import { hashPin, writePinHash } from '../pinService.js';
import { GRANTED_ROLES } from '../roleService.js';
import { getOpenAccount } from '../userDirectory.js';
import { listWallets } from '../walletService.js';

// A reset is `users/{uid}.pinReset`, which every registered device watches. Its status is one of:
//   none              not requested, or cancelled, completed or expired
//   waiting           less than WAIT_MS old
//   awaitingApproval  the account reaches money or holds a granted role, and the operator has not approved
//   ready             a one-time code now sets a new PIN

const WAIT_MS = DAY_MS;
const LIFETIME_MS = 14 * DAY_MS;

/** Money on its way to or from a bank counts too: a failed payout comes back. */
async function hasMoneyOrBank(context, reader, userId) {
  const [wallets, bankAccounts, unsettledItems] = await Promise.all([
    listWallets(reader, userId),
    listBankAccounts(reader, userId),
    listBankingDeletionBlockers(context, reader, userId),
  ]);
  return (
    wallets.some(({ balance }) => balance > 0) || bankAccounts.length + unsettledItems.length > 0
  );
}

function getUnexpiredReset({ clock }, { pinReset }) {
  return pinReset && clock.now() - pinReset.requestedAt < LIFETIME_MS ? pinReset : null;
}

/** The need for approval is decided anew each time, since money can arrive during the wait. */
async function describeReset(context, reader, user) {
  const reset = getUnexpiredReset(context, user);
  const needsApproval =
    !reset?.approvedAt &&
    (user.roles.some((role) => GRANTED_ROLES.includes(role)) ||
      (await hasMoneyOrBank(context, reader, user.id)));
  if (!reset) return { status: 'none', needsApproval };
  const readyAt = addDuration(reset.requestedAt, WAIT_MS);
  if (readyAt > context.clock.now()) return { status: 'waiting', needsApproval, readyAt };
  return { status: needsApproval ? 'awaitingApproval' : 'ready', needsApproval, readyAt };
}

export async function getPinReset(context) {
  return describeReset(
    context,
    context.store,
    await getOpenAccount(context.store, context.caller.uid),
  );
}

/** A repeat keeps the first request's time. */
export function requestPinReset(context) {
  return context.store.runTransaction(async (transaction) => {
    const user = await getOpenAccount(transaction, context.caller.uid);
    if (getUnexpiredReset(context, user)) return;
    transaction.update(user.path, {
      pinReset: { requestedAt: context.clock.now(), approvedAt: null },
    });
  });
}

/** Sets the new PIN and revokes every device but the caller's. */
export async function completePinReset(context, { newPin }) {
  const { uid, deviceId } = context.caller;
  const pinHash = await hashPin(context, uid, newPin);
  await context.store.runTransaction(async (transaction) => {
    const user = await getOpenAccount(transaction, uid);
    const { status } = await describeReset(context, transaction, user);
    if (status !== 'ready') {
      throw new AppError(
        'pinResetNotReady',
        `the reset's status must be ready, received ${status}`,
      );
    }
    const devices = Object.fromEntries(
      Object.entries(user.devices).filter(([id]) => id === deviceId),
    );
    writePinHash(transaction, uid, pinHash);
    transaction.update(user.path, { pinReset: null, devices });
  });
}

/** Adapts `handle` to a registered device, whose token proves no phone number: `input.code` does. */
export function withOneTimeCode(handle) {
  return async (context, { code, ...input }) => {
    await consumeOneTimeCode(context, { phone: context.user.phone, code });
    return handle(context, input);
  };
}

export function cancelPinReset({ store, user }) {
  return store.update(user.path, { pinReset: null });
}

export function approvePinReset(context, userId) {
  return context.store.runTransaction(async (transaction) => {
    const user = await getOpenAccount(transaction, userId);
    if (!getUnexpiredReset(context, user)) {
      throw new AppError('notFound', `user ${userId} must have an unexpired PIN reset`);
    }
    transaction.update(user.path, { 'pinReset.approvedAt': context.clock.now() });
  });
}

export async function listPinResets(context) {
  const resets = [];
  for await (const user of context.store.iterate(pinResetsQuery, {
    latestRequestTime: context.clock.now(),
  })) {
    const reset = await describeReset(context, context.store, user);
    const { phone, fullName, language } = user;
    if (reset.status !== 'none') resets.push({ phone, fullName, language, ...reset });
  }
  return resets;
}

/** Removes expired resets, so that the devices stop warning of them. */
export async function removeExpiredPinResets(context) {
  const latestRequestTime = addDuration(context.clock.now(), -LIFETIME_MS);
  for await (const { path } of context.store.iterate(pinResetsQuery, { latestRequestTime })) {
    await context.store.runTransaction(async (transaction) => {
      if (!getUnexpiredReset(context, await transaction.get(path)))
        transaction.update(path, { pinReset: null });
    });
  }
}
