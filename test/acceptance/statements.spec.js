import Papa from 'papaparse';
import { downloadFile, downloadText, getVisibleText } from '../support/browser/pageSteps.js';
import {
  chooseFilter,
  choosePeriod,
  expectTotals,
  locateStatementRows,
  openStatements,
} from '../support/browser/statementSteps.js';
import { createBankFundedUser, createBankPayee } from '../support/bankFixtures.js';
import { createStatementHistory, insertTransactions } from '../support/statementFixtures.js';
import { expect, test } from './fixtures.js';

async function exportRows(page) {
  const text = await downloadText(page, /Export/);
  return Papa.parse(text, { header: true }).data;
}

test('filters by period and type, under the matching totals', async ({ backend, openApp }) => {
  const { payer } = await createStatementHistory(backend);
  const page = await openApp(payer);
  const rows = locateStatementRows(page);

  await openStatements(page);
  await expect(rows).toHaveText([/−30,003/, /−100,030/, /\+500,000/]);
  await expectTotals(page, '+500,000', '−130,033');

  await choosePeriod(page, 'All time');
  await expectTotals(page, '+700,000', '−130,033');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Today', /\d{4}$/]);

  await chooseFilter(page, 'Type', 'Transfer');
  await expect(rows).toHaveText([/−100,030/]);
  await expectTotals(page, '0', '−100,030');

  await chooseFilter(page, 'Type', 'Withdrawal');
  await expect(page.getByText('No transactions yet')).toBeVisible();
  await page.getByRole('button', { name: 'Show all transactions' }).click();
  await expect(rows).toHaveCount(4);
});

test('filters by wallet and by payment point', async ({ backend, openApp }) => {
  const merchant = await backend.createMerchant();
  await backend.bank.sendIncomingTransfer({ accountNumber: merchant.walletId, amount: 70_000 });
  const phoneWallet = await merchant.call('createWallet', { kind: 'phone' });
  await backend.bank.sendIncomingTransfer({ accountNumber: phoneWallet.id, amount: 50_000 });
  await merchant.pay({ walletId: phoneWallet.id, target: merchant.target, amount: 10_000 });
  const page = await openApp(merchant);
  const rows = locateStatementRows(page);

  await openStatements(page);
  await expect(rows).toHaveCount(4);
  await chooseFilter(page, 'Wallet or point', 'Phone wallet');
  await expect(rows).toHaveText([/−10,001/, /\+50,000/]);
  await chooseFilter(page, 'Wallet or point', merchant.point.name);
  await expect(rows).toHaveText([/\+9,998/]);
  await expectTotals(page, '+9,998', '0');
});

test('an open statement follows new and settling transactions', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const { accountNumber, target } = createBankPayee();
  backend.bank.setBehavior({ accountNumber, transfer: 'slow', confirmDelayMs: 600_000 });
  const page = await openApp(user);
  const rows = locateStatementRows(page);

  await openStatements(page);
  await expect(page.getByRole('heading', { name: 'No transactions yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export' })).toBeDisabled();

  await backend.bank.sendIncomingTransfer({ accountNumber: user.walletId, amount: 100_000 });
  await user.pay({ walletId: user.walletId, target, amount: 40_000 });
  await expect(rows).toHaveText([/Pending/, /\+100,000/]);
  await expectTotals(page, '+100,000', '−40,012');

  await rows.first().click();
  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible();
  await backend.bank.runPendingTasks({ accountNumber });
  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rows.first()).toHaveText(/Transfer · \d\d:\d\d/);
});

test('shows a transaction in full and shares it as a picture', async ({ backend, openApp }) => {
  const { payer, merchant } = await createStatementHistory(backend);
  const [{ reference }] = await backend.listTransactions(payer.uid);
  const page = await openApp(payer);

  await openStatements(page);
  await locateStatementRows(page).first().click();
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  for (const text of [merchant.point.name, '2 × Cà phê đen', '3 ₫', 'Face or fingerprint']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await expect(getVisibleText(page, new RegExp(Array.from(reference).join(' ?')))).toBeVisible();
  const { bytes: image } = await downloadFile(page, 'Share receipt');
  expect(image.toString('latin1', 1, 4)).toBe('PNG');

  await page.getByRole('button', { name: 'Back' }).click();
  await locateStatementRows(page).nth(1).click();
  await expect(getVisibleText(page, 'Tiền ăn trưa')).toBeVisible();
});

test('exports the filtered rows, with a formula kept as text', async ({ backend, openApp }) => {
  const { payer } = await createStatementHistory(backend, { note: '=SUM(1,"2")' });
  const page = await openApp(payer);

  await openStatements(page);
  expect(await exportRows(page)).toMatchObject([
    { Type: 'Payment', Items: '2 × Cà phê đen', 'Fee (VND)': '3', 'Money out (VND)': '30003' },
    { Counterparty: 'Lê Minh Châu', Note: `'=SUM(1,"2")`, Status: 'Completed' },
    { Type: 'Received', Wallet: 'Phone wallet', 'Money in (VND)': '500000' },
  ]);
});

test('loads further pages as the list scrolls', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  await insertTransactions(backend, user, { count: 60, intervalMs: 1 });
  const page = await openApp(user);

  await openStatements(page);
  await expectTotals(page, '0', '−60,060');
  await expect(async () => {
    const lastRow = locateStatementRows(page).last();
    await lastRow.scrollIntoViewIfNeeded();
    expect(await lastRow.textContent()).toContain('Shop 59');
  }).toPass({ intervals: [200] });
});

test('exports each of many simultaneous transactions once, with progress', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  await insertTransactions(backend, user, { count: 625 });
  const page = await openApp(user);
  await openStatements(page);
  let reportedProgress;
  await page.route(/:runQuery/, async (route) => {
    const { limit, startAt } = JSON.parse(route.request().postData()).structuredQuery;
    if (limit === 500 && startAt) {
      await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
      reportedProgress = await page.getByRole('progressbar').getAttribute('aria-valuenow');
    }
    await route.fallback();
  });

  const references = (await exportRows(page)).map((row) => row.Reference);
  expect(references).toHaveLength(625);
  expect(new Set(references).size).toBe(625);
  expect(reportedProgress).toBe('80');
});

test('refuses an export past the limit at once', async ({ backend, openApp }) => {
  const page = await openApp(await createBankFundedUser(backend, { balance: 10_000 }));
  await page.route(/getStatementTotals/, async (route) => {
    const result = { count: 100_001, moneyIn: 0, moneyOut: 0 };
    await route.fulfill({ response: await route.fetch(), json: { result } });
  });

  await openStatements(page);
  await page.getByRole('button', { name: 'Export' }).click();
  await expect(page.getByText('One file holds up to 100,000 transactions.')).toBeVisible();
});
