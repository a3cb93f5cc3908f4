import { getDayKey } from '@tich/domain/time';
import { requireService } from './BankRefusal.js';

const PAGE_SIZE = 100;

function slicePage(items, idField, afterId) {
  const startIndex = items.findLastIndex((item) => item[idField] === afterId) + 1;
  const endIndex = startIndex + PAGE_SIZE;
  return [items.slice(startIndex, endIndex), endIndex < items.length];
}

export function listEvents(bank, { query }) {
  requireService(bank);
  const [events, hasMore] = slicePage(bank.publisher.events, 'eventId', query.after);
  return { events, hasMore };
}

export function getStatement(bank, { params, query }) {
  requireService(bank);
  const dayEntries = bank.books.entries.filter(
    ({ bookedAt }) => getDayKey(new Date(bookedAt)) === params.day,
  );
  const [entries, hasMore] = slicePage(dayEntries, 'entryId', query.after);
  return { entries, hasMore };
}
