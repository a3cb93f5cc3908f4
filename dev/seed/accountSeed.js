import { OTHER_MERCHANTS, PAYMENT_POINTS, TEST_LOGINS } from './neighbourhood.js';
import { getPastTime } from './pastTime.js';

const OPENING_BALANCES = { payer: 3_000_000, friend: 2_500_000, admin: 1_500_000, issuer: 800_000 };

async function createAccount(backend, key, { fullName, phone }) {
  const profile = { fullName, phone, language: 'vi' };
  if (key === 'newcomer') return backend.registerAccount(profile);
  const amount = OPENING_BALANCES[key];
  const account = await backend.createUser({
    ...profile,
    walletKind: amount ? 'phone' : 'business',
  });
  if (amount) await backend.bank.sendIncomingTransfer({ accountNumber: account.walletId, amount });
  return account;
}

/** Registers everyone, funds the phone wallets and opens the payment points, a month ago. */
export function seedAccount(backend) {
  return backend.clock.runAt(getPastTime(30, '08:30'), async () => {
    const accounts = {};
    for (const [key, profile] of Object.entries({ ...TEST_LOGINS, ...OTHER_MERCHANTS })) {
      accounts[key] = await createAccount(backend, key, profile);
    }
    const points = {};
    for (const [key, { owner, ...fields }] of Object.entries(PAYMENT_POINTS)) {
      points[key] = await accounts[owner].call('createPaymentPoint', fields);
    }
    return { accounts, points };
  });
}
