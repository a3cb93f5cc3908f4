import { MINUTE_MS } from '@tich/domain/time';
import { createIdentificationClient } from '../../dev/client/createIdentificationClient.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import { getTile, scanAndConfirm } from '../support/browser/identificationSteps.js';
import {
  getButton,
  getDetailRow,
  getHeading,
  getRow,
  getVisibleText,
} from '../support/browser/pageSteps.js';
import { getConfirmButton, scanCode } from '../support/browser/paymentSteps.js';
import { expect, test } from './fixtures.js';

const createPoint = (backend, fields) => createIdentificationClient(backend).createPoint(fields);

test('acceptance check 8: a non-member is refused, and the refusal is logged', async ({
  backend,
  openApp,
}) => {
  const point = await createPoint(backend);
  await point.addMember({ fullName: 'Trần Thị Bình' });
  const stranger = await backend.registerAccount({ fullName: 'Lê Văn Cường' });
  const page = await openApp(stranger);
  await scanAndConfirm(page, await point.getLiveCode());

  await expect(getHeading(page, 'Refused')).toBeVisible();
  await expect(getVisibleText(page, 'Lê Văn Cường')).toBeVisible();
  await expect(getVisibleText(page, 'Not a member of this point')).toBeVisible();
  expect(await point.listCheckIns()).toMatchObject([{ userId: stranger.uid, result: 'refused' }]);

  await getButton(page, 'Done').click();
  await openProfileLink(page, 'My check-ins');
  await expect(getRow(page, /Lớp 10A1.*Not a member.*Refused/)).toBeVisible();
});

test('a service desk gives a queue number for the chosen level, under a running clock', async ({
  backend,
  openApp,
}) => {
  const point = await createPoint(backend, {
    purpose: 'service',
    isMembersOnly: false,
    serviceLevels: ['Khám BHYT', 'Ưu tiên'],
  });
  await point.checkIn(point.admin, { serviceLevel: 'Ưu tiên' });
  const page = await openApp(await backend.registerAccount());
  await scanCode(page, await point.getPosterCode());
  await expect(getDetailRow(page, 'Purpose')).toHaveText('PurposeService');
  await getButton(page, 'Ưu tiên').click();
  await getConfirmButton(page).click();

  await expect(getHeading(page, 'Admitted')).toBeVisible();
  await expect(getTile(page, 'Queue number: 2')).toBeVisible();
  const clock = page.getByRole('timer');
  await expect(clock).not.toHaveText(await clock.textContent());
});

test('a second scan at a car park goes out and shows the stay', async ({ backend, openApp }) => {
  const point = await createPoint(backend, { purpose: 'parking', isMembersOnly: false });
  const driver = await backend.registerAccount();
  await backend.clock.runAt(Date.now() - 135 * MINUTE_MS, () => point.checkIn(driver));
  const page = await openApp(driver);
  await scanCode(page, await point.getPosterCode());
  await expect(page.getByRole('tab', { name: 'Going out', selected: true })).toBeVisible();
  await getConfirmButton(page).click();
  await expect(page.getByText(/Going out · stayed 2 h 1\d min/)).toBeVisible();
});

test('a forwarded photo of the live code or of the poster marks nobody present', async ({
  backend,
  openApp,
}) => {
  const point = await createPoint(backend, { isMembersOnly: false });
  const oldCode = await backend.clock.runAt(Date.now() - MINUTE_MS, point.getLiveCode);
  const page = await openApp(await backend.registerAccount());

  await scanCode(page, oldCode);
  await expect(page.getByText('This code has expired.')).toBeVisible();
  await getButton(page, 'Scan again').click();
  await page.scan(await point.getPosterCode());
  await expect(page.getByText('This point takes only its live code.')).toBeVisible();
  expect(await point.listCheckIns()).toEqual([]);
});

test('Confirm is blocked offline, and gives way to a new scan after two minutes', async ({
  backend,
  openApp,
}) => {
  const point = await createPoint(backend, { isMembersOnly: false });
  const page = await openApp(await backend.registerAccount());
  await scanCode(page, await point.getLiveCode());
  await getConfirmButton(page).waitFor();

  await page.setOffline(true);
  await getConfirmButton(page).click();
  await expect(getVisibleText(page, 'No connection').first()).toBeVisible();
  await page.setOffline(false);
  await page.setStandIn('clockOffsetMs', 2 * MINUTE_MS);
  await expect(getButton(page, 'Scan again')).toBeVisible();
  await expect(getConfirmButton(page)).toBeHidden();
  expect(await point.listCheckIns()).toEqual([]);
});
