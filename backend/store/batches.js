const BATCH_SIZE = 100;

/**
 * Runs `changeDocument(transaction, document)` on every match of a query, with one transaction per
 * batch, and returns the number of matches. The change must take the document out of the query.
 */
export async function changeMatches(store, definition, values, changeDocument) {
  async function changeBatch(transaction) {
    const documents = await transaction.query(definition, values, { limit: BATCH_SIZE });
    await Promise.all(documents.map((document) => changeDocument(transaction, document)));
    return documents.length;
  }

  let totalCount = 0;
  let documentCount;
  do {
    documentCount = await store.runTransaction(changeBatch);
    totalCount += documentCount;
  } while (documentCount === BATCH_SIZE);
  return totalCount;
}
