import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { OUTSIDE_CODES } from '../../dev/samples/outsideCodes.js';
import { createBankPayee, createIndebtedUser } from '../support/bankFixtures.js';
import {
  confirmFunding,
  enterBankAccount,
  enterBankCode,
  openBankAccounts,
} from '../support/browser/bankingSteps.js';
import { expect, test } from './fixtures.js';

// The bank then confirms only when the test runs its pending tasks.
const LONG_DELAY = { confirmDelayMs: 600_000 };

test('links a bank account, deposits and withdraws', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const { accountNumber } = createBankPayee();
  backend.bank.setAccount({ accountNumber, holderName: 'NGUYEN VAN AN', balance: 1_000_000 });
  backend.bank.setBehavior({ accountNumber, ...LONG_DELAY });
  const page = await openApp(user);

  await page.getByRole('button', { name: 'Deposit', exact: true }).first().click();
  await page.getByRole('button', { name: 'Add a bank account' }).click();
  await enterBankAccount(page, accountNumber);
  await expect(page.getByText('NGUYEN VAN AN')).toBeVisible();
  await page.getByRole('button', { name: 'Link this account' }).click();
  await expect(page.getByRole('dialog', { name: 'Enter the bank’s code' })).toBeVisible();
  const code = await backend.readLatestCode(user.phone);
  await enterBankCode(page, code === '111111' ? '222222' : '111111');
  await expect(page.getByText('That code is wrong.')).toBeVisible();
  await enterBankCode(page, code);

  await page.getByRole('button', { name: '500,000', exact: true }).click();
  await page.getByRole('button', { name: /^Confirm 500,000/ }).click();
  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible();
  expect(await backend.getBalance(user.walletId)).toBe(0);
  await backend.bank.runPendingTasks({ accountNumber });
  await expect(page.getByRole('heading', { name: 'Deposited' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await confirmFunding(page, 'Withdraw', 200_000);
  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible();
  await backend.bank.runPendingTasks({ accountNumber });
  await expect(page.getByRole('heading', { name: 'Withdrawn' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('300,000 ₫', { exact: true })).toBeVisible();
  expect(backend.bank.getAccount({ accountNumber }).balance).toBe(700_000);
});

test('a refused withdrawal gives the reason and returns the money', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ balance: 300_000 });
  const { accountNumber } = await linkBankAccount(backend.bank, user);
  backend.bank.setBehavior({ accountNumber, transfer: 'refusing', ...LONG_DELAY });
  const page = await openApp(user);

  await confirmFunding(page, 'Withdraw', 300_001);
  await expect(page.getByText('Insufficient balance')).toBeVisible();
  await page.getByRole('textbox', { name: 'Amount' }).fill('200000');
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible();
  expect(await backend.getBalance(user.walletId)).toBe(100_000);
  await backend.bank.runPendingTasks({ accountNumber });

  await expect(page.getByRole('alert')).toContainText('The bank refused this transfer.');
  await expect(page.getByText('The money is back in your wallet.')).toBeVisible();
  expect(await backend.getBalance(user.walletId)).toBe(300_000);
});

test('deletes a bank account only after its withdrawal has ended', async ({ backend, openApp }) => {
  const user = await backend.createUser({ balance: 300_000 });
  const { accountNumber, bankAccountId } = await linkBankAccount(backend.bank, user);
  backend.bank.setBehavior({ accountNumber, ...LONG_DELAY });
  await user.sendRequest('withdraw', { walletId: user.walletId, bankAccountId, amount: 50_000 });
  const page = await openApp(user);
  const deleteButton = page.getByRole('button', { name: /^Delete Vietcombank/ });

  await openBankAccounts(page);
  await deleteButton.click();
  await expect(page.getByText('This account has a pending transfer.')).toBeVisible();
  await backend.bank.runPendingTasks({ accountNumber });
  await expect(page.getByText('Transfer pending')).toBeHidden();
  await deleteButton.click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No bank account yet' })).toBeVisible();
  await expect.poll(() => backend.bank.getAccount({ accountNumber }).link.status).toBe('revoked');
});

test('fills in a bank account from its VietQR code', async ({ backend, openApp }) => {
  const { accountNumber, payload } = createBankPayee();
  backend.bank.setAccount({ accountNumber, holderName: 'NGUYEN VAN AN' });
  const page = await openApp(await backend.createUser());
  const numberField = page.getByRole('textbox', { name: 'Account number' });

  await openBankAccounts(page);
  await page.getByRole('button', { name: 'Add a bank account' }).click();
  await page.getByRole('button', { name: /Scan your VietQR code/ }).click();
  await page.scan(OUTSIDE_CODES.promptpay);
  await expect(page.getByText('This is not a bank account’s VietQR code.')).toBeVisible();
  await page.scan(payload);

  await expect(page.getByRole('button', { name: 'Bank: Techcombank' })).toBeVisible();
  await expect(numberField).toHaveValue(accountNumber);
  await expect(page.getByText('NGUYEN VAN AN', { exact: true })).toBeVisible();

  await numberField.fill('00000000');
  await expect(page.getByText('NGUYEN VAN AN', { exact: true })).toBeHidden();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('The bank has no account with this number.')).toBeVisible();
});

test('a deposit repays a reversal and unfreezes the wallet', async ({ backend, openApp }) => {
  const user = await createIndebtedUser(backend);
  const page = await openApp(user);

  await page.getByRole('button', { name: 'Repay' }).click();
  await page.getByRole('button', { name: /^Confirm 80,024/ }).click();
  await expect(page.getByRole('heading', { name: 'Deposited' })).toBeVisible();

  await expect
    .poll(() => backend.store.get(`wallets/${user.walletId}`))
    .toMatchObject({ status: 'active', balance: 0 });
});
