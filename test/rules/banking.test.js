import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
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
import { startRulesEnvironment } from '../support/startRulesEnvironment.js';

const OWNER_READABLE_COLLECTIONS = ['bankAccounts', 'receivables'];
const SERVER_COLLECTIONS = [
  'bankLinks',
  'bankLinkRequests',
  'bankLinkRevocations',
  'bankTransfers',
  'bankCredits',
  'bankBookings',
  'bankCursors',
  'unclaimedFunds',
  'nameEnquiries',
  'quotes',
];

const environment = await startRulesEnvironment();
after(environment.stop);
const owner = await environment.connectAsUser('owner');
const stranger = await environment.connectAsUser('stranger');

for (const name of [...OWNER_READABLE_COLLECTIONS, ...SERVER_COLLECTIONS]) {
  const isReadable = OWNER_READABLE_COLLECTIONS.includes(name);

  test(`${isReadable ? 'only the owner reads' : 'no client reads'} ${name}, and none writes it`, async () => {
    const fields = { ownerId: 'owner', amount: 1 };
    await environment.writeDocuments({ [`${name}/existing`]: fields });

    for (const database of [owner, stranger, environment.connectSignedOut()]) {
      const assertRead = isReadable && database === owner ? assertSucceeds : assertFails;
      const reference = doc(database, name, 'existing');
      const ownedDocuments = query(collection(database, name), where('ownerId', '==', 'owner'));
      await assertRead(getDoc(reference));
      await assertRead(getDocs(query(ownedDocuments, limit(10))));
      await assertFails(getDocs(ownedDocuments));
      await assertFails(setDoc(doc(database, name, 'new'), fields));
      await assertFails(updateDoc(reference, { amount: 0 }));
      await assertFails(deleteDoc(reference));
    }
  });
}
