import { getPage } from './firestoreService.js';

// The largest page that the rules allow.
const PAGE_SIZE = 500;

/** Resolves to every match of a query, and calls `onPage(readCount)` after each page. */
export async function readAllPages(definition, values, onPage) {
  const documents = [];
  let cursor = null;
  do {
    const page = await getPage(definition, values, { limit: PAGE_SIZE, cursor });
    documents.push(...page.items);
    onPage?.(documents.length);
    cursor = page.nextCursor;
  } while (cursor);
  return documents;
}
