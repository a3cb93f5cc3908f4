import { endpoints } from '../../backend/controllers/endpoints.js';
import { createFunctions } from '../../backend/createFunctions.js';
import { createDigits } from '../../backend/utils/ids.js';
import { createAccountClient, createDeviceKey } from './createAccountClient.js';

export const DEFAULT_PIN = '258036';

/** Returns the `auth` that a callable sees after a sign-in with the custom `token`. */
export function decodeCustomToken(token) {
  const { uid, claims } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
  return { uid, token: claims };
}

/**
 * Calls the production functions in this process, on `context`. The seed, the tests and the
 * benchmarks make their data through it. A refusal rejects with an HttpsError whose
 * `details.code` is the error code.
 */
export function createBackendClient(context) {
  const functions = createFunctions(context, endpoints);

  const call = (name, data = {}, auth = undefined, rawRequest = undefined) =>
    functions[name].run({ data: JSON.parse(JSON.stringify(data)), auth, rawRequest });

  async function readLatestCode(phone) {
    const response = await fetch(new URL('/messages', context.settings.kannelUrl));
    return (await response.json()).find(({ to }) => to === phone).text.match(/\d{6}/)[0];
  }

  /** Signs in with a one-time code, and returns an `auth` that names no device. */
  async function verifyPhone(phone) {
    const rawRequest = { headers: {}, ip: `address-of-${phone}` };
    await call('requestCode', { phone, language: 'vi' }, undefined, rawRequest);
    const { token } = await call('verifyCode', { phone, code: await readLatestCode(phone) });
    return decodeCustomToken(token);
  }

  /** Returns the client of a `login`, which can be stored as JSON. */
  function openAccount(login) {
    return createAccountClient(call, login, decodeCustomToken(login.token));
  }

  async function registerAccount({
    phone = `+8490${createDigits(7)}`,
    fullName = 'Nguyễn Văn An',
    pin = DEFAULT_PIN,
    language = 'en',
  } = {}) {
    const { privateKey, publicKey } = createDeviceKey();
    const input = { fullName, pin, language, device: { name: 'Pixel 9', publicKey } };
    const session = await call('registerAccount', input, await verifyPhone(phone));
    return openAccount({ ...session, phone, fullName, pin, privateKey });
  }

  return {
    context,
    functions,
    call,
    runJob: (name) => functions[name].run({}),
    readLatestCode,
    verifyPhone,
    openAccount,
    registerAccount,
  };
}
