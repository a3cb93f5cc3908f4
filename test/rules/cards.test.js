import { after, before, describe, it } from 'node:test';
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
import { DEVICE_ID, startRulesEnvironment } from '../support/startRulesEnvironment.js';

const PRIVATE_PATHS = ['cardChallenges/one', 'cardWrites/one', 'cardPersonalisations/one'];

let environment;
let holder;
let issuer;
let otherIssuer;
before(async () => {
  environment = await startRulesEnvironment();
  holder = await environment.connectAsUser('holder');
  issuer = await environment.connectAsUser('issuer', { roles: ['cardIssuer'] });
  otherIssuer = await environment.connectAsUser('otherIssuer', {
    roles: ['cardIssuer', 'pointAdmin'],
  });
  await environment.writeDocuments({
    'cards/one': { ownerId: 'holder', status: 'blocked' },
    'wallets/one': { ownerId: 'holder', cardStatus: 'blocked' },
    'cardIssues/one': { issuerId: 'issuer' },
    ...Object.fromEntries(
      PRIVATE_PATHS.map((path) => [path, { callerId: 'issuer', issuerId: 'issuer' }]),
    ),
  });
});
after(() => environment.stop());

function listDocuments(database, collectionName, [field, value], pageSize = 20) {
  return getDocs(
    query(collection(database, collectionName), where(field, '==', value), limit(pageSize)),
  );
}

describe('cards', () => {
  it('are read by their owner, in pages', async () => {
    await assertSucceeds(getDoc(doc(holder, 'cards/one')));
    await assertSucceeds(listDocuments(holder, 'cards', ['ownerId', 'holder']));
    await assertFails(listDocuments(holder, 'cards', ['ownerId', 'holder'], 501));
  });

  it('are not read by their issuer, a stranger or someone signed out', async () => {
    for (const database of [issuer, otherIssuer, environment.connectSignedOut()]) {
      await assertFails(getDoc(doc(database, 'cards/one')));
      await assertFails(listDocuments(database, 'cards', ['ownerId', 'holder']));
    }
  });

  it('are written by no client, nor are their limits', async () => {
    for (const database of [holder, issuer, environment.connectSignedOut()]) {
      await assertFails(updateDoc(doc(database, 'cards/one'), { status: 'active' }));
      await assertFails(setDoc(doc(database, 'cards/two'), { ownerId: 'holder' }));
      await assertFails(deleteDoc(doc(database, 'cards/one')));
      await assertFails(
        updateDoc(doc(database, 'wallets/one'), { cardStatus: 'active', cardLimits: {} }),
      );
      await assertFails(setDoc(doc(database, 'cardIssues/two'), { issuerId: 'issuer' }));
    }
  });
});

describe('cardIssues', () => {
  it('are listed by their issuer alone', async () => {
    await assertSucceeds(listDocuments(issuer, 'cardIssues', ['issuerId', 'issuer']));
    for (const database of [holder, otherIssuer, environment.connectSignedOut()]) {
      await assertFails(listDocuments(database, 'cardIssues', ['issuerId', 'issuer']));
    }
  });

  it('are closed to a former issuer whose token still has the role', async () => {
    await environment.connectAsUser('formerIssuer');
    const database = environment.connectWithClaims('formerIssuer', {
      deviceId: DEVICE_ID,
      roles: ['cardIssuer'],
    });
    await assertFails(listDocuments(database, 'cardIssues', ['issuerId', 'formerIssuer']));
  });
});

describe('exchanges in progress', () => {
  it('are neither read nor written by their own caller', async () => {
    for (const path of PRIVATE_PATHS) {
      await assertFails(getDoc(doc(issuer, path)));
      await assertFails(setDoc(doc(issuer, path), { callerId: 'issuer' }));
    }
  });
});
