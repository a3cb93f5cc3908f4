import { expect, test } from './fixtures.js';

test('the dev panel sends, reverses and reconciles a transfer', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const page = await openApp(user, { path: '/', viewport: { width: 1280, height: 1300 } });
  const getBalance = () => backend.getBalance(user.walletId);
  await page.getByRole('tab', { name: 'Bank', exact: true }).click();

  await page.getByRole('button', { name: 'Twice' }).click();
  await expect.poll(() => backend.bank.getBehavior().webhook).toBe('twice');
  await page.getByRole('textbox', { name: 'Amount to send' }).fill('123456');
  await page.getByRole('button', { name: 'Send: Your phone wallet' }).click();
  await expect.poll(getBalance).toBe(123_456);

  await page.getByRole('button', { name: 'Reverse: Incoming transfer of 123,456' }).click();
  await expect.poll(getBalance).toBe(0);
  await page.getByRole('button', { name: 'Reconcile' }).click();
  await expect(page.getByText(/^Lines: [1-9]/)).toBeVisible();
});
