import { MINUTE_MS } from '@tich/domain/time';
import {
  fillOrderLine,
  openOrder,
  openTill,
  submitOrder,
} from '../support/browser/merchantSteps.js';
import {
  downloadFile,
  fillField,
  getTextContaining,
  pressButton,
} from '../support/browser/pageSteps.js';
import { scanCode } from '../support/browser/paymentSteps.js';
import { COFFEE_LINES, createShop } from '../support/merchantFixtures.js';
import { expect, test } from './fixtures.js';

test('acceptance check 6: an order of 2 × 15,000 is paid, and the merchant receives 29,994', async ({
  backend,
  openApp,
}) => {
  const { merchant, payer } = await createShop(backend);
  const till = await openApp(merchant);
  await openTill(till);
  await pressButton(till, 'New order');
  await fillOrderLine(till, 1, COFFEE_LINES[0]);
  const order = await submitOrder(till);
  await expect(till.getByText(/^Open · expires in 1[45]:/)).toBeVisible();

  const phone = await openApp(payer);
  await scanCode(phone, order.qrPayload);
  await expect(getTextContaining(phone, 'Cà phê Góc Phố')).toBeVisible();
  await expect(getTextContaining(phone, '2 × Cà phê đen')).toBeVisible();
  await pressButton(phone, 'Confirm 30,003 ₫');
  await expect(phone.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await expect(getTextContaining(phone, '2 × Cà phê đen')).toBeVisible();

  await expect(till.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await expect(getTextContaining(till, '29,994 ₫')).toBeVisible();
  await expect.poll(() => till.getStandIn('spokenTexts')).toEqual(['Received 30000 dong']);
  expect(await backend.getBalance(merchant.walletId)).toBe(30_000 - 6);
});

test('acceptance check 7: an order from 16 minutes ago shows "Order expired"', async ({
  backend,
  openApp,
}) => {
  const { merchant, payer, createOrder } = await createShop(backend);
  const order = await createOrder();
  const till = await openApp(merchant);
  await openOrder(till);
  await expect(till.getByText(/^Open · expires in/)).toBeVisible();
  backend.clock.advance(16 * MINUTE_MS);
  await till.setStandIn('clockOffsetMs', 16 * MINUTE_MS);
  await expect(till.getByRole('heading', { name: 'Expired' })).toBeVisible();

  const phone = await openApp(payer);
  await scanCode(phone, order.qrPayload);
  await expect(phone.getByText('Order expired')).toBeVisible();

  await pressButton(till, 'Create it again');
  await expect(till.getByRole('heading', { name: 'Order 0002' })).toBeVisible();
  await expect(getTextContaining(till, '2 × Cà phê đen')).toBeVisible();
});

test('a bad order line is marked where it stands, and nothing typed is lost', async ({
  backend,
  openApp,
}) => {
  const shop = await createShop(backend);
  await shop.createOrder();
  const till = await openApp(shop.merchant);
  await openTill(till);
  await pressButton(till, 'New order');
  await pressButton(till, /^Cà phê đen/);
  await pressButton(till, /^Cà phê đen/);
  await pressButton(till, 'Back');
  await pressButton(till, 'Keep editing');

  await pressButton(till, 'Add a line');
  const secondLine = await fillOrderLine(till, 2, {
    product: 'a'.repeat(81),
    qty: 2,
    unitPrice: 300_000_000,
  });
  await pressButton(till, 'Create order');
  await expect(secondLine.getByRole('alert')).toHaveText('This is too long.');
  await expect(secondLine.getByRole('textbox', { name: 'Product' })).toHaveValue('a'.repeat(81));
  await fillField(secondLine, 'Product', 'Trà đá');
  await expect(till.getByRole('alert')).toContainText('The largest amount is 500,000,000');
  await fillField(secondLine, 'Unit price', '3000');

  await till.setOffline(true);
  await pressButton(till, 'Create order');
  await expect(till.getByRole('alert')).toContainText('No connection');
  await till.setOffline(false);
  await pressButton(till, 'Create order');
  await expect(getTextContaining(till, '2 × Cà phê đen')).toBeVisible();
  await expect(getTextContaining(till, '36,000 ₫')).toBeVisible();
});

test("a payment is shown, and spoken in the app's language until it is muted", async ({
  backend,
  openApp,
}) => {
  const { merchant, payer } = await createShop(backend);
  const payAmount = (amount) =>
    payer.pay({ walletId: payer.walletId, target: merchant.target, amount });
  await payAmount(11_000);
  const till = await openApp(merchant);
  await openTill(till);
  await expect(getTextContaining(till, '+11,000 ₫')).toBeVisible();
  await till.changeLanguage('vi');
  await payAmount(25_000);
  await expect(till.getByText('Đã nhận 25.000 ₫ từ Nguyễn Văn An')).toBeVisible();

  await till.getByRole('switch').click();
  await payAmount(40_000);
  await expect(till.getByText('Đã nhận 40.000 ₫ từ Nguyễn Văn An')).toBeVisible();
  await expect(getTextContaining(till, '76.000 ₫')).toBeVisible();
  await expect(getTextContaining(till, '+40.000 ₫')).toBeVisible();
  expect(await till.getStandIn('spokenTexts')).toEqual(['Đã nhận 25000 đồng']);
});

test("a printed code follows its point's new name, and is refused once the point is archived", async ({
  backend,
  openApp,
}) => {
  const { merchant, payer } = await createShop(backend);
  const till = await openApp(merchant);
  await openTill(till);
  await pressButton(till, 'QR code');
  const { fileName, bytes } = await downloadFile(till, 'Share');
  expect(fileName).toBe('ca-phe-goc-pho.png');
  await pressButton(till, 'Back');
  await pressButton(till, 'Edit point');
  await fillField(till, 'Name', 'Cà phê Hàng Bạc');
  await pressButton(till, 'Save');
  await expect(till.getByRole('heading', { name: 'Cà phê Hàng Bạc' })).toBeVisible();

  const phone = await openApp(payer);
  await phone.getByRole('tab', { name: 'Scan' }).click();
  const [chooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    pressButton(phone, 'Photo'),
  ]);
  await chooser.setFiles({ name: fileName, mimeType: 'image/png', buffer: bytes });
  await expect(getTextContaining(phone, 'Cà phê Hàng Bạc')).toBeVisible();

  await pressButton(till, 'Edit point');
  await pressButton(till, 'Archive point');
  await pressButton(till, 'Archive');
  await expect(till.getByRole('button', { name: 'Restore point' })).toBeVisible();
  await fillField(phone, 'Amount', '20000');
  await pressButton(phone, 'Confirm 20,002 ₫');
  await expect(phone.getByRole('alert')).toContainText('This point no longer takes payments.');
});

test('a partial refund reaches both statements and the totals', async ({ backend, openApp }) => {
  const { merchant, payer, makeSale } = await createShop(backend);
  await makeSale();
  const till = await openApp(merchant);
  await openTill(till);
  await pressButton(till, 'Statement');
  await pressButton(till, /\+30,000/);
  await pressButton(till, 'Refund');
  await expect(till.getByText('A refund has no fee.')).toBeVisible();
  await fillField(till, 'Amount', '30001');
  await pressButton(till, 'Refund 30,001 ₫');
  await expect(till.getByRole('alert')).toHaveText('That is more than what is left to refund.');
  await fillField(till, 'Amount', '10000');
  await fillField(till, 'Reason (optional)', '=Hết món');
  await pressButton(till, 'Refund 10,000 ₫');
  await expect(till.getByRole('heading', { name: '10,000 ₫ refunded' })).toBeVisible();

  await pressButton(till, 'Back');
  await expect(till.getByRole('group', { name: 'Totals' })).toHaveText(
    'Payments 1 Gross 30,000 ₫ Fees −6 ₫ Refunds −10,000 ₫ Net 19,994 ₫',
    { useInnerText: true },
  );
  const csv = (await downloadFile(till, 'Export CSV')).bytes.toString();
  expect(csv.split('\r\n')).toHaveLength(3);
  expect(csv).toContain("'=Hết món");

  const phone = await openApp(payer);
  await pressButton(phone, /Refund.*\+10,000/);
  await pressButton(phone, 'Original payment');
  await expect(getTextContaining(phone, '2 × Cà phê đen')).toBeVisible();
  await expect(phone.getByRole('heading', { name: '10,000 ₫ refunded' })).toBeVisible();
  expect(await backend.getBalance(payer.walletId)).toBe(1_000_000 - 30_003 + 10_000);
});
