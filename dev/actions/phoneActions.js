import { TEST_LOGINS } from '../seed/neighbourhood.js';
import { runAllJobs } from '../stack/jobTimer.js';

const INBOX_MESSAGE_COUNT = 4;

export function listTestLogins({ neighbourhood }) {
  if (!neighbourhood) return [];
  return Object.entries(TEST_LOGINS).map(([key, profile]) => {
    const { uid, pin } = neighbourhood.accounts[key];
    return { ...profile, key, uid, pin };
  });
}

/** Returns a test login with a token that holds the account's current roles. */
export async function getTestLogin({ neighbourhood }, { key }) {
  const account = neighbourhood.accounts[key];
  return { ...account.login, ...(await account.call('renewSession')) };
}

export function listMessages({ sms }) {
  return sms.messages.slice(0, INBOX_MESSAGE_COUNT);
}

export function getClockTime({ clock }) {
  return clock.now().getTime();
}

export async function advanceClock(backend, { durationMs }) {
  backend.clock.advance(durationMs);
  await runAllJobs(backend);
  return backend.clock.getOffsetMs();
}
