import { chooseOption, createNearbyPoints, getPointRows } from '../support/browser/nearbyPoints.js';
import { expect, test } from './fixtures.js';

let area;

test.beforeAll(async ({ backend }) => {
  area = await createNearbyPoints(backend, 'Điện Biên');
});

async function openNearby({ backend, openApp }, standIns) {
  const user = await backend.createUser({ balance: 100_000 });
  const page = await openApp(user, { standIns: { position: area.position, ...standIns } });
  await page.getByRole('tab', { name: 'Nearby' }).click();
  return page;
}

test('lists payment points by distance, filters them, and leads to directions and Scan', async ({
  backend,
  openApp,
}) => {
  const page = await openNearby({ backend, openApp });
  const rows = getPointRows(page);
  await expect(rows.nth(0)).toHaveText(/Bánh mì Cô Bình.*130\sm/);
  await expect(rows.nth(1)).toHaveText(/Cà phê Góc Phố.*Store · 12 Hàng Bạc.*180\sm/);
  await expect(rows.nth(2)).toHaveText(/Tạp hoá Hàng Buồm.*370\sm/);

  await chooseOption(page, 'Category', 'Hospital');
  await expect(rows.nth(0)).toContainText('Nhà thuốc số 5');
  await expect(rows.filter({ hasNotText: 'Hospital' })).toHaveCount(0);

  await page.getByRole('button', { name: /Nhà thuốc số 5, 520\sm south-west/ }).click();
  await page.getByRole('button', { name: 'Directions' }).click();
  const { name, lat, lng, staticQr } = area.points.pharmacy;
  expect(await page.getStandIn('directions')).toEqual({ name, lat, lng });

  await page.getByRole('button', { name: 'Scan to pay' }).click();
  await page.scan(staticQr);
  await expect(page.getByRole('heading', { name: 'Confirm payment' })).toBeVisible();
});

test('filters identification points, and reveals no unlisted point, member or code', async ({
  backend,
  openApp,
}) => {
  const { library } = area.points;
  await library.addMember({ fullName: 'Trịnh Bảo Ngọc' });
  const posterCode = await library.getPosterCode();
  const page = await openNearby({ backend, openApp });
  const responseTexts = [];
  page.on('response', (response) => {
    if (/:(runQuery|batchGet)/.test(response.url())) responseTexts.push(response.text());
  });
  const rows = getPointRows(page);

  await page.getByRole('tab', { name: 'Identification' }).click();
  await expect(rows.first()).toContainText(library.name);
  await chooseOption(page, 'Service level', 'Ưu tiên');
  await expect(rows.first()).toContainText('Quầy tiếp đón');
  await chooseOption(page, 'Service level', 'All service levels');
  await chooseOption(page, 'Purpose', 'Parking');
  await expect(rows.first()).toContainText('Bãi gửi xe Đồng Xuân');
  await chooseOption(page, 'Purpose', 'Entry');
  await rows.filter({ hasText: library.name }).first().click();

  await expect(page.getByText('Bạn đọc')).toBeVisible();
  await expect(page.getByText('Members only')).toBeVisible();
  await expect(page.getByText(/250\sm south-west/)).toBeVisible();
  const receivedText = (await Promise.all(responseTexts)).join('');
  expect(receivedText).toContain(library.name);
  for (const secret of [area.points.classroom.name, 'Trịnh Bảo Ngọc', posterCode]) {
    expect(receivedText).not.toContain(secret);
  }
});

test('with location denied, searches by name without accents and by province', async ({
  backend,
  openApp,
}) => {
  const page = await openNearby({ backend, openApp }, { location: 'denied' });
  const rows = getPointRows(page);
  await expect(page.getByRole('heading', { name: 'Location access is off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await page.getByRole('textbox', { name: 'Search by name' }).fill('goc pho');
  await expect(rows.first()).toHaveText(/Cà phê Góc Phố.*Hoàn Kiếm\D*$/);
  await expect(rows.filter({ hasNotText: 'Góc Phố' })).toHaveCount(0);

  await page.getByRole('textbox', { name: 'Search by name' }).fill('goc zzz');
  await page.getByRole('button', { name: 'Show all points' }).click();

  await chooseOption(page, 'Area', 'Điện Biên');
  await expect(page.getByText('Distance from central Điện Biên Phủ')).toBeVisible();
  await expect(rows.first()).toHaveText(/Bánh mì Cô Bình.*130\sm/);
});

test('explains location access before asking, and retries a missing signal', async ({
  backend,
  openApp,
}) => {
  const page = await openNearby({ backend, openApp }, { location: 'unavailable' });
  await expect(page.getByText('Your location could not be found')).toBeVisible();
  await page.setStandIn('location', 'undetermined');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('only to find the nearest points')).toBeVisible();
  expect(await page.getStandIn('location')).toBe('undetermined');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(getPointRows(page).first()).toContainText('Bánh mì Cô Bình');
});

test('says that a point archived since the search is gone', async ({ backend, openApp }) => {
  const page = await openNearby({ backend, openApp });
  const { id: pointId, name } = area.points.carPark;
  const row = getPointRows(page).filter({ hasText: name }).first();
  await row.waitFor();
  await area.merchant.call('setPaymentPointStatus', { pointId, status: 'archived' });
  await row.click();
  await expect(page.getByText('This is no longer available.')).toBeVisible();
});

test('loads the next page in order as the list scrolls', async ({ backend, openApp }) => {
  const position = { lat: 9.177, lng: 105.152 };
  const expectedNames = Array.from({ length: 25 }, (_, index) => `Sạp số ${index + 1}`);
  for (const [index, name] of expectedNames.entries()) {
    const lat = position.lat + (index + 1) * (index % 2 ? 0.001 : -0.001);
    await area.merchant.call('createPaymentPoint', {
      ...position,
      lat,
      name,
      address: 'Chợ Cà Mau',
      category: 'store',
    });
  }
  const page = await openNearby({ backend, openApp }, { position });
  const rows = getPointRows(page).filter({ hasText: 'Chợ Cà Mau' });
  await rows.nth(19).scrollIntoViewIfNeeded();
  await expect(rows).toHaveText(expectedNames.map((name) => new RegExp(`${name}Store`)));
});
