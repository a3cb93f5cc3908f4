import { removeAccents } from '@tich/domain/text';
import { OTHER_MERCHANTS, PAYMENT_POINTS, TEST_LOGINS } from './neighbourhood.js';
import { getPastTime } from './pastTime.js';

const OPENING_BALANCES = { payer: 3_000_000, friend: 2_500_000, admin: 1_500_000, issuer: 800_000 };

/** Returns a user whose phone wallet has received `amount` from a bank account in their name. */
export async function createFundedUser(backend, profile, amount) {
  const user = await backend.createUser(profile);
  const sender = { name: removeAccents(profile.fullName).toUpperCase() };
  await backend.bank.sendIncomingTransfer({ accountNumber: user.walletId, amount, sender });
  return user;
}

function createAccount(backend, key, { fullName, phone }) {
  const profile = { fullName, phone, language: 'vi' };
  if (key === 'newcomer') return backend.registerAccount(profile);
  return OPENING_BALANCES[key]
    ? createFundedUser(backend, profile, OPENING_BALANCES[key])
    : backend.createUser({ ...profile, walletKind: 'business' });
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
