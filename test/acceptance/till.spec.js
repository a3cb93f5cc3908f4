import { createAmountOrder, openOrder } from '../support/browser/merchantSteps.js';
import { getTextContaining, pressButton } from '../support/browser/pageSteps.js';
import { touchCard } from '../support/cardDriver.js';
import { createShop } from '../support/merchantFixtures.js';
import { createCardHolder } from '../support/tillFixtures.js';
import { expect, test } from './fixtures.js';

const getPaidHeading = (page) => page.getByRole('heading', { name: 'Paid' });

test('a card pays at the till by approval the first time, then by a match alone', async ({
  backend,
  openApp,
}) => {
  const shop = await createShop(backend);
  const holder = await createCardHolder(backend, { modality: 'face' });
  await shop.createOrder();
  const phone = await openApp(holder);
  const till = await openApp(shop.merchant);
  await openOrder(till);
  await pressButton(till, 'Take a card');
  await touchCard(till, holder.card);
  await expect(till.getByText('is new here')).toBeVisible();
  await pressButton(phone, 'Approve 30,003 ₫');
  await expect(getPaidHeading(till)).toBeVisible();

  await pressButton(till, 'New order');
  await createAmountOrder(till, 20_000);
  await pressButton(till, 'Take a card');
  await expect(till.getByRole('dialog', { name: 'The customer pays 20,002 ₫' })).toBeVisible();
  await touchCard(till, holder.card);
  await pressButton(till, 'Take photo');
  await expect(getPaidHeading(till)).toBeVisible();
  expect(await backend.getBalance(holder.cardWalletId)).toBe(449_995);
  await expect(till.getByText('449,995')).toHaveCount(0);
});

test("a card's printed code raises a request that its holder declines or approves", async ({
  backend,
  openApp,
}) => {
  const shop = await createShop(backend);
  const holder = await createCardHolder(backend);
  await shop.createOrder();
  const phone = await openApp(holder);
  const till = await openApp(shop.merchant);
  const scanCard = async () => {
    await pressButton(till, 'Scan card’s QR');
    await till.scan(holder.printedQr);
  };
  await openOrder(till);
  await scanCard();
  const request = phone.getByRole('dialog', { name: 'Approve this card payment?' });
  await expect(request).toContainText('Cà phê Góc Phố');
  await expect(request).toContainText('2 × Cà phê đen');
  await pressButton(request, 'Decline');
  await expect(till.getByRole('alert')).toContainText('was declined');
  expect(await backend.getBalance(holder.cardWalletId)).toBe(500_000);

  await scanCard();
  await pressButton(request, 'Approve 30,003 ₫');
  await expect(getPaidHeading(phone)).toBeVisible();
  await expect(getPaidHeading(till)).toBeVisible();
  expect(await backend.getBalance(shop.merchant.walletId)).toBe(29_994);
});

test("a merchant scans a customer's card first, and then makes the order", async ({
  backend,
  openApp,
}) => {
  const holder = await createCardHolder(backend);
  const till = await openApp(await backend.createMerchant());
  await till.getByRole('tab', { name: 'Scan' }).click();
  await till.scan(holder.printedQr);
  await pressButton(till, /^Cà phê Góc Phố/);
  await createAmountOrder(till, 45_000);
  await expect(getTextContaining(till, 'Request sent to the holder')).toBeVisible();
  expect(await holder.listPaymentRequests()).toMatchObject([{ amount: 45_000 }]);
});
