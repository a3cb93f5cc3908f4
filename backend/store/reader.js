import { planQuery } from '@tich/domain/queryPlan';
import { AggregateField } from 'firebase-admin/firestore';
import { convertSnapshot } from './documents.js';

const ITERATION_PAGE_SIZE = 500;

function buildQuery(firestore, definition, values) {
  const { collectionPath, collectionGroup, filters, orderBy } = planQuery(definition, values);
  let query = collectionGroup
    ? firestore.collectionGroup(collectionGroup)
    : firestore.collection(collectionPath);
  for (const filter of filters) query = query.where(...filter);
  for (const order of orderBy) query = query.orderBy(...order);
  return query;
}

/** The reads that the store and a transaction share. A `definition` is from `domain/queries/`. */
export function createReader(firestore, { getDocument, runQuery }) {
  async function getPage(definition, values, { limit, startAfter }) {
    const query = buildQuery(firestore, definition, values).limit(limit);
    const snapshot = await runQuery(startAfter ? query.startAfter(startAfter) : query);
    return snapshot.docs.map(convertSnapshot);
  }

  return {
    get: getDocument,

    getAll: (paths) => Promise.all(paths.map((path) => getDocument(path))),

    query: getPage,

    /** Yields every match of the query, reading one page at a time. */
    async *iterate(definition, values) {
      let page = [];
      do {
        const startAfter = page.at(-1)?.cursor;
        page = await getPage(definition, values, { limit: ITERATION_PAGE_SIZE, startAfter });
        yield* page;
      } while (page.length === ITERATION_PAGE_SIZE);
    },

    /** Returns `count`, and the sum of each field in `definition.sum` under that field's name. */
    async aggregate(definition, values) {
      const sums = (definition.sum ?? []).map((field) => [field, AggregateField.sum(field)]);
      const aggregation = buildQuery(firestore, definition, values).aggregate({
        count: AggregateField.count(),
        ...Object.fromEntries(sums),
      });
      return (await runQuery(aggregation)).data();
    },
  };
}
