import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import { createCardHolder, createIssuer } from '../support/browser/cardSteps.js';
import {
  getButton,
  getDialog,
  getHeading,
  getRowByTitle,
  getTextContaining,
  openTab,
} from '../support/browser/pageSteps.js';
import { getAmountField, getConfirmButton, scanCode } from '../support/browser/paymentSteps.js';
import { loadCard, touchCard, touchForeignTag } from '../support/cardDriver.js';
import { createCardFactories } from '../support/startCardBackend.js';
import { expect, test } from './fixtures.js';

async function selectCard(page, card) {
  await getButton(page, 'Touch card').click();
  await touchCard(page, card);
  await expect(getTextContaining(page, 'Selected to pay or check in')).toBeVisible();
}

async function confirmPayment(page, amount) {
  await getAmountField(page).fill(String(amount));
  await getConfirmButton(page).click();
}

test('acceptance check 12: a tap at Touch card selects the card wallet as the source', async ({
  backend,
  openApp,
}) => {
  const [{ holder, card, last4, walletId }, merchant] = await Promise.all([
    createCardHolder(backend),
    backend.createMerchant(),
  ]);
  const page = await openApp(holder);
  await getButton(page, 'Touch card').click();
  await expect(getTextContaining(page, /^\d+ s left$/)).toBeVisible();
  await touchCard(page, card);
  await expect(getTextContaining(page, `Card wallet •••• ${last4}`)).toBeVisible();

  await page.scan(merchant.point.staticQr);
  await expect(getButton(page, 'Pay from: Card wallet')).toBeVisible();
  await confirmPayment(page, 50_000);
  await expect(getHeading(page, 'Paid')).toBeVisible();
  expect(await backend.getBalance(walletId)).toBe(249_995);
  expect(await backend.getBalance(holder.walletId)).toBe(100_000);
});

test('a card is issued despite an interruption, linked, funded, and pays', async ({
  backend,
  openApp,
}) => {
  const blankCard = new CardEmulator();
  const issuerPage = await openApp(await createIssuer(backend));
  await getRowByTitle(issuerPage, 'Issue cards').click();
  await getButton(issuerPage, 'Start issuing').click();
  await touchCard(issuerPage, blankCard, { fault: 'pullAway', faultyApduIndex: 20 });
  await expect(
    getTextContaining(issuerPage, 'Interrupted. Touch it again to finish.'),
  ).toBeVisible();
  await touchCard(issuerPage, blankCard);
  await getButton(issuerPage, 'Card face').click();
  await expect(issuerPage.getByRole('img', { name: /^QR code of Card/ })).toBeVisible();
  const download = issuerPage.waitForEvent('download');
  await getButton(issuerPage, 'Share').click();
  expect((await download).suggestedFilename()).toMatch(/^card-\d{4}\.png$/);

  const card = await loadCard(issuerPage, blankCard);
  const [holder, merchant] = await Promise.all([
    backend.createUser({ balance: 200_000 }),
    backend.createMerchant(),
  ]);
  const page = await openApp(holder);
  await getButton(page, 'Touch card').click();
  await touchCard(page, card);
  await getButton(page, 'Link this card').click();
  await touchCard(page, card);
  await getRowByTitle(page, 'Move money').click();
  await getAmountField(page).fill('80000');
  await getButton(page, 'Move money').click();
  await getButton(page, 'Done').click();
  await expect(getRowByTitle(page, 'Move money')).toContainText('Balance 80,000');
  await getButton(page, 'Back').click();

  await scanCode(page, merchant.point.staticQr);
  await expect(getButton(page, 'Pay from: Phone wallet')).toBeVisible();
  await getButton(page, 'Touch a card to pay from it').click();
  await touchCard(page, card);
  await expect(getButton(page, 'Pay from: Card wallet')).toBeVisible();
  await confirmPayment(page, 30_000);
  await expect(getTextContaining(page, '49,997')).toBeVisible();
  expect(await backend.getBalance(holder.walletId)).toBe(120_000);
});

