import { calculateFee } from '@tich/domain/fees';
import { ownedCardsQuery } from '@tich/domain/queries/card';
import { pointOrdersQuery } from '@tich/domain/queries/merchant';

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

async function getNewestPaymentRequest({ neighbourhood, store }) {
  const definition = { collection: 'paymentRequests', orderBy: [['expiresAt', 'desc']] };
  const [request] = await store.query(definition, {}, { limit: 1 });
  const holder = Object.values(neighbourhood.accounts).find(({ uid }) => uid === request?.holderId);
  if (!holder) throw new Error('No test login has a request to approve.');
  return { request, holder };
}

export async function approveCardPayment(backend) {
  const { request, holder } = await getNewestPaymentRequest(backend);
  const total = request.amount + calculateFee(request.amount, 'payment');
  const { refusal } = await holder.sendRequest('approvePaymentRequest', {
    paymentRequestId: request.id,
    total,
  });
  if (refusal) throw new Error(`The payment was refused: ${refusal.code}`);
}
