import { deleteApp, initializeApp } from 'firebase-admin/app';
import { loadConfiguration } from '../../backend/configuration.js';
import { createContext } from '../../backend/createContext.js';
import { postJournalEntry } from '../../backend/services/ledgerService.js';
import { createDigits } from '../../backend/utils/ids.js';
import { createDevEnvironment } from '../../dev/backend/environment.js';
import { createBackendClient } from '../../dev/client/createBackendClient.js';
import { startFakeKannel } from '../../dev/standIns/fakeKannel.js';
import { createTestClock } from './createTestClock.js';
import { createTestFactories } from './createTestFactories.js';

/**
 * Starts the production functions in this process, with their own stand-in servers, clock and
 * project in the Firestore emulator. `adaptContext` may replace parts of the context.
 */
export async function startTestBackend({ adaptContext = (context) => context } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set');
  }
  const projectId = `demo-test-${createDigits(12)}`;
  const app = initializeApp({ projectId }, projectId);
  const clock = createTestClock();
  const sms = await startFakeKannel();
  const configuration = loadConfiguration(
    createDevEnvironment({ smsUrl: sms.url, bankUrl: sms.url }),
  );
  const context = createContext({ app, clock, configuration });
  const client = createBackendClient(adaptContext(context));

  const fundWallet = (walletId, amount) =>
    context.store.runTransaction((transaction) =>
      postJournalEntry(context, transaction, {
        kind: 'receive',
        lines: [
          { account: 'bankClearing', amount: -amount },
          { walletId, amount },
        ],
      }),
    );

  return {
    ...client,
    ...createTestFactories({ client, fundWallet }),
    projectId,
    store: context.store,
    clock,
    sms,
    stop: () => Promise.all([sms.stop(), deleteApp(app)]),
  };
}