test("the card's biometrics confirm a payment, within the limit that the holder sets", async ({
  backend,
  openApp,
}) => {
  const [{ holder, card, walletId }, merchant] = await Promise.all([
    createCardHolder(backend),
    backend.createMerchant(),
  ]);
  await createBiometricClient(backend).enroll(holder, { card });
  const page = await openApp(holder);
  await openProfileLink(page, 'Card & biometrics');
  await getRowByTitle(page, 'Spending limits').click();
  await page.getByRole('textbox', { name: 'Limit per day' }).fill('60000');
  await getButton(page, 'Save').click();
  await expect(getTextContaining(page, 'Must be at least the limit per payment')).toBeVisible();
  await page.getByRole('textbox', { name: 'Limit per payment' }).fill('40000');
  await getButton(page, 'Save').click();
  await expect(getRowByTitle(page, 'Spending limits')).toContainText('40,000');
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');

  await selectCard(page, card);
  await page.scan(merchant.point.staticQr);
  async function payByFace(amount) {
    await page.getByRole('switch', { name: /Confirm with card biometrics/ }).click();
    await confirmPayment(page, amount);
    await getButton(page, 'Take photo').click();
  }
  await payByFace(40_000);
  await expect(getTextContaining(page, 'over the card’s limit per payment')).toBeVisible();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Touch a card to pay from it').click();
  await touchCard(page, card);
  await payByFace(30_000);
  await expect(getHeading(page, 'Paid')).toBeVisible();
  expect(await backend.getBalance(walletId)).toBe(269_997);
});

test('the card is the identity in a check-in, whether the touch or the scan comes first', async ({
  backend,
  openApp,
}) => {
  const { holder, card, last4 } = await createCardHolder(backend);
  const createPoint = () => createCardFactories(backend).createPoint({ isMembersOnly: false });
  const points = await Promise.all([createPoint(), createPoint()]);
  const page = await openApp(holder);

  await selectCard(page, card);
  await page.scan(await points[0].getLiveCode());
  await expect(getTextContaining(page, `Card •••• ${last4}`)).toBeVisible();
  await getConfirmButton(page).click();
  await getButton(page, 'Done').click();

  await scanCode(page, await points[1].getLiveCode());
  await getButton(page, 'Check in with my card').click();
  await touchCard(page, card);
  await expect(getTextContaining(page, `Card •••• ${last4}`)).toBeVisible();
  backend.clock.advance(31_000);
  await getConfirmButton(page).click();
  await expect(getDialog(page, 'Touch card')).toBeVisible();
  await touchCard(page, card);
  await expect(getHeading(page, 'Admitted')).toBeVisible();

  for (const point of points) {
    expect(await point.listCheckIns()).toMatchObject([
      { result: 'admitted', authMethod: 'cardTap', userId: holder.uid },
    ]);
  }
});

test("the printed code selects the holder's card wallet, and nobody else's", async ({
  backend,
  openApp,
}) => {
  const [{ holder, card }, merchant] = await Promise.all([
    createCardHolder(backend),
    backend.createMerchant(),
  ]);
  const { printedQr } = await createCardFactories(backend).getCardDocument(card);
  const page = await openApp(holder);
  await scanCode(page, printedQr);
  await expect(getTextContaining(page, 'Selected to pay or check in')).toBeVisible();
  await page.scan(merchant.point.staticQr);
  await expect(getButton(page, 'Pay from: Card wallet')).toBeVisible();

  const strangerPage = await openApp(await backend.createUser());
  await scanCode(strangerPage, printedQr);
  await expect(getTextContaining(strangerPage, 'This card belongs to someone else')).toBeVisible();
});

