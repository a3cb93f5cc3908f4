import { createStackContext } from '../backend/createStackContext.js';
import { createBackendClient } from '../client/createBackendClient.js';
import { createTestFactories } from '../client/createTestFactories.js';
import { fundWallet } from '../client/fundWallet.js';
import { startFakeBank } from '../standIns/bank/startFakeBank.js';
import { startFakeKannel } from '../standIns/fakeKannel.js';
import { startDevServer } from './devServer.js';
import { getFunctionsUrl } from './stack.js';

/**
 * Starts the stand-in servers and the dev server of `stack` in this process. The returned backend
 * calls the production functions here, on the data that the Functions emulator uses.
 */
export async function startServices(stack) {
  const context = createStackContext(stack);
  const { clock, store } = context;
  const client = createBackendClient(context);
  const sms = await startFakeKannel({ port: stack.ports.sms });
  const bank = await startFakeBank({
    port: stack.ports.bank,
    clock,
    webhookUrl: `${getFunctionsUrl(stack)}/bankWebhook`,
    smsUrl: sms.url,
  });
  const backend = {
    ...client,
    ...createTestFactories({ client, fundWallet: fundWallet.bind(null, context) }),
    projectId: stack.projectId,
    stack,
    store,
    clock,
    sms,
    bank,
  };
  const devServer = await startDevServer(stack, backend);
  return Object.assign(backend, {
    stop: () => Promise.all([devServer.stop(), sms.stop(), bank.stop()]),
  });
}
