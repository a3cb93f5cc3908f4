import { getButton, getHeading } from '../support/browser/pageSteps.js';
import { getConfirmButton, openStaticPayment, scanCode } from '../support/browser/paymentSteps.js';
import { createDynamicCode } from '../support/createDynamicCode.js';
import { expect, test } from './fixtures.js';

const getCheckingSheet = (page) => page.getByRole('dialog', { name: 'Checking status' });

const dropRequest = (route) => route.abort();

async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

/** Confirms while `pay` meets `handlePay` and no status can be read. Returns the envelope sent. */
async function confirmWithoutAnswer(page, handlePay) {
  await page.route('**/pay', handlePay);
  await page.route('**/getRequestStatus', dropRequest);
  const payRequest = page.waitForRequest('**/pay');
  await getConfirmButton(page).click();
  await expect(getCheckingSheet(page)).toBeVisible();
  return (await payRequest).postDataJSON().data;
}

test('a lost response ends with the receipt and one payment', async ({ backend, openApp }) => {
  const { page, payer } = await openStaticPayment({ backend, openApp });
  await confirmWithoutAnswer(page, dropResponse);
  await page.unroute('**/getRequestStatus');

  await expect(getHeading(page, 'Paid')).toBeVisible();
  expect(await backend.listTransactions(payer.uid)).toHaveLength(1);
});

test('a request that hangs is resent unchanged after 10 seconds', async ({ backend, openApp }) => {
  const { page, payer } = await openStaticPayment({ backend, openApp });
  const bodies = [];
  await page.route('**/pay', async (route) => {
    bodies.push(route.request().postData());
    if (bodies.length === 1) return;
    await expect(getCheckingSheet(page)).toBeVisible();
    await route.continue();
  });
  await getConfirmButton(page).click();

  await expect(getHeading(page, 'Paid')).toBeVisible({ timeout: 30_000 });
  expect(bodies).toEqual([bodies[0], bodies[0]]);
  expect(await backend.listTransactions(payer.uid)).toHaveLength(1);
});

test('cancelling while checking closes the id to a late copy', async ({ backend, openApp }) => {
  const { page, payer } = await openStaticPayment({ backend, openApp });
  const envelope = await confirmWithoutAnswer(page, dropRequest);
  await getButton(page, 'Cancel if not yet done').click();
  await expect(getCheckingSheet(page)).toBeHidden();
  expect(await payer.call('pay', envelope)).toEqual({ state: 'cancelled' });

  await page.unrouteAll();
  await getConfirmButton(page).click();
  await expect(getHeading(page, 'Paid')).toBeVisible();
  expect(await backend.listTransactions(payer.uid)).toHaveLength(1);
});

test('a restart after the server has paid shows the receipt, and stores no proof', async ({
  backend,
  openApp,
}) => {
  const { page, payer } = await openStaticPayment({ backend, openApp });
  const { clientRequestId, authProof } = await confirmWithoutAnswer(page, dropResponse);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).toContain(clientRequestId);
  expect(storedText).not.toContain(authProof.signature);

  await page.reload();
  await page.unrouteAll();
  await expect(getHeading(page, 'Paid')).toBeVisible();
  expect(await backend.listTransactions(payer.uid)).toHaveLength(1);
});

test('a restart cancels a request that the server has not seen, before it allows another', async ({
  backend,
  openApp,
}) => {
  const { page, payer, merchant } = await openStaticPayment({ backend, openApp });
  const envelope = await confirmWithoutAnswer(page, dropRequest);
  await page.reload();
  await page.unroute('**/pay');
  await expect(page.getByText('Checking status of your last request')).toBeVisible();
  await scanCode(page, createDynamicCode(merchant.point, { amount: 50_000 }));
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toContainText('still checking your last request');

  await page.unrouteAll();
  await expect(
    page.getByText('Your last payment was interrupted and has been cancelled'),
  ).toBeVisible();
  expect(await payer.call('pay', envelope)).toEqual({ state: 'cancelled' });
  expect(await backend.listTransactions(payer.uid)).toEqual([]);
});
