import { test } from '../acceptance/fixtures.js';
import { createBankPayee } from '../support/bankFixtures.js';
import { getButton, openTab } from '../support/browser/pageSteps.js';
import {
  enterPin,
  getConfirmButton,
  openStaticPayment,
  scanCode,
} from '../support/browser/paymentSteps.js';
import { createShop } from '../support/merchantFixtures.js';
import { captureWithText } from './captureWithText.js';

test('a new user', async ({ backend, openApp }) => {
  const page = await openApp(await backend.registerAccount(), { standIns: { camera: 'denied' } });
  await captureWithText(page, 'home-new', 'Create your first wallet');
  await getButton(page, 'Create phone wallet').click();
  await captureWithText(page, 'home-empty', 'No transactions yet');
  await openTab(page, 'Scan');
  await captureWithText(page, 'scan-denied', 'Camera access is off');
  await getButton(page, 'Open settings').click();
  await captureWithText(page, 'scan', 'Torch');
});

test('Home', async ({ backend, openApp }) => {
  const { merchant, payer, makeSale } = await createShop(backend);
  const { walletId } = payer;
  await payer.call('createWallet', { kind: 'business' });
  await makeSale();
  await payer.pay({ walletId, target: merchant.target, amount: 2_000_000 });
  await payer.pay({ walletId, target: createBankPayee().target, amount: 250_000 });
  await merchant.pay({
    walletId: merchant.walletId,
    target: { type: 'wallet', walletId },
    amount: 20_000,
  });
  const page = await openApp(payer);
  await captureWithText(page, 'home', 'My points');
  await getButton(page, 'Hide balance').click();
  await getButton(page, 'Next wallet').click();
  await page.setOffline(true);
  await captureWithText(page, 'home-offline-hidden', 'Last updated');
});

test('an order', async ({ backend, openApp }) => {
  const { payer, createOrder } = await createShop(backend);
  const { qrPayload } = await createOrder();
  const page = await openApp(payer, { standIns: { biometricPrompt: 'fail' } });
  await scanCode(page, qrPayload);
  await captureWithText(page, 'confirm-order', 'Total');
  await getConfirmButton(page).click();
  await captureWithText(page, 'pin', 'Tries left');
  await page.route('**/pay', (route) => route.abort());
  await enterPin(page, payer.pin);
  await captureWithText(page, 'checking-status', 'Checking status');
  await page.unrouteAll();
  await captureWithText(page, 'result', 'New balance');
  await getButton(page, 'Done').click();
  await scanCode(page, qrPayload);
  await captureWithText(page, 'confirm-unpayable', 'Scan another code');
});

test('a static code', async ({ backend, openApp }) => {
  const { page } = await openStaticPayment({ backend, openApp }, { balance: 40_000 });
  await captureWithText(page, 'confirm-static', 'Total');
  await getConfirmButton(page).click();
  await captureWithText(page, 'result-failed', 'Payment failed');
  await page.setOffline(true);
  await getButton(page, 'Try again').click();
  await captureWithText(page, 'confirm-offline', 'Payee not verified yet');
});
