import { MINUTE_MS } from '@tich/domain/time';
import { createIdentificationClient } from '../../dev/client/createIdentificationClient.js';
import { test } from '../acceptance/fixtures.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import { getButton, getHeading, getRow } from '../support/browser/pageSteps.js';
import { getConfirmButton, scanCode } from '../support/browser/paymentSteps.js';
import { captureScreen } from './captureScreen.js';

test('checking in', async ({ backend, openApp }) => {
  test.slow();
  const { createPoint } = createIdentificationClient(backend);
  const user = await backend.registerAccount({ fullName: 'Lê Hoàng Mỹ Duyên' });
  const classroom = await createPoint({ serviceLevels: ['Học sinh'] });
  const createOpenPoint = (name, purpose, serviceLevels) =>
    createPoint({ admin: classroom.admin, isMembersOnly: false, name, purpose, serviceLevels });
  const desk = await createOpenPoint('Quầy tiếp đón Tràng Thi', 'service', [
    'Khám BHYT',
    'Khám dịch vụ',
    'Ưu tiên',
  ]);
  const carPark = await createOpenPoint('Bãi xe Hàng Tre', 'parking', ['Xe máy', 'Ô tô']);
  const page = await openApp(user);

  async function captureCheckIn(name, point) {
    await scanCode(page, await point.getLiveCode());
    await getConfirmButton(page).waitFor();
    await captureScreen(page, `confirm-${name}`);
    await getConfirmButton(page).click();
    await page.getByRole('timer').waitFor();
    await captureScreen(page, `result-${name}`);
    await getButton(page, 'Done').click();
  }

  await openProfileLink(page, 'My check-ins');
  await getHeading(page, 'No check-ins yet').waitFor();
  await captureScreen(page, 'own-empty');
  await getButton(page, 'Scan a code').click();
  await page.scan(await classroom.getPosterCode());
  await getButton(page, 'Scan again').waitFor();
  await captureScreen(page, 'confirm-unusable');
  await getButton(page, 'Back').click();
  await getButton(page, 'Close').click();

  await captureCheckIn('refused', classroom);
  await captureCheckIn('queue', desk);
  await classroom.addMember(user);
  await captureCheckIn('attendance', classroom);
  await backend.clock.runAt(Date.now() - 135 * MINUTE_MS, () => carPark.checkIn(user));
  await captureCheckIn('exit', carPark);

  await openProfileLink(page, 'My check-ins');
  await getRow(page, desk.name).waitFor();
  await captureScreen(page, 'own');
  await getRow(page, desk.name).click();
  await captureScreen(page, 'own-detail');
});
