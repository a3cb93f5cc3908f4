import { createDigits } from '../../backend/utils/ids.js';
import { createShopCode } from '../../dev/samples/outsideCodes.js';
import { expect, test } from './fixtures.js';

async function scanShopCode({ backend, openApp }, scheme, { amount, behavior }) {
  const accountNumber = createDigits(13);
  backend.bank.setBehavior({ accountNumber, ...behavior });
  const payer = await backend.createUser({ balance: 1_000_000 });
  const page = await openApp(payer);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.scan(createShopCode(scheme, { name: 'Night Market', amount, accountNumber }));
  return { page, payer, accountNumber };
}

test('pays a PromptPay bill at the quote shown', async ({ backend, openApp }) => {
  const { page, payer } = await scanShopCode({ backend, openApp }, 'promptpay', {
    amount: '185.50',
  });

  const amountField = page.getByRole('textbox', { name: 'Amount in Thai baht' });
  await expect(amountField).toHaveValue('185.50');
  await expect(amountField).not.toBeEditable();
  await expect(page.getByText('Night Market')).toBeVisible();
  await expect(page.getByText('1 THB = 812.45 ₫')).toBeVisible();
  await expect(page.getByText('150,710 ₫')).toBeVisible();
  await expect(page.getByText('16 ₫', { exact: true })).toBeVisible();
  await expect(page.getByText(/Rate held for [12]:\d\d/)).toBeVisible();
  await page.getByRole('button', { name: /^Confirm 150,726/ }).click();

  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await expect(page.getByText('185.50 THB')).toBeVisible();
  expect(await backend.getBalance(payer.walletId)).toBe(849_274);
});

test('renews an expired quote, keeps the typed amount and shows the new total', async ({
  backend,
  openApp,
}) => {
  const { page, payer, accountNumber } = await scanShopCode({ backend, openApp }, 'paynow', {
    behavior: { rate: '20000', quoteLifetimeMs: 3_000 },
  });
  await page
    .getByRole('textbox', { name: 'Amount in Singapore dollars' })
    .pressSequentially('12,5');
  await expect(page.getByRole('button', { name: /^Confirm 250,025/ })).toBeVisible();

  backend.bank.setBehavior({ accountNumber, rate: '20800', quoteLifetimeMs: 120_000 });
  await expect(page.getByText('1 SGD = 20,800 ₫')).toBeVisible();
  await expect(page.getByText('The rate has been renewed.')).toBeVisible();
  await page.getByRole('button', { name: /^Confirm 260,026/ }).click();

  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  expect(await backend.getBalance(payer.walletId)).toBe(739_974);
});

test('names a scheme that the bank has no route to', async ({ backend, openApp }) => {
  const { page } = await scanShopCode({ backend, openApp }, 'pix', {
    behavior: { lookup: 'noRoute' },
  });
  await expect(page.getByText(/Pix.*cannot be paid yet/)).toBeVisible();
});

test('keeps the typed amount for a second try after a refusal', async ({ backend, openApp }) => {
  const { page } = await scanShopCode({ backend, openApp }, 'paynow', {
    behavior: { transfer: 'refusing' },
  });
  const amountField = page.getByRole('textbox', { name: 'Amount in Singapore dollars' });
  await amountField.pressSequentially('12.5');
  await page.getByRole('button', { name: /^Confirm \d/ }).click();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(amountField).toHaveValue('12.50');
});
