import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { chromium } from '@playwright/test';
import { execa } from 'execa';
import { ACCEPTANCE_CHECKS } from '../../dev/seed/acceptanceChecks.js';
import { createTemporaryStack, findBusyPort } from '../../dev/stack/ports.js';
import { getServiceUrl, ROOT_DIRECTORY } from '../../dev/stack/stack.js';
import { createLaunchOptions } from '../support/browser/chromium.js';
import { watchPageProblems } from '../support/browser/pageProblems.js';

// What the app shows once Scan has opened in a check's starting state.
const SCAN_TEXT_BY_CHECK = {
  2: 'Cà phê Góc Phố',
  3: '20,002',
  4: '10,001',
  7: 'Order expired',
  8: 'Phòng thí nghiệm',
  9: 'Open settings',
  10: 'No connection',
};

const stack = await createTemporaryStack();
const problems = [];
let launcher, browser, page, app;
let output = '';

function runNode(args, env) {
  return execa(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    env: { TICH_PORT: String(stack.ports.app), ...env },
    forceKillAfterDelay: false,
    reject: false,
  });
}

const openTab = (frame, name) => frame.getByRole('tab', { name }).click();
const pressButton = (frame, name) => frame.getByRole('button', { name }).click();
const waitForText = (frame, text) =>
  frame.getByText(text).filter({ visible: true }).first().waitFor();
const capturePanel = (name) =>
  page.screenshot({ path: path.join(ROOT_DIRECTORY, `build/screenshots/panel/${name}.png`) });

async function restartApp(buttonName) {
  await Promise.all([page.waitForEvent('frameattached'), pressButton(page, buttonName)]);
}

async function prepareCheck(number) {
  await openTab(page, 'Checks');
  await restartApp(`Set up: ${number}.`);
}

before(async () => {
  launcher = runNode(['dev/start.js']);
  for await (const chunk of launcher.stdout.iterator({ destroyOnReturn: false })) {
    output += chunk;
    if (output.includes('Ctrl-C')) break;
  }
  if (!output.includes('Ctrl-C')) throw new Error((await launcher).stderr);
  browser = await chromium.launch(createLaunchOptions());
  page = await browser.newPage({ viewport: { width: 1280, height: 900 }, locale: 'en-US' });
  page.setDefaultTimeout(60_000);
  watchPageProblems(page, (problem) => problems.push(problem));
  await page.goto(getServiceUrl(stack, 'app'));
  app = page.frameLocator('iframe');
});

after(async () => {
  launcher.kill('SIGINT');
  await Promise.all([browser?.close(), launcher]);
});

test('prints the address and the test logins', () => {
  assert.ok(output.includes(getServiceUrl(stack, 'app')));
  assert.match(output, /PIN \d{6}[^]*0900000002 +Trần Thị Bình +Merchant/);
});

test('a busy port and a missing Java each get one line', async () => {
  const busyRun = await runNode(['dev/start.js']);
  assert.match(busyRun.stderr, /^Port \d+ is in use: .*TICH_PORT.*$/);
  const runWithoutJava = await runNode(['dev/start.js'], { PATH: stack.stateDirectory });
  assert.match(runWithoutJava.stderr, /^Java was not found: .*$/);
  assert.deepEqual([busyRun.exitCode, runWithoutJava.exitCode], [1, 1]);
});

test("a code on one login's screen can be scanned from another", async () => {
  await restartApp('Sign in: Hoàng Thu Hà');
  await pressButton(app, /^Receive$/);
  await app.getByRole('img', { name: /QR code/ }).waitFor();
  await openTab(page, 'Scan');
  await pressButton(page, 'Copy:');
  await page.getByRole('button', { name: /^Scan$/, disabled: false }).waitFor();
  await openTab(page, 'Accounts');
  await restartApp('Sign in: Nguyễn Văn An');
  await waitForText(app, 'Cà phê Góc Phố');
  for (const name of ['Accounts', 'Cards', 'Bank', 'Points', 'Phone', 'Checks', 'Scan']) {
    await openTab(page, name);
    await page.waitForResponse(/dev\/actions/);
    await capturePanel(name);
  }
  await pressButton(page, /^Scan$/);
  await openTab(app, 'Scan');
  await waitForText(app, 'Transfer fee');
});

test('a test login signs out, gets its code in the inbox, and signs in again', async () => {
  await openTab(page, 'Accounts');
  await restartApp('Sign in: Vũ Gia Khánh');
  await openTab(app, 'Profile');
  await pressButton(app, 'Sign out');
  await pressButton(app.getByRole('dialog'), 'Sign out');
  await app.getByRole('textbox', { name: 'Phone number' }).fill('0900000006');
  await pressButton(app, 'Send code');
  await waitForText(page.getByRole('region', { name: 'SMS inbox' }), /^\d{6}$/);
  await restartApp('Sign in: Vũ Gia Khánh');
  await openTab(app, 'Profile');
});

test('each acceptance check has a starting state', async () => {
  for (let number = 1; number <= ACCEPTANCE_CHECKS.length; number++) {
    await prepareCheck(number);
    await openTab(app, 'Scan');
    if (SCAN_TEXT_BY_CHECK[number]) await waitForText(app, SCAN_TEXT_BY_CHECK[number]);
  }
  await pressButton(app, 'Touch card');
  await openTab(page, 'Cards');
  await pressButton(page, 'Touch: Added card 1');
  await waitForText(app, 'Card wallet');
});

test('a day later, a payment that is sent twice moves money once, and the ledger audits', async () => {
  await openTab(page, 'Phone');
  await Promise.all([page.waitForResponse(/advanceClock/), pressButton(page, '+1 day')]);
  await prepareCheck(5);
  await openTab(app, 'Scan');
  await pressButton(app, /^Confirm/);
  await waitForText(app, '79,998');
  const audit = await runNode(['dev/withDevStack.js', 'backend/scripts/auditLedger.js']);
  assert.deepEqual(JSON.parse(audit.stdout).differences, []);
});

test('the panel folds away on a narrow window', async () => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('complementary').waitFor({ state: 'hidden' });
  await pressButton(page, 'Dev');
  await page.getByRole('complementary').waitFor();
  await capturePanel('narrow');
});

test('the development build logs no error and stays on this machine', () => {
  assert.deepEqual([...new Set(problems)], []);
});

test('Ctrl-C frees every port', async () => {
  launcher.kill('SIGINT');
  await launcher;
  assert.equal(await findBusyPort(stack), null);
});
