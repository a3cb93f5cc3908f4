export const MAX_PERSISTED_QUERY_COUNT = 40;
export const MAX_PERSISTED_PAGE_COUNT = 4;
// Android's AsyncStorage cannot read a value past 2 MB, and a character takes up to 3 bytes.
export const MAX_PERSISTED_LENGTH = 600_000;

function truncatePages(data) {
  if (!data?.pageParams) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Keeps the last good data of a query whose refetch failed, and drops the error. */
function toStoredQuery({ state, ...query }) {
  const data = truncatePages(state.data);
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function compareByPriority(first, second) {
  return (
    Number(second.meta.persist === 'pinned') - Number(first.meta.persist === 'pinned') ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serialises the pinned queries, then the most recent ones, as far as the limits allow. */
export function serializeCache({ clientState, ...header }) {
  let remainingLength = MAX_PERSISTED_LENGTH;
  const queries = [];
  for (const query of clientState.queries.map(toStoredQuery).sort(compareByPriority)) {
    if (queries.length === MAX_PERSISTED_QUERY_COUNT) break;
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...header, clientState: { mutations: [], queries } });
}
