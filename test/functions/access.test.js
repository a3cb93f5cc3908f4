import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { EXPIRING_COLLECTIONS } from '../../dev/indexes/collections.js';
import { getCollectionId, listCollectionViolations } from '../access/checkCollectionAccess.js';
import { listFunctionViolations } from '../access/checkFunctionAccess.js';
import { COLLECTION_ROWS } from '../access/collectionRows.js';
import {
  FUNCTION_ROWS,
  JOB_NAMES,
  SUCCEEDING_ROWS,
  WEBHOOK_NAMES,
} from '../access/functionTable/functionRows.js';
import { listCollectionIds } from '../access/listCollectionIds.js';
import { startWorld } from '../access/startWorld.js';
import { startRulesEnvironment } from '../support/startRulesEnvironment.js';

const world = await startWorld();
const { backend, callers, recorder, resources } = world;
const rules = await startRulesEnvironment(backend.projectId);
after(() => Promise.all([rules.stop(), backend.stop()]));
setLogLevel('silent');

const sortUnique = (names) => [...new Set(names)].sort();

/** The Lite SDK has no cache and no write stream, so each operation is one request to the rules. */
function connectCaller(callerName, { auth }) {
  const database = getFirestore(initializeApp({ projectId: backend.projectId }, callerName));
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const mockUserToken = auth && { ...auth.token, sub: auth.uid };
  connectFirestoreEmulator(database, host, Number(port), { mockUserToken });
  return database;
}

async function assertNoViolations(rows, listViolations) {
  const violations = [];
  for (const row of rows) {
    const title = [row.name ?? row.collection, row.variant].filter(Boolean).join(' ');
    violations.push(...(await listViolations(row)).map((violation) => `${title}: ${violation}`));
  }
  assert.deepEqual(violations, []);
}

test('the table has every function', () => {
  const names = [...FUNCTION_ROWS.map(({ name }) => name), ...WEBHOOK_NAMES, ...JOB_NAMES];
  assert.deepEqual(sortUnique(names), Object.keys(backend.functions).sort());
});

test('the table has every collection that is written, queried or in the rules', async () => {
  const writtenIds = [...recorder.baseline.keys()].map(getCollectionId);
  assert.deepEqual(
    sortUnique(COLLECTION_ROWS.map(({ collection }) => collection)),
    sortUnique([...writtenIds, ...(await listCollectionIds())]),
  );
});

test('exactly the collections that hold deleteAt have a TTL policy', () => {
  const paths = [...recorder.baseline]
    .filter(([, fields]) => 'deleteAt' in fields)
    .map(([path]) => path);
  assert.deepEqual(sortUnique(paths.map(getCollectionId)), sortUnique(EXPIRING_COLLECTIONS));
});

for (const [callerName, caller] of Object.entries(callers)) {
  test(`every callable treats the caller ${callerName} as the table says`, () =>
    world.runAsCaller(caller, () =>
      assertNoViolations(FUNCTION_ROWS, (row) =>
        listFunctionViolations(world, row, { caller, expected: row.expected[callerName] }),
      ),
    ));

  test(`every collection treats the caller ${callerName} as the table says`, () => {
    const client = { callerName, database: connectCaller(callerName, caller) };
    return world.runAsCaller(caller, () =>
      assertNoViolations(COLLECTION_ROWS, (row) => listCollectionViolations(world, row, client)),
    );
  });
}

test('a job has a schedule, and no trigger that a client can reach', () => {
  for (const name of JOB_NAMES) {
    const triggerNames = Object.keys(backend.functions[name].__endpoint).filter((key) =>
      key.endsWith('Trigger'),
    );
    assert.deepEqual(triggerNames, ['scheduleTrigger'], name);
  }
});

test("the bank's webhook refuses an unsigned event, whoever sends it", async () => {
  const {
    events: [event],
  } = await backend.context.bank.listEvents();
  const body = JSON.stringify({ ...event, data: { ...event.data, creditId: 'forged' } });
  for (const authorization of ['', `Bearer ${resources.owner.token}`]) {
    const headers = { 'content-type': 'application/json', authorization };
    assert.equal((await fetch(backend.webhookUrl, { method: 'POST', headers, body })).status, 401);
  }
  assert.deepEqual(await recorder.restoreBaseline(), []);
});

const requestRows = SUCCEEDING_ROWS.filter(({ proofs }) => proofs);

test('a request refuses every kind of proof that the table does not list for it', () => {
  const { owner, ownPhoneProof, printedCodeProof } = resources;
  return assertNoViolations(requestRows, async (row) => {
    const proofs = [
      owner.createEnvelope(row.name, row.input?.(resources) ?? {}).authProof,
      { method: 'pin', pin: owner.pin },
      { method: 'cardTap', tap: ownPhoneProof.tap },
      ownPhoneProof,
      printedCodeProof,
      { isAuthenticated: true },
    ];
    const violations = [];
    for (const proof of proofs.filter(({ method }) => !row.proofs.includes(method))) {
      const { error } = await world.callRow({ ...row, proof: () => proof });
      if (error?.details.field !== 'authProof.method') violations.push(`accepted ${proof.method}`);
    }
    return violations;
  });
});

test("a request that another user's key signed changes nothing", () => {
  const caller = { ...callers.owner, account: resources.stranger };
  return assertNoViolations(
    requestRows.filter(({ proof }) => !proof),
    (row) => listFunctionViolations(world, row, { caller, expected: 'invalidProof' }),
  );
});
