/**
 * The writes that the store, a batch and a transaction share. `submit` receives a function that
 * applies the write to a Firestore WriteBatch or Transaction.
 */
export function createWriter(firestore, submit) {
  return {
    create: (path, fields) => submit((batch) => batch.create(firestore.doc(path), fields)),
    set: (path, fields) => submit((batch) => batch.set(firestore.doc(path), fields)),
    merge: (path, fields) =>
      submit((batch) => batch.set(firestore.doc(path), fields, { merge: true })),
    update: (path, fields) => submit((batch) => batch.update(firestore.doc(path), fields)),
    delete: (path) => submit((batch) => batch.delete(firestore.doc(path))),
  };
}
