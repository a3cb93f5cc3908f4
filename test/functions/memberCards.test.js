import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { getMember } from '../../backend/services/identification/memberRecords.js';
import { assertRefused } from '../support/assertions.js';
import { startCardBackend } from '../support/startCardBackend.js';

let backend;
before(async () => {
  backend = await startCardBackend();
});
after(() => backend.stop());

async function addMember(point, fullName, fields) {
  return { pointId: point.id, memberId: (await point.addMember({ fullName }, fields)).id };
}

const getCardSummary = async ({ pointId, memberId }) =>
  (await getMember(backend.store, pointId, memberId)).card;

/** Returns a pupil whose one card serves at a class and at the school's gate. */
async function createSchool() {
  const classroom = await backend.createPoint();
  const { admin } = classroom;
  const gate = await backend.createPoint({ admin, name: 'Cổng trường', purpose: 'entry' });
  const pupil = await backend.createPupil(classroom, { memberCode: 'HS01' });
  const gateReference = await addMember(gate, pupil.fullName.toUpperCase());
  await backend.assignCard(admin, gateReference, pupil.card);
  return { admin, classroom, gate, gateReference, ...pupil };
}

describe('an identity-only card', () => {
  it('serves the same person at several points of one administrator', async () => {
    const { classroom, gate, card, reference, gateReference } = await createSchool();
    assert.equal(
      (await backend.checkInAtReader(classroom, card)).result.checkIn.memberId,
      reference.memberId,
    );
    assert.equal(
      (await backend.checkInAtReader(gate, card)).result.checkIn.memberId,
      gateReference.memberId,
    );
  });

  it('is not assigned to another person, a namesake, or by another administrator', async () => {
    const { admin, classroom, card, fullName } = await createSchool();
    const library = await backend.createPoint({ admin });
    const otherSchool = await backend.createPoint();
    const attempts = [
      [admin, await addMember(classroom, fullName)],
      [admin, await addMember(library, 'Vũ Hải Yến')],
      [admin, await addMember(library, fullName, { memberCode: 'HS02' })],
      [otherSchool.admin, await addMember(otherSchool, fullName)],
    ];
    for (const [caller, reference] of attempts) {
      await assertRefused(backend.assignCard(caller, reference, card), 'cardInUse');
    }
    await assertRefused(backend.checkInAtReader(library, card), 'notMember');
  });

  it('is not made from a linked card', async () => {
    const [point, holder] = [await backend.createPoint(), await backend.createUser()];
    const { card } = await backend.linkCard(holder);
    await assertRefused(
      backend.assignCard(point.admin, await addMember(point, holder.fullName), card),
      'cardInUse',
    );
  });

  it('is blocked and unblocked at all its points', async () => {
    const { admin, gate, card, reference, gateReference } = await createSchool();
    await admin.call('blockMemberCard', reference);
    assert.equal((await getCardSummary(gateReference)).status, 'blocked');
    await assertRefused(backend.checkInAtReader(gate, card), 'cardBlocked');
    await admin.sendRequest('unblockMemberCard', reference);
    assert.equal((await backend.checkInAtReader(gate, card)).state, 'succeeded');
  });

  it('is replaced at all its points, and the lost one stays blocked', async () => {
    const { admin, gate, card: lostCard, reference, gateReference } = await createSchool();
    const { card, last4 } = await backend.assignCard(admin, reference);
    assert.deepEqual(await getCardSummary(gateReference), {
      id: card.uid,
      last4,
      status: 'active',
    });
    assert.equal((await backend.checkInAtReader(gate, card)).state, 'succeeded');
    await assertRefused(backend.checkInAtReader(gate, lostCard), 'cardBlocked');
    await assertRefused(backend.assignCard(admin, reference, lostCard), 'cardBlocked');
  });

  it('gives the co-administrator of one point no way into the others', async () => {
    const { admin, classroom, gate, gateReference } = await createSchool();
    const guard = await backend.createAdmin();
    await backend.store.update(`identificationPoints/${gate.id}`, {
      adminIds: [admin.uid, guard.uid],
    });
    await guard.call('blockMemberCard', gateReference);
    await assertRefused(guard.sendRequest('unblockMemberCard', gateReference), 'cardShared');

    const { card } = await backend.assignCard(guard, gateReference);
    assert.equal((await backend.checkInAtReader(gate, card)).state, 'succeeded');
    await assertRefused(backend.checkInAtReader(classroom, card), 'notMember');
  });

  it('becomes free, and nameless, when its last point lets it go', async () => {
    const { admin, classroom, card, reference, gateReference } = await createSchool();
    await admin.call('unassignCard', reference);
    assert.equal(await getCardSummary(reference), null);
    await assertRefused(backend.checkInAtReader(classroom, card), 'notMember');

    await admin.call('removeMember', gateReference);
    const { status, holderName, memberIdByPointId } = await backend.getCardDocument(card);
    assert.deepEqual([status, holderName, memberIdByPointId], ['issued', null, {}]);
  });

  it("is out of reach of another point's administrator", async () => {
    const { reference } = await createSchool();
    const stranger = await backend.createAdmin();
    await assertRefused(stranger.call('blockMemberCard', reference), 'permissionDenied');
    await assertRefused(stranger.call('unassignCard', reference), 'permissionDenied');
    await assertRefused(stranger.sendRequest('unblockMemberCard', reference), 'permissionDenied');
  });
});

it('takes two spellings of a name as one person', async () => {
  const classroom = await backend.createPoint();
  const gate = await backend.createPoint({ admin: classroom.admin });
  const { card } = await backend.createPupil(classroom, { fullName: 'Lê Thị Hoà' });
  const reference = await addMember(gate, 'LÊ THỊ HÒA');
  await backend.assignCard(gate.admin, reference, card);
  assert.equal((await getCardSummary(reference)).id, card.uid);
});
