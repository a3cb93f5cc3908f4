import { createBrowserLogin } from '../client/createBrowserLogin.js';
import { TEST_LOGINS } from '../seed/neighbourhood.js';
import { runAllJobs } from '../stack/jobTimer.js';

const INBOX_MESSAGE_COUNT = 2;

export function listTestLogins({ neighbourhood }) {
  if (!neighbourhood) return [];
  return Object.entries(TEST_LOGINS).map(([key, profile]) => {
    const { uid, pin } = neighbourhood.accounts[key];
    return { ...profile, key, uid, pin };
  });
}

export function getTestLogin(backend, { key }) {
  return createBrowserLogin(backend, backend.neighbourhood.accounts[key].uid);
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
