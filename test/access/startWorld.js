import { getFirestore } from 'firebase-admin/firestore';
import { startBiometricBackend } from '../support/startBiometricBackend.js';
import { createAccounts, createCallers } from './callers.js';
import { createResources } from './createResources.js';
import { createWriteRecorder, observeMethods } from './writeRecorder.js';

/** Returns what `caller` sends for a `row` of the function table. */
export function createData(resources, row, { account }) {
  const input = row.input?.(resources) ?? {};
  return row.proofs
    ? account.createEnvelope(row.name, input, { authProof: row.proof?.(resources) })
    : input;
}

/**
 * Starts a backend on which one owner has every kind of resource. Its clock stands still and each
 * call is undone, so one-time codes, taps and captures stay valid for every call.
 */
export async function startWorld() {
  let recorder;
  let gatewayCallCount = 0;
  const observeGateway = (gateway) =>
    observeMethods(gateway, Object.keys(gateway), () => {
      gatewayCallCount += 1;
    });
  const backend = await startBiometricBackend({
    adaptContext({ store, bank, sms, ...context }) {
      recorder = createWriteRecorder(store, getFirestore(context.auth.app));
      const gateways = { bank: observeGateway(bank), sms: observeGateway(sms) };
      return { ...context, ...gateways, store: recorder.store };
    },
  });
  const resources = await createResources(backend, await createAccounts(backend));
  const callers = createCallers(resources);
  await recorder.saveBaseline();

  /** Returns the `answer` or `error`, the refusal's `code`, and the `changes`, which it undoes. */
  async function sendData(name, data, caller) {
    gatewayCallCount = 0;
    const { answer, error } = await backend.call(name, data, caller.auth).then(
      (value) => ({ answer: value }),
      (reason) => ({ error: reason }),
    );
    const code = error ? (error.details?.code ?? 'internal') : answer?.refusal?.code;
    const changes = await recorder.restoreBaseline();
    return { data, answer, error, code, changes, gatewayCallCount };
  }

  return {
    backend,
    resources,
    callers,
    recorder,
    sendData,

    callRow: (row, caller = callers.owner) =>
      sendData(row.name, createData(resources, row, caller), caller),

    /** Runs `step` while the owner's account is in the state that `caller` stands for. */
    runAsCaller: ({ ownerFields }, step) =>
      recorder.runWithFields(`users/${resources.owner.uid}`, ownerFields, step),
  };
}
