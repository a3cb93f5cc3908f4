import { createCardClient } from '../client/createCardClient.js';
import { CardEmulator } from '../standIns/card/CardEmulator.js';
import { getPastTime } from './pastTime.js';

const CARD_WALLET_BALANCE = 500_000;

async function linkFundedCard(client, account) {
  const { card, walletId } = await client.linkCard(account);
  const target = { type: 'wallet', walletId };
  await account.pay({ walletId: account.walletId, target, amount: CARD_WALLET_BALANCE });
  return card;
}

async function assignClassCards(client, classroom) {
  const pupils = (await classroom.listMembers()).filter(({ phone }) => !phone).slice(0, 3);
  const [pupil, classmate, blocked] = await Promise.all(
    pupils.map(
      async ({ id }) =>
        (await client.assignCard(classroom.admin, { pointId: classroom.id, memberId: id })).card,
    ),
  );
  await classroom.call('blockMemberCard', { memberId: pupils[2].id });
  return { pupil, classmate, blocked, cloned: pupil.createClone() };
}

/** Issues the software cards that the dev panel offers. */
export function seedCard(backend, { accounts, identificationPoints }) {
  const client = createCardClient(backend, { issuer: accounts.issuer });
  return backend.clock.runAt(getPastTime(14, '09:15'), async () => {
    const [issued, linked, friend, classCards] = await Promise.all([
      client.issueCard(),
      linkFundedCard(client, accounts.payer),
      linkFundedCard(client, accounts.friend),
      assignClassCards(client, identificationPoints.classroom),
    ]);
    return { cards: { blank: new CardEmulator(), issued, linked, friend, ...classCards } };
  });
}
