import { test } from '../acceptance/fixtures.js';
import {
  chooseNewPin,
  createPhone,
  getCodeField,
  submitLatestCode,
  submitPhone,
  verifyPhone,
} from '../support/browser/accountSteps.js';
import { getButton } from '../support/browser/pageSteps.js';
import { enterPin } from '../support/browser/paymentSteps.js';
import { captureWithText } from './captureWithText.js';

test('registration', async ({ backend, openApp }) => {
  const phone = createPhone();
  const page = await openApp(null);
  await captureWithText(page, 'sign-in', 'Send code');
  await submitPhone(page, phone);
  await getCodeField(page).fill('482');
  await captureWithText(page, 'code', 'Enter the code');
  await submitLatestCode(page, backend, phone);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Phạm Thu Hà');
  await captureWithText(page, 'name', 'Welcome to Tích');
  await getButton(page, 'Continue').click();
  await captureWithText(page, 'new-pin', 'Choose a new PIN');
  await chooseNewPin(page, '481593');
  await captureWithText(page, 'biometric-offer', 'Not now');
});

test('another phone', async ({ backend, openApp }) => {
  const user = await backend.createUser({ balance: 70_000 });
  const page = await openApp(null);
  await verifyPhone(page, backend, user.phone);
  await enterPin(page, '111222');
  await captureWithText(page, 'wrong-pin', 'Wrong PIN');
  await getButton(page, 'Forgot your PIN?').click();
  await captureWithText(page, 'reset', 'A reset takes 24 hours');
  await getButton(page, 'Request a reset').click();
  await captureWithText(page, 'reset-waiting', 'Reset requested');
});
