import { DAY_MS, HOUR_MS } from '@tich/domain/time';
import { createIdentificationClient } from '../../dev/client/createIdentificationClient.js';
import { createPhone, openProfileLink } from '../support/browser/accountSteps.js';
import {
  chooseRosterFile,
  getTile,
  openPoint,
  readDisplayedCode,
  scanAndConfirm,
} from '../support/browser/identificationSteps.js';
import {
  downloadText,
  getButton,
  getHeading,
  getRow,
  getTextbox,
  getVisibleText,
} from '../support/browser/pageSteps.js';
import { createRosterCsv } from '../support/createRosterCsv.js';
import { createWorkbook } from '../support/createWorkbook.js';
import { expect, test } from './fixtures.js';

const FORMULA_NAME = '=HYPERLINK(A1)';

function createClassWorkbook(pupilPhone) {
  return createWorkbook({
    '10A1': [
      ['DANH SÁCH HỌC SINH LỚP 10A1'],
      ['Mã học sinh', 'Họ đệm', 'Tên', 'SĐT'],
      ['HS001', 'Đỗ Đức', 'Đạt', Number(pupilPhone.slice(3))],
      ['HS002', 'Trần Thị', 'Bình', null],
      ['HS003', 'Lê Mỹ', 'Duyên', '09000'],
      ['HS004', null, FORMULA_NAME, null],
    ],
  });
}

test('a teacher goes from the role request to the roll-call and its export', async ({
  backend,
  openApp,
}) => {
  test.slow();
  const identification = createIdentificationClient(backend);
  const teacher = await backend.registerAccount({ fullName: 'Lê Minh Châu' });
  const pupilPhone = createPhone();
  const page = await openApp(teacher);

  await test.step('asks for the role, and sees the grant without signing in again', async () => {
    await openProfileLink(page, 'Become a point administrator');
    await getTextbox(page, 'Organisation').fill('Trường THPT Hồ Gươm');
    await getButton(page, 'Send request').click();
    await expect(getHeading(page, 'Your request is being reviewed')).toBeVisible();
    await identification.grantAdminRole(teacher);
    await getButton(page, 'Open my points').click();
  });

  await test.step('creates the class and imports its spreadsheet', async () => {
    await getButton(page, 'New point').click();
    await getTextbox(page, 'Name').fill('Lớp 10A1');
    await getTextbox(page, 'Address').fill('14 Nhà Chung');
    await getTextbox(page, 'Coordinates').fill('21.0281, 105.85');
    await getButton(page, 'Add a level').click();
    await getTextbox(page, 'Service level 1').fill('Học sinh');
    await getButton(page, 'Add a level').click();
    await getButton(page, 'Create point').click();

    await getButton(page, 'Import a list').click();
    await chooseRosterFile(page, '10A1.xlsx', createClassWorkbook(pupilPhone));
    await expect(getVisibleText(page, 'Row 5 · Lê Mỹ Duyên')).toBeVisible();
    await expect(page.getByText('“09000” is not one Vietnamese mobile number.')).toBeVisible();
    await getButton(page, 'Import 3 members').click();
    await expect(getRow(page, 'Đỗ Đức Đạt')).toBeVisible();
    await getButton(page, 'Today').click();
    await expect(getTile(page, 'Absent: 3')).toBeVisible();
  });

  await test.step('sees a pupil who registers later arrive, and excuses another', async () => {
    const pupilPage = await openApp(await backend.registerAccount({ phone: pupilPhone }));
    await getButton(page, 'QR code').click();
    const liveCode = await readDisplayedCode(page);
    await getButton(page, 'Today').click();
    await scanAndConfirm(pupilPage, liveCode);
    await expect(getHeading(pupilPage, 'Admitted')).toBeVisible();
    await expect(getVisibleText(pupilPage, 'Đỗ Đức Đạt')).toBeVisible();

    await expect(getTile(page, 'Present: 1')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Arrivals.*1 arrival$/ })).toBeVisible();
    await getButton(page, 'Absent').click();
    await getRow(page, 'Trần Thị Bình').click();
    await page.getByRole('radio', { name: 'Excused' }).click();
    await expect(getTile(page, 'Absent: 1')).toBeVisible();
  });

  await test.step('exports the statement and the grid', async () => {
    await getButton(page, 'Statement').click();
    const statement = await downloadText(page, 'Export CSV');
    expect(statement).toMatch(/^\uFEFFDate,Time,Member code,Full name,Result/);
    expect(statement).toContain('HS001,Đỗ Đức Đạt,Present,,Học sinh,,,Phone');
    expect(statement).toContain('HS002,Trần Thị Bình,Excused,,,,,Marked by Lê Minh Châu');
    expect((await downloadText(page, 'Attendance grid')).split('\r\n').slice(1)).toEqual([
      'HS002,Trần Thị Bình,,,,,,,Excused,0,1,0',
      'HS001,Đỗ Đức Đạt,,,,,,,Present,1,0,0',
      `HS004,"'${FORMULA_NAME}",,,,,,,Absent,0,0,1`,
    ]);
  });
});

