import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tich/domain/time';
import { GRPC_ABORTED } from '../../backend/store/transaction.js';
import { startTestBackend } from '../support/startTestBackend.js';
import { checkFinalState } from './checkFinalState.js';
import { createChooser } from './createChooser.js';
import { createWorld } from './createWorld.js';
import { InjectedFault, createFaultInjector } from './faultInjector.js';
import * as bankOperations from './operations/bankOperations.js';
import * as cardOperations from './operations/cardOperations.js';
import * as checkInOperations from './operations/checkInOperations.js';
import * as paymentOperations from './operations/paymentOperations.js';

const WORKERS_PER_SCALE = 6;
const OPERATIONS_PER_BACKGROUND_RUN = 40;
const JOB_NAMES = ['settleBankTransfers', 'collectReceivables', 'expireOrders'];

const OPERATION_MIX = [
  [16, paymentOperations.payPoint],
  [10, paymentOperations.payOrder],
  [8, paymentOperations.payPerson],
  [6, paymentOperations.refundPayment],
  [8, bankOperations.payBankAccount],
  [3, bankOperations.payForeignMerchant],
  [7, bankOperations.depositMoney],
  [6, bankOperations.withdrawMoney],
  [7, bankOperations.receiveInWallet],
  [4, bankOperations.receiveAtPoint],
  [4, cardOperations.moveMoneyToCard],
  [2, cardOperations.approveCardPayment],
  [2, cardOperations.chargeCard],
  [1, cardOperations.unlinkFundedCard],
  [10, checkInOperations.checkInByCode],
  [5, checkInOperations.checkInByCard],
  [1, checkInOperations.recordExitThenCheckIn],
].flatMap(([weight, operation]) => Array(weight).fill(operation));

function moveClock({ backend: { clock }, chooser, faults }) {
  clock.advance(SECOND_MS / 10);
  if (!chooser.chooseBoolean(0.004)) return;
  faults.countFault('clockMoved');
  clock.advance(chooser.chooseItem([-5 * SECOND_MS, MINUTE_MS, 16 * MINUTE_MS, 9 * HOUR_MS]));
}

/** Lets the bank do its deferred work, and runs each scheduled job. */
async function runBackgroundWork({ bank, runJob }) {
  await bank.runPendingTasks();
  for (const name of JOB_NAMES) {
    await runJob(name).catch((error) => {
      // An aborted job runs again on its schedule.
      if (!(error instanceof InjectedFault) && error.code !== GRPC_ABORTED) throw error;
    });
  }
}

/** Runs one operation that sends at least one request or bank transfer. */
async function runOperation(shared, chooser) {
  const log = { ...shared.log, requests: [], credits: [] };
  const run = { ...shared, chooser, log };
  moveClock(run);
  while (log.requests.length + log.credits.length === 0)
    await chooser.chooseItem(OPERATION_MIX)(run);
  shared.log.requests.push(...log.requests);
  shared.log.credits.push(...log.credits);
}

async function runOperations(shared, { seeds, workerCount }) {
  let backgroundWork = null;
  async function runWorker() {
    while (seeds.length > 0) {
      if (seeds.length % OPERATIONS_PER_BACKGROUND_RUN === 0) {
        backgroundWork ??= runBackgroundWork(shared.backend).then(() => (backgroundWork = null));
      }
      if (seeds.length % 1_000 === 0) console.log(`${seeds.length} operations remain`);
      await runOperation(shared, createChooser(seeds.pop()));
    }
  }
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  await backgroundWork;
}

/** With the faults over, a few runs of the jobs must finish every transfer. */
async function settleEverything(backend) {
  backend.bank.resetBehaviors();
  for (let roundIndex = 0; roundIndex < 4; roundIndex += 1) {
    backend.clock.advance(25 * HOUR_MS);
    await runBackgroundWork(backend);
  }
}

/** The seed fixes the operations and their faults. How they interleave varies from run to run. */
export async function runFaultScenario({ seed, operationCount }) {
  const chooser = createChooser(seed);
  const seeds = Array.from({ length: operationCount }, () => chooser.chooseInteger(0, 2 ** 31));
  const scale = Math.min(8, 2 + Math.floor(operationCount / 500));
  const faults = createFaultInjector(chooser);
  const backend = await startTestBackend({ adaptContext: faults.adaptContext });
  try {
    const world = await createWorld(backend, scale);
    const log = { requests: [], credits: world.openingCredits, successorByWalletId: new Map() };
    // A card pays by a biometric match only at a merchant whom its holder has approved.
    for (let count = world.idleCardHolders.length; count > 0; count -= 1) {
      await cardOperations.approveCardPayment({ backend, world, faults, log, chooser });
    }
    faults.setEnabled(true);
    await runOperations(
      { backend, world, faults, log },
      { seeds, workerCount: WORKERS_PER_SCALE * scale },
    );
    faults.setEnabled(false);
    await settleEverything(backend);
    return {
      operationCount,
      faultCount: Object.values(faults.countByKind).reduce((sum, count) => sum + count, 0),
      ...(await checkFinalState(backend, world, log)),
      faultCountByKind: faults.countByKind,
    };
  } finally {
    await backend.stop();
  }
}
