import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { convertSnapshot } from './documents.js';
import { createReader } from './reader.js';
import { GRPC_ABORTED, runTransactionAttempt } from './transaction.js';
import { createWriter } from './writer.js';

const MAX_TRANSACTION_ATTEMPT_COUNT = 8;
const MAX_CONFLICT_COUNT = 40;
const CONFLICT_BACKOFF_MS = 60;
// gRPC's ALREADY_EXISTS and FAILED_PRECONDITION, with which a `compareAndSet` loses a race.
const CONFLICT_GRPC_CODES = [6, 9];

async function runTransaction(firestore, work, conflictCount = 0) {
  let usesCompareAndSet = false;
  const onCompareAndSet = () => {
    usesCompareAndSet = true;
  };
  try {
    return await firestore.runTransaction(
      (transaction) => runTransactionAttempt(firestore, transaction, work, onCompareAndSet),
      { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT },
    );
  } catch (error) {
    if (!usesCompareAndSet || !CONFLICT_GRPC_CODES.includes(error.code)) throw error;
    if (conflictCount === MAX_CONFLICT_COUNT) throw Object.assign(error, { code: GRPC_ABORTED });
    await setTimeout(randomInt(CONFLICT_BACKOFF_MS * Math.min(conflictCount + 1, 5)));
    return runTransaction(firestore, work, conflictCount + 1);
  }
}

function createDirectReader(firestore, read) {
  return createReader(firestore, {
    getDocument: async (path) => convertSnapshot(await read(firestore.doc(path))),
    runQuery: read,
  });
}

/** Firestore behind string paths, Dates and declared queries. */
export function createFirestoreStore(firestore) {
  return {
    ...createDirectReader(firestore, (target) => target.get()),
    ...createWriter(firestore, async (write) => {
      await write(firestore.batch()).commit();
    }),

    async getAll(paths) {
      if (paths.length === 0) return [];
      const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
      return snapshots.map(convertSnapshot);
    },

    /** Returns a reader that sees the database as it is now, for up to an hour, and locks nothing. */
    async openSnapshot() {
      const { readTime } = await firestore.collection('wallets').limit(1).get();
      const readAtSnapshot = (target) =>
        firestore.runTransaction((transaction) => transaction.get(target), {
          readOnly: true,
          readTime,
        });
      return createDirectReader(firestore, readAtSnapshot);
    },

    /** Commits the writes that `addWrites(writer)` makes, atomically and without reading. */
    async writeBatch(addWrites) {
      const batch = firestore.batch();
      addWrites(createWriter(firestore, (write) => write(batch)));
      await batch.commit();
    },

    /** Runs `work(transaction)` serialisably. Under contention it runs again: no side effects. */
    runTransaction: (work) => runTransaction(firestore, work),
  };
}
