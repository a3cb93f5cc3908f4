import { addDuration, MINUTE_MS } from '@tich/domain/time';
import { createVirtualAccountCode } from '../../backend/services/virtualAccounts.js';
import { createCardClient } from '../client/createCardClient.js';
import { createIdentificationClient } from '../client/createIdentificationClient.js';
import { createFundedUser } from './accountSeed.js';

const PROFILE = { fullName: 'Đặng Minh Thư', language: 'en' };

const createPayer = (backend, balance = 100_000) => createFundedUser(backend, PROFILE, balance);

/** A payer in front of the café's code, which carries `amount` if one is given. */
async function prepareCafePayment(backend, { balance, amount, ...standIns } = {}) {
  const { cafe } = backend.neighbourhood.points;
  return {
    user: await createPayer(backend, balance),
    cameraCode: createVirtualAccountCode(backend.context, cafe.id, { amount }),
    ...standIns,
  };
}

async function prepareExpiredOrder(backend) {
  const { accounts, points } = backend.neighbourhood;
  const order = await backend.clock.runAt(addDuration(backend.clock.now(), -16 * MINUTE_MS), () =>
    accounts.merchant.call('createOrder', { pointId: points.cafe.id, amount: 30_000 }),
  );
  return { user: await createPayer(backend), cameraCode: order.qrPayload };
}

async function prepareRestrictedPoint(backend) {
  const { admin } = backend.neighbourhood.accounts;
  const point = await createIdentificationClient(backend).createPoint({
    admin,
    name: 'Phòng thí nghiệm',
    acceptsPoster: true,
  });
  return { user: await createPayer(backend), cameraCode: await point.getPosterCode() };
}

async function prepareLinkedCard(backend) {
  const user = await createPayer(backend);
  const { issuer } = backend.neighbourhood.accounts;
  const { card, walletId } = await createCardClient(backend, { issuer }).linkCard(user);
  await backend.bank.sendIncomingTransfer({ accountNumber: walletId, amount: 200_000 });
  return { user, addedCards: [card] };
}

/** In the specification's order. `prepare(backend)` returns the `user` and any stand-in values. */
export const ACCEPTANCE_CHECKS = [
  {
    title: 'A new user',
    steps: 'Home offers a wallet. Create it: the balance is 0.',
    prepare: async (backend) => ({ user: await backend.registerAccount(PROFILE) }),
  },
  {
    title: 'A static code',
    steps: 'Open Scan and enter 50,000. The fee is 5, and 49,995 is left.',
    prepare: prepareCafePayment,
  },
  {
    title: 'A dynamic code',
    steps: 'Open Scan. The amount is locked at 20,000.',
    prepare: (backend) => prepareCafePayment(backend, { amount: 20_000 }),
  },
  {
    title: 'Insufficient balance',
    steps: 'Open Scan and pay 10,000 from a balance of 10,000.',
    prepare: (backend) => prepareCafePayment(backend, { balance: 10_000, amount: 10_000 }),
  },
  {
    title: 'A resent request',
    steps: 'Open Scan and confirm. The network sends it twice; Home lists one payment.',
    prepare: (backend) => prepareCafePayment(backend, { amount: 20_000, network: 'duplicating' }),
  },
  {
    title: 'An order',
    steps: 'As the merchant, order 2 × 15,000. Pay it from another login: she receives 29,994.',
    prepare: async ({ neighbourhood }) => ({ user: neighbourhood.accounts.merchant }),
  },
  {
    title: 'An expired order',
    steps: 'Open Scan. The order is 16 minutes old.',
    prepare: prepareExpiredOrder,
  },
  {
    title: 'Not a member',
    steps: 'Open Scan and confirm. The point refuses, and logs it.',
    prepare: prepareRestrictedPoint,
  },
  {
    title: 'Camera denied',
    steps: 'Open Scan. It explains, and offers the settings.',
    prepare: (backend) => prepareCafePayment(backend, { camera: 'denied' }),
  },
  {
    title: 'Offline',
    steps: 'Open Scan and confirm. The network drops as the code is read.',
    prepare: (backend) =>
      prepareCafePayment(backend, { amount: 20_000, network: 'offlineAfterScan' }),
  },
  {
    title: 'A payer cannot edit a point',
    steps: 'Open Nearby, then Identification, then a point. It has no edit action.',
    prepare: async (backend) => ({ user: await createPayer(backend) }),
  },
  {
    title: 'A linked card',
    steps: "Open Touch card, then touch Added card 1 in this panel's Cards tab.",
    prepare: prepareLinkedCard,
  },
];
