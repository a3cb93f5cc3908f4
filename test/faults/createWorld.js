import { MAX_AMOUNT } from '@tich/domain/schemas/common';
import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { createCardClient } from '../../dev/client/createCardClient.js';
import { createIdentificationClient } from '../../dev/client/createIdentificationClient.js';
import { linkBankAccount } from '../../dev/client/linkBankAccount.js';

const OPENING_BALANCE = 2_000_000;

// One at a time: in the emulator, concurrent transactions that query `wallets` and add to it abort.
async function createMany(count, create) {
  const items = [];
  while (items.length < count) items.push(await create());
  return items;
}

/** Creates the people and points of a run. `scale` multiplies the number of people. */
export async function createWorld(backend, scale) {
  const { bank, store } = backend;
  const cards = createCardClient(backend);
  const biometrics = createBiometricClient(backend);
  const { createPoint } = createIdentificationClient(backend);
  const openingCredits = [];

  async function fundWallet(walletId) {
    const { creditId } = await bank.sendIncomingTransfer({
      accountNumber: walletId,
      amount: OPENING_BALANCE,
    });
    openingCredits.push({ creditId, changes: [[walletId, OPENING_BALANCE]] });
  }

  async function createPayer() {
    const user = await backend.createUser();
    await fundWallet(user.walletId);
    return { ...user, ...(await linkBankAccount(bank, user)) };
  }

  async function createCardHolder() {
    const user = await createPayer();
    const { card, walletId } = await cards.linkCard(user);
    await fundWallet(walletId);
    await biometrics.enroll(user, { card });
    const { printedQr } = await store.get(`cards/${card.uid}`);
    return { ...user, card, printedQr, cardWalletId: walletId };
  }

  const payers = await createMany(6 * scale, createPayer);
  const cardHolders = await createMany(2 * scale, createCardHolder);
  for (const { accountNumber } of payers) bank.setAccount({ accountNumber, balance: MAX_AMOUNT });

  return {
    cards,
    biometrics,
    payers,
    // An operation takes a holder out of a pool while it uses the card.
    idleCardHolders: cardHolders,
    idleSpareCardHolders: await createMany(scale, async () => ({
      ...(await createPayer()),
      card: await cards.issueCard(),
    })),
    merchants: await createMany(3 * scale, () => backend.createMerchant()),
    points: {
      attendance: await createPoint({ isMembersOnly: false }),
      entry: await createPoint({ purpose: 'entry', isMembersOnly: true }),
      parking: await createPoint({ purpose: 'parking', isMembersOnly: false, capacity: 3 * scale }),
      service: await createPoint({ purpose: 'service', isMembersOnly: false }),
    },
    openingCredits,
    /** Payments to points, which a merchant can refund. */
    sales: [],
  };
}
