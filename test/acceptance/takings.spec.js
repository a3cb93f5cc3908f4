import { DAY_MS } from '@tich/domain/time';
import { openTill } from '../support/browser/merchantSteps.js';
import { getHeading, getTextContaining, pressButton } from '../support/browser/pageSteps.js';
import { createShop } from '../support/merchantFixtures.js';
import { expect, test } from './fixtures.js';

test("the day's total counts points that the list has not loaded, and restarts at midnight", async ({
  backend,
  openApp,
}) => {
  const { merchant, payer, makeSale } = await createShop(backend);
  const createPoint = (name) => merchant.call('createPaymentPoint', { ...merchant.point, name });
  for (let number = 2; number <= 60; number++) await createPoint(`Quầy ${number}`);
  const target = { type: 'point', pointId: (await createPoint('Quầy cuối')).id };
  await payer.pay({ walletId: payer.walletId, target, amount: 8_000 });
  await makeSale();

  const till = await openApp(merchant);
  await pressButton(till, /^My points/);
  await expect(getTextContaining(till, '38,000 ₫')).toBeVisible();
  await pressButton(till, /^Cà phê Góc Phố/);
  await expect(getTextContaining(till, '1 payment')).toBeVisible();
  await till.setStandIn('clockOffsetMs', DAY_MS);
  await expect(getTextContaining(till, '0 payments')).toBeVisible();

  await pressButton(till, 'Statement');
  await pressButton(till, /^Point/);
  await expect(till.getByRole('radio', { name: /^Quầy 30/ })).toBeAttached();
});

test('an order and its payment say so once the bank has reversed the transfer', async ({
  backend,
  openApp,
}) => {
  const { merchant, createOrder } = await createShop(backend);
  const { id: accountNumber, total: amount } = await createOrder();
  const { creditId } = await backend.bank.sendIncomingTransfer({ accountNumber, amount });
  await backend.bank.reverseTransfer({ reference: creditId });

  const till = await openApp(merchant);
  await openTill(till);
  await pressButton(till, /Reversed.*\+30,000/);
  await expect(getHeading(till, 'Reversed')).toBeVisible();
  await expect(till.getByText('To return it, make a transfer')).toHaveCount(0);
  await pressButton(till, 'Back');
  await pressButton(till, 'Orders');
  await pressButton(till, /^Order 0001.*Reversed by the bank/);
  await expect(till.getByText('so this order is unpaid')).toBeVisible();
});

test('a full refund that the wallet cannot cover leads to Deposit', async ({
  backend,
  openApp,
}) => {
  const { merchant, makeSale } = await createShop(backend);
  await makeSale();
  const till = await openApp(merchant);
  await openTill(till);
  await pressButton(till, /\+30,000/);
  await pressButton(till, 'Refund');
  await pressButton(till, 'Refund 30,000 ₫');
  await expect(till.getByRole('alert')).toContainText('Insufficient balance');
  await pressButton(till, 'Deposit');
  await expect(getHeading(till, 'Deposit')).toBeVisible();
});

test("the till follows orders that the merchant's other phone opens and cancels", async ({
  backend,
  openApp,
}) => {
  const { merchant, createOrder } = await createShop(backend);
  const { id: orderId } = await createOrder();
  const till = await openApp(merchant);
  await openTill(till);
  await expect(getTextContaining(till, 'Order 0001')).toBeVisible();
  await expect(getTextContaining(till, 'No payments yet')).toBeVisible();
  await createOrder();
  await merchant.call('cancelOrder', { orderId });
  await expect(getTextContaining(till, 'Order 0002')).toBeVisible();
  await expect(getTextContaining(till, 'Order 0001')).toHaveCount(0);
});
