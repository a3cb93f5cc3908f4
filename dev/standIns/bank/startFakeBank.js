import express from 'express';
import { loadConfiguration } from '../../../backend/configuration.js';
import { createKannelSmsGateway } from '../../../backend/gateways/kannelSmsGateway.js';
import { createDevEnvironment } from '../../backend/environment.js';
import { listenOnLoopback } from '../listenOnLoopback.js';
import { createBehaviors } from './behaviors.js';
import { createBooks } from './books.js';
import { createControls } from './controls.js';
import { createEventPublisher } from './eventPublisher.js';
import { parseJsonBody } from './parseJsonBody.js';
import { createPartnerApi } from './partnerApi.js';
import { createTaskQueue } from './taskQueue.js';

function createBank({ configuration, clock, usesTimers, getWebhookUrl, onExchange, sms }) {
  const tasks = createTaskQueue({ usesTimers });
  const secret = configuration.secrets.bankWebhookSecret;
  return {
    configuration,
    clock,
    usesTimers,
    onExchange,
    sms,
    tasks,
    behaviors: createBehaviors(),
    books: createBooks(clock),
    publisher: createEventPublisher({ clock, tasks, secret, getWebhookUrl, onExchange }),
    transfers: new Map(),
    credits: new Map(),
    links: new Map(),
    quotes: new Map(),
  };
}

/**
 * Starts the stand-in partner bank on loopback. It returns the controls of controls.js, which it
 * also serves at `POST /control/<name>`.
 *
 * - `webhookUrl`: where events go. `setWebhookUrl` changes it.
 * - `smsUrl`: the stand-in SMS gateway that carries the bank's one-time codes, if any.
 * - `usesTimers`: if false, nothing that follows a delay happens before `runPendingTasks`.
 * - `onExchange(exchange)` observes each request and webhook.
 */
export async function startFakeBank({
  port,
  smsUrl,
  webhookUrl: initialWebhookUrl,
  clock = { now: () => new Date() },
  usesTimers = true,
  onExchange = () => {},
} = {}) {
  const app = express();
  const server = await listenOnLoopback(app, port);
  const environment = createDevEnvironment({ smsUrl: smsUrl ?? server.url, bankUrl: server.url });
  const configuration = loadConfiguration(environment);
  let webhookUrl = initialWebhookUrl;
  const bank = createBank({
    configuration,
    clock,
    usesTimers,
    onExchange,
    getWebhookUrl: () => webhookUrl,
    sms: smsUrl && createKannelSmsGateway(configuration),
  });
  const controls = createControls(bank);

  app.use(createPartnerApi(bank));
  for (const [name, runControl] of Object.entries(controls)) {
    app.post(`/control/${name}`, parseJsonBody, async ({ body }, response) => {
      response.json((await runControl(body)) ?? null);
    });
  }

  return {
    ...controls,
    url: server.url,
    setWebhookUrl(url) {
      webhookUrl = url;
    },
    stop() {
      bank.tasks.cancelTasks();
      return server.stop();
    },
  };
}
