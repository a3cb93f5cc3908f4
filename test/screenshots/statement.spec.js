import { createBankPayee } from '../support/bankFixtures.js';
import {
  chooseFilter,
  choosePeriod,
  locateStatementRows,
  openStatements,
  restartOffline,
} from '../support/browser/statementSteps.js';
import { createStatementHistory, insertTransactions } from '../support/statementFixtures.js';
import { expect, test } from '../acceptance/fixtures.js';
import { captureScreen } from './captureScreen.js';

async function payBankAccount({ bank }, payer, transfer) {
  const { accountNumber, target } = createBankPayee();
  bank.setBehavior({ accountNumber, transfer, confirmDelayMs: 600_000 });
  await payer.pay({ walletId: payer.walletId, target, amount: 35_000 });
}

test('statements, filters and details', async ({ backend, openApp }) => {
  const { payer } = await createStatementHistory(backend);
  await payBankAccount(backend, payer, 'refusing');
  await payBankAccount(backend, payer, 'slow');
  const page = await openApp(payer);

  await openStatements(page);
  await choosePeriod(page, 'All time');
  await expect(page.getByText('+700,000').first()).toBeVisible();
  await captureScreen(page, 'list');

  for (const [index, name] of ['detail-pending', 'detail-failed', 'detail-order'].entries()) {
    await locateStatementRows(page).nth(index).click();
    await captureScreen(page, name);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await chooseFilter(page, 'Type', 'Refund');
  await expect(page.getByText('Show all transactions')).toBeVisible();
  await captureScreen(page, 'empty-filtered');
});

test("a merchant's statements and export", async ({ backend, openApp }) => {
  const { merchant } = await createStatementHistory(backend);
  await backend.bank.sendIncomingTransfer({
    accountNumber: merchant.walletId,
    amount: 480_000_000,
  });
  const page = await openApp(merchant);

  await openStatements(page);
  await page.getByRole('button', { name: 'Wallet or point:' }).click();
  await captureScreen(page, 'source-picker');
  await page.getByRole('radio', { name: 'Business wallet' }).click();
  await locateStatementRows(page).nth(1).click();
  await captureScreen(page, 'detail-merchant');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Money in')).toBeVisible();
  await page.route(/:runQuery/, () => {});
  await page.getByRole('button', { name: 'Export' }).click();
  await captureScreen(page, 'exporting');
});

test('empty, loading and error states', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser());
  await openStatements(page);
  await expect(page.getByRole('button', { name: 'Scan to pay' })).toBeVisible();
  await captureScreen(page, 'empty');

  await page.route(/:runQuery|getStatementTotals/, () => {});
  await chooseFilter(page, 'Type', 'Payment');
  await captureScreen(page, 'loading');

  page.allowProblem(/ERR_FAILED|RPC_ERROR/);
  await page.route(/:runQuery/, (route) => route.abort());
  await chooseFilter(page, 'Type', 'Deposit');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'error');
});

test('offline statements', async ({ backend, openApp }) => {
  const { payer } = await createStatementHistory(backend);
  await insertTransactions(backend, payer, {
    count: 100,
    latestAt: Date.UTC(2026, 0),
    intervalMs: 1,
  });
  const page = await openApp(payer);
  await restartOffline(page, 'Shop 50');

  await openStatements(page);
  await captureScreen(page, 'offline');
  await choosePeriod(page, 'All time');
  await captureScreen(page, 'offline-partial');
});
