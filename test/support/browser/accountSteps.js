import { createDigits } from '../../../backend/utils/ids.js';
import { getButton, getHeading, openTab } from './pageSteps.js';
import { enterPin } from './paymentSteps.js';

export const createPhone = () => `+8491${createDigits(7)}`;

export const getCodeField = (page) => page.getByRole('textbox', { name: 'One-time code' });

export async function submitPhone(page, typedPhone) {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(typedPhone);
  await getButton(page, 'Send code').click();
}

export async function submitLatestCode(page, backend, phone) {
  await getCodeField(page).waitFor();
  await getCodeField(page).fill(await backend.readLatestCode(phone));
}

export async function verifyPhone(page, backend, phone) {
  await submitPhone(page, phone);
  await submitLatestCode(page, backend, phone);
}

export async function chooseNewPin(page, pin) {
  await getHeading(page, 'Choose a new PIN').waitFor();
  await enterPin(page, pin);
  await getHeading(page, 'Repeat the new PIN').waitFor();
  await enterPin(page, pin);
}

export async function openProfileLink(page, name) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name }).click();
}
