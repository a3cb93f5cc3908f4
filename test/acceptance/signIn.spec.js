import { HOUR_MS, MINUTE_MS } from '@tich/domain/time';
import {
  chooseNewPin,
  createPhone,
  getCodeField,
  submitLatestCode,
  submitPhone,
  verifyPhone,
} from '../support/browser/accountSteps.js';
import { getButton, getHeading, getVisibleText, openTab } from '../support/browser/pageSteps.js';
import { enterPin } from '../support/browser/paymentSteps.js';
import { expect, test } from './fixtures.js';

const PIN = '481593';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a newcomer registers, and is still signed in after a restart', async ({
  backend,
  openApp,
}) => {
  const phone = createPhone();
  const page = await openApp(null);
  await submitPhone(page, '12345');
  await expect(page.getByRole('alert')).toHaveText('Enter a Vietnamese mobile number.');
  await submitPhone(page, `0${phone.slice(3, 6)}.${phone.slice(6, 9)} ${phone.slice(9)}`);
  await submitLatestCode(page, backend, phone);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Phạm Thu Hà');
  await getButton(page, 'Continue').click();

  await enterPin(page, '123456');
  await expect(page.getByRole('alert')).toHaveText('That PIN is too easy to guess.');
  await enterPin(page, `${PIN}481594`);
  await expect(page.getByRole('alert')).toContainText('The two PINs differ.');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Phạm Thu Hà');
  await getButton(page, 'Continue').click();
  await chooseNewPin(page, PIN);
  await getButton(page, 'Use face or fingerprint').click();
  await expect(getHeading(page, 'Create your first wallet')).toBeVisible();

  await page.reload();
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, 'Phạm Thu Hà')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Face or fingerprint' })).toBeChecked();
});

test('three wrong codes call for a new one, which the countdown then allows', async ({
  backend,
  openApp,
}) => {
  const phone = createPhone();
  const page = await openApp(null);
  await submitPhone(page, phone);
  await expect(page.getByText('You can ask for a new code in')).toBeVisible();
  const wrongCode = (await backend.readLatestCode(phone)) === '000000' ? '000001' : '000000';
  for (const expectedText of ['Tries left: 2', 'Tries left: 1', 'Ask for a new one']) {
    await getCodeField(page).fill(wrongCode);
    await expect(page.getByRole('alert')).toContainText(expectedText);
  }

  backend.clock.advance(MINUTE_MS);
  await page.setStandIn('clockOffsetMs', MINUTE_MS);
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await submitLatestCode(page, backend, phone);
  await expect(getHeading(page, 'Welcome to Tích')).toBeVisible();
});

test('another phone takes the code and then the PIN, and signing out leaves nothing', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ balance: 70_000 });
  const listDeviceIds = async () =>
    Object.keys((await backend.store.get(`users/${user.uid}`)).devices);
  const page = await openApp(null);
  await verifyPhone(page, backend, user.phone);
  await enterPin(page, PIN);
  await expect(page.getByRole('alert')).toContainText('Wrong PIN');
  await enterPin(page, user.pin);
  await expect(getVisibleText(page, '70,000 ₫')).toBeVisible();
  expect(await listDeviceIds()).toHaveLength(2);
  await expect.poll(() => readStorage(page)).toContain(user.walletId);

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  expect(await listDeviceIds()).toEqual([user.deviceId]);
  expect(await readStorage(page)).not.toMatch(new RegExp(`${user.walletId}|${user.uid}|deviceKey`));
});

test('an offline cold start with an expired token opens Home from the stored copy', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ balance: 70_000 });
  const page = await openApp(user);
  await expect.poll(() => readStorage(page)).toContain(user.walletId);
  await page.setOffline(true);
  await page.setStandIn('clockOffsetMs', 2 * HOUR_MS);
  await page.reload();
  await expect(getVisibleText(page, '70,000 ₫')).toBeVisible();
  await expect(page.getByText('No connection. Last updated')).toBeVisible();

  await backend.fundWallet(user.walletId, 5_000);
  await page.setOffline(false);
  await expect(getVisibleText(page, '75,000 ₫')).toBeVisible();
});

test('a role granted meanwhile reaches the open app', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const page = await openApp(user);
  await expect(getHeading(page, 'No transactions yet')).toBeVisible();
  await user.call('createWallet', { kind: 'business' });
  await expect(page.getByRole('button', { name: 'My points' })).toBeVisible();
});

test("Sign in starts in the phone's language, and keeps another once it is chosen", async ({
  openApp,
}) => {
  const page = await openApp(null, { language: 'vi' });
  await expect(getHeading(page, 'Đăng nhập')).toBeVisible();
  await getButton(page, 'English').click();
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(getHeading(page, 'Sign in')).toBeVisible();
});
