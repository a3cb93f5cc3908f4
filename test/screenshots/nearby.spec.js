import { test } from '../acceptance/fixtures.js';
import { chooseOption, createNearbyPoints, getPointRows } from '../support/browser/nearbyPoints.js';
import { captureScreen } from './captureScreen.js';

const QUERY_URL = /:runQuery/;

test('Nearby', async ({ backend, openApp }) => {
  const { position } = await createNearbyPoints(backend, 'Sơn La');
  const page = await openApp(await backend.createUser(), {
    standIns: { position, location: 'undetermined' },
  });
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const pressButton = (name) => page.getByRole('button', { name }).click();
  async function captureWithText(text, name) {
    await page.getByText(text).last().waitFor();
    await captureScreen(page, name);
  }

  await openTab('Nearby');
  await captureWithText('See what is around you', 'permission');
  await page.setStandIn('location', 'unavailable');
  await pressButton('Use my location');
  await captureWithText('could not be found', 'no-signal');
  await page.setStandIn('location', 'denied');
  await pressButton('Try again');
  await captureWithText('Location access is off', 'denied');

  await page.getByRole('textbox').fill('nha');
  await captureWithText('Nhà thuốc số 5', 'search');
  await page.getByRole('textbox').fill('nha zzz');
  await captureWithText('No points match', 'no-matches');
  await pressButton('Show all points');

  await pressButton('Open settings');
  await captureWithText('Bánh mì Cô Bình', 'payment');
  await pressButton('Area:');
  await captureWithText('Hải Phòng', 'provinces');
  await page.getByRole('dialog').getByRole('textbox').fill('son la');
  await page.getByRole('radio', { name: 'Sơn La' }).click();
  await captureWithText('Distance from central', 'province');
  await chooseOption(page, 'Area', 'Near me');

  await openTab('Identification');
  await captureWithText('Thư viện Hàng Trống', 'identification');
  await getPointRows(page).first().click();
  await captureWithText('Service levels', 'details');
  await pressButton('Back');

  await page.route(QUERY_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await chooseOption(page, 'Purpose', 'Parking');
  await captureWithText('This could not be loaded', 'error');
  await page.route(QUERY_URL, () => {});
  await chooseOption(page, 'Purpose', 'Entry');
  await captureScreen(page, 'loading');
  await page.setOffline(true);
  await captureWithText('Check your Wi-Fi', 'offline');
});
