import { randomUUID } from 'node:crypto';
import { p256 } from '@noble/curves/nist.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { calculateFee } from '@tich/domain/fees';
import { createProofMessage, hashParams } from '@tich/domain/proofs';

export function createDeviceKey() {
  const secretKey = p256.utils.randomSecretKey();
  return {
    privateKey: bytesToHex(secretKey),
    publicKey: bytesToHex(p256.getPublicKey(secretKey, false)),
  };
}

/** Acts as one user's registered phone. */
export function createAccountClient(callFunction, login, auth) {
  const call = (name, data) => callFunction(name, data, auth);

  /** Returns a request's input, signed by the device key unless `authProof` is given. */
  function createEnvelope(action, params, { clientRequestId = randomUUID(), authProof } = {}) {
    if (authProof) return { clientRequestId, params, authProof };
    const message = createProofMessage({ action, clientRequestId, paramsHash: hashParams(params) });
    const signature = bytesToHex(p256.sign(message, hexToBytes(login.privateKey)));
    return { clientRequestId, params, authProof: { method: 'phoneBiometric', signature } };
  }

  const sendRequest = (action, params, options) =>
    call(action, createEnvelope(action, params, options));

  /** Returns the params that Confirm Payment would send. */
  async function createPayParams({ target, amount, ...otherParams }) {
    const payee = await call('resolvePayee', { target });
    const paidAmount = amount ?? payee.fixedAmount;
    return {
      ...otherParams,
      target,
      amount: paidAmount,
      total: paidAmount + calculateFee(paidAmount, payee.feeKind),
    };
  }

  return {
    ...login,
    login,
    auth,
    uid: auth.uid,
    call,
    createEnvelope,
    sendRequest,
    createPayParams,
    pay: async (payment, options) => sendRequest('pay', await createPayParams(payment), options),
  };
}
