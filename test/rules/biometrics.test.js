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
import { startRulesEnvironment } from '../support/startRulesEnvironment.js';

const TEMPLATE_PATH = 'biometricTemplates/owner_face';
const MEMBER_TEMPLATE_PATH = 'biometricTemplates/card_face';
const PRIVATE_PATHS = ['templateSecrets/one', 'usedCaptures/one'];

let environment;
let owner;
let others;
before(async () => {
  environment = await startRulesEnvironment();
  owner = await environment.connectAsUser('owner');
  others = [
    await environment.connectAsUser('stranger', { roles: ['pointAdmin', 'merchant'] }),
    environment.connectWithClaims('owner', { deviceId: 'revoked' }),
    environment.connectSignedOut(),
  ];
  await environment.writeDocuments({
    [TEMPLATE_PATH]: { userId: 'owner', templateRef: 'one' },
    [MEMBER_TEMPLATE_PATH]: { userId: null, templateRef: 'two' },
    ...Object.fromEntries(
      PRIVATE_PATHS.map((path) => [path, { userId: 'owner', subjectId: 'owner' }]),
    ),
  });
});
after(() => environment.stop());

function listOwnerTemplates(database, ...constraints) {
  const templates = collection(database, 'biometricTemplates');
  return getDocs(query(templates, where('userId', '==', 'owner'), ...constraints));
}

describe('biometric rules', () => {
  it('let only the owner read a reference, in pages', async () => {
    await assertSucceeds(getDoc(doc(owner, TEMPLATE_PATH)));
    await assertSucceeds(listOwnerTemplates(owner, limit(20)));
    await assertFails(listOwnerTemplates(owner));
    for (const database of others) {
      await assertFails(getDoc(doc(database, TEMPLATE_PATH)));
      await assertFails(listOwnerTemplates(database, limit(20)));
    }
  });

  it("let nobody read a key, a capture's hash or a member's reference", async () => {
    for (const database of [owner, ...others]) {
      for (const path of [...PRIVATE_PATHS, MEMBER_TEMPLATE_PATH]) {
        await assertFails(getDoc(doc(database, path)));
      }
    }
  });

  it('let nobody write', async () => {
    for (const database of [owner, ...others]) {
      for (const path of [TEMPLATE_PATH, ...PRIVATE_PATHS]) {
        await assertFails(setDoc(doc(database, `${path}New`), { userId: 'owner' }));
        await assertFails(updateDoc(doc(database, path), { templateRef: 'two' }));
        await assertFails(deleteDoc(doc(database, path)));
      }
    }
  });
});
