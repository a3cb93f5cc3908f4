import QRCode from 'qrcode';
import { createBankPayee } from '../support/bankFixtures.js';
import {
  getButton,
  getDetailRow,
  getHeading,
  getVisibleText,
  openTab,
} from '../support/browser/pageSteps.js';
import {
  enterPin,
  getAmountField,
  getConfirmButton,
  openStaticPayment,
  scanCode,
} from '../support/browser/paymentSteps.js';
import { createDynamicCode } from '../support/createDynamicCode.js';
import { expect, test } from './fixtures.js';

const WRONG_PIN = '111222';

test('acceptance check 1: a new user is offered a wallet, whose balance is 0', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.registerAccount());
  await expect(getHeading(page, 'Create your first wallet')).toBeVisible();
  await expect(getVisibleText(page, 'Balance')).toHaveCount(0);

  await getButton(page, 'Create phone wallet').click();
  await expect(getVisibleText(page, 'Phone wallet')).toBeVisible();
  await expect(getVisibleText(page, '0 ₫')).toBeVisible();
  await expect(getHeading(page, 'Create your first wallet')).toBeHidden();
});

test('acceptance check 2: paying 50,000 to a static code costs a fee of 5', async ({
  backend,
  openApp,
}) => {
  const { page, payer, merchant } = await openStaticPayment({ backend, openApp });
  await expect(getVisibleText(page, 'Cà phê Góc Phố')).toBeVisible();
  await expect(getDetailRow(page, 'Payment fee (0.01%)')).toHaveText('Payment fee (0.01%)5 ₫');
  await expect(getDetailRow(page, 'Total')).toHaveText('Total50,005 ₫');
  await page.getByRole('textbox', { name: 'Note' }).fill('Bàn số 3');

  await getConfirmButton(page).click();
  await expect(getHeading(page, 'Paid')).toBeVisible();
  await expect(getDetailRow(page, 'Note')).toHaveText('NoteBàn số 3');
  await expect(getDetailRow(page, 'New balance')).toHaveText('New balance49,995 ₫');
  await expect(page.getByRole('button', { name: /^Confirm/, includeHidden: true })).toHaveCount(0);
  expect(await backend.getBalance(payer.walletId)).toBe(49_995);
  expect(await backend.getBalance(merchant.walletId)).toBe(49_990);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share receipt').click();
  expect((await download).suggestedFilename()).toMatch(/^tich-\w{12}\.png$/);

  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, '49,995 ₫')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cà phê Góc Phố' })).toContainText('−50,005 ₫');
});

test('acceptance check 4: a balance of 10,000 cannot pay 10,000 and its fee', async ({
  backend,
  openApp,
}) => {
  const { page, payer } = await openStaticPayment(
    { backend, openApp },
    { balance: 10_000, amount: 10_000 },
  );
  await expect(getVisibleText(page, 'This wallet is 1 ₫ short.')).toBeVisible();
  await getConfirmButton(page).click();
  await expect(getHeading(page, 'Payment failed')).toBeVisible();
  await expect(getVisibleText(page, 'Insufficient balance')).toBeVisible();
  expect(await backend.getBalance(payer.walletId)).toBe(10_000);

  await backend.fundWallet(payer.walletId, 1);
  await getButton(page, 'Try again').click();
  await expect(getAmountField(page)).toHaveValue('10,000');
  await getConfirmButton(page).click();
  await expect(getDetailRow(page, 'New balance')).toHaveText('New balance0 ₫');
});

test('acceptance check 5: a double tap and a resent request make one transaction', async ({
  backend,
  openApp,
}) => {
  const { page, payer } = await openStaticPayment({ backend, openApp });
  const payResponse = page.waitForResponse(
    (response) => response.url().endsWith('/pay') && response.request().method() === 'POST',
  );
  await expect(getConfirmButton(page)).toBeEnabled();
  await getConfirmButton(page).evaluate((button) => {
    button.click();
    button.click();
  });
  const response = await payResponse;
  await expect(getHeading(page, 'Paid')).toBeVisible();

  const repeatResponse = await page.request.fetch(response.request());
  expect(await repeatResponse.json()).toEqual(await response.json());
  expect(await backend.listTransactions(payer.uid)).toHaveLength(1);
  expect(await backend.getBalance(payer.walletId)).toBe(49_995);
});

test('acceptance check 9: a denied camera gets an explanation and a settings button', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createUser(), { standIns: { camera: 'denied' } });
  await openTab(page, 'Scan');
  await expect(page.getByText('The camera reads payment and check-in codes.')).toBeVisible();

  await getButton(page, 'Open settings').click();
  await expect(page.getByText('Point at a payment or check-in code')).toBeVisible();
});

test('acceptance check 10: offline, Confirm says "No connection" and pays nothing', async ({
  backend,
  openApp,
}) => {
  const { page, payer } = await openStaticPayment({ backend, openApp });
  await expect(getConfirmButton(page)).toBeEnabled();
  await page.setOffline(true);
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.setOffline(false);
  await expect(getVisibleText(page, 'No connection')).toHaveCount(0);
  await expect(getHeading(page, 'Confirm payment')).toBeVisible();
  expect(await backend.listTransactions(payer.uid)).toEqual([]);
});

test('a code scanned offline is verified and paid once the connection returns', async ({
  backend,
  openApp,
}) => {
  const { point } = await backend.createMerchant();
  const page = await openApp(await backend.createUser({ balance: 100_000 }));
  await expect(getVisibleText(page, '100,000 ₫')).toBeVisible();
  await page.setOffline(true);
  await scanCode(page, point.staticQr);
  await expect(getVisibleText(page, 'Payee not verified yet')).toBeVisible();
  await getAmountField(page).fill('30000');

  await page.setOffline(false);
  await getButton(page, 'Confirm 30,003 ₫').click();
  await expect(getHeading(page, 'Paid')).toBeVisible();
});

