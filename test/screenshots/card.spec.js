import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';
import { test } from '../acceptance/fixtures.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import {
  createCardHolder,
  createIssuer,
  findText,
  getRow,
  openPoint,
  openReader,
} from '../support/browser/cardSteps.js';
import { getAmountField, getButton } from '../support/browser/paymentSteps.js';
import { touchCard, touchForeignTag } from '../support/cardDriver.js';
import { createCardFactories } from '../support/startCardBackend.js';
import { captureScreen } from './captureScreen.js';

async function captureWhenShown(page, text, name, options) {
  await findText(page, text).first().waitFor();
  await captureScreen(page, name, options);
}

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
  await captureWhenShown(page, 'NFC is off', 'touch-nfc-off');
  await getButton(page, 'Open settings').click();
  await captureWhenShown(page, 's left', 'touch-waiting');
  await touchForeignTag(page, 'bankCard');
  await captureWhenShown(page, 'not a Tích card', 'touch-foreign');
  await getButton(page, 'Try again').click();
  await touchCard(page, newCard);
  await captureWhenShown(page, 'Link this card', 'touch-new-card');
  await getButton(page, 'Try again').click();
  await touchCard(page, card);
  await captureWhenShown(page, 'Selected to pay', 'touch-selected');
  await page.scan(merchant.point.staticQr);
  await captureWhenShown(page, merchant.point.name, 'confirm-payment');
  await getButton(page, 'Back').click();
  await page.scan(await point.getLiveCode());
  await captureWhenShown(page, 'says who you are', 'confirm-check-in');
});

test('Card & biometrics', async ({ backend, openApp }) => {
  const card = await createCardFactories(backend).issueCard();
  const page = await openApp(await backend.createUser({ balance: 1_250_000 }));
  await openProfileLink(page, 'Card & biometrics');
  await captureWhenShown(page, 'Link a card', 'card-none');
  await getButton(page, 'Link a card').click();
  await captureWhenShown(page, 's left', 'card-link');
  await touchCard(page, card);
  await getRow(page, 'Spending limits').click();
  await captureWhenShown(page, 'Spent by card today', 'card-limits');
  await getButton(page, 'Back').click();
  await getRow(page, 'Move money').click();
  await getAmountField(page).fill('200000');
  await captureScreen(page, 'card-move-money');
  await getButton(page, 'Move money').click();
  await captureWhenShown(page, 'Share receipt', 'card-moved');
  await getButton(page, 'Done').click();
  await captureWhenShown(page, 'Manage card', 'card-linked', { height: 1200 });
  await getRow(page, 'Block card').click();
  await captureWhenShown(page, 'Unblock card', 'card-blocked');
  await getRow(page, 'Unlink card').click();
  await captureWhenShown(page, 'Its money moves', 'card-unlink');
});

test('Issue cards', async ({ backend, openApp }) => {
  const page = await openApp(await createIssuer(backend));
  await getRow(page, 'Issue cards').click();
  await captureWhenShown(page, 'No cards issued yet', 'issue-empty');
  await getButton(page, 'Start issuing').click();
  await touchCard(page, new CardEmulator(), { fault: 'pullAway', faultyApduIndex: 20 });
  await captureWhenShown(page, 'Interrupted', 'issue-interrupted');
  await touchCard(page, new CardEmulator());
  await captureWhenShown(page, 'Preparing the card', 'issue-writing');
  await captureWhenShown(page, 'is ready', 'issue-done');
  await getButton(page, 'Card face').click();
  await captureWhenShown(page, 'Print this face', 'issue-face');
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
  await captureWhenShown(page, 'is assigned to', 'assign-next');
  await getButton(page, 'Skip').click();
  await captureWhenShown(page, 'End of the list', 'assign-end');
  await getButton(page, 'Done').click();
  await getRow(page, 'Nguyễn Bảo An').click();
  await captureWhenShown(page, 'Take the card back', 'assign-member', { height: 1200 });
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
  await captureWhenShown(page, '0 inside', 'reader-waiting');
  await touchCard(page, card);
  await captureWhenShown(page, 'Going in', 'reader-admitted');
  await touchForeignTag(page, 'sticker');
  await captureWhenShown(page, 'not a Tích card', 'reader-foreign');
  await touchCard(page, card.createClone());
  await captureWhenShown(page, 'not genuine', 'reader-refused');
});
