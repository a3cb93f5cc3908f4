import { eventSchema } from '../../gateways/bank/bankMessages.js';
import { parseInput } from '../../middleware/validation.js';
import { captureRefusal } from '../../utils/captureRefusal.js';
import { applyCreditReport } from './incomingTransferService.js';
import { applyTransferReport } from './transferSettlement.js';

const CURSOR_PATH = 'bankCursors/events';

const HANDLER_BY_EVENT_TYPE = {
  'transfer.updated': applyTransferReport,
  'credit.updated': applyCreditReport,
};

/** Applies an authenticated event. An AppError means that it breaks the contract. */
export function applyBankEvent(context, event) {
  const { type, data } = parseInput(eventSchema, event);
  return HANDLER_BY_EVENT_TYPE[type](context, data);
}

function getRecordPath({ type, data }) {
  return type === 'credit.updated'
    ? `bankCredits/${data.creditId}`
    : `bankTransfers/${data.reference}`;
}

/** Omits the events whose status is already stored, with one round trip and no transaction. */
async function omitAppliedEvents({ store }, events) {
  const validEvents = events.filter((event) => eventSchema.safeParse(event).success);
  const records = await store.getAll(validEvents.map(getRecordPath));
  const appliedEvents = validEvents.filter(
    ({ data }, index) =>
      records[index]?.status === data.status && records[index].amount === data.amount,
  );
  return events.filter((event) => !appliedEvents.includes(event));
}

/**
 * Applies each event since the last replay, which recovers those whose webhooks were lost.
 * Returns `{ eventId, message }` for each event that breaks the contract.
 */
export async function replayBankEvents(context) {
  let lastEventId = (await context.store.get(CURSOR_PATH))?.lastEventId;
  const rejectedEvents = [];
  let page;
  do {
    page = await context.bank.listEvents(lastEventId);
    if (page.events.length === 0) break;
    for (const event of await omitAppliedEvents(context, page.events)) {
      const { error } = await captureRefusal(() => applyBankEvent(context, event));
      if (error) rejectedEvents.push({ eventId: event.eventId, message: error.message });
    }
    lastEventId = page.events.at(-1).eventId;
    await context.store.set(CURSOR_PATH, { lastEventId });
  } while (page.hasMore);
  return rejectedEvents;
}
