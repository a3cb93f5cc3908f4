import DataLoader from 'dataloader';
import { convertSnapshot } from './documents.js';
import { createReader } from './reader.js';
import { createWriter } from './writer.js';

export const GRPC_ABORTED = 10;

/**
 * When contention aborts a transaction, its other reads find it closed. The SDK retries that under
 * one wording only, "transaction has expired", so the other is reported as the abort that it is.
 */
function reportClosureAsAbort(error) {
  if (error.details === 'Transaction is invalid or closed.') error.code = GRPC_ABORTED;
  throw error;
}

/**
 * Runs one attempt of `work` in `firestoreTransaction`.
 *
 * Reads that start in the same tick share one round trip, and each document is read once. Writes
 * are buffered until `work` ends, so services may read after another has written. A read returns
 * the state before the transaction, never a buffered write.
 */
export async function runTransactionAttempt(
  firestore,
  firestoreTransaction,
  work,
  onCompareAndSet,
) {
  const writes = [];
  const postedLines = [];
  const loader = new DataLoader(async (paths) => {
    const references = paths.map((path) => firestore.doc(path));
    return (await firestoreTransaction.getAll(...references).catch(reportClosureAsAbort)).map(
      convertSnapshot,
    );
  });

  const result = await work({
    ...createReader(firestore, {
      getDocument: (path) => loader.load(path),
      runQuery: (query) => firestoreTransaction.get(query).catch(reportClosureAsAbort),
    }),
    ...createWriter(firestore, (write) => {
      writes.push(write);
    }),

    /**
     * Writes `getFields(document)` to a counter that many callers change at once. The read takes no
     * lock, since callers who all hold a read lock and then write deadlock until a timeout. The
     * write fails if the document has changed, and the transaction runs again.
     */
    async compareAndSet(path, getFields) {
      const snapshot = await firestore.doc(path).get();
      const fields = getFields(convertSnapshot(snapshot));
      const precondition = { lastUpdateTime: snapshot.updateTime };
      onCompareAndSet();
      writes.push((batch) =>
        snapshot.exists
          ? batch.update(snapshot.ref, fields, precondition)
          : batch.create(snapshot.ref, fields),
      );
      return fields;
    },

    /** The journal lines among the buffered writes, which the ledger adds to what it reads. */
    postedLines,

    /** Runs `step`. If it throws, its writes are discarded and earlier ones are kept. */
    async runWithSavepoint(step) {
      const [writeCount, lineCount] = [writes.length, postedLines.length];
      try {
        return await step();
      } catch (error) {
        writes.length = writeCount;
        postedLines.length = lineCount;
        throw error;
      }
    },
  });

  for (const write of writes) write(firestoreTransaction);
  return result;
}
