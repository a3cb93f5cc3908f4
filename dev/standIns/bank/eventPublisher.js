import {
  WEBHOOK_SCOPE,
  createSignatureHeaders,
} from '../../../backend/gateways/bank/bankSignature.js';

const MAX_ATTEMPT_COUNT = 5;
const RETRY_DELAY_MS = 2_000;
const TIMEOUT_MS = 60_000;

/** Keeps the event feed and sends each event as a webhook, in the way that a behaviour names. */
export function createEventPublisher({ clock, tasks, secret, getWebhookUrl, onExchange }) {
  const events = [];

  async function postEvent(event, signingSecret) {
    const body = JSON.stringify(event);
    const headers = {
      'content-type': 'application/json',
      ...createSignatureHeaders(signingSecret, { scope: WEBHOOK_SCOPE, body }),
    };
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const status = await fetch(getWebhookUrl(), { method: 'POST', headers, body, signal })
      .then((response) => response.text().then(() => response.status))
      .catch(() => null);
    onExchange({ operationId: 'receiveEvent', headers, body: event, status });
    return status;
  }

  async function deliverEvent(event, movement, attemptCount = 1) {
    const isForged = movement.behavior.webhook === 'wrongSignature';
    const status = await postEvent(event, isForged ? `not-${secret}` : secret);
    if ((status === null || status >= 500) && attemptCount < MAX_ATTEMPT_COUNT) {
      const delayMs = RETRY_DELAY_MS * attemptCount;
      tasks.scheduleTask({ accountNumber: movement.accountNumber, delayMs }, () =>
        deliverEvent(event, movement, attemptCount + 1),
      );
    }
  }

  return {
    events,

    /** Adds the current state of a transfer or credit to the feed and to its unsent events. */
    recordEvent(movement) {
      const event = {
        eventId: `V${events.length + 1}`,
        type: movement.eventType,
        createdAt: clock.now().toISOString(),
        data: structuredClone(movement.report),
      };
      events.push(event);
      movement.unsentEvents.push(event);
    },

    async sendWebhooks(movement) {
      const mode = movement.behavior.webhook;
      if (mode === 'outOfOrder' && !movement.isFinal) return;
      const unsentEvents = movement.unsentEvents.splice(0);
      if (mode === 'lost') return;
      for (const event of mode === 'outOfOrder' ? unsentEvents.reverse() : unsentEvents) {
        await deliverEvent(event, movement);
        if (mode === 'twice') await deliverEvent(event, movement);
      }
    },
  };
}
