import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDocs, limit, query, updateDoc, where } from 'firebase/firestore';
import { startRulesEnvironment } from '../support/startRulesEnvironment.js';

const environment = await startRulesEnvironment();
after(environment.stop);
const owner = await environment.connectAsUser('owner');

test('a user changes their own name and language', async () => {
  await assertSucceeds(
    updateDoc(doc(owner, 'users/owner'), { fullName: 'ễ'.repeat(80), language: 'en' }),
  );
});

for (const changes of [
  { roles: ['payer', 'pointAdmin'] },
  { phone: '+84900000000' },
  { 'devices.other': { publicKey: null } },
  { fullName: ' ' },
  { fullName: 'x'.repeat(81) },
  { fullName: 7 },
  { language: 'fr' },
]) {
  test(`a user cannot write ${JSON.stringify(changes).slice(0, 40)} to their profile`, async () => {
    await assertFails(updateDoc(doc(owner, 'users/owner'), changes));
  });
}

for (const collectionName of ['wallets', 'transactions']) {
  test(`a list of ${collectionName} must be paged and filtered by owner`, async () => {
    const listDocuments = (...constraints) =>
      getDocs(query(collection(owner, collectionName), ...constraints));
    const ownerFilter = where('ownerId', '==', 'owner');
    await assertSucceeds(listDocuments(ownerFilter, limit(20)));
    await assertFails(listDocuments(ownerFilter));
    await assertFails(listDocuments(limit(20)));
  });
}
