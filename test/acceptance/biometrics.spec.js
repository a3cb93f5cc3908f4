import { MODALITIES } from '@tich/domain/biometrics';
import { listSecrets } from '../../backend/services/biometric/templateSecrets.js';
import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import { giveConsent, takeEnrollmentPhotos, takePhoto } from '../support/browser/biometricSteps.js';
import { createCardHolder, openPoint } from '../support/browser/cardSteps.js';
import {
  getButton,
  getDialog,
  getHeading,
  getRowByTitle,
  getTextContaining,
} from '../support/browser/pageSteps.js';
import { getAmountField, getConfirmButton, scanCode } from '../support/browser/paymentSteps.js';
import { touchCard } from '../support/cardDriver.js';
import { createCardFactories } from '../support/startCardBackend.js';
import { expect, test } from './fixtures.js';

async function createMatchPoint(backend, member) {
  const point = await createCardFactories(backend).createPoint({ requiresMatch: true });
  if (member) await point.addMember(member);
  return point;
}

async function touchWhenAsked(page, dialogName, card, options) {
  await expect(getDialog(page, dialogName)).toBeVisible();
  await touchCard(page, card, options);
}

async function expectOnlyHolderAdmitted(page) {
  await takePhoto(page, 'other');
  await expect(getTextContaining(page, 'No match. 2 tries left.')).toBeVisible();
  await takePhoto(page);
  await expect(getTextContaining(page, /^Admitted$/)).toBeVisible();
}

for (const modality of MODALITIES) {
  test(`a ${modality} enrolled on the server admits only its owner`, async ({
    backend,
    openApp,
  }) => {
    const user = await backend.createUser();
    const point = await createMatchPoint(backend, user);
    const page = await openApp(user);
    await openProfileLink(page, 'Card & biometrics');
    await getButton(page, `Add ${modality}`).click();
    await expect(getButton(page, 'Continue')).toBeDisabled();
    await giveConsent(page);
    await takeEnrollmentPhotos(page, modality);
    await expect(getTextContaining(page, /^On server$/)).toBeVisible();

    await getButton(page, 'Back').click();
    await scanCode(page, await point.getLiveCode());
    await getButton(page, 'Confirm with the camera').click();
    await expectOnlyHolderAdmitted(page);
    // The base64 of every JPEG starts with /9j/.
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('/9j/');
  });

  test(`a ${modality} enrolled on a card admits only its holder`, async ({ backend, openApp }) => {
    const { holder, card } = await createCardHolder(backend);
    const point = await createMatchPoint(backend, holder);
    const page = await openApp(holder);
    await openProfileLink(page, 'Card & biometrics');
    await getButton(page, `Add ${modality}`).click();
    await giveConsent(page);
    await takeEnrollmentPhotos(page, modality);
    await touchWhenAsked(page, 'Save to card', card);
    await expect(getTextContaining(page, /^On card$/)).toBeVisible();

    await getButton(page, 'Back').click();
    await scanCode(page, await point.getLiveCode());
    await getButton(page, 'Check in with my card').click();
    await touchCard(page, card);
    await getButton(page, 'Confirm').click();
    await expect(page.getByRole('timer')).toContainText(/Card read · \d+ s left/);
    await expectOnlyHolderAdmitted(page);
  });
}

test('enrolment gives advice, needs matching photos and survives a pulled card', async ({
  backend,
  openApp,
}) => {
  const { holder, card } = await createCardHolder(backend);
  const page = await openApp(holder);
  await openProfileLink(page, 'Card & biometrics');
  await getButton(page, 'Add face').click();
  await giveConsent(page);
  const expectedTextBySource = {
    dark: 'Too dark',
    blurred: 'The photo is blurred',
    same: 'Photo 2 of 2',
    other: 'does not match the earlier ones',
  };
  for (const [source, expectedText] of Object.entries(expectedTextBySource)) {
    await takePhoto(page, source);
    await expect(getTextContaining(page, expectedText)).toBeVisible();
  }
  await takePhoto(page);

  await touchWhenAsked(page, 'Save to card', card, { fault: 'pullAway', faultyApduIndex: 4 });
  await getButton(page, 'Try again').click();
  await touchCard(page, card);
  await expect(getRowByTitle(page, 'Face')).toContainText('On card');
});

