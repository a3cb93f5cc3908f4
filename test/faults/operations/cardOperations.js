import { LINK_SCOPE, createTillScope } from '@tich/domain/card/tapScopes';
import { callUntilAnswered } from '../faultyTransport.js';
import { listChanges } from '../model.js';
import {
  borrowHolder,
  chooseSmallAmount,
  createOrder,
  sendIncomingTransfer,
  submitPayment,
  submitRequest,
} from './steps.js';

async function topUpCardWallet(run, account, walletId) {
  const amount = chooseSmallAmount(run);
  await sendIncomingTransfer(run, {
    accountNumber: account.walletId,
    amount,
    changes: [[account.walletId, amount]],
  });
  const changes = listChanges.feeFreeTransfer(account.walletId, walletId, amount);
  await submitPayment(run, { account, target: { type: 'wallet', walletId }, amount, changes });
}

/** Runs `pay(sale)` for an order at the one till that every holder uses, so that they approve it. */
function payAtTill(run, pay) {
  return borrowHolder(run.world.idleCardHolders, async (holder) => {
    const amount = chooseSmallAmount(run);
    const { merchant, orderId } = await createOrder(run, amount, run.world.merchants[0]);
    const changes = listChanges.sale(holder.cardWalletId, merchant.walletId, amount);
    await pay({ holder, merchant, orderId, changes, total: -changes[0][1] });
  });
}

export function moveMoneyToCard(run) {
  return borrowHolder(run.world.idleCardHolders, (holder) =>
    topUpCardWallet(run, holder, holder.cardWalletId),
  );
}

export function approveCardPayment(run) {
  return payAtTill(run, async ({ holder, merchant, orderId, changes, total }) => {
    await callUntilAnswered(() =>
      merchant.call('startCardPayment', { orderId, payload: holder.printedQr }),
    );
    const { paymentRequest } = await run.backend.store.get(`orders/${orderId}`);
    if (!paymentRequest) return;
    const params = { paymentRequestId: paymentRequest.id, total };
    await submitRequest(run, { account: holder, action: 'approvePaymentRequest', params, changes });
  });
}

export function chargeCard(run) {
  return payAtTill(run, async ({ holder, merchant, orderId, changes, total }) => {
    const authProof = await callUntilAnswered(() =>
      run.world.biometrics.createCardProof(merchant, holder.card, createTillScope(orderId)),
    );
    await submitRequest(run, {
      account: merchant,
      action: 'chargeCard',
      params: { orderId, total },
      authProof,
      changes,
    });
  });
}

/** Links a card, funds it and unlinks it, which moves its money to the phone wallet. */
export function unlinkFundedCard(run) {
  return borrowHolder(run.world.idleSpareCardHolders, async (account) => {
    const { tap } = await callUntilAnswered(() =>
      run.world.cards.readTap(account, account.card, LINK_SCOPE),
    );
    const { state, result } = await submitRequest(run, {
      account,
      action: 'linkCard',
      params: { tap },
    });
    if (state !== 'succeeded') return;
    await topUpCardWallet(run, account, result.card.walletId);
    const unlinking = { account, action: 'unlinkCard', params: { cardId: account.card.uid } };
    while ((await submitRequest(run, unlinking)).state === 'cancelled');
    run.log.successorByWalletId.set(result.card.walletId, account.walletId);
  });
}
