import { heldPaymentRequestsQuery } from '@tich/domain/queries/merchant';
import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { createCardClient } from '../../dev/client/createCardClient.js';

/** Returns a holder of a funded card, with a template of `modality` on it if one is given. */
export async function createCardHolder(backend, { modality, balance = 500_000 } = {}) {
  const account = await backend.createUser({ fullName: 'Hoàng Thu Hà' });
  const { card, walletId: cardWalletId } = await createCardClient(backend).linkCard(account);
  await backend.fundWallet(cardWalletId, balance);
  if (modality) await createBiometricClient(backend).enroll(account, { card, modality });
  const { printedQr } = await backend.store.get(`cards/${card.uid}`);
  const listPaymentRequests = () =>
    backend.store.query(heldPaymentRequestsQuery, { holderId: account.uid }, { limit: 10 });
  return { ...account, card, cardWalletId, printedQr, listPaymentRequests };
}

/** Makes the card's first payment to the shop: 10,000 and a fee of 1. */
export async function approveMerchant(shop, holder) {
  const { id: orderId } = await shop.createOrder({ amount: 10_000 });
  await shop.merchant.call('startCardPayment', { orderId, payload: holder.printedQr });
  const [{ id: paymentRequestId }] = await holder.listPaymentRequests();
  await holder.sendRequest('approvePaymentRequest', { paymentRequestId, total: 10_001 });
}
