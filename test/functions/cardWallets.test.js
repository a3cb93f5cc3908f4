import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { MAX_CARDS_PER_USER } from '@tich/domain/card/limits';
import { LINK_SCOPE, OWN_PHONE_SCOPE } from '@tich/domain/card/tapScopes';
import { DAY_MS } from '@tich/domain/time';
import { removeCardData } from '../../backend/services/card/cardDeletion.js';
import { consumeCardLimit } from '../../backend/services/card/cardLimitService.js';
import { freezeWallet } from '../../backend/services/walletService.js';
import { assertLedgerBalanced, assertRefused, getRefusalCode } from '../support/assertions.js';
import { startCardBackend } from '../support/startCardBackend.js';

let backend;
let merchant;
before(async () => {
  backend = await startCardBackend();
  merchant = await backend.createMerchant();
});
after(() => backend.stop());

const getWallet = (walletId) => backend.store.get(`wallets/${walletId}`);

async function createHolder(balance = 100_000) {
  const user = await backend.createUser({ balance: 50_000 });
  const { card, walletId } = await backend.linkCard(user);
  if (balance > 0) await backend.fundWallet(walletId, balance);
  const payMerchant = () => user.pay({ walletId, target: merchant.target, amount: 10_000 });
  return { user, card, cardId: card.uid, walletId, payMerchant };
}

async function sendLinkRequest(user, card, params) {
  const { tap } = await backend.readTap(user, card, LINK_SCOPE);
  return user.sendRequest('linkCard', { tap, ...params });
}

describe('linkCard', () => {
  it('opens an empty card wallet with the default limits', async () => {
    const { user, card, walletId } = await createHolder(0);
    const { kind, balance, cardId, cardLimits } = await getWallet(walletId);
    assert.deepEqual(
      { kind, balance, cardId, cardLimits },
      {
        kind: 'card',
        balance: 0,
        cardId: card.uid,
        cardLimits: { perPayment: 1_000_000, perDay: 5_000_000 },
      },
    );
    const { status, ownerId, linkedAccount } = await backend.getCardDocument(card);
    assert.deepEqual([status, ownerId, linkedAccount], ['active', user.uid, walletId]);
  });

  it('refuses a card that is linked or assigned', async () => {
    const { user, card } = await createHolder();
    const pupil = await backend.createPupil(await backend.createPoint());
    await assertRefused(sendLinkRequest(user, card), 'cardAlreadyLinked');
    await assertRefused(sendLinkRequest(merchant, card), 'cardInUse');
    await assertRefused(sendLinkRequest(user, pupil.card), 'cardInUse');
  });

  it('gives a card to one of two people who link it at once', async () => {
    const card = await backend.issueCard();
    const attempts = [];
    for (const user of [await backend.createUser(), await backend.createUser()]) {
      attempts.push({ user, ...(await backend.readTap(user, card, LINK_SCOPE)) });
    }
    const codes = await Promise.all(
      attempts.map(({ user, tap }) => getRefusalCode(user.sendRequest('linkCard', { tap }))),
    );
    assert.deepEqual(codes.sort(), ['cardInUse', undefined]);
  });

  it(`refuses a card past ${MAX_CARDS_PER_USER}`, async () => {
    const user = await backend.createUser();
    for (let index = 0; index < MAX_CARDS_PER_USER; index += 1) await backend.linkCard(user);
    await assertRefused(sendLinkRequest(user, await backend.issueCard()), 'tooManyCards');
  });

  it('replaces a lost card, keeping the wallet and blocking the old card for good', async () => {
    const { user, card, cardId, walletId, payMerchant } = await createHolder();
    await user.call('blockCard', { cardId });
    const { result } = await sendLinkRequest(user, await backend.issueCard(), {
      replacedCardId: cardId,
    });
    assert.equal(result.card.walletId, walletId);
    assert.equal((await payMerchant()).result.balance, 89_999);
    await assertRefused(user.sendRequest('unblockCard', { cardId }), 'cardNotOwned');
    await assertRefused(sendLinkRequest(merchant, card), 'cardBlocked');
  });
});

describe('a card wallet', () => {
  it('takes money from the phone wallet without a fee', async () => {
    const { user, walletId } = await createHolder(0);
    await user.pay({
      walletId: user.walletId,
      target: { type: 'wallet', walletId },
      amount: 50_000,
    });
    assert.deepEqual(
      await Promise.all([user.walletId, walletId].map(backend.getBalance)),
      [0, 50_000],
    );
  });

  it('cannot pay while its card is blocked', async () => {
    const { user, card, cardId, payMerchant } = await createHolder();
    await user.call('blockCard', { cardId });
    await assertRefused(payMerchant(), 'cardBlocked');
    await assertRefused(backend.readTap(user, card, OWN_PHONE_SCOPE), 'cardBlocked');
    await assertRefused(user.call('unblockCard', { cardId }), 'invalidInput');
    await user.sendRequest('unblockCard', { cardId });
    assert.equal((await payMerchant()).result.balance, 89_999);
  });

  it('is managed by nobody but its holder', async () => {
    const { cardId } = await createHolder();
    const limits = { perPayment: 1_000, perDay: 1_000 };
    await assertRefused(merchant.call('blockCard', { cardId }), 'cardNotOwned');
    for (const action of ['unblockCard', 'unlinkCard', 'setCardLimits']) {
      await assertRefused(merchant.sendRequest(action, { cardId, limits }), 'cardNotOwned');
    }
    await assertRefused(
      sendLinkRequest(merchant, await backend.issueCard(), { replacedCardId: cardId }),
      'cardNotOwned',
    );
  });
});

