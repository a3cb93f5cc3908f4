import { DAY_MS } from '@tich/domain/time';
import { createBankFundedUser } from '../support/bankFixtures.js';
import { getTextContaining } from '../support/browser/pageSteps.js';
import {
  chooseFilter,
  choosePeriod,
  expectTotals,
  locateStatementRows,
  openStatements,
  readOfflineCopy,
  restartOffline,
} from '../support/browser/statementSteps.js';
import { createStatementHistory, insertTransactions } from '../support/statementFixtures.js';
import { expect, test } from './fixtures.js';

const STALE_NOTICE = /No connection\. Last updated \d\d:\d\d/;

test('an offline cold start shows stale wallets and statements, scans, and does not pay', async ({
  backend,
  openApp,
}) => {
  const { payer, merchant } = await createStatementHistory(backend);
  await insertTransactions(backend, payer, { count: 5, intervalMs: 1 });
  const page = await openApp(payer);
  const rows = locateStatementRows(page);

  await restartOffline(page, 'Tiền ăn trưa');
  await expect(page.getByText('569,967 ₫')).toBeVisible();
  await expect(page.getByText(STALE_NOTICE)).toBeVisible();

  await openStatements(page);
  await expect(page.getByText(STALE_NOTICE).last()).toBeVisible();
  await expect(rows).toHaveCount(8);
  await expectTotals(page, '+500,000', '−135,038');
  await page.getByRole('button', { name: 'Export' }).click();
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();

  await chooseFilter(page, 'Type', 'Transfer');
  await rows.click();
  await expect(page.getByText('Tiền ăn trưa')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.scan(merchant.point.staticQr);
  await page.getByRole('textbox', { name: 'Amount' }).fill('20000');
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await expect(getTextContaining(page, 'No connection').first()).toBeVisible();
  expect(await backend.getBalance(payer.walletId)).toBe(569_967);
});

test('the offline copy outlasts the month, and catches up on reconnecting', async ({
  backend,
  openApp,
}) => {
  const user = await createBankFundedUser(backend, { balance: 100_000 });
  const page = await openApp(user);
  await openStatements(page);
  await expectTotals(page, '+100,000', '0');
  await restartOffline(page, 'getStatementTotals');
  await page.setStandIn('clockOffsetMs', 35 * DAY_MS);
  await page.reload();
  await backend.bank.sendIncomingTransfer({ accountNumber: user.walletId, amount: 5_000 });

  await openStatements(page);
  await page.getByRole('button', { name: 'Show all transactions' }).click();
  await expect(locateStatementRows(page)).toHaveText([/\+100,000/]);
  await expect(page.getByText(/Last updated .*\d{4}, \d\d:\d\d/).last()).toBeVisible();

  await page.setStandIn('clockOffsetMs', 0);
  await page.setOffline(false);
  await expectTotals(page, '+105,000', '0');
  await expect(page.getByText('No connection')).toHaveCount(0);
});

test('the offline copy is bounded, and shows no totals for a period that it lacks', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  await insertTransactions(backend, user, { count: 120, intervalMs: 1 });
  const page = await openApp(user);

  await restartOffline(page, 'Shop 99');
  expect(await readOfflineCopy(page)).not.toContain('Shop 100');
  await openStatements(page);
  await choosePeriod(page, 'All time');
  await expect(locateStatementRows(page).first()).toContainText('Shop 0');
  await expect(page.getByText('This phone keeps your latest 100 transactions.')).toBeVisible();
  await expect(page.getByText('Money out')).toHaveCount(0);
});
