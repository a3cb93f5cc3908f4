import { createBankPayee } from '../../support/bankFixtures.js';
import { callUntilAnswered } from '../faultyTransport.js';
import { listChanges } from '../model.js';
import {
  chooseAmount,
  chooseBankBehavior,
  chooseSmallAmount,
  sendIncomingTransfer,
  submitPayment,
  submitRequest,
} from './steps.js';

// Money comes in as fewer, larger amounts than it goes out, so that wallets stay mostly funded.
const INCOME_FACTOR = 5;

const resolvePayee = (account, target) =>
  callUntilAnswered(() => account.call('resolvePayee', { target }));

export async function payBankAccount(run) {
  const account = run.chooser.chooseItem(run.world.payers);
  const { accountNumber, target } = createBankPayee();
  const amount = chooseAmount(run);
  await resolvePayee(account, target);
  chooseBankBehavior(run, accountNumber);
  const changes = listChanges.outsideTransfer(account.walletId, amount);
  await submitPayment(run, { account, target, amount, changes, isBankTransfer: true });
}

export async function payForeignMerchant(run) {
  const account = run.chooser.chooseItem(run.world.payers);
  const accountNumber = `shop${run.chooser.chooseInteger(1, 1e9)}@bank`;
  const payload = `upi://pay?pa=${accountNumber}&pn=Shop&mc=5411&cu=INR`;
  const { quote } = await resolvePayee(account, { type: 'code', payload });
  const foreignAmount = run.chooser.chooseInteger(1_000, 50_000);
  const [integerPart, fractionPart = ''] = quote.rate.split('.');
  const divisor = 100n * 10n ** BigInt(fractionPart.length);
  const amount = Number(
    (BigInt(foreignAmount) * BigInt(integerPart + fractionPart) + divisor - 1n) / divisor,
  );
  chooseBankBehavior(run, accountNumber);
  await submitPayment(run, {
    account,
    target: { type: 'quote', quoteId: quote.id, foreignAmount },
    amount,
    changes: listChanges.outsidePayment(account.walletId, amount),
    isBankTransfer: true,
  });
}

function submitFunding(run, action, change) {
  const account = run.chooser.chooseItem(run.world.payers);
  const { walletId, bankAccountId } = account;
  chooseBankBehavior(run, account.accountNumber);
  const params = { walletId, bankAccountId, amount: Math.abs(change) };
  return submitRequest(run, {
    account,
    action,
    params,
    changes: [[walletId, change]],
    isBankTransfer: true,
  });
}

export const depositMoney = (run) =>
  submitFunding(run, 'deposit', INCOME_FACTOR * chooseSmallAmount(run));

export const withdrawMoney = (run) => submitFunding(run, 'withdraw', -chooseAmount(run));

export function receiveInWallet(run) {
  const { walletId } = run.chooser.chooseItem(run.world.payers);
  const amount = INCOME_FACTOR * chooseSmallAmount(run);
  return sendIncomingTransfer(run, {
    accountNumber: walletId,
    amount,
    changes: [[walletId, amount]],
  });
}

export function receiveAtPoint(run) {
  const { walletId, point } = run.chooser.chooseItem(run.world.merchants);
  const amount = chooseSmallAmount(run);
  return sendIncomingTransfer(run, {
    accountNumber: point.id,
    amount,
    changes: listChanges.takings(walletId, amount),
  });
}