test('the holder blocks, unblocks, replaces and unlinks a card', async ({ backend, openApp }) => {
  const { holder, walletId } = await createCardHolder(backend);
  const newCard = await createCardFactories(backend).issueCard();
  const getWallet = () => backend.store.get(`wallets/${walletId}`);
  const page = await openApp(holder);
  await openProfileLink(page, 'Card & biometrics');

  await getRowByTitle(page, 'Block card').click();
  await expect(getRowByTitle(page, 'Unblock card')).toBeVisible();
  expect((await getWallet()).cardStatus).toBe('blocked');
  await getRowByTitle(page, 'Unblock card').click();
  await expect(getRowByTitle(page, 'Block card')).toBeVisible();

  await getRowByTitle(page, 'Replace a lost card').click();
  await getButton(page, 'Touch the new card').click();
  await touchCard(page, newCard);
  await expect(getTextContaining(page, 'Card replaced')).toBeVisible();
  expect(await getWallet()).toMatchObject({ cardId: newCard.uid, balance: 300_000 });

  await getRowByTitle(page, 'Unlink card').click();
  await getButton(page, 'Unlink').click();
  await expect(getButton(page, 'Link a card')).toBeVisible();
  expect(await backend.getBalance(holder.walletId)).toBe(400_000);
});

test('Touch card says when NFC is absent or off, and goes on once it is on', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createUser(), {
    standIns: { nfcAvailability: 'unsupported' },
  });
  await getButton(page, 'Touch card').click();
  await expect(getHeading(page, 'No NFC on this phone')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await page.setStandIn('nfcAvailability', 'disabled');
  await getButton(page, 'Touch card').click();
  await expect(getHeading(page, 'NFC is off')).toBeVisible();
  await getButton(page, 'Open settings').click();
  await expect(getHeading(page, 'Hold your card to the phone')).toBeVisible();
});

test('each bad touch gets a plain message and a retry, and the card still works', async ({
  backend,
  openApp,
}) => {
  const { holder, card } = await createCardHolder(backend);
  const page = await openApp(holder);
  await getButton(page, 'Touch card').click();
  const touchOffline = () => page.setOffline(true).then(() => touchCard(page, card));
  const badTouches = [
    [() => touchCard(page, card, { fault: 'pullAway' }), 'The card was moved too soon'],
    [() => touchForeignTag(page, 'bankCard'), 'This is not a Tích card'],
    [() => touchCard(page, card, { fault: 'malformed' }), 'The card could not be read'],
    [() => touchForeignTag(page, 'sticker'), 'This is not a Tích card'],
    [() => touchCard(page, card, { fault: 'oversized' }), 'The card could not be read'],
    [touchOffline, 'No connection'],
  ];
  for (const [touch, expectedText] of badTouches) {
    await touch();
    await expect(getHeading(page, 'That did not work').locator('..')).toContainText(expectedText);
    await getButton(page, 'Try again').click();
  }
  await page.setOffline(false);
  await expect(getTextContaining(page, 'No connection')).toHaveCount(0);
  await touchCard(page, card);
  await expect(getTextContaining(page, 'Selected to pay or check in')).toBeVisible();
});

test("the dev panel's card keeps its content across a reload", async ({ backend, openApp }) => {
  const page = await openApp(await createIssuer(backend), {
    path: '/',
    viewport: { width: 1280, height: 1000 },
  });
  const phone = page.frameLocator('iframe');
  await openTab(page, 'Cards');
  await getButton(page, 'Add: Another blank card').click();
  await getRowByTitle(phone, 'Issue cards').click();
  await getButton(phone, 'Start issuing').click();
  await getButton(page, 'Touch: Added card 1').click();
  await getTextContaining(phone, 'is ready').waitFor();

  await page.reload();
  await openTab(page, 'Cards');
  await getButton(phone, 'Touch card').click();
  await getButton(page, 'Touch: Added card 1').click();
  await getButton(phone, 'Link this card').click();
  await getButton(page, 'Touch: Added card 1').click();
  await expect(getRowByTitle(phone, 'Block card')).toBeVisible();
  await expect(getTextContaining(page, /active · Đỗ Quang Huy/)).toBeVisible();
});
