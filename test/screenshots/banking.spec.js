import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { OUTSIDE_CODES } from '../../dev/samples/outsideCodes.js';
import { test } from '../acceptance/fixtures.js';
import { createBankPayee, createIndebtedUser } from '../support/bankFixtures.js';
import {
  confirmFunding,
  enterBankAccount,
  enterBankCode,
  openBankAccounts,
} from '../support/browser/bankingSteps.js';
import { getButton, pressButton } from '../support/browser/pageSteps.js';
import { captureDialog } from './captureDialog.js';
import { captureScreen } from './captureScreen.js';
import { captureWithText } from './captureWithText.js';

test('bank accounts', async ({ backend, openApp }) => {
  const user = await backend.createUser({ balance: 900_000 });
  const page = await openApp(user);
  await openBankAccounts(page);
  await captureWithText(page, 'accounts-empty', 'No bank account yet');
  await pressButton(page, 'Add a bank account');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'add-invalid', 'Choose your bank.');
  await pressButton(page, /^Bank:/);
  await captureWithText(page, 'add-banks', 'Techcombank');
  await getButton(page, 'Close').first().click();
  await pressButton(page, /Scan your VietQR code/);
  await captureWithText(page, 'add-scan', 'Photo');
  await getButton(page, 'Close').first().click();
  await enterBankAccount(page, createBankPayee().accountNumber);
  await captureWithText(page, 'add-holder', 'Account holder');
  await pressButton(page, 'Link this account');
  await captureWithText(page, 'add-code', 'sent a six-digit code');
  await enterBankCode(page, await backend.readLatestCode(user.phone));

  const { bankAccountId, accountNumber } = await linkBankAccount(backend.bank, user, {
    bankBin: '970418',
  });
  backend.bank.setBehavior({ accountNumber, transfer: 'slow' });
  await user.sendRequest('withdraw', { walletId: user.walletId, bankAccountId, amount: 50_000 });
  await captureWithText(page, 'accounts', 'Transfer pending');
  const deleteButton = page.getByRole('button', { name: /^Delete Vietcombank/ });
  await captureDialog(page, 'accounts-delete', deleteButton);
});

test('deposit and withdraw', async ({ backend, openApp }) => {
  const user = await backend.createUser({ balance: 1_249_995 });
  const { accountNumber } = await linkBankAccount(backend.bank, user);
  backend.bank.setBehavior({ accountNumber, transfer: 'refusing', confirmDelayMs: 600_000 });
  const page = await openApp(user);
  await getButton(page, 'Deposit').first().click();
  await pressButton(page, '500,000');
  await captureScreen(page, 'deposit');
  await pressButton(page, 'Back');
  await confirmFunding(page, 'Withdraw', 2_000_000);
  await captureWithText(page, 'withdraw-short', 'Insufficient balance');
  await pressButton(page, '500,000');
  await pressButton(page, /^Confirm/);
  await captureWithText(page, 'withdraw-pending', 'Waiting for the bank.');
  await backend.bank.runPendingTasks({ accountNumber });
  await captureWithText(page, 'withdraw-refused', 'The bank refused this transfer.');

  const debtorPage = await openApp(await createIndebtedUser(backend));
  await getButton(debtorPage, 'Deposit').first().click();
  await captureWithText(debtorPage, 'deposit-receivable', 'The bank took back money');
});

test('receive', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const page = await openApp(user);
  await pressButton(page, 'Receive');
  await captureWithText(page, 'receive', 'Scan with Tích or any bank app');
  await pressButton(page, 'Set amount');
  await page.getByRole('textbox', { name: 'Amount' }).fill('150000');
  await page.getByRole('textbox', { name: 'Note' }).fill('Tiền ăn tối');
  await captureScreen(page, 'receive-terms');
  await pressButton(page, 'Update the code');
  await user.call('createWallet', { kind: 'business' });
  await backend.bank.sendIncomingTransfer({ accountNumber: user.walletId, amount: 150_000 });
  await captureWithText(page, 'receive-arrived', 'Received 150,000');
  await page.getByRole('tab', { name: 'Bank account' }).click();
  await page.setOffline(true);
  await captureWithText(page, 'receive-offline', 'No connection');
});

test('recent payees', async ({ backend, openApp }) => {
  const user = await backend.createUser({ balance: 900_000 });
  const page = await openApp(user);
  const friend = await backend.createUser({ fullName: 'Hoàng Thu Hà' });
  const targets = [
    { type: 'code', payload: OUTSIDE_CODES.vnpay },
    { type: 'wallet', walletId: friend.walletId },
    createBankPayee().target,
    (await backend.createMerchant()).target,
  ];
  for (const target of targets) await user.pay({ walletId: user.walletId, target, amount: 50_000 });
  await pressButton(page, 'Pay again');
  await captureWithText(page, 'payees', 'Techcombank');
});

test('foreign codes', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser({ balance: 900_000 }));
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.scan(OUTSIDE_CODES.promptpay);
  await captureWithText(page, 'foreign-dynamic', 'Rate held for');
  await pressButton(page, /^Confirm/);
  await captureWithText(page, 'foreign-receipt', 'Foreign amount');
  await pressButton(page, 'Done');

  backend.bank.setBehavior({ quoteLifetimeMs: 8_000 });
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.scan(OUTSIDE_CODES.qris);
  await page.getByRole('textbox', { name: /^Amount in/ }).fill('125000');
  backend.bank.setBehavior({ transfer: 'down' });
  await captureScreen(page, 'foreign-static');
  await captureWithText(page, 'foreign-expired', 'This rate has expired.');
});
