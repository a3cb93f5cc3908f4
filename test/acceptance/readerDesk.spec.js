import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { takePhoto } from '../support/browser/biometricSteps.js';
import { createCardHolder, openPoint, openReader } from '../support/browser/cardSteps.js';
import {
  getButton,
  getHeading,
  getRowByTitle,
  getTextContaining,
} from '../support/browser/pageSteps.js';
import { touchCard } from '../support/cardDriver.js';
import { createCardFactories } from '../support/startCardBackend.js';
import { expect, test } from './fixtures.js';

test("one person's failed matches do not count against the next", async ({ backend, openApp }) => {
  const { createPoint } = createCardFactories(backend);
  const point = await createPoint({ requiresMatch: true, isMembersOnly: false });
  const people = await Promise.all([createCardHolder(backend), createCardHolder(backend)]);
  for (const { holder } of people) await createBiometricClient(backend).enroll(holder);
  const page = await openReader(openApp, point);
  const prompt = page.getByRole('dialog', { name: 'Biometric check' });

  await touchCard(page, people[0].card);
  for (const expectedText of ['2 tries left', '1 try left']) {
    await takePhoto(page, 'other');
    await expect(prompt).toContainText(expectedText);
  }
  await getButton(prompt, 'Close').click();

  await touchCard(page, people[1].card);
  await takePhoto(page, 'other');
  await expect(prompt).toContainText('2 tries left');
  await takePhoto(page);
  await expect(getHeading(page, 'Admitted')).toBeVisible();
});

test('a card that is passed back says so, and the result can be dismissed', async ({
  backend,
  openApp,
}) => {
  const { createPoint, createPupil, checkInAtReader } = createCardFactories(backend);
  const point = await createPoint({ purpose: 'parking' });
  const { card } = await createPupil(point);
  const page = await openReader(openApp, point);

  await checkInAtReader(point, card);
  await touchCard(page, card);
  await expect(page.getByRole('alert')).toContainText('Going in · Already checked in');
  await getRowByTitle(page, 'Ready for the next card').click();
  await expect(getButton(page, 'Scan the code on a card')).toBeVisible();
});

test("reader mode announces none of the administrator's own takings", async ({
  backend,
  openApp,
}) => {
  const { createPoint, createPupil, grantAdminRole } = createCardFactories(backend);
  const merchant = await grantAdminRole(await backend.createMerchant());
  const payer = await backend.createUser({ balance: 100_000, fullName: 'Đinh Quốc Việt' });
  const point = await createPoint({ admin: merchant });
  const { card } = await createPupil(point);
  const page = await openReader(openApp, point);
  const payMerchant = () =>
    payer.pay({ walletId: payer.walletId, target: merchant.target, amount: 20_000 });

  await payMerchant();
  await touchCard(page, card);
  await expect(getTextContaining(page, '1 of 1 present')).toBeVisible();
  expect(await getTextContaining(page, payer.fullName).count()).toBe(0);

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Start card reader')).toBeVisible();
  await payMerchant();
  await expect(getTextContaining(page, payer.fullName)).toBeVisible();
});

test('a card that went to the wrong pupil is taken back from the list', async ({
  backend,
  openApp,
}) => {
  const { createPoint, issueCard } = createCardFactories(backend);
  const [point, card] = await Promise.all([createPoint(), issueCard()]);
  const { fullName } = await point.addMember({ fullName: 'Nguyễn Bảo An' });
  const page = await openPoint(openApp, point);
  await getButton(page, 'Members').click();
  await getButton(page, 'Assign cards').click();
  await touchCard(page, card);
  await expect(getHeading(page, 'Everyone has a card')).toBeVisible();

  await getRowByTitle(page, fullName).click();
  await getRowByTitle(page, 'Take the card back').click();
  await getButton(page, 'Take back').click();
  await expect(getRowByTitle(page, 'Assign a card')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRowByTitle(page, fullName)).toContainText('No card');
});

test("a colleague learns why a shared card's biometrics are out of reach", async ({
  backend,
  openApp,
}) => {
  const { createPoint, createPupil, createAdmin, assignCard } = createCardFactories(backend);
  const [classroom, colleague] = await Promise.all([createPoint(), createAdmin()]);
  const gate = await createPoint({ admin: classroom.admin, name: 'Cổng trường' });
  const { fullName, card } = await createPupil(classroom);
  const { id: memberId } = await gate.addMember({ fullName });
  await assignCard(gate.admin, { pointId: gate.id, memberId }, card);
  await gate.call('addPointAdmin', { phone: colleague.phone });

  const page = await openPoint(openApp, { ...gate, admin: colleague });
  await getButton(page, 'Members').click();
  await getRowByTitle(page, fullName).click();
  await expect(
    getTextContaining(page, 'also used at a point that you do not manage'),
  ).toBeVisible();
});
