import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { test } from '../acceptance/fixtures.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import { giveConsent, takeEnrollmentPhotos, takePhoto } from '../support/browser/biometricSteps.js';
import { createCardHolder, openPoint, openReader } from '../support/browser/cardSteps.js';
import {
  getButton,
  getDialog,
  getRowByTitle,
  getTextContaining,
  openTab,
} from '../support/browser/pageSteps.js';
import { touchCard } from '../support/cardDriver.js';
import { createCardFactories } from '../support/startCardBackend.js';
import { captureScreen } from './captureScreen.js';

test('enrolment and removal', async ({ backend, openApp }) => {
  const { holder, card } = await createCardHolder(backend);
  await createBiometricClient(backend).enroll(holder, { modality: 'hand' });
  const page = await openApp(holder, { standIns: { camera: 'denied' } });
  await openProfileLink(page, 'Card & biometrics');
  await getButton(page, 'Add face').click();
  await captureScreen(page, 'consent', { height: 900 });
  await giveConsent(page);
  await captureScreen(page, 'camera-denied');
  await getButton(page, 'Open settings').click();
  await captureScreen(page, 'capture-face');
  await takePhoto(page, 'blurred');
  await getTextContaining(page, 'The photo is blurred').waitFor();
  await captureScreen(page, 'capture-advice');

  await takeEnrollmentPhotos(page, 'face');
  await getButton(getDialog(page, 'Save to card'), 'Cancel').click();
  await captureScreen(page, 'save-to-card');
  await getButton(page, 'Save to card').click();
  await touchCard(page, card);
  await getRowByTitle(page, 'Face').waitFor();
  await captureScreen(page, 'section', { height: 1100 });

  await getRowByTitle(page, 'Face').click();
  await captureScreen(page, 'template-sheet');
  await getRowByTitle(page, 'Remove: ').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Wipe from card').waitFor();
  await captureScreen(page, 'wipe-offer');
});

test('matching at a reader', async ({ backend, openApp }) => {
  const { holder, card } = await createCardHolder(backend);
  const { enroll } = createBiometricClient(backend);
  for (const modality of ['face', 'hand', 'fingerprint']) await enroll(holder, { modality });
  const point = await createCardFactories(backend).createPoint({ requiresMatch: true });
  const page = await openReader(openApp, point);
  await touchCard(page, card);
  await openTab(page, 'Fingerprint');
  await captureScreen(page, 'prompt-fingerprint');
  await openTab(page, 'Hand');
  await takePhoto(page, 'other');
  await getTextContaining(page, 'No match').waitFor();
  await captureScreen(page, 'prompt-mismatch');
  await page.setOffline(true);
  await captureScreen(page, 'prompt-offline');
});

test("a member's consent", async ({ backend, openApp }) => {
  const { createPoint, createPupil } = createCardFactories(backend);
  const point = await createPoint();
  const { fullName } = await createPupil(point);
  const page = await openPoint(openApp, point);
  await getButton(page, 'Members').click();
  await page.getByRole('button', { name: fullName }).click();
  await getButton(page, 'Add hand').click();
  await giveConsent(page);
  await captureScreen(page, 'member-consent', { height: 900 });
});
