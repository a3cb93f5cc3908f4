import { after, before, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createPointIndexFields } from '@tich/domain/points';
import {
  arrayUnion,
  collection,
  collectionGroup,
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

const ADMIN_ROLES = ['payer', 'pointAdmin'];
const CLASSROOM = 'identificationPoints/classroom';
const ADMIN_DOCUMENTS = ['members/an', 'visits/an', 'codes/poster'];
const SERVER_DOCUMENTS = ['secrets/liveCode', 'memberKeys/key', 'counters/occupancy', 'queues/day'];

let environment;
let clients;

function createPoint(adminIds, isListed) {
  const fields = { name: 'Lớp 10A1', address: '14 Nhà Chung', lat: 21.03, lng: 105.85 };
  return { ...fields, ...createPointIndexFields(fields), adminIds, isListed, status: 'active' };
}

before(async () => {
  environment = await startRulesEnvironment();
  const { connectAsUser, connectWithClaims, connectSignedOut, writeDocuments } = environment;
  await connectAsUser('revoked');
  clients = {
    teacher: await connectAsUser('teacher', { roles: ADMIN_ROLES }),
    neighbour: await connectAsUser('neighbour', { roles: ADMIN_ROLES }),
    pupil: await connectAsUser('pupil'),
    // The token still claims the role that the operator took away.
    revoked: connectWithClaims('revoked', { deviceId: DEVICE_ID, roles: ADMIN_ROLES }),
    signedOut: connectSignedOut(),
  };
  const subpaths = [...ADMIN_DOCUMENTS, ...SERVER_DOCUMENTS];
  await writeDocuments({
    [CLASSROOM]: createPoint(['teacher', 'revoked'], false),
    'identificationPoints/carPark': createPoint(['neighbour'], true),
    'checkIns/first': { idPointId: 'classroom', userId: 'pupil' },
    'checkIns/byCard': { idPointId: 'classroom', userId: null },
    'roleRequests/pupil': { status: 'pending' },
    ...Object.fromEntries(subpaths.map((subpath) => [`${CLASSROOM}/${subpath}`, { value: 1 }])),
  });
});

after(() => environment.stop());

/** Asserts that `operation(database)` succeeds for exactly the clients in `allowedNames`. */
async function assertAllowedOnly(allowedNames, operation) {
  for (const [name, database] of Object.entries(clients)) {
    await (allowedNames.includes(name) ? assertSucceeds : assertFails)(operation(database));
  }
}

const readDocument = (path) => (database) => getDoc(doc(database, path));
const listPage =
  (path, ...filters) =>
  (database) =>
    getDocs(query(collection(database, path), ...filters, limit(50)));
const updateClassroom = (changes) => (database) => updateDoc(doc(database, CLASSROOM), changes);

test('everyone signed in reads a listed point, and only its administrators an unlisted one', async () => {
  const signedInNames = ['teacher', 'neighbour', 'pupil', 'revoked'];
  const listPoints = (...filters) => listPage('identificationPoints', ...filters);
  await assertAllowedOnly(signedInNames, readDocument('identificationPoints/carPark'));
  await assertAllowedOnly(signedInNames, listPoints(where('isListed', '==', true)));
  await assertAllowedOnly(['teacher'], readDocument(CLASSROOM));
  await assertAllowedOnly(['teacher'], listPoints(where('adminIds', 'array-contains', 'teacher')));
  await assertAllowedOnly([], listPoints());
});

test("only a point's administrators change it, and only its descriptive fields", async () => {
  await assertAllowedOnly(['teacher'], updateClassroom({ name: 'Lớp 11A1' }));
  for (const changes of [
    { adminIds: arrayUnion('neighbour') },
    { adminIds: arrayUnion('pupil') },
    { status: 'archived' },
    { isListed: true },
    { name: '' },
    { lat: 91 },
  ]) {
    await assertAllowedOnly([], updateClassroom(changes));
  }
  await assertAllowedOnly([], (database) => deleteDoc(doc(database, CLASSROOM)));
  await assertAllowedOnly([], (database) =>
    setDoc(doc(database, 'identificationPoints/new'), createPoint(['teacher'], true)),
  );
});

test("only a point's administrators read its members, visits and poster, a page at a time", async () => {
  for (const subpath of ADMIN_DOCUMENTS) {
    await assertAllowedOnly(['teacher'], readDocument(`${CLASSROOM}/${subpath}`));
  }
  for (const name of ['members', 'visits']) {
    const path = `${CLASSROOM}/${name}`;
    await assertAllowedOnly(['teacher'], listPage(path));
    await assertAllowedOnly([], (database) => getDocs(collection(database, path)));
    await assertAllowedOnly([], (database) =>
      getDocs(query(collectionGroup(database, name), limit(50))),
    );
  }
});

test("nobody reads the live code's secret, the member keys or the counters", async () => {
  for (const subpath of SERVER_DOCUMENTS) {
    await assertAllowedOnly([], readDocument(`${CLASSROOM}/${subpath}`));
  }
});

test("a check-in is read by its person and by its point's administrators", async () => {
  await assertAllowedOnly(['teacher', 'pupil'], readDocument('checkIns/first'));
  await assertAllowedOnly(['teacher'], readDocument('checkIns/byCard'));
  await assertAllowedOnly(['pupil'], listPage('checkIns', where('userId', '==', 'pupil')));
  await assertAllowedOnly(['teacher'], listPage('checkIns', where('idPointId', '==', 'classroom')));
  await assertAllowedOnly([], listPage('checkIns'));
});

test('only its author reads a role request', () =>
  assertAllowedOnly(['pupil'], readDocument('roleRequests/pupil')));

test('only the server writes members, codes, check-ins and role requests', async () => {
  const subpaths = [...ADMIN_DOCUMENTS, ...SERVER_DOCUMENTS];
  const pointPaths = subpaths.map((subpath) => `${CLASSROOM}/${subpath}`);
  for (const path of [...pointPaths, 'checkIns/first', 'checkIns/new', 'roleRequests/pupil']) {
    await assertAllowedOnly([], (database) => setDoc(doc(database, path), { userId: 'pupil' }));
  }
});
