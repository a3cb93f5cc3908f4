import { createBrowserLogin } from '../client/createBrowserLogin.js';
import { ACCEPTANCE_CHECKS } from '../seed/acceptanceChecks.js';

export function listChecks() {
  return ACCEPTANCE_CHECKS.map(({ title, steps }, index) => ({ number: index + 1, title, steps }));
}

/** Creates the starting state of check `number`. Returns its login and its stand-in values. */
export async function prepareCheck(backend, { number }) {
  const { user, ...standIns } = await ACCEPTANCE_CHECKS[number - 1].prepare(backend);
  return { login: await createBrowserLogin(backend, user.uid), standIns };
}