test('an unknown or damaged code shows "Unsupported code", and scanning goes on', async ({
  backend,
  openApp,
}) => {
  const { point } = await backend.createMerchant();
  const page = await openApp(await backend.createUser(), { standIns: { camera: 'prompt' } });
  await openTab(page, 'Scan');
  await getButton(page, 'Allow camera').click();
  for (const payload of ['WIFI:S:Goc Pho;;', point.staticQr.slice(0, -2)]) {
    await page.scan(payload);
    await expect(page.getByRole('alert')).toContainText('Unsupported code');
    await expect(page.getByRole('alert')).toBeHidden();
  }
  await page.scan(point.staticQr);
  await expect(getHeading(page, 'Confirm payment')).toBeVisible();
});

test('a bill in a photo is read without the camera', async ({ backend, openApp }) => {
  const { point } = await backend.createMerchant();
  const buffer = await QRCode.toBuffer(
    createDynamicCode(point, { amount: 75_000, note: 'HD 0142' }),
  );
  const page = await openApp(await backend.createUser(), { standIns: { camera: 'denied' } });
  await openTab(page, 'Scan');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Photo').click();
  await (await fileChooser).setFiles({ name: 'bill.png', mimeType: 'image/png', buffer });

  await expect(getAmountField(page)).toHaveValue('75,000');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('HD 0142');
});

test('an amount out of range is explained beside the field', async ({ backend, openApp }) => {
  const { page, payer } = await openStaticPayment({ backend, openApp }, { amount: 999 });
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toHaveText('The smallest amount is 1,000 ₫.');
  await getAmountField(page).fill('500000001');
  await expect(page.getByRole('alert')).toHaveText('The largest amount is 500,000,000 ₫.');
  expect(await backend.listTransactions(payer.uid)).toEqual([]);
});

test('a phone without biometrics pays by PIN, after one wrong try', async ({
  backend,
  openApp,
}) => {
  const { page, payer } = await openStaticPayment(
    { backend, openApp },
    { standIns: { biometricPrompt: 'unavailable' } },
  );
  await getConfirmButton(page).click();
  await enterPin(page, WRONG_PIN);
  await expect(page.getByRole('alert')).toContainText('Wrong PIN');
  await enterPin(page, payer.pin);

  await expect(getHeading(page, 'Paid')).toBeVisible();
  expect(await backend.listTransactions(payer.uid)).toMatchObject([{ authMethod: 'pin' }]);
});

test('three failed attempts cancel the payment, also across a dismissed sheet', async ({
  backend,
  openApp,
}) => {
  const { page, payer } = await openStaticPayment(
    { backend, openApp },
    { standIns: { biometricPrompt: 'fail' } },
  );
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Tries left: 2');
  await getButton(page, 'Close').click();
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Tries left: 1');
  await enterPin(page, WRONG_PIN);

  await expect(getVisibleText(page, 'Cancelled after three failed attempts.')).toBeVisible();
  expect(await backend.listTransactions(payer.uid)).toEqual([]);
  expect(await backend.getBalance(payer.walletId)).toBe(100_000);
});

test("a bank's VietQR code is paid under the holder's name, at the transfer fee", async ({
  backend,
  openApp,
}) => {
  const payer = await backend.createUser({ balance: 500_000 });
  const { payload, target } = createBankPayee({ amount: 200_000 });
  const { name: holderName } = await payer.call('resolvePayee', { target });
  const page = await openApp(payer);
  await scanCode(page, payload);
  await expect(getVisibleText(page, holderName)).toBeVisible();
  await expect(getDetailRow(page, 'Transfer fee (0.03%)')).toHaveText('Transfer fee (0.03%)60 ₫');

  await getConfirmButton(page).click();
  await expect(getHeading(page, 'Sent')).toBeVisible();
  expect(await backend.getBalance(payer.walletId)).toBe(299_940);
});

test('a payment that the bank has not confirmed is pending, then updates by itself', async ({
  backend,
  openApp,
}) => {
  const { payload, accountNumber } = createBankPayee({ amount: 200_000 });
  await backend.bank.setBehavior({ accountNumber, transfer: 'slow' });
  const page = await openApp(await backend.createUser({ balance: 500_000 }));
  await scanCode(page, payload);
  await getConfirmButton(page).click();
  await expect(getHeading(page, 'Pending')).toBeVisible();

  await backend.bank.runPendingTasks({ accountNumber });
  await expect(getHeading(page, 'Sent')).toBeVisible();
});

test('Home shows a live balance and the last five transactions, and can hide both', async ({
  backend,
  openApp,
}) => {
  const [user, sender] = await Promise.all([
    backend.createUser(),
    backend.createUser({ balance: 100_000, fullName: 'Lê Minh Châu' }),
  ]);
  const page = await openApp(user);
  await expect(getHeading(page, 'No transactions yet')).toBeVisible();
  for (let index = 1; index <= 6; index += 1) {
    await sender.pay({
      walletId: sender.walletId,
      target: { type: 'wallet', walletId: user.walletId },
      amount: index * 1_000,
    });
  }
  await expect(getVisibleText(page, '21,000 ₫')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lê Minh Châu' })).toHaveText([
    /\+6,000/,
    /\+5,000/,
    /\+4,000/,
    /\+3,000/,
    /\+2,000/,
  ]);

  await getButton(page, 'Hide balance').click();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Lê Minh Châu' })).toHaveCount(5);
  await expect(getVisibleText(page, 'Balance hidden')).toBeVisible();
  await expect(page.getByText('₫')).toHaveCount(0);
});
