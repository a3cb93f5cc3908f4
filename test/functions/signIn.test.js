import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RATE_LIMITS } from '@tich/domain/rateLimits';
import { HOUR_MS, MINUTE_MS } from '@tich/domain/time';
import { createDigits } from '../../backend/utils/ids.js';
import { decodeCustomToken } from '../../dev/client/createBackendClient.js';
import { assertRefused, getRefusalCode } from '../support/assertions.js';
import { startTestBackend } from '../support/startTestBackend.js';

const backend = await startTestBackend();
after(backend.stop);

const DEVICE = { name: 'iPhone 17', publicKey: null };

const createPhone = () => `+8491${createDigits(7)}`;
const offsetCode = (code, offset) => String((Number(code) + offset) % 1_000_000).padStart(6, '0');
const countCode = (codes, code) => codes.filter((other) => other === code).length;

async function requestCode(phone) {
  await backend.call('requestCode', { phone, language: 'vi' });
  return backend.readLatestCode(phone);
}

test('sends the code as one Vietnamese SMS to the E.164 number', async () => {
  await backend.call('requestCode', { phone: '091 234.5678', language: 'vi' });
  const [{ to, text }] = backend.sms.messages;
  assert.equal(to, '+84912345678');
  assert.match(text, /^\d{6} là mã Tích của bạn/);
  assert.ok(text.length <= 70);
});

test('answers requestCode identically for a registered and an unknown number', async () => {
  const { phone } = await backend.registerAccount();
  assert.deepEqual(
    await backend.call('requestCode', { phone, language: 'en' }),
    await backend.call('requestCode', { phone: createPhone(), language: 'en' }),
  );
});

test('accepts a code once', async () => {
  const phone = createPhone();
  const code = await requestCode(phone);
  assert.equal((await backend.call('verifyCode', { phone, code })).isRegistered, false);
  await assertRefused(backend.call('verifyCode', { phone, code }), 'codeExpired');
});

test('refuses a code after five minutes', async () => {
  const phone = createPhone();
  const code = await requestCode(phone);
  backend.clock.advance(5 * MINUTE_MS);
  await assertRefused(backend.call('verifyCode', { phone, code }), 'codeExpired');
});

test('gives parallel guesses of a code three tries in all', async () => {
  const phone = createPhone();
  const code = await requestCode(phone);
  const refusalCodes = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      getRefusalCode(backend.call('verifyCode', { phone, code: offsetCode(code, index + 1) })),
    ),
  );
  assert.equal(countCode(refusalCodes, 'wrongCode'), 3);
  assert.equal(countCode(refusalCodes, 'codeExpired'), 5);
  await assertRefused(backend.call('verifyCode', { phone, code }), 'codeExpired');
});

test('throttles codes per number', async () => {
  const phone = createPhone();
  backend.clock.advance(HOUR_MS - (backend.clock.now() % HOUR_MS));
  for (let index = 0; index < RATE_LIMITS.smsPerPhone.maxCount; index += 1) {
    await requestCode(phone);
    await assertRefused(requestCode(phone), 'resendTooSoon');
    backend.clock.advance(MINUTE_MS);
  }
  await assertRefused(requestCode(phone), 'rateLimited');
  backend.clock.advance(HOUR_MS);
  assert.match(await requestCode(phone), /^\d{6}$/);
});

test('keeps the previous code when the SMS gateway is down', async (testContext) => {
  const phone = createPhone();
  const code = await requestCode(phone);
  backend.clock.advance(MINUTE_MS);
  backend.sms.state.isDown = true;
  testContext.after(() => {
    backend.sms.state.isDown = false;
  });
  await assertRefused(requestCode(phone), 'smsUnavailable');
  assert.ok((await backend.call('verifyCode', { phone, code })).token);
});

test('registers another device only with the PIN', async () => {
  const account = await backend.registerAccount();
  const auth = await backend.verifyPhone(account.phone);
  assert.equal(auth.uid, account.uid);
  await assertRefused(backend.call('createWallet', { kind: 'phone' }, auth), 'deviceNotRegistered');
  await assertRefused(
    backend.call('registerDevice', { pin: '000001', device: DEVICE }, auth),
    'wrongPin',
  );

  const { token } = await backend.call(
    'registerDevice',
    { pin: account.pin, device: DEVICE },
    auth,
  );
  const wallet = await backend.call('createWallet', { kind: 'phone' }, decodeCustomToken(token));
  assert.equal(wallet.ownerId, account.uid);
});

test('does not let a one-time code replace an existing PIN', async () => {
  const auth = await backend.verifyPhone((await backend.registerAccount()).phone);
  const input = { fullName: 'Lê Văn Cường', pin: '741963', language: 'vi', device: DEVICE };
  await assertRefused(backend.call('registerAccount', input, auth), 'alreadyRegistered');
});

test('refuses a phone verification after 30 minutes', async () => {
  const { phone, pin } = await backend.registerAccount();
  const auth = await backend.verifyPhone(phone);
  backend.clock.advance(31 * MINUTE_MS);
  await assertRefused(
    backend.call('registerDevice', { pin, device: DEVICE }, auth),
    'signInExpired',
  );
});

test('gives parallel guesses of a PIN three tries, then locks it for a growing time', async () => {
  const { phone, pin } = await backend.registerAccount();
  const auth = await backend.verifyPhone(phone);
  const submitPin = (guess) => backend.call('registerDevice', { pin: guess, device: DEVICE }, auth);

  const refusalCodes = await Promise.all(
    Array.from({ length: 8 }, (_, index) => getRefusalCode(submitPin(offsetCode(pin, index + 1)))),
  );
  assert.equal(countCode(refusalCodes, 'wrongPin'), 3);
  assert.equal(countCode(refusalCodes, 'methodLocked'), 5);
  await assertRefused(submitPin(pin), 'methodLocked');

  backend.clock.advance(MINUTE_MS);
  for (let index = 0; index < 3; index += 1) await assertRefused(submitPin('000001'), 'wrongPin');
  backend.clock.advance(MINUTE_MS);
  await assertRefused(submitPin(pin), 'methodLocked');
  backend.clock.advance(4 * MINUTE_MS);
  assert.ok((await submitPin(pin)).deviceId);
});

test('grants the merchant role with a business wallet', async () => {
  const account = await backend.registerAccount();
  assert.deepEqual(account.auth.token.roles, ['payer']);
  const wallet = await account.call('createWallet', { kind: 'business' });
  assert.equal((await account.call('createWallet', { kind: 'business' })).id, wallet.id);
  const { token } = await account.call('renewSession');
  assert.deepEqual(decodeCustomToken(token).token.roles, ['payer', 'merchant']);
});
