import { userRequestsQuery } from '@tich/domain/queries/profile';
import { getAuthLockPath } from '../attemptGuard.js';
import { listBankingDeletionBlockers, removeBankingData } from '../banking/bankingDeletion.js';
import { removeBiometricData } from '../biometric/biometricDeletion.js';
import { removeCardData } from '../card/cardDeletion.js';
import {
  listIdentificationDeletionBlockers,
  removeIdentificationData,
} from '../identification/identificationDeletion.js';
import { archiveOwnedPoints, removeMerchantData } from '../merchant/merchantDeletion.js';
import { acceptRequest } from '../requestService.js';
import { getOpenAccount, getPhoneNumberPath } from '../userDirectory.js';
import { closeWallet, listWallets } from '../walletService.js';

// A user's status goes from `active` to `closed` in one transaction, and to `deleted` once every
// feature has removed its data. Each removal is idempotent, so `finishDeletions` can resume it.

async function listWalletBlockers(_context, reader, userId) {
  return (await listWallets(reader, userId)).flatMap(({ id, kind, balance, frozenBy }) => {
    const wallet = { walletId: id, walletKind: kind, amount: balance };
    // Deleting the account and registering again would lift the freeze.
    if (frozenBy.includes('operator')) return { kind: 'operatorFreeze', ...wallet };
    if (balance === 0) return [];
    return { kind: frozenBy.includes('owner') ? 'frozenBalance' : 'balance', ...wallet };
  });
}

async function removeSignInData({ store, auth }, userId) {
  for await (const { path } of store.iterate(userRequestsQuery, { userId }))
    await store.delete(path);
  await store.writeBatch((batch) => {
    batch.delete(`credentials/${userId}`);
    batch.delete(getAuthLockPath(userId, 'pin'));
    batch.delete(getAuthLockPath(userId, 'biometric'));
  });
  await auth.deleteUser(userId).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

const BLOCKER_SOURCES = [
  listWalletBlockers,
  listBankingDeletionBlockers,
  listIdentificationDeletionBlockers,
];

const DATA_REMOVERS = [
  removeCardData,
  removeBankingData,
  removeMerchantData,
  removeIdentificationData,
  removeSignInData,
];

async function listBlockers(context, reader, userId) {
  return (await Promise.all(BLOCKER_SOURCES.map((list) => list(context, reader, userId)))).flat();
}

/** Closes the account unless something blocks that, and returns the blockers. */
async function closeUnblockedAccount(context, transaction, user) {
  const blockers = await listBlockers(context, transaction, user.id);
  if (blockers.length > 0) return blockers;

  for (const wallet of await listWallets(transaction, user.id)) closeWallet(transaction, wallet);
  await archiveOwnedPoints(transaction, user.id);
  transaction.delete(getPhoneNumberPath(context, user.phone));
  const { createdAt, deletionRequestedAt } = user;
  transaction.set(`users/${user.id}`, {
    status: 'closed',
    roles: [],
    devices: {},
    createdAt,
    deletionRequestedAt,
  });
  return blockers;
}

async function removeAccountData(context, userId) {
  for (const removeData of DATA_REMOVERS) await removeData(context, userId);
  await context.store.update(`users/${userId}`, { status: 'deleted' });
}

/** Takes a requested deletion as far as it can go now. The templates go whatever blocks the rest. */
export async function advanceDeletion(context, userId) {
  const { isRequested, isClosed } = await context.store.runTransaction(async (transaction) => {
    const user = await transaction.get(`users/${userId}`);
    if (!user.deletionRequestedAt) return { isRequested: false };
    const blockers =
      user.status === 'active' ? await closeUnblockedAccount(context, transaction, user) : [];
    return { isRequested: true, isClosed: blockers.length === 0 };
  });
  if (isRequested) await removeBiometricData(context, userId);
  if (isClosed) await removeAccountData(context, userId);
}

/** The steps of the `requestDeletion` request. Its result is `{ isDeleted, blockers }`. */
export const deletionSteps = {
  async execute(context, transaction) {
    const { user, clock } = context;
    const deletionRequestedAt = user.deletionRequestedAt ?? clock.now();
    transaction.update(user.path, { deletionRequestedAt });
    const blockers = await closeUnblockedAccount(context, transaction, {
      ...user,
      deletionRequestedAt,
    });
    return acceptRequest({ isDeleted: blockers.length === 0, blockers });
  },

  async complete(context, answer) {
    if (answer.state === 'succeeded') await advanceDeletion(context, context.caller.uid);
    return answer;
  },
};

export function listDeletionBlockers(context) {
  return listBlockers(context, context.store, context.user.id);
}

export function cancelDeletion({ store, user }) {
  return store.runTransaction(async (transaction) => {
    await getOpenAccount(transaction, user.id);
    transaction.update(user.path, { deletionRequestedAt: null });
  });
}
