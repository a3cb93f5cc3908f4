import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, updateDoc } from 'firebase/firestore';
import { startRulesEnvironment } from '../support/startRulesEnvironment.js';

const environment = await startRulesEnvironment();
after(environment.stop);
const owner = await environment.connectAsUser('owner', {
  pinReset: { requestedAt: new Date(), approvedAt: null },
});
await environment.writeDocuments({
  'wallets/frozen': { ownerId: 'owner', status: 'frozen', frozenBy: ['operator'] },
  'transactions/kept': { ownerId: 'former' },
});

for (const field of ['pinReset.approvedAt', 'pinReset.requestedAt', 'deletionRequestedAt']) {
  test(`only the server writes a profile's ${field}`, async () => {
    await assertFails(updateDoc(doc(owner, 'users/owner'), { [field]: new Date(0) }));
  });
}

test('a user can neither delete their profile nor unfreeze their wallet directly', async () => {
  await assertFails(deleteDoc(doc(owner, 'users/owner')));
  await assertFails(updateDoc(doc(owner, 'wallets/frozen'), { status: 'active', frozenBy: [] }));
});

test('a registered device sees a PIN reset, and the sign-in that asked for it reads nothing', async () => {
  const requester = environment.connectWithClaims('owner', { verifiedPhone: '+84912345678' });
  await assertSucceeds(getDoc(doc(owner, 'users/owner')));
  await assertFails(getDoc(doc(requester, 'users/owner')));
  await assertFails(getDoc(doc(requester, 'wallets/frozen')));
});

test("a deleted user's token reads neither the profile nor the kept transactions", async () => {
  const former = await environment.connectAsUser('former', { status: 'deleted' });
  await assertFails(getDoc(doc(former, 'users/former')));
  await assertFails(getDoc(doc(former, 'transactions/kept')));
});
