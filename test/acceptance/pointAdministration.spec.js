import {
  IMPORT_BATCH_SIZE,
  LIVE_CODE_INTERVAL_MS,
  MAX_ROSTER_BYTE_COUNT,
} from '@tich/domain/identification';
import { setRoleByPhone } from '../../backend/services/identification/roleRequestService.js';
import { createDigits } from '../../backend/utils/ids.js';
import {
  DEFAULT_IDENTIFICATION_POINT,
  createIdentificationClient,
} from '../../dev/client/createIdentificationClient.js';
import { assertRefused } from '../support/assertions.js';
import {
  chooseRosterFile,
  openPoint,
  readDisplayedCode,
} from '../support/browser/identificationSteps.js';
import {
  getButton,
  getDetailRow,
  getHeading,
  getRow,
  getTextbox,
  getVisibleText,
  openTab,
} from '../support/browser/pageSteps.js';
import { createRosterCsv } from '../support/createRosterCsv.js';
import { expect, test } from './fixtures.js';

const createPoint = (backend, fields) => createIdentificationClient(backend).createPoint(fields);
const confirmDialog = (page, label) => getButton(page.getByRole('dialog'), label).click();

test('acceptance check 11: a payer has no edit action, and the server rejects the edit', async ({
  backend,
  openApp,
}) => {
  const searchWord = createDigits(8);
  const point = await createPoint(backend, { name: `Lớp ${searchWord}`, isListed: true });
  const payer = await backend.registerAccount();

  async function openPointDetails(account) {
    const page = await openApp(account);
    await openTab(page, 'Nearby');
    await openTab(page, 'Identification');
    await getTextbox(page, 'Search by name').fill(searchWord);
    await getRow(page, point.name).click();
    await expect(getHeading(page, point.name)).toBeVisible();
    return page;
  }

  await expect(getButton(await openPointDetails(point.admin), 'Edit point')).toBeVisible();
  await expect(getButton(await openPointDetails(payer), 'Edit point')).toHaveCount(0);
  const changes = { ...DEFAULT_IDENTIFICATION_POINT, pointId: point.id };
  await assertRefused(payer.call('updateIdentificationPoint', changes), 'permissionDenied');
  expect((await backend.store.get(`identificationPoints/${point.id}`)).name).toBe(point.name);
});

test('adds, finds, edits and removes a member', async ({ backend, openApp }) => {
  const point = await createPoint(backend, { serviceLevels: ['Xe máy', 'Ô tô'] });
  await point.addMember({ fullName: 'Vũ Bình' }, { memberCode: 'NV1' });
  const page = await openApp(point.admin);
  await openPoint(page, point.name, 'Members');

  await getButton(page, 'Add member').click();
  await getTextbox(page, 'Full name').fill('Đỗ Đức Đạt');
  await getTextbox(page, 'Member code').fill('nv1');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Another member already has this code.')).toBeVisible();
  await getTextbox(page, 'Member code').fill('NV2');
  await getButton(page, 'Save').click();

  await getTextbox(page, 'Name, code or number').fill('duc dat');
  await expect(getRow(page, 'Vũ Bình')).toBeHidden();
  await getRow(page, 'Đỗ Đức Đạt').click();
  await getButton(page, 'Edit member').click();
  await getButton(page, 'Ô tô').click();
  await getButton(page, 'Choose a date').click();
  await getButton(page, 'Next month').click();
  await getRow(page, /^15 /).click();
  await getButton(page, 'Save').click();
  await expect(getDetailRow(page, 'Service levels')).toHaveText('Service levelsÔ tô');
  await expect(getDetailRow(page, 'End date')).toHaveText(/^End date15 /);

  await getButton(page, 'Remove member').click();
  await confirmDialog(page, 'Remove');
  await expect(getHeading(page, 'Nothing matches your search')).toBeVisible();
  expect(await point.listMembers()).toMatchObject([{ fullName: 'Vũ Bình' }]);
});

