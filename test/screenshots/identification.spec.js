import { MINUTE_MS } from '@tich/domain/time';
import { declineRoleRequest } from '../../backend/services/identification/roleRequestService.js';
import { createIdentificationClient } from '../../dev/client/createIdentificationClient.js';
import { CLASS_ROSTER_CSV, PUPILS } from '../../dev/samples/classRoster.js';
import { test } from '../acceptance/fixtures.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import { chooseRosterFile, getTile, openPoint } from '../support/browser/identificationSteps.js';
import {
  getButton,
  getHeading,
  getRow,
  getTextContaining,
  getTextbox,
} from '../support/browser/pageSteps.js';
import { captureScreen } from './captureScreen.js';

const ARRIVAL_MINUTES_AGO = [42, 28, 27, 22, 21, 21, 16, 4];

/** Presses the button `buttonName`, waits for `text`, and captures the screen. */
async function captureAfter(page, buttonName, text, ...captureArguments) {
  await getButton(page, buttonName).click();
  await getTextContaining(page, text).first().waitFor();
  await captureScreen(page, ...captureArguments);
}

test.slow();

test('setting up a class', async ({ backend, openApp }) => {
  const teacher = await backend.registerAccount({ fullName: 'Lê Minh Châu' });
  const page = await openApp(teacher);
  await openProfileLink(page, 'Become a point administrator');
  await getTextbox(page, 'Organisation').fill('Trường THPT Hồ Gươm');
  await captureScreen(page, 'request');
  await captureAfter(page, 'Send request', 'being reviewed', 'request-pending');
  await declineRoleRequest(backend.context, {
    phone: teacher.phone,
    reason: 'Thiếu giấy giới thiệu.',
  });
  await getButton(page, 'Send request').waitFor();
  await captureScreen(page, 'request-declined');
  await createIdentificationClient(backend).grantAdminRole(teacher);
  await getButton(page, 'Open my points').waitFor();
  await captureScreen(page, 'request-granted');

  await captureAfter(page, 'Open my points', 'No points yet', 'points-empty');
  await getButton(page, 'New point').click();
  await captureAfter(page, 'Create point', 'This is required.', 'form-errors');
  await getTextbox(page, 'Name').fill('Lớp 10A1');
  await getTextbox(page, 'Address').fill('14 Nhà Chung, Hoàn Kiếm');
  await getTextbox(page, 'Coordinates').fill('21.0281, 105.85');
  await getButton(page, 'Add a level').click();
  await getTextbox(page, 'Service level 1').fill('Học sinh');
  await captureScreen(page, 'form', { height: 1400 });

  await captureAfter(page, 'Create point', 'No members yet', 'members-empty');
  await captureAfter(page, 'Today', 'Nobody has checked in', 'today-empty');
  await captureAfter(page, 'Statement', 'No check-ins found', 'statement-empty');
  await getButton(page, 'Members').click();
  await captureAfter(page, 'Import a list', 'From a spreadsheet', 'import');
  await chooseRosterFile(page, 'Lớp 10A1.csv', `${CLASS_ROSTER_CSV}\n19,HS019,Kiều Sơn,09001`);
  await getTile(page, 'New: 18').waitFor();
  await captureScreen(page, 'import-preview');
  await captureAfter(page, 'Import 18 members', 'Assign cards', 'members');
});

test('running a class', async ({ backend, openApp }) => {
  const point = await createIdentificationClient(backend).createPoint({
    serviceLevels: ['Học sinh'],
    acceptsPoster: true,
  });
  for (const [index, { fullName, memberCode }] of PUPILS.slice(0, 11).entries()) {
    const pupil = await backend.registerAccount({ fullName });
    await point.addMember(pupil, { memberCode });
    if (index >= ARRIVAL_MINUTES_AGO.length) continue;
    const time = Date.now() - ARRIVAL_MINUTES_AGO[index] * MINUTE_MS;
    await backend.clock.runAt(time, () => point.checkIn(pupil));
  }
  const colleague = await backend.registerAccount({ fullName: 'Lê Văn Cường' });
  await point.checkIn(colleague);
  await point.call('addPointAdmin', { phone: colleague.phone });
  const page = await openApp(point.admin);

  await openPoint(page, point.name);
  await getHeading(page, 'Arrivals').waitFor();
  await captureScreen(page, 'today');
  await captureAfter(page, 'Absent', 'Lý Bích Ngọc', 'today-absent');
  await getRow(page, 'Lý Bích Ngọc').click();
  await captureScreen(page, 'today-mark');
  await page.getByRole('radio', { name: 'Excused' }).click();
  await captureAfter(page, 'Statement', 'Marked by', 'statement');
  await captureAfter(page, 'Member: Everyone', 'HS001', 'statement-member');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await captureAfter(page, 'QR code', 'Changes in', 'code');
  await captureAfter(page, 'Poster A fixed code to print or share', 'Replace code', 'poster');
  await getButton(page, 'Back').click();
  await captureAfter(page, 'Administrators', 'Lê Văn Cường', 'admins');
  await getButton(page, 'Back').click();
  await getButton(page, 'Members').click();
  await getRow(page, 'Lê Hoàng Mỹ Duyên').click();
  await getRow(page, 'Present').waitFor();
  await captureScreen(page, 'member');
  await captureAfter(page, 'Edit member', 'Choose a date', 'member-form');
});

test('running a car park', async ({ backend, openApp }) => {
  const { createPoint } = createIdentificationClient(backend);
  const point = await createPoint({
    name: 'Bãi xe Hàng Tre',
    purpose: 'parking',
    isMembersOnly: false,
    capacity: 120,
    serviceLevels: ['Xe máy', 'Ô tô'],
  });
  const archivedPoint = await createPoint({ admin: point.admin });
  await archivedPoint.call('setIdentificationPointStatus', { status: 'archived' });
  for (const [index, { fullName }] of PUPILS.slice(2, 5).entries()) {
    const driver = await backend.registerAccount({ fullName });
    await backend.clock.runAt(Date.now() - index * 47 * MINUTE_MS, () => point.checkIn(driver));
  }
  const page = await openApp(point.admin);

  await openPoint(page, archivedPoint.name, 'QR code');
  await captureScreen(page, 'archived');
  await captureAfter(page, 'Back', 'Archived', 'points');
  await getRow(page, point.name).click();
  await getHeading(page, 'Arrivals').waitFor();
  await captureScreen(page, 'today-parking');
  await page.setOffline(true);
  await getTextContaining(page, 'Last updated').waitFor();
  await captureScreen(page, 'today-offline');
});
