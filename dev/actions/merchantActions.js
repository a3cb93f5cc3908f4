import { calculateFee } from '@tich/domain/fees';
import { ownedCardsQuery } from '@tich/domain/queries/card';
import { heldPaymentRequestsQuery, pointOrdersQuery } from '@tich/domain/queries/merchant';

const COFFEE_LINES = [{ product: 'Cà phê đen', qty: 2, unitPrice: 15_000 }];

async function payAsCustomer({ neighbourhood }, payment) {
  const { friend } = neighbourhood.accounts;
  const { refusal } = await friend.pay({ walletId: friend.walletId, ...payment });
  if (refusal) throw new Error(`The payment was refused: ${refusal.code}`);
}

export function createCafeOrder({ neighbourhood: { accounts, points } }) {
  return accounts.merchant.call('createOrder', { pointId: points.cafe.id, lines: COFFEE_LINES });
}

export function payCafeCode(backend) {
  const target = { type: 'code', payload: backend.neighbourhood.points.cafe.staticQr };
  return payAsCustomer(backend, { target, amount: 25_000 });
}

export async function payCafeOrder(backend) {
  const { id: pointId, ownerId } = backend.neighbourhood.points.cafe;
  const [order] = await backend.store.query(
    pointOrdersQuery,
    { ownerId, pointId, status: 'open' },
    { limit: 1 },
  );
  if (!order) throw new Error('The café has no open order.');
  await payAsCustomer(backend, { target: { type: 'order', orderId: order.id } });
}

export async function requestCardApproval(backend) {
  const { merchant, payer } = backend.neighbourhood.accounts;
  const [card] = await backend.store.query(ownedCardsQuery, { ownerId: payer.uid }, { limit: 1 });
  if (!card) throw new Error(`${payer.fullName} has no linked card.`);
  const { id: orderId } = await createCafeOrder(backend);
  await merchant.call('startCardPayment', { orderId, payload: card.printedQr });
}

export async function approveCardPayment({ neighbourhood, store }) {
  const { payer } = neighbourhood.accounts;
  const [request] = await store.query(
    heldPaymentRequestsQuery,
    { holderId: payer.uid },
    { limit: 1 },
  );
  if (!request) throw new Error(`${payer.fullName} has no request to approve.`);
  const total = request.amount + calculateFee(request.amount, 'payment');
  const { refusal } = await payer.sendRequest('approvePaymentRequest', {
    paymentRequestId: request.id,
    total,
  });
  if (refusal) throw new Error(`The payment was refused: ${refusal.code}`);
}