test('refuses an oversized file, imports a long pasted list, and adds nobody twice', async ({
  backend,
  openApp,
}) => {
  const point = await createPoint(backend);
  const page = await openApp(point.admin);
  await openPoint(page, point.name, 'Members');
  await getButton(page, 'Import a list').click();
  await chooseRosterFile(page, 'large.csv', Buffer.alloc(MAX_ROSTER_BYTE_COUNT + 1, 'a'));
  await expect(page.getByText('The list is too large.')).toBeVisible();

  const text = createRosterCsv(IMPORT_BATCH_SIZE + 10);
  await getTextbox(page, 'Or paste rows').fill(text);
  await getButton(page, 'Preview').click();
  await getButton(page, 'Import 260 members').click();
  await expect(page.getByRole('progressbar', { name: /of 260 saved/ })).toBeVisible();

  await getButton(page, 'Import a list').click();
  await chooseRosterFile(page, 'same.csv', text);
  await expect(page.getByText('260 members are already up to date.')).toBeVisible();
  expect(await point.listMembers()).toHaveLength(260);
});

test('the live code rotates, and the poster can be allowed and replaced', async ({
  backend,
  openApp,
}) => {
  const point = await createPoint(backend);
  const oldPosterCode = await point.getPosterCode();
  const page = await openApp(point.admin);
  await openPoint(page, point.name, 'QR code');
  const firstCode = await readDisplayedCode(page);
  await page.setStandIn('clockOffsetMs', LIVE_CODE_INTERVAL_MS);
  await expect.poll(() => readDisplayedCode(page)).not.toBe(firstCode);

  await getRow(page, 'Not accepted here').click();
  await page.getByRole('switch', { name: 'Accept a printed poster' }).click();
  await getButton(page, 'Save').click();
  await getRow(page, 'A fixed code to print or share').click();
  await getButton(page, 'Replace code').click();
  await confirmDialog(page, 'Replace');
  await expect(page.getByText('Code replaced.')).toBeVisible();
  expect(await point.getPosterCode()).not.toBe(oldPosterCode);
  await expect.poll(() => readDisplayedCode(page)).toBe(await point.getPosterCode());
});

test('archives and restores a point, and hands it to a colleague', async ({ backend, openApp }) => {
  const point = await createPoint(backend);
  const colleague = await backend.registerAccount({ fullName: 'Vũ Bình' });
  const page = await openApp(point.admin);
  await openPoint(page, point.name);
  await getButton(page, 'Edit point').click();
  await getButton(page, 'Archive point').click();
  await confirmDialog(page, 'Archive');
  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Start card reader')).toBeVisible();

  await getButton(page, 'Administrators').click();
  await expect(getVisibleText(page, 'Phạm Thu Hà')).toBeVisible();
  await expect(getButton(page, 'Leave this point')).toBeHidden();
  await getTextbox(page, 'Phone number').fill(colleague.phone);
  await getButton(page, 'Add administrator').click();
  await confirmDialog(page, 'Add');
  await getButton(page, 'Leave this point').click();
  await confirmDialog(page, 'Leave');
  await getRow(page, 'Identification points').click();
  await expect(getHeading(page, 'No points yet')).toBeVisible();
});

test('a revocation closes the open member list', async ({ backend, openApp }) => {
  const point = await createPoint(backend);
  await point.addMember({ fullName: 'Vũ Bình' });
  const page = await openApp(point.admin);
  await openPoint(page, point.name, 'Members');
  await expect(getRow(page, 'Vũ Bình')).toBeVisible();

  const { phone } = point.admin;
  await setRoleByPhone(backend.context, { phone, role: 'pointAdmin', isGranted: false });
  await expect(getHeading(page, 'You cannot manage this')).toBeVisible();
  await expect(page.getByText('Vũ Bình')).toHaveCount(0);
});
