import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { openProfileLink, verifyPhone } from '../support/browser/accountSteps.js';
import { getButton, getHeading } from '../support/browser/pageSteps.js';
import { getAmountField, getConfirmButton } from '../support/browser/paymentSteps.js';
import { expect, test } from './fixtures.js';

async function confirmDeletion(page, actionLabel) {
  await getButton(page, actionLabel).click();
  await getButton(page.getByRole('dialog'), actionLabel).click();
}

test('an empty account is deleted at once, and its number registers anew', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  const page = await openApp(user);
  await openProfileLink(page, 'Delete account');
  await expect(page.getByText('Transaction records, as the law requires')).toBeVisible();
  await confirmDeletion(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  await verifyPhone(page, backend, user.phone);
  await expect(getHeading(page, 'Welcome to Tích')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${user.uid}|deviceKey`),
  );
});

test('deletion leads through the withdrawal of the balance, and then completes', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ balance: 70_000 });
  await linkBankAccount(backend.bank, user);
  const page = await openApp(user);
  await openProfileLink(page, 'Delete account');
  await confirmDeletion(page, 'Request deletion');
  await expect(getButton(page, 'Keep my account')).toBeVisible();

  await page.getByRole('button', { name: 'Withdraw 70,000 ₫' }).click();
  await expect(getAmountField(page)).toHaveValue('70,000');
  await getConfirmButton(page).click();
  await expect(getHeading(page, 'Withdrawn')).toBeVisible();
  await backend.runJob('finishDeletions');
  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('deletion leads a balance below the minimum amount out through a deposit', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ balance: 300 });
  await linkBankAccount(backend.bank, user);
  const page = await openApp(user);
  await openProfileLink(page, 'Delete account');
  const steps = [
    ['Take out the last 300 ₫', 'Deposited'],
    ['Withdraw 1,300 ₫', 'Withdrawn'],
  ];
  for (const [name, expectedHeading] of steps) {
    await page.getByRole('button', { name }).click();
    await getConfirmButton(page).click();
    await expect(getHeading(page, expectedHeading)).toBeVisible();
    await getButton(page, 'Done').click();
  }
  await confirmDeletion(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});

test('a waiting deletion shows on Home and can be cancelled', async ({ backend, openApp }) => {
  const user = await backend.createUser({ balance: 70_000 });
  await user.sendRequest('requestDeletion', {});
  const page = await openApp(user);
  await getButton(page, 'Review').click();
  await getButton(page, 'Keep my account').click();
  await expect(getButton(page, 'Request deletion')).toBeVisible();
  expect((await backend.store.get(`users/${user.uid}`)).deletionRequestedAt).toBeNull();
});
