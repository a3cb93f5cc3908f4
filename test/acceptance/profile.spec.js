import { DAY_MS } from '@tich/domain/time';
import { approvePinReset } from '../../backend/services/profile/pinResetService.js';
import { freezeWallet } from '../../backend/services/walletService.js';
import {
  chooseNewPin,
  openProfileLink,
  submitLatestCode,
  verifyPhone,
} from '../support/browser/accountSteps.js';
import {
  getButton,
  getDetailRow,
  getHeading,
  getVisibleText,
  openTab,
} from '../support/browser/pageSteps.js';
import { enterPin, getConfirmButton, scanCode } from '../support/browser/paymentSteps.js';
import { createDynamicCode } from '../support/createDynamicCode.js';
import { registerOtherDevice } from '../support/registerOtherDevice.js';
import { expect, test } from './fixtures.js';

const NEW_PIN = '481593';

test('a name survives a failed save, and the name and language are saved', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  const page = await openApp(user);
  await openProfileLink(page, user.fullName);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Nguyễn  Hoàng An');
  await page.setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.setOffline(false);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Nguyễn Hoàng An')).toBeVisible();

  await openProfileLink(page, 'Language');
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await expect(getHeading(page, 'Cá nhân')).toBeVisible();
  expect(await backend.store.get(`users/${user.uid}`)).toMatchObject({
    fullName: 'Nguyễn Hoàng An',
    language: 'vi',
  });
});

test('a changed PIN signs in another phone', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const page = await openApp(user, { standIns: { biometricPrompt: 'cancel' } });
  await openProfileLink(page, 'Change PIN');
  await chooseNewPin(page, NEW_PIN);
  await enterPin(page.getByRole('dialog'), user.pin);
  await expect(page.getByText('Your PIN has been changed.')).toBeVisible();
  await expect(registerOtherDevice(backend, user, NEW_PIN)).resolves.toHaveProperty('deviceId');
});

test('phone biometrics go off, and on again with the PIN and a new key', async ({
  backend,
  openApp,
}) => {
  const [user, { point }] = await Promise.all([
    backend.createUser({ balance: 50_000 }),
    backend.createMerchant(),
  ]);
  const page = await openApp(user);
  const biometricSwitch = page.getByRole('switch', { name: 'Face or fingerprint' });
  await openTab(page, 'Profile');
  await biometricSwitch.click();
  await expect(biometricSwitch).not.toBeChecked();
  await biometricSwitch.click();
  await enterPin(page, user.pin);
  await expect(biometricSwitch).toBeChecked();

  await scanCode(page, createDynamicCode(point, { amount: 20_000 }));
  await getConfirmButton(page).click();
  await expect(getDetailRow(page, 'Confirmed by')).toContainText('Face or fingerprint');
});

test('a revoked phone signs out by itself', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const otherPage = await openApp(await registerOtherDevice(backend, user));
  await expect(getVisibleText(otherPage, 'Phone wallet')).toBeVisible();
  const page = await openApp(user);
  await openProfileLink(page, 'Signed-in devices');
  await getButton(page, 'Sign out Galaxy S26').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(page.getByText('No other device is signed in')).toBeVisible();
  await expect(otherPage.getByText('This phone has been signed out.')).toBeVisible();
});

test("a user lifts their own freeze, and not the operator's", async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const page = await openApp(user);
  const freezeSwitch = page.getByRole('switch', { name: 'Freeze this wallet' });
  await openProfileLink(page, 'Freeze a wallet');
  await freezeSwitch.click();
  await expect(freezeSwitch).toBeChecked();
  await freezeSwitch.click();
  await expect(freezeSwitch).not.toBeChecked();

  await freezeWallet(backend.store, user.walletId, 'operator');
  await expect(page.getByText('only its staff can unfreeze it')).toBeVisible();
  await expect(freezeSwitch).toBeDisabled();
});

test('Profile states the fees, the limits and the privacy notice', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser());
  await openProfileLink(page, 'Fees and limits');
  await expect(getDetailRow(page, 'Sending money')).toContainText('0.03%');
  await expect(getDetailRow(page, 'At most')).toContainText('500,000,000 ₫');
  await getButton(page, 'Back').click();
  await openProfileLink(page, 'Privacy notice');
  await expect(getHeading(page, 'What Tích keeps')).toBeVisible();
});

test('a registered phone is warned of a PIN reset from elsewhere, and cancels it', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  await backend.call('requestPinReset', {}, await backend.verifyPhone(user.phone));
  const page = await openApp(user);
  await getButton(page, 'Cancel reset').click();
  await expect(page.getByText('A PIN reset was requested')).toBeHidden();
  expect(await user.call('getPinResetOnDevice')).toMatchObject({ status: 'none' });
});

test("a new phone resets the PIN after the wait and the operator's approval", async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ balance: 70_000 });
  const page = await openApp(null);
  await verifyPhone(page, backend, user.phone);
  await getButton(page, 'Forgot your PIN?').click();
  await getButton(page, 'Request a reset').click();
  await expect(getHeading(page, 'Reset requested')).toBeVisible();

  backend.clock.advance(DAY_MS);
  await approvePinReset(backend.context, user.uid);
  await page.reload();
  await verifyPhone(page, backend, user.phone);
  await getButton(page, 'Forgot your PIN?').click();
  await chooseNewPin(page, NEW_PIN);
  await expect(getHeading(page, 'Enter your PIN')).toBeVisible();
  await enterPin(page, NEW_PIN);
  await expect(getVisibleText(page, '70,000 ₫')).toBeVisible();
});

test('a signed-in phone resets the PIN with a code before and after the wait', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  const page = await openApp(user);
  await openProfileLink(page, 'Forgot your PIN?');
  await getButton(page, 'Request a reset').click();
  await submitLatestCode(page, backend, user.phone);
  await expect(getHeading(page, 'Reset requested')).toBeVisible();

  await getButton(page, 'Back').click();
  backend.clock.advance(DAY_MS);
  await openProfileLink(page, 'Forgot your PIN?');
  await chooseNewPin(page, NEW_PIN);
  await submitLatestCode(page, backend, user.phone);
  await expect(page.getByText('Your PIN has been changed.')).toBeVisible();
});
