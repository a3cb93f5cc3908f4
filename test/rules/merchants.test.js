import { after, describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createPointIndexFields } from '@tich/domain/points';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { TEST_POINT } from '../../dev/client/createTestFactories.js';
import { startRulesEnvironment } from '../support/startRulesEnvironment.js';

const environment = await startRulesEnvironment();
after(environment.stop);

const roles = ['payer', 'merchant'];
const owner = await environment.connectAsUser('owner', { roles });
const rival = await environment.connectAsUser('rival', { roles });
const holder = await environment.connectAsUser('holder');
const signedOut = environment.connectSignedOut();

const point = {
  ...TEST_POINT,
  ...createPointIndexFields(TEST_POINT),
  ownerId: 'owner',
  merchantWalletId: 'ownerWallet',
  staticQr: 'code',
  status: 'active',
  isListed: true,
};
await environment.writeDocuments({
  'paymentPoints/cafe': point,
  'paymentPoints/archived': { ...point, status: 'archived', isListed: false },
  'paymentPoints/withoutRole': { ...point, ownerId: 'holder' },
  'paymentPoints/cafe/private/till': { lastOrderNumber: 1, recentProducts: [] },
  'orders/order1': { ownerId: 'owner', pointId: 'cafe', status: 'open', total: 30_000 },
  'transactions/sale-in': { ownerId: 'owner', pointId: 'cafe', amount: 30_000 },
  'paymentRequests/request1': { holderId: 'holder', merchantId: 'owner', amount: 30_000 },
  'merchantApprovals/approval1': { holderId: 'holder' },
});

const listWhere = (database, name, field, value) =>
  getDocs(query(collection(database, name), where(field, '==', value), limit(20)));

const updatePoint = (database, fields, id = 'cafe') =>
  updateDoc(doc(database, 'paymentPoints', id), fields);

describe('paymentPoints', () => {
  test('any user reads a listed point, and only its owner an archived one', async () => {
    await assertSucceeds(getDoc(doc(holder, 'paymentPoints/cafe')));
    await assertSucceeds(listWhere(holder, 'paymentPoints', 'isListed', true));
    await assertSucceeds(listWhere(owner, 'paymentPoints', 'ownerId', 'owner'));
    await assertFails(getDoc(doc(signedOut, 'paymentPoints/cafe')));
    await assertFails(getDoc(doc(rival, 'paymentPoints/archived')));
    await assertFails(listWhere(rival, 'paymentPoints', 'ownerId', 'owner'));
  });

  test('only the owner, as a merchant, edits the descriptive fields', async () => {
    const fields = {
      name: 'Phở Thìn',
      category: 'school',
      address: '13 Lò Đúc',
      lat: 21,
      lng: 105,
    };
    const changes = { ...fields, ...createPointIndexFields(fields) };
    await assertFails(updatePoint(rival, changes));
    await assertFails(updatePoint(signedOut, changes));
    await assertFails(updatePoint(holder, changes, 'withoutRole'));
    await assertSucceeds(updatePoint(owner, changes));
  });

  test('nobody redirects a point to another wallet', async () => {
    for (const database of [owner, rival]) {
      await assertFails(updatePoint(database, { merchantWalletId: 'rivalWallet' }));
      await assertFails(updatePoint(database, { ownerId: 'rival' }));
      await assertFails(updatePoint(database, { staticQr: 'other' }));
      await assertFails(deleteDoc(doc(database, 'paymentPoints/cafe')));
      await assertFails(setDoc(doc(database, 'paymentPoints/new'), point));
    }
  });

  test('a status, an unknown field or an invalid value is refused', async () => {
    const cases = [
      { status: 'archived' },
      { isListed: false },
      { rating: 5 },
      { category: 'casino' },
      { name: ' ' },
      { name: 'a'.repeat(81) },
      { lat: 91 },
    ];
    for (const fields of cases) await assertFails(updatePoint(owner, fields));
  });
});

test('only the owner reads orders, recent products and statements', async () => {
  for (const path of ['orders/order1', 'paymentPoints/cafe/private/till', 'transactions/sale-in']) {
    await assertSucceeds(getDoc(doc(owner, path)));
    for (const database of [rival, holder, signedOut])
      await assertFails(getDoc(doc(database, path)));
  }
  for (const name of ['orders', 'transactions']) {
    await assertSucceeds(listWhere(owner, name, 'ownerId', 'owner'));
    await assertFails(listWhere(rival, name, 'ownerId', 'owner'));
    await assertFails(listWhere(rival, name, 'pointId', 'cafe'));
  }
});

test('only the holder lists payment requests and approvals', async () => {
  await assertSucceeds(listWhere(holder, 'paymentRequests', 'holderId', 'holder'));
  await assertFails(listWhere(owner, 'paymentRequests', 'merchantId', 'owner'));
  await assertFails(getDoc(doc(owner, 'paymentRequests/request1')));
  await assertSucceeds(listWhere(holder, 'merchantApprovals', 'holderId', 'holder'));
  await assertFails(listWhere(owner, 'merchantApprovals', 'holderId', 'holder'));
  await assertFails(getDoc(doc(holder, 'merchantApprovals/approval1')));
});

test('only the server writes orders, requests, approvals and the merchant role', async () => {
  const paths = [
    'orders/order1',
    'paymentPoints/cafe/private/till',
    'paymentRequests/request1',
    'merchantApprovals/approval1',
  ];
  for (const database of [owner, holder]) {
    for (const path of paths) {
      await assertFails(updateDoc(doc(database, path), { status: 'paid' }));
      await assertFails(deleteDoc(doc(database, path)));
      await assertFails(
        setDoc(doc(database, `${path}New`), { ownerId: 'owner', holderId: 'holder' }),
      );
    }
  }
  await assertFails(updateDoc(doc(holder, 'users/holder'), { roles }));
});
