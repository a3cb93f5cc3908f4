import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';
import { createCardHolder, openPoint, openReader } from '../support/browser/cardSteps.js';
import {
  getButton,
  getHeading,
  getRowByTitle,
  getTextContaining,
} from '../support/browser/pageSteps.js';
import { enterPin } from '../support/browser/paymentSteps.js';
import { touchCard, touchForeignTag } from '../support/cardDriver.js';
import { createCardFactories } from '../support/startCardBackend.js';
import { expect, test } from './fixtures.js';

const getAlert = (page) => page.getByRole('alert');

test('cards are assigned down the list, and reader mode takes the roll', async ({
  backend,
  openApp,
}) => {
  const { createPoint, issueCard } = createCardFactories(backend);
  const point = await createPoint();
  const names = ['Nguyễn Bảo An', 'Trần Gia Bình', 'Lê Khánh Chi'];
  for (const fullName of names) await point.addMember({ fullName });
  const cards = await Promise.all([issueCard(), issueCard()]);
  const page = await openPoint(openApp, point);

  await getButton(page, 'Members').click();
  await getButton(page, 'Assign cards').click();
  await expect(getHeading(page, names[0])).toBeVisible();
  await touchCard(page, cards[0]);
  await expect(getHeading(page, names[1])).toBeVisible();
  await getButton(page, 'Skip').click();
  await touchForeignTag(page, 'sticker');
  await expect(getAlert(page)).toContainText('This is not a Tích card');
  await touchCard(page, cards[0]);
  await expect(getAlert(page)).toContainText('This card already belongs to someone');
  await touchCard(page, cards[1]);
  await expect(getHeading(page, 'End of the list')).toBeVisible();
  await getButton(page, 'Done').click();

  await getButton(page, 'Today').click();
  await getButton(page, 'Start card reader').click();
  await touchCard(page, cards[0]);
  await expect(getAlert(page)).toContainText(`Admitted${names[0]}`);
  await touchCard(page, cards[1]);
  await expect(getAlert(page)).toContainText(`Admitted${names[2]}`);
  await expect(getTextContaining(page, '2 of 3 present')).toBeVisible();

  await getButton(page, 'Close').click();
  await expect(page.getByRole('group', { name: 'Present: 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Absent: 1' })).toBeVisible();
});

test('reader mode refuses and logs a cloned, an unknown and a blocked card, and logs no half touch', async ({
  backend,
  openApp,
}) => {
  const { createPoint, createPupil } = createCardFactories(backend);
  const point = await createPoint();
  const [pupil, blockedPupil] = await Promise.all([
    createPupil(point),
    createPupil(point, { fullName: 'Vũ Hải Yến' }),
  ]);
  await point.admin.call('blockMemberCard', blockedPupil.reference);
  const page = await openReader(openApp, point);

  const touches = [
    [pupil.card.createClone(), {}, /^Refused.*not genuine/],
    [new CardEmulator(), {}, /^Refused.*has not issued/],
    [blockedPupil.card, {}, /^RefusedVũ Hải Yến.*is blocked/],
    [pupil.card, { fault: 'pullAway' }, /moved too soon/],
    [pupil.card, {}, /^Admitted/],
  ];
  for (const [card, options, expectedText] of touches) {
    await touchCard(page, card, options);
    await expect(getAlert(page)).toContainText(expectedText);
  }
  const reasons = (await point.listCheckIns()).map(({ reason }) => reason);
  expect(reasons).toEqual([null, 'cardBlocked', 'cardUnknown', 'cardNotAuthentic']);
});

test('a card left on the phone counts once', async ({ backend, openApp }) => {
  const { createPoint, createPupil } = createCardFactories(backend);
  const point = await createPoint({ purpose: 'entry' });
  const { card } = await createPupil(point);
  const page = await openReader(openApp, point);

  await touchCard(page, card, { isLeftOn: true });
  await expect(getAlert(page)).toContainText('Going in');
  // From now on the server would take a second tap as going out.
  backend.clock.advance(60_000);
  await expect(getHeading(page, 'Hold your card to the phone')).toBeVisible({ timeout: 15_000 });
  expect(await point.listCheckIns()).toHaveLength(1);
});

test("leaving reader mode takes the administrator's authentication, also after a restart", async ({
  backend,
  openApp,
}) => {
  const point = await createCardFactories(backend).createPoint();
  const page = await openReader(openApp, point, { standIns: { biometricPrompt: 'cancel' } });
  await getButton(page, 'Close').click();
  await getButton(page.getByRole('dialog'), 'Close').click();
  await expect(getTextContaining(page, 'Ready for the next card')).toBeVisible();

  await page.reload();
  await expect(getTextContaining(page, 'Ready for the next card')).toBeVisible();
  await getButton(page, 'Close').click();
  await enterPin(page, point.admin.pin);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.reload();
  await expect(getRowByTitle(page, 'Identification points')).toBeVisible();
});

test('a reader that requires a match asks for one after a tap or a printed code', async ({
  backend,
  openApp,
}) => {
  const { createPoint, getCardDocument } = createCardFactories(backend);
  const point = await createPoint({ requiresMatch: true, isMembersOnly: false });
  const [first, second] = await Promise.all([createCardHolder(backend), createCardHolder(backend)]);
  await createBiometricClient(backend).enroll(first.holder, { card: first.card });
  await createBiometricClient(backend).enroll(second.holder);
  const page = await openReader(openApp, point);

  await getButton(page, 'Scan the code on a card').click();
  await page.scan((await getCardDocument(second.card)).printedQr);
  await getButton(page, 'Take photo').click();
  await expect(getHeading(page, 'Admitted')).toBeVisible();

  await touchCard(page, first.card);
  await getButton(page, 'Take photo').click();
  await expect(getHeading(page, 'Admitted')).toBeVisible();
  expect((await point.listCheckIns()).map(({ authMethod }) => authMethod)).toEqual([
    'cardBiometric',
    'serverBiometric',
  ]);
});

test("the administrator blocks, replaces and takes back a member's card", async ({
  backend,
  openApp,
}) => {
  const { createPoint, createPupil, issueCard, getCardDocument } = createCardFactories(backend);
  const point = await createPoint();
  const [pupil, newCard] = await Promise.all([createPupil(point), issueCard()]);
  const page = await openPoint(openApp, point);
  await getButton(page, 'Members').click();
  await getRowByTitle(page, pupil.fullName).click();

  await getRowByTitle(page, 'Block card').click();
  await expect(getRowByTitle(page, 'Unblock card')).toBeVisible();
  await getRowByTitle(page, 'Replace a lost card').click();
  await getButton(page, 'Touch the new card').click();
  await touchCard(page, newCard);
  await expect(getRowByTitle(page, 'Block card')).toBeVisible();
  expect((await getCardDocument(pupil.card)).status).toBe('blocked');

  await getRowByTitle(page, 'Take the card back').click();
  await getButton(page, 'Take back').click();
  await expect(getRowByTitle(page, 'Assign a card')).toBeVisible();
  expect((await getCardDocument(newCard)).status).toBe('issued');
});
