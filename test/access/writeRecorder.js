import { isDeepStrictEqual } from 'node:util';

const WRITE_METHOD_NAMES = ['create', 'set', 'merge', 'update', 'delete', 'compareAndSet'];

/** Returns `target` with `onCall(...args)` running before each of its methods in `methodNames`. */
export function observeMethods(target, methodNames, onCall) {
  const wrapMethod =
    (name) =>
    (...args) => {
      onCall(...args);
      return target[name](...args);
    };
  const names = methodNames.filter((name) => name in target);
  return { ...target, ...Object.fromEntries(names.map((name) => [name, wrapMethod(name)])) };
}

/** Records what is written through `store`, so that every call can start from the same documents. */
export function createWriteRecorder(store, firestore) {
  const writtenPaths = new Set();
  const baseline = new Map();
  const observeWriter = (writer) =>
    observeMethods(writer, WRITE_METHOD_NAMES, (path) => writtenPaths.add(path));

  /** A write that was discarded, or that left its document as it was, is no change. */
  async function takeChanges() {
    const references = [...writtenPaths].map((path) => firestore.doc(path));
    writtenPaths.clear();
    const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
    return snapshots
      .map((snapshot) => {
        const { path } = snapshot.ref;
        return { path, before: baseline.get(path), after: snapshot.data() };
      })
      .filter(({ before, after }) => !isDeepStrictEqual(before, after));
  }

  async function writeDocuments(entries) {
    if (entries.length === 0) return;
    const batch = firestore.batch();
    for (const [path, fields] of entries) {
      if (fields) batch.set(firestore.doc(path), fields);
      else batch.delete(firestore.doc(path));
    }
    await batch.commit();
  }

  function setBaselineDocument(path, fields) {
    baseline.set(path, fields);
    return writeDocuments([[path, fields]]);
  }

  return {
    store: {
      ...observeWriter(store),
      writeBatch: (addWrites) => store.writeBatch((writer) => addWrites(observeWriter(writer))),
      runTransaction: (work) => store.runTransaction((writer) => work(observeWriter(writer))),
    },

    /** The fields of every document, by path. */
    baseline,

    async saveBaseline() {
      for (const { path, after } of await takeChanges()) baseline.set(path, after);
    },

    /** Undoes the changes since the baseline, and returns each as `{ path, before, after }`. */
    async restoreBaseline() {
      const changes = await takeChanges();
      await writeDocuments(changes.map(({ path, before }) => [path, before]));
      return changes;
    },

    /** Runs `step` on a baseline in which the document at `path` has `fields`. */
    async runWithFields(path, fields, step) {
      const originalFields = baseline.get(path);
      await setBaselineDocument(path, { ...originalFields, ...fields });
      try {
        return await step();
      } finally {
        await setBaselineDocument(path, originalFields);
      }
    },
  };
}
