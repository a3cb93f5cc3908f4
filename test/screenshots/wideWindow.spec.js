import { sizes } from '../../src/constants/theme.js';
import { expect, test } from '../acceptance/fixtures.js';
import { getButton, getVisibleText, openTab } from '../support/browser/pageSteps.js';
import { scanCode } from '../support/browser/paymentSteps.js';
import { createShop } from '../support/merchantFixtures.js';
import { saveScreenshot } from './captureScreen.js';

const viewport = { width: 768, height: 1024 };
const COLUMN_LEFT = (viewport.width - sizes.column) / 2;

/** Saves the screen once it shows `text`, and checks that its controls are in the centred column. */
async function captureColumn(page, name, text) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await saveScreenshot(page, `${name}.en-${viewport.width}`);
  const boxes = await page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
  const isOutside = ({ left, right }) => left < COLUMN_LEFT || right > COLUMN_LEFT + sizes.column;
  expect(boxes).not.toEqual([]);
  expect.soft(boxes.filter(isOutside), `controls outside the column on ${name}`).toEqual([]);
}

test('a centred column', async ({ backend, openApp }) => {
  await captureColumn(await openApp(null, { viewport }), 'sign-in', 'Send code');

  const { payer, createOrder } = await createShop(backend);
  await payer.call('createWallet', { kind: 'business' });
  const page = await openApp(payer, { viewport });
  await scanCode(page, (await createOrder()).qrPayload);
  await captureColumn(page, 'confirm', 'Total');
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await captureColumn(page, 'result', 'New balance');
  await getButton(page, 'Done').click();

  for (const [tabName, text] of [
    ['Home', 'Recent transactions'],
    ['Statements', 'Money in'],
    ['Nearby', 'Nearby points'],
    ['Profile', 'Security'],
    ['Scan', 'Torch'],
  ]) {
    await openTab(page, tabName);
    await captureColumn(page, tabName.toLowerCase(), text);
  }
});
