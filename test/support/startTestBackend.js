import { deleteApp, initializeApp } from 'firebase-admin/app';
import { loadConfiguration } from '../../backend/configuration.js';
import { createContext } from '../../backend/createContext.js';
import { createDigits } from '../../backend/utils/ids.js';
import { createDevEnvironment } from '../../dev/backend/environment.js';
import { createBackendClient } from '../../dev/client/createBackendClient.js';
import { createTestFactories } from '../../dev/client/createTestFactories.js';
import { fundWallet } from '../../dev/client/fundWallet.js';
import { serveBankWebhook } from '../../dev/client/serveBankWebhook.js';
import { startFakeBank } from '../../dev/standIns/bank/startFakeBank.js';
import { startFakeKannel } from '../../dev/standIns/fakeKannel.js';
import { createTestClock } from './createTestClock.js';

/**
 * Starts the production functions in this process, with their own stand-in servers, clock and
 * project in the Firestore emulator. `adaptContext` may replace parts of the context. The bank
 * uses no timers: what follows a delay happens at `bank.runPendingTasks()`.
 */
export async function startTestBackend({ adaptContext = (context) => context, bankOptions } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set');
  }
  const projectId = `demo-test-${createDigits(12)}`;
  const app = initializeApp({ projectId }, projectId);
  const clock = createTestClock();
  const sms = await startFakeKannel();
  const bank = await startFakeBank({ clock, smsUrl: sms.url, usesTimers: false, ...bankOptions });
  const configuration = loadConfiguration(
    createDevEnvironment({ smsUrl: sms.url, bankUrl: bank.url }),
  );
  const context = createContext({ app, clock, configuration });
  const client = createBackendClient(adaptContext(context));
  const webhook = await serveBankWebhook(client.functions);
  bank.setWebhookUrl(webhook.url);

  return {
    ...client,
    ...createTestFactories({
      client,
      fundWallet: (walletId, amount) => fundWallet(context, walletId, amount),
    }),
    projectId,
    store: context.store,
    clock,
    sms,
    bank,
    webhookUrl: webhook.url,
    stop: () => Promise.all([sms.stop(), bank.stop(), webhook.stop(), deleteApp(app)]),
  };
}
