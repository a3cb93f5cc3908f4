import { createCardPayload } from '@tich/domain/qr/tichCodes';
import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';
import { test } from '../acceptance/fixtures.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import {
  createCardHolder,
  createIssuer,
  openPoint,
  openReader,
} from '../support/browser/cardSteps.js';
import { getButton, getRowByTitle } from '../support/browser/pageSteps.js';
import { getAmountField, scanCode } from '../support/browser/paymentSteps.js';
import { touchCard, touchForeignTag } from '../support/cardDriver.js';
import { createCardFactories } from '../support/startCardBackend.js';
import { captureDialog } from './captureDialog.js';
import { captureScreen } from './captureScreen.js';
import { captureWithText } from './captureWithText.js';

test('Touch card', async ({ backend, openApp }) => {
  const { createPoint, issueCard } = createCardFactories(backend);
  const [{ holder, card }, merchant, point, newCard] = await Promise.all([
    createCardHolder(backend),
    backend.createMerchant(),
    createPoint({ isMembersOnly: false }),
    issueCard(),
  ]);
  const page = await openApp(holder, { standIns: { nfcAvailability: 'disabled' } });
  await getButton(page, 'Touch card').click();
  await captureWithText(page, 'touch-nfc-off', 'NFC is off');
  await getButton(page, 'Open settings').click();
  await captureWithText(page, 'touch-waiting', 's left');
  await touchForeignTag(page, 'bankCard');
  await captureWithText(page, 'touch-foreign', 'not a Tích card');
  await getButton(page, 'Try again').click();
  await touchCard(page, newCard);
  await captureWithText(page, 'touch-new-card', 'Link this card');
  await getButton(page, 'Try again').click();
  await touchCard(page, card);
  await captureWithText(page, 'touch-selected', 'Selected to pay');
  await page.scan(merchant.point.staticQr);
  await captureWithText(page, 'confirm-payment', merchant.point.name);
  await getButton(page, 'Back').click();
  await page.scan(await point.getLiveCode());
  await captureWithText(page, 'confirm-check-in', 'says who you are');
});

test('Card & biometrics', async ({ backend, openApp }) => {
  const card = await createCardFactories(backend).issueCard();
  const page = await openApp(await backend.createUser({ balance: 1_250_000 }));
  await scanCode(page, createCardPayload({ token: 'unknown' }));
  await captureWithText(page, 'card-code-unknown', 'That did not work');
  await page.reload();
  await openProfileLink(page, 'Card & biometrics');
  await captureWithText(page, 'card-none', 'Link a card');
  await getButton(page, 'Link a card').click();
  await captureWithText(page, 'card-link', 's left');
  await touchCard(page, card);
  await getRowByTitle(page, 'Spending limits').click();
  await captureWithText(page, 'card-limits', 'Spent by card today');
  await getButton(page, 'Back').click();
  await getRowByTitle(page, 'Move money').click();
  await getAmountField(page).fill('200000');
  await captureScreen(page, 'card-move-money');
  await getButton(page, 'Move money').click();
  await captureWithText(page, 'card-moved', 'Share receipt');
  await getButton(page, 'Done').click();
  await captureWithText(page, 'card-linked', 'Manage card', { height: 1200 });
  await getRowByTitle(page, 'Block card').click();
  await captureWithText(page, 'card-blocked', 'Unblock card');
  await captureDialog(page, 'card-unlink', getRowByTitle(page, 'Unlink card'));
});

test('Issue cards', async ({ backend, openApp }) => {
  const page = await openApp(await createIssuer(backend));
  await getRowByTitle(page, 'Issue cards').click();
  await captureWithText(page, 'issue-empty', 'No cards issued yet');
  await getButton(page, 'Start issuing').click();
  await touchCard(page, new CardEmulator(), { fault: 'pullAway', faultyApduIndex: 20 });
  await captureWithText(page, 'issue-interrupted', 'Interrupted');
  await touchCard(page, new CardEmulator());
  await captureWithText(page, 'issue-writing', 'Preparing the card');
  await captureWithText(page, 'issue-done', 'is ready');
  await getButton(page, 'Card face').click();
  await captureWithText(page, 'issue-face', 'Print this face');
});

test('Assign cards', async ({ backend, openApp }) => {
  const { createPoint, issueCard } = createCardFactories(backend);
  const point = await createPoint();
  await point.addMember({ fullName: 'Nguyễn Bảo An' }, { memberCode: 'HS01' });
  await point.addMember({ fullName: 'Tôn Nữ Hoàng Khánh Chi' }, { memberCode: 'HS02' });
  const card = await issueCard();
  const page = await openPoint(openApp, point);
  await getButton(page, 'Members').click();
  await getButton(page, 'Assign cards').click();
  await touchCard(page, card);
  await captureWithText(page, 'assign-next', 'is assigned to');
  await getButton(page, 'Skip').click();
  await captureWithText(page, 'assign-end', 'End of the list');
  await getButton(page, 'Done').click();
  await getRowByTitle(page, 'Nguyễn Bảo An').click();
  await captureWithText(page, 'assign-member', 'Take the card back', { height: 1200 });
});

test('Reader mode', async ({ backend, openApp }) => {
  const { createPoint, createPupil } = createCardFactories(backend);
  const point = await createPoint({
    name: 'Cổng trường',
    purpose: 'entry',
    serviceLevels: ['Học sinh', 'Giáo viên'],
  });
  const { card } = await createPupil(point);
  const page = await openReader(openApp, point);
  await captureWithText(page, 'reader-waiting', '0 inside');
  await touchCard(page, card);
  await captureWithText(page, 'reader-admitted', 'Going in');
  await touchForeignTag(page, 'sticker');
  await captureWithText(page, 'reader-foreign', 'not a Tích card');
  await touchCard(page, card.createClone());
  await captureWithText(page, 'reader-refused', 'not genuine');
});
