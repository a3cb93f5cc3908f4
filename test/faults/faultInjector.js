const ABORT_PROBABILITY = 0.01;

export class InjectedFault extends Error {}

/** Counts faults, and aborts handlers before or after a call to Firestore or the bank. */
export function createFaultInjector({ chooseBoolean }) {
  const countByKind = {};
  let isEnabled = false;

  function countFault(kind) {
    countByKind[kind] = (countByKind[kind] ?? 0) + 1;
  }

  function abortAtRandom() {
    if (!isEnabled || !chooseBoolean(ABORT_PROBABILITY)) return;
    countFault('handlerAborted');
    throw new InjectedFault('the handler was aborted between two steps');
  }

  const makeAbortable =
    (step) =>
    async (...args) => {
      abortAtRandom();
      const result = await step(...args);
      abortAtRandom();
      return result;
    };

  const wrapMethods = (target, names) => ({
    ...target,
    ...Object.fromEntries(names.map((name) => [name, makeAbortable(target[name])])),
  });

  function adaptContext(context) {
    const { store, bank } = context;
    return {
      ...context,
      bank: wrapMethods(bank, ['submitTransfer', 'listEvents']),
      store: {
        ...wrapMethods(store, ['get', 'query', 'create', 'set', 'update', 'delete']),
        runTransaction: makeAbortable((work) => store.runTransaction(makeAbortable(work))),
      },
    };
  }

  return {
    countByKind,
    countFault,
    adaptContext,
    setEnabled(value) {
      isEnabled = value;
    },
  };
}
