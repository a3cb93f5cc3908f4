import { LINK_SCOPE, createAssignScope } from '@tich/domain/card/tapScopes';
import { grantRole } from '../../backend/services/roleService.js';
import { relayPersonalisation, relayTap, relayWrite } from '../../src/services/card/cardRelay.js';
import { CardEmulator } from '../standIns/card/CardEmulator.js';

/** Puts `card`, a CardEmulator, on the phone of `account`, and returns the app's `relay`. */
export function connectCard(account, card) {
  card.enterField();
  return {
    nfcUid: card.uid,
    transceive: async (apdu) => card.transceive(apdu),
    callFunction: account.call,
  };
}

/** Uses software cards as the app does, on a client from `createBackendClient`. */
export function createCardClient(client, { issuer } = {}) {
  let issuerPromise;

  async function createIssuer() {
    const account = issuer ?? (await client.registerAccount({ fullName: 'Đỗ Quang Huy' }));
    await grantRole(client.context.store, account.uid, 'cardIssuer');
    return account;
  }

  const getIssuer = () => (issuerPromise ??= createIssuer());

  async function issueCard(card = new CardEmulator()) {
    await relayPersonalisation(connectCard(await getIssuer(), card));
    return card;
  }

  const readTap = (account, card, scope, options) =>
    relayTap(connectCard(account, card), scope, options);

  async function linkCard(account, issuedCard) {
    const card = issuedCard ?? (await issueCard());
    const { tap } = await readTap(account, card, LINK_SCOPE);
    const { result, refusal } = await account.sendRequest('linkCard', { tap });
    if (refusal) throw new Error(`linkCard must succeed, received ${refusal.code}`);
    return { card, last4: result.card.last4, walletId: result.card.walletId };
  }

  async function assignCard(admin, { pointId, memberId }, issuedCard) {
    const card = issuedCard ?? (await issueCard());
    const { tap } = await readTap(admin, card, createAssignScope(pointId));
    const { last4 } = await admin.call('assignCard', { pointId, memberId, tap });
    return { card, last4 };
  }

  return {
    getIssuer,
    issueCard,
    linkCard,
    assignCard,
    readTap,
    writeCard: (account, card, startWrite) => relayWrite(connectCard(account, card), startWrite),
  };
}
