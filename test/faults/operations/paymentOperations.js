import { callUntilAnswered } from '../faultyTransport.js';
import { listChanges } from '../model.js';
import {
  chooseAmount,
  chooseSmallAmount,
  createOrder,
  sendIncomingTransfer,
  submitPayment,
  submitRequest,
} from './steps.js';

async function payMerchant(run, { merchant, target, amount }) {
  const account = run.chooser.chooseItem(run.world.payers);
  const changes = listChanges.sale(account.walletId, merchant.walletId, amount);
  const { state, result } = await submitPayment(run, { account, target, amount, changes });
  if (state === 'succeeded') run.world.sales.push({ merchant, payment: result.transaction });
}

export function payPoint(run) {
  const merchant = run.chooser.chooseItem(run.world.merchants);
  return payMerchant(run, { merchant, target: merchant.target, amount: chooseAmount(run) });
}

/** Pays an order, sometimes in a race with another payer, a bank transfer or its cancellation. */
export async function payOrder(run) {
  const amount = chooseSmallAmount(run);
  const { merchant, orderId } = await createOrder(run, amount);
  const payFromWallet = () =>
    payMerchant(run, { merchant, target: { type: 'order', orderId }, amount });
  const changes = listChanges.takings(merchant.walletId, amount);
  const startRival = run.chooser.chooseItem([
    payFromWallet,
    () => sendIncomingTransfer(run, { accountNumber: orderId, amount, changes }),
    () => callUntilAnswered(() => merchant.call('cancelOrder', { orderId })),
  ]);
  await Promise.all([payFromWallet(), run.chooser.chooseBoolean(0.3) && startRival()]);
}

export function payPerson(run) {
  const account = run.chooser.chooseItem(run.world.payers);
  const { walletId } = run.chooser.chooseItem(run.world.payers);
  const amount = chooseAmount(run);
  const changes = listChanges.transfer(account.walletId, walletId, amount);
  return submitPayment(run, { account, target: { type: 'wallet', walletId }, amount, changes });
}

export async function refundPayment(run) {
  // Choosing among the latest sales makes several refunds meet at one payment.
  const sale = run.chooser.chooseItem(run.world.sales.slice(-5));
  if (!sale) return;
  const { merchant, payment } = sale;
  const amount = run.chooser.chooseInteger(1_000, payment.amount);
  await submitRequest(run, {
    account: merchant,
    action: 'refundPayment',
    params: { transactionId: `${payment.reference}-in`, amount },
    changes: listChanges.feeFreeTransfer(merchant.walletId, payment.walletId, amount),
  });
}
