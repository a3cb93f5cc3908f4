import { DAY_MS } from '@tich/domain/time';
import { test } from '../acceptance/fixtures.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import { fillOrderLine, openOrder, openTill } from '../support/browser/merchantSteps.js';
import { fillField, getButton, pressButton } from '../support/browser/pageSteps.js';
import { touchCard } from '../support/cardDriver.js';
import { createShop } from '../support/merchantFixtures.js';
import { approveMerchant, createCardHolder } from '../support/tillFixtures.js';
import { captureDialog } from './captureDialog.js';
import { captureScreen } from './captureScreen.js';
import { captureWithText } from './captureWithText.js';

async function createBusyShop(backend) {
  const shop = await createShop(backend);
  for (const [dayCount, qty] of [2, 5, 3, 7, 1, 4].entries()) {
    const lines = [
      { product: 'Cà phê sữa đá', qty, unitPrice: 25_000 },
      { product: 'Trà chanh', qty: 1, unitPrice: 12_000 },
    ];
    await backend.clock.runAt(Date.now() - dayCount * DAY_MS, () => shop.makeSale({ lines }));
  }
  return shop;
}

test('points', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /^My points/);
  await captureWithText(page, 'business-wallet-offer', 'Take payments with Tích');
  await pressButton(page, 'Open a business wallet');
  await captureWithText(page, 'points-empty', 'No points yet');
  await pressButton(page, 'Add a point');
  await fillField(page, 'Name', 'Căng tin Trường Trung học phổ thông Chuyên Hà Nội');
  await pressButton(page, 'Create point');
  await captureWithText(page, 'point-form-errors', 'This is required.');
  await fillField(page, 'Address', '1 Hoàng Minh Giám, Cầu Giấy');
  await pressButton(page, 'Use current location');
  await pressButton(page, 'Create point');
  await captureWithText(page, 'till-empty', 'No payments yet');
  await pressButton(page, 'QR code');
  await captureWithText(page, 'poster', 'Scan with Tích or any bank app');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit point');
  await captureDialog(page, 'archive-question', getButton(page, 'Archive point'));
  await pressButton(page, 'Archive');
  await captureWithText(page, 'till-archived', 'This point is archived');
});

test('orders', async ({ backend, openApp }) => {
  const shop = await createBusyShop(backend);
  const order = await shop.createOrder();
  const page = await openApp(shop.merchant);
  await pressButton(page, /^My points/);
  await captureWithText(page, 'points', '1 payment');
  await pressButton(page, /^Cà phê Góc Phố/);
  await captureWithText(page, 'till', 'Open orders');
  await pressButton(page, /^Order 0007/);
  await captureWithText(page, 'order-open', 'expires in');
  await shop.payOrder(order);
  await captureWithText(page, 'order-paid', 'You received');
  await pressButton(page, 'New order');
  await pressButton(page, /^Cà phê đen/);
  await pressButton(page, 'Add a line');
  await fillOrderLine(page, 2, { product: 'Bánh flan', qty: 0, unitPrice: '' });
  await pressButton(page, 'Create order');
  await captureWithText(page, 'new-order-lines', 'Enter a price.');
  await page.getByRole('tab', { name: 'Amount only' }).click();
  await fillField(page, 'Amount', '1250000');
  await captureScreen(page, 'new-order-amount');
  await pressButton(page, 'Create order');
  await pressButton(page, 'Cancel order');
  await pressButton(page.getByRole('dialog'), 'Cancel order');
  await captureWithText(page, 'order-cancelled', 'Nothing was paid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Orders');
  await captureWithText(page, 'orders', 'Cancelled');
  await pressButton(page, 'Back');
  await page.setOffline(true);
  await captureWithText(page, 'till-offline', 'No connection');
});

test('statement and refund', async ({ backend, openApp }) => {
  const shop = await createBusyShop(backend);
  await shop.refundSale(await shop.makeSale(), 10_000);
  const page = await openApp(shop.merchant);
  await openTill(page);
  await pressButton(page, 'Statement');
  await captureWithText(page, 'statement', 'Takings by day');
  await pressButton(page, /^Date range/);
  await captureWithText(page, 'date-range', 'Last month');
  await pressButton(page, 'Close');
  await pressButton(page, /\+30,000/);
  await captureWithText(page, 'refunded-payment', '10,000 ₫ refunded', { height: 1100 });
  await pressButton(page, 'Refund');
  await captureWithText(page, 'refund', 'A refund has no fee');
});

test('card payments', async ({ backend, openApp }) => {
  const shop = await createShop(backend);
  const holder = await createCardHolder(backend);
  await shop.createOrder();
  const till = await openApp(shop.merchant);
  await openOrder(till);
  await pressButton(till, 'Scan card’s QR');
  await captureWithText(till, 'scan-printed-card', 'Point at the code printed');
  await pressButton(till, 'Close');
  await pressButton(till, 'Take a card');
  await captureWithText(till, 'take-card', 'The customer pays');
  await touchCard(till, holder.card);
  await captureWithText(till, 'waiting-for-holder', 'Ask the customer to open Tích');

  const phone = await openApp(holder);
  await captureWithText(phone, 'approval', 'Approve this card payment?');
  await pressButton(phone, 'Decline');
  await captureWithText(till, 'declined', 'was declined');

  const scanner = await openApp(shop.merchant);
  await scanner.getByRole('tab', { name: 'Scan' }).click();
  await scanner.scan(holder.printedQr);
  await captureWithText(scanner, 'charge-printed-card', 'Choose the point');
});

test('approved merchants', async ({ backend, openApp }) => {
  const holder = await createCardHolder(backend);
  await approveMerchant(await createShop(backend), holder);
  const page = await openApp(holder);
  await openProfileLink(page, 'Card & biometrics');
  await pressButton(page, /^Approved stores/);
  await captureWithText(page, 'approved-merchants', 'Approved on');
  await pressButton(page, 'Remove Cà phê Góc Phố');
  await pressButton(page, 'Remove');
  await captureWithText(page, 'approved-merchants-empty', 'No approved stores');
});

test('reversed order', async ({ backend, openApp }) => {
  const { merchant, createOrder } = await createShop(backend);
  const { id: accountNumber, total: amount } = await createOrder();
  const { creditId } = await backend.bank.sendIncomingTransfer({ accountNumber, amount });
  await backend.bank.reverseTransfer({ reference: creditId });
  const page = await openApp(merchant);
  await openTill(page);
  await captureWithText(page, 'till-reversed', 'Reversed');
  await pressButton(page, 'Orders');
  await pressButton(page, /^Order 0001/);
  await captureWithText(page, 'order-reversed', 'so this order is unpaid');
});