test('the statement filters by date range, result and member', async ({ backend, openApp }) => {
  const point = await createIdentificationClient(backend).createPoint();
  const [an, binh, stranger] = await Promise.all(
    ['Lê An', 'Vũ Bình', 'Đỗ Cường'].map((fullName) => backend.registerAccount({ fullName })),
  );
  await Promise.all([point.addMember(an), point.addMember(binh)]);
  await backend.clock.runAt(Date.now() - DAY_MS, () => point.checkIn(an));
  for (const account of [an, binh, stranger]) await point.checkIn(account);
  const page = await openApp(point.admin);
  await openPoint(page, point.name, 'Statement');
  const rows = getRow(page, /· \d\d:\d\d/);
  await expect(rows).toHaveCount(4);

  await getButton(page, 'Result: All results').click();
  await page.getByRole('radio', { name: 'Admitted' }).click();
  await expect(rows).toHaveText([/Vũ Bình/, /Lê An/, /Lê An/]);
  await getButton(page, 'Member: Everyone').click();
  await getRow(page.getByRole('dialog'), 'Lê An').click();
  await expect(rows).toHaveText([/Lê An/, /Lê An/]);
  await getRow(page, 'Date range').click();
  await getButton(page, 'Yesterday').click();
  await expect(rows).toHaveCount(1);
});

test('a car park shows who is inside, and its attendant records an exit', async ({
  backend,
  openApp,
}) => {
  const point = await createIdentificationClient(backend).createPoint({
    purpose: 'parking',
    isMembersOnly: false,
    capacity: 40,
  });
  const driver = await backend.registerAccount({ fullName: 'Lê An' });
  await backend.clock.runAt(Date.now() - 3 * HOUR_MS, () => point.checkIn(driver));
  const page = await openApp(point.admin);
  await openPoint(page, point.name);
  await expect(getTile(page, 'Inside: 1/40')).toBeVisible();

  await getRow(page, /Lê An.*\d h \d+ min/).click();
  await getButton(page, 'Record exit').click();
  await expect(getTile(page, 'Inside: 0/40')).toBeVisible();
  await expect(getHeading(page, 'Nobody is inside')).toBeVisible();
});

test('the list of absent members continues past its first page', async ({ backend, openApp }) => {
  const point = await createIdentificationClient(backend).createPoint();
  await point.importRoster(`${createRosterCsv(55)}\nLAST,Lương Hải Yến,`);
  const page = await openApp(point.admin, {
    // Chromium can withhold idle callbacks after a wheel event. Here it always does.
    preparePage: (newPage) => newPage.addInitScript('window.requestIdleCallback = () => 1'),
  });
  await openPoint(page, point.name);
  await getButton(page, 'Absent').click();

  await expect(getRow(page, /TV\d+/).nth(30)).toBeAttached();
  await getRow(page, /TV\d+/).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getRow(page, 'Lương Hải Yến')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});

test('every tab and list of a point is in view on a narrow phone', async ({ backend, openApp }) => {
  const point = await createIdentificationClient(backend).createPoint();
  const page = await openApp(point.admin);
  await page.setViewportSize({ width: 320, height: 640 });
  await openPoint(page, point.name);
  for (const name of ['QR code', 'Refused']) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test("the statement's Absent filter leads to the grid of those who did not come", async ({
  backend,
  openApp,
}) => {
  const point = await createIdentificationClient(backend).createPoint();
  await point.addMember({ fullName: 'Vũ Hà' });
  await point.addMember(point.admin);
  await point.checkIn(point.admin);
  const page = await openApp(point.admin);
  await openPoint(page, point.name, 'Statement');
  await getRow(page, 'All results').click();
  await page.getByRole('radio', { name: 'Absent' }).click();

  await expect(page.getByText('The attendance grid shows everyone')).toBeVisible();
  expect(await downloadText(page, 'Attendance grid')).toMatch(/Vũ Hà,+Absent/);
});
