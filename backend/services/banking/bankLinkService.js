import { AppError } from '@tich/domain/errors';
import { requireActiveUser } from '../../middleware/callerGuard.js';
import { captureRefusal } from '../../utils/captureRefusal.js';
import { createId } from '../../utils/ids.js';
import { checkLinkable, queueLinkRevocation } from './bankAccountService.js';

/** Returns the `holderName` of an account that the user could link. */
export async function lookUpBankAccount(context, account) {
  await checkLinkable(context, context.store, account);
  return context.bank.enquireName({ scheme: 'vietqr', accountType: 'account', ...account });
}

/** Has the bank send its one-time code to the account's holder. */
export async function requestBankLink(context, account) {
  const { store, bank, user } = context;
  await checkLinkable(context, store, account);
  const link = await bank.requestLink({ ...account, phone: user.phone });
  const { linkId, holderName, phoneSuffix, expiresAt } = link;
  const linkRequestId = createId();
  await store.create(`bankLinkRequests/${linkRequestId}`, {
    account: { ...account, holderName, ownerId: user.id },
    linkId,
    deleteAt: expiresAt,
  });
  return { linkRequestId, phoneSuffix, expiresAt };
}

async function storeBankAccount(context, transaction, { id, path, account, linkId }) {
  if (await transaction.get(`bankAccounts/${id}`)) return;
  // Reading the user serialises this with a concurrent deletion of the user's account.
  await requireActiveUser(context, transaction);
  await checkLinkable(context, transaction, account);
  transaction.create(`bankAccounts/${id}`, {
    ...account,
    pendingTransferCount: 0,
    createdAt: context.clock.now(),
  });
  // The `linkId` authorises debits, so it is kept where no client reads.
  transaction.create(`bankLinks/${id}`, { linkId });
  transaction.delete(path);
}

/** Gives the bank its one-time code and stores the account. A repeat returns the same id. */
export async function confirmBankLink(context, { linkRequestId, code }) {
  const { store, bank, user } = context;
  const [linkRequest, linkedAccount] = await store.getAll([
    `bankLinkRequests/${linkRequestId}`,
    `bankAccounts/${linkRequestId}`,
  ]);
  const result = { bankAccountId: linkRequestId };
  if (linkedAccount?.ownerId === user.id) return result;
  if (linkRequest?.account.ownerId !== user.id) {
    throw new AppError('bankCodeExpired', `linkRequestId must name a request of user ${user.id}`);
  }

  await bank.confirmLink(linkRequest.linkId, code);
  const { error } = await captureRefusal(() =>
    store.runTransaction((transaction) => storeBankAccount(context, transaction, linkRequest)),
  );
  if (!error) return result;
  await store.writeBatch((writer) => {
    writer.delete(linkRequest.path);
    queueLinkRevocation(context, writer, linkRequest.linkId);
  });
  throw error;
}