describe('card limits', () => {
  function spend({ cardId, walletId }, total) {
    return backend.store.runTransaction(async (transaction) => {
      const wallet = await transaction.get(`wallets/${walletId}`);
      consumeCardLimit(backend.context, transaction, { card: { id: cardId }, wallet, total });
    });
  }

  it('hold to the đồng, and start again the next day', async () => {
    const holder = await createHolder();
    await holder.user.sendRequest('setCardLimits', {
      cardId: holder.cardId,
      limits: { perPayment: 20_000, perDay: 30_000 },
    });
    await assert.rejects(spend(holder, 20_001), { code: 'cardPaymentLimitExceeded' });
    await spend(holder, 20_000);
    await assert.rejects(spend(holder, 10_001), { code: 'cardDailyLimitExceeded' });
    await spend(holder, 10_000);
    backend.clock.advance(DAY_MS);
    await assert.doesNotReject(spend(holder, 20_000));
  });

  it("keep a card out of the holder's other wallets", async () => {
    const { user, cardId } = await createHolder();
    await assert.rejects(spend({ cardId, walletId: user.walletId }, 1_000), {
      code: 'cardWalletMismatch',
    });
  });

  it('refuse a daily limit below the limit per payment', async () => {
    const { user, cardId } = await createHolder();
    await assertRefused(
      user.sendRequest('setCardLimits', { cardId, limits: { perPayment: 2_000, perDay: 1_999 } }),
      'invalidInput',
    );
  });
});

describe('unlinkCard', () => {
  it('moves any balance to the phone wallet, closes the wallet and frees the card', async () => {
    const { user, card, cardId, walletId } = await createHolder(10_500);
    await user.pay({ walletId, target: merchant.target, amount: 10_000 });
    assert.equal((await user.sendRequest('unlinkCard', { cardId })).state, 'succeeded');
    assert.equal(await backend.getBalance(user.walletId), 50_499);
    assert.equal(await getWallet(walletId), null);
    await assertRefused(
      user.call('resolvePayee', { target: { type: 'wallet', walletId } }),
      'payeeClosed',
    );
    assert.notEqual((await backend.linkCard(await backend.createUser(), card)).walletId, walletId);
    await assertLedgerBalanced(backend);
  });

  it('opens a phone wallet for the money of a blocked card, which stays blocked', async () => {
    const user = await backend.registerAccount();
    const { card, walletId } = await backend.linkCard(user);
    await backend.fundWallet(walletId, 7_000);
    await user.call('blockCard', { cardId: card.uid });
    await user.sendRequest('unlinkCard', { cardId: card.uid });
    assert.equal((await user.call('createWallet', { kind: 'phone' })).balance, 7_000);
    await assertRefused(sendLinkRequest(user, card), 'cardBlocked');
  });

  it('lets no money out of a frozen wallet', async () => {
    const { user, cardId, walletId } = await createHolder();
    await freezeWallet(backend.store, walletId, 'operator');
    await assertRefused(user.sendRequest('unlinkCard', { cardId }), 'walletFrozen');
  });

  it('waits for a pending transaction', async () => {
    const { user, cardId, walletId } = await createHolder();
    await backend.store.create(`transactions/${cardId}`, { walletId, status: 'pending' });
    await assertRefused(user.sendRequest('unlinkCard', { cardId }), 'cardWalletPending');
  });
});

describe('resolveCardCode', () => {
  it('selects the card wallet for the holder alone, and only by the whole code', async () => {
    const { user, card, cardId, walletId } = await createHolder();
    const { printedQr: payload } = await backend.getCardDocument(card);
    assert.equal((await user.call('resolveCardCode', { payload })).walletId, walletId);
    await assertRefused(merchant.call('resolveCardCode', { payload }), 'cardNotOwned');
    for (const token of [cardId, `${cardId}_${'A'.repeat(20)}`, '..']) {
      await assertRefused(
        user.call('resolveCardCode', { payload: `tich://card/${token}` }),
        'cardUnknown',
      );
    }
    await user.call('blockCard', { cardId });
    await assertRefused(user.call('resolveCardCode', { payload }), 'cardBlocked');
  });
});

describe('removeCardData', () => {
  it('blocks the cards and forgets their owner, also when it runs twice', async () => {
    const { user, card } = await createHolder();
    await removeCardData(backend.context, user.uid);
    await removeCardData(backend.context, user.uid);
    const { status, ownerId, linkedAccount } = await backend.getCardDocument(card);
    assert.deepEqual([status, ownerId, linkedAccount], ['blocked', null, null]);
  });
});
