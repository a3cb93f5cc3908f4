import { createCardFactories } from '../startCardBackend.js';
import { getButton, getRowByTitle } from './pageSteps.js';

/** Returns a user with 100,000 in the phone wallet and 300,000 in the wallet of a linked `card`. */
export async function createCardHolder(backend) {
  const holder = await backend.createUser({ balance: 100_000 });
  const link = await createCardFactories(backend).linkCard(holder);
  await backend.fundWallet(link.walletId, 300_000);
  return { holder, ...link };
}

export async function createIssuer(backend) {
  const issuer = await createCardFactories(backend).getIssuer();
  return backend.openAccount({ ...issuer.login, ...(await issuer.call('renewSession')) });
}

/** Opens the administrator's app on the screen of `point`. */
export async function openPoint(openApp, point, options) {
  const page = await openApp(point.admin, options);
  await getRowByTitle(page, 'Identification points').click();
  await getRowByTitle(page, point.name).click();
  return page;
}

export async function openReader(openApp, point, options) {
  const page = await openPoint(openApp, point, options);
  await getButton(page, 'Start card reader').click();
  await getButton(page, 'Scan the code on a card').waitFor();
  return page;
}
