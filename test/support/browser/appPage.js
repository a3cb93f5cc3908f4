import { getServiceUrl } from '../../../dev/stack/stack.js';

const LOCALE_BY_LANGUAGE = { en: 'en-US', vi: 'vi-VN' };

export const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

function createDriver(page) {
  const bindDriverMethod =
    (name) =>
    (...args) =>
      page.evaluate((call) => window.devDriver[call.name](...call.args), { name, args });
  const setStandIn = bindDriverMethod('setStandIn');
  return {
    setStandIn,
    getStandIn: bindDriverMethod('getStandIn'),
    emitStandInEvent: bindDriverMethod('emitStandInEvent'),
    getLanguage: bindDriverMethod('getLanguage'),
    changeLanguage: bindDriverMethod('changeLanguage'),
    setOffline: (isOffline) => setStandIn('network', isOffline ? 'offline' : 'online'),

    /** Shows the QR code of `payload` to the camera, and resolves once a scanner has decoded it. */
    async scan(payload) {
      await setStandIn('cameraCode', payload);
      await page.waitForFunction(() => !window.devDriver.getStandIn('cameraCode'), null, {
        polling: 50,
      });
    },
  };
}

/**
 * Opens dev/app in a new browser context, signed in as `account` unless it is null. Returns the
 * Playwright page with the driver's methods. `standIns` holds the initial stand-in values,
 * `preparePage(page)` runs before the app loads, `path: '/'` adds the dev panel,
 * and other options go to `newContext`.
 */
export async function openAppPage({ browser, backend: { stack } }, account, options = {}) {
  const { language = 'en', standIns, preparePage, path = '/?app', ...contextOptions } = options;
  const origin = getServiceUrl(stack, 'devServer');
  const pendingLogin = account?.login ?? null;
  const localStorage = Object.entries({ ...standIns, runId: stack.runId, pendingLogin }).map(
    ([key, value]) => ({ name: `standIn:${key}`, value: JSON.stringify(value) }),
  );
  const context = await browser.newContext({
    viewport: VIEWPORTS[0],
    locale: LOCALE_BY_LANGUAGE[language],
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...contextOptions,
  });
  const page = await context.newPage();
  Object.assign(page, createDriver(page));
  await preparePage?.(page);
  await page.goto(origin + path);
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
  return page;
}
