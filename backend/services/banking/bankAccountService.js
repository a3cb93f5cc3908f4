import { findBank } from '@tich/domain/banks';
import { AppError } from '@tich/domain/errors';
import {
  MAX_BANK_ACCOUNT_COUNT,
  bankLinkRevocationsQuery,
  ownedBankAccountsQuery,
} from '@tich/domain/queries/banking';
import { captureRefusal } from '../../utils/captureRefusal.js';
import { identifyVirtualAccount } from '../virtualAccounts.js';

export function listBankAccounts(reader, ownerId) {
  return reader.query(ownedBankAccountsQuery, { ownerId }, { limit: MAX_BANK_ACCOUNT_COUNT });
}

export async function getOwnedBankAccount(reader, bankAccountId, ownerId) {
  const account = await reader.get(`bankAccounts/${bankAccountId}`);
  if (account?.ownerId !== ownerId) {
    const message = `bankAccountId must name a bank account of user ${ownerId}`;
    throw new AppError('bankAccountNotLinked', message);
  }
  return account;
}

/** Refuses an account that the user cannot add to those already linked. */
export async function checkLinkable(context, reader, { bankBin, accountNumber }) {
  if (!findBank(bankBin)?.isBank || identifyVirtualAccount(context, { bankBin, accountNumber })) {
    const message = `bankBin ${bankBin} and accountNumber must name a bank's own account`;
    throw new AppError('bankAccountNotLinkable', message);
  }
  const accounts = await listBankAccounts(reader, context.user.id);
  const isSameAccount = (account) =>
    account.bankBin === bankBin &&
    account.accountNumber.toUpperCase() === accountNumber.toUpperCase();
  if (accounts.some(isSameAccount)) {
    throw new AppError('bankAccountAlreadyLinked', 'accountNumber is already linked');
  }
  if (accounts.length >= MAX_BANK_ACCOUNT_COUNT) {
    const maxCount = MAX_BANK_ACCOUNT_COUNT;
    const message = `a user may link at most ${maxCount} bank accounts`;
    throw new AppError('bankAccountLimitReached', message, { maxCount });
  }
}

/** Deletes `account` and queues the revocation of its consent. Returns the bank's `linkId`. */
export async function unlinkBankAccount(context, transaction, account) {
  if (account.pendingTransferCount > 0) {
    const message = `pendingTransferCount must be 0, received ${account.pendingTransferCount}`;
    throw new AppError('bankAccountInUse', message);
  }
  const { linkId, path } = await transaction.get(`bankLinks/${account.id}`);
  transaction.delete(account.path);
  transaction.delete(path);
  queueLinkRevocation(context, transaction, linkId);
  return linkId;
}

export function queueLinkRevocation({ clock }, writer, linkId) {
  return writer.set(`bankLinkRevocations/${linkId}`, { createdAt: clock.now() });
}

/** If the bank does not answer, the revocation stays queued. */
function revokeBankLink({ bank, store }, linkId) {
  return captureRefusal(async () => {
    await bank.revokeLink(linkId);
    await store.delete(`bankLinkRevocations/${linkId}`);
  });
}

export async function revokeQueuedBankLinks(context) {
  for await (const { id } of context.store.iterate(bankLinkRevocationsQuery)) {
    await revokeBankLink(context, id);
  }
}

export async function deleteBankAccount(context, { bankAccountId }) {
  const linkId = await context.store.runTransaction(async (transaction) => {
    const account = await getOwnedBankAccount(transaction, bankAccountId, context.user.id);
    return unlinkBankAccount(context, transaction, account);
  });
  await revokeBankLink(context, linkId);
}
