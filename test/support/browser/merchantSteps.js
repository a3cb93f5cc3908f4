import { fillField, pressButton } from './pageSteps.js';

export async function openTill(page) {
  await pressButton(page, /^My points/);
  await pressButton(page, /^Cà phê Góc Phố/);
}

export async function fillOrderLine(page, lineNumber, { product, qty, unitPrice }) {
  const line = page.getByRole('group', { name: `Line ${lineNumber}`, exact: true });
  await fillField(line, 'Product', product);
  await fillField(line, 'Quantity', String(qty));
  await fillField(line, 'Unit price', String(unitPrice));
  return line;
}

/** Opens the point's only open order. */
export async function openOrder(page) {
  await openTill(page);
  await pressButton(page, /^Order \d/);
}

/** Submits the New order screen, and returns the order once its code is shown. */
export async function submitOrder(page) {
  const [response] = await Promise.all([
    page.waitForResponse(/createOrder$/),
    pressButton(page, 'Create order'),
  ]);
  await page.getByRole('img', { name: 'QR code of this order' }).waitFor();
  return (await response.json()).result;
}

export async function createAmountOrder(page, amount) {
  await page.getByRole('tab', { name: 'Amount only' }).click();
  await fillField(page, 'Amount', String(amount));
  return submitOrder(page);
}
