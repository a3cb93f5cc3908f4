import { seedNeighbourhood } from '../../dev/seed/seedNeighbourhood.js';
import { createRouteCases } from '../native/screens/createRouteCases.js';
import { expect, test } from '../acceptance/fixtures.js';
import { installProbe, listRouteNames, timeOpening } from '../support/browser/pageProbe.js';
import { captureScreen } from './captureScreen.js';

// The connectivity check goes through, so the app is online and only its data fails.
const DATA_REQUEST_PATTERN = /\/Listen\/|:batchGet|:runQuery|\/router\/./;
const RENDER_DELAY_MS = 500;

/** Opens `route` while its requests hang, then fails them. */
async function captureLoadStates(page, route) {
  const heldRequests = [];
  let handleRequest = (request) => heldRequests.push(request);
  await page.route(DATA_REQUEST_PATTERN, (request) =>
    request.request().method() === 'POST' ? handleRequest(request) : request.continue(),
  );
  await page.evaluate(({ name, params }) => window.probe.navigation.navigate(name, params), route);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const skeletons = page.getByLabel('Loading', { exact: true }).filter({ visible: true });
  if ((await skeletons.count()) > 0) {
    await captureScreen(page, `${route.name}-loading`);
    handleRequest = (request) => request.abort();
    await Promise.allSettled(heldRequests.map(handleRequest));
    await expect.soft(skeletons, `skeletons of ${route.name}`).toHaveCount(0);
    const retryButton = page.getByRole('button', { name: 'Try again' }).first();
    await expect
      .soft(retryButton, `retry of ${route.name}`)
      .toBeVisible({ timeout: RENDER_DELAY_MS });
    await captureScreen(page, `${route.name}-error`);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

test('the loading and error states of every screen that loads data', async ({
  backend,
  openApp,
}) => {
  test.slow();
  const neighbourhood = await seedNeighbourhood(backend);
  const { paramsByRole, tokenByRole } = await createRouteCases(backend, neighbourhood);
  const roles = Object.keys(paramsByRole);
  const getRole = (name) => roles.find((role) => name in paramsByRole[role]) ?? 'payer';
  for (const role of roles) {
    const account = backend.openAccount({
      ...neighbourhood.accounts[role].login,
      token: tokenByRole[role],
    });
    const page = await openApp(account, {
      preparePage: (newPage) => newPage.addInitScript(installProbe),
    });
    page.allowProblem(/ERR_FAILED|RPC_ERROR|@firebase\/firestore/);
    await page.evaluate(timeOpening, {});
    // Reader mode survives a restart, and is left only with a proof.
    const names = (await page.evaluate(listRouteNames)).filter(
      (name) => getRole(name) === role && name !== 'CardReader',
    );
    for (const name of names) {
      await captureLoadStates(page, { name, params: paramsByRole[role][name] });
      await page.reload();
      await page.evaluate(timeOpening, {});
    }
    await page.close();
  }
});