test('new photos after a lost connection are written to the card again', async ({
  backend,
  openApp,
}) => {
  const { holder, card } = await createCardHolder(backend);
  const page = await openApp(holder);
  page.allowProblem(/ERR_FAILED/);
  await openProfileLink(page, 'Card & biometrics');
  await getButton(page, 'Add face').click();
  await giveConsent(page);
  await page.route('**/finishTemplateWrite', (route) => route.abort());
  await takeEnrollmentPhotos(page, 'face');
  await touchWhenAsked(page, 'Save to card', card);
  await expect(page.getByRole('alert')).toContainText(/connection/i);

  await page.unroute('**/finishTemplateWrite');
  await getButton(page, 'Start over').click();
  await takeEnrollmentPhotos(page, 'face');
  await touchWhenAsked(page, 'Save to card', card);
  await expect(getRowByTitle(page, 'Face')).toContainText('On card');
});

test('templates are removed from the server and, with or without a touch, from the card', async ({
  backend,
  openApp,
}) => {
  const { holder, card } = await createCardHolder(backend);
  const { enroll } = createBiometricClient(backend);
  await enroll(holder);
  await enroll(holder, { card });
  const page = await openApp(holder);
  await openProfileLink(page, 'Card & biometrics');
  const removeFace = async (locationTitle) => {
    await getRowByTitle(page, 'Face').click();
    await getRowByTitle(page, `Remove: ${locationTitle}`).click();
    await getButton(page, 'Remove').click();
  };

  await removeFace('On card');
  await expect(getButton(page, 'Wipe from card')).toBeVisible();
  expect(await listSecrets(backend.store, { subjectId: card.uid })).toEqual([]);
  await getButton(page, 'Wipe from card').click();
  await touchWhenAsked(page, 'Wipe from card', card);
  await expect(getTextContaining(page, 'Wiped from the card')).toBeVisible();

  await removeFace('On Tích’s server');
  await expect(getButton(page, 'Add face')).toBeVisible();
  expect(await listSecrets(backend.store, { subjectId: holder.uid })).toEqual([]);
});

test('a payment asks for a new touch after 30 s, and three failed matches cancel it', async ({
  backend,
  openApp,
}) => {
  const [{ holder, card, walletId }, merchant] = await Promise.all([
    createCardHolder(backend),
    backend.createMerchant(),
  ]);
  await createBiometricClient(backend).enroll(holder, { card });
  const page = await openApp(holder);
  await scanCode(page, merchant.point.staticQr);
  await getAmountField(page).fill('50000');
  await getButton(page, 'Touch a card to pay from it').click();
  await touchCard(page, card);
  await page.getByRole('switch', { name: /^Confirm with card biometrics/ }).setChecked(true);
  await getConfirmButton(page).click();

  await takePhoto(page, 'dark');
  await expect(getTextContaining(page, 'Too dark')).toBeVisible();
  await backend.clock.advance(31_000);
  await takePhoto(page);
  await touchWhenAsked(page, 'Touch card', card);
  for (const expectedText of [
    '2 tries left',
    '1 try left',
    'Cancelled after three failed attempts',
  ]) {
    await takePhoto(page, 'other');
    await expect(getTextContaining(page, expectedText)).toBeVisible();
  }
  expect(await backend.getBalance(walletId)).toBe(300_000);
});

test("an administrator enrols a pupil's card with a guardian's consent", async ({
  backend,
  openApp,
}) => {
  const point = await createMatchPoint(backend);
  const { card, fullName } = await createCardFactories(backend).createPupil(point);
  const page = await openPoint(openApp, point);
  await getButton(page, 'Members').click();
  await page.getByRole('button', { name: fullName }).click();
  await getButton(page, 'Add face').click();
  await giveConsent(page);
  await expect(getHeading(page, 'Add face')).toBeVisible();
  await page.getByRole('textbox', { name: 'Parent or guardian’s full name' }).fill('Lê Thị Mai');
  await getButton(page, 'Continue').click();
  await takeEnrollmentPhotos(page, 'face');
  await touchWhenAsked(page, 'Save to card', card);

  await getRowByTitle(page, 'Face').click();
  await expect(getDialog(page, 'Face')).toContainText('Consent given by Lê Thị Mai');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Today').click();
  await getButton(page, 'Start card reader').click();
  await touchCard(page, card);
  await expectOnlyHolderAdmitted(page);
});
