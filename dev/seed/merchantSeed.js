import { getPastTime } from './pastTime.js';

const MENU = {
  blackCoffee: { product: 'Cà phê đen', unitPrice: 15_000 },
  milkCoffee: { product: 'Cà phê sữa đá', unitPrice: 25_000 },
  eggCoffee: { product: 'Cà phê trứng', unitPrice: 35_000 },
  lemonTea: { product: 'Trà chanh', unitPrice: 12_000 },
  sandwich: { product: 'Bánh mì pa-tê', unitPrice: 20_000 },
  soyMilk: { product: 'Sữa đậu nành', unitPrice: 10_000 },
};

// Each row is: days ago, time, point, payer, quantities, refunded amount. Today's have no time.
const ORDERS = [
  [6, '09:10', 'cafe', 'admin', { eggCoffee: 2 }],
  [4, '15:20', 'cafe', 'payer', { milkCoffee: 2, lemonTea: 1 }, 12_000],
  [3, '06:55', 'bakery', 'friend', { sandwich: 3, soyMilk: 2 }],
  [2, '10:40', 'cafe', 'issuer', { eggCoffee: 1, blackCoffee: 1 }],
  [1, '14:05', 'cafe', 'friend', { lemonTea: 4 }],
  [0, null, 'bakery', 'admin', { sandwich: 2, soyMilk: 1 }],
  [0, null, 'cafe', 'friend', { milkCoffee: 1, eggCoffee: 2 }],
  [0, null, 'cafe', 'payer', { blackCoffee: 2 }],
];

function requireSuccess({ refusal, result }) {
  if (refusal) throw new Error(`a seed request must succeed, received ${refusal.code}`);
  return result;
}

async function sellOrder({ merchant, payer, pointId, quantities, refundedAmount }) {
  const lines = Object.entries(quantities).map(([key, qty]) => ({ ...MENU[key], qty }));
  const { id: orderId } = await merchant.call('createOrder', { pointId, lines });
  const target = { type: 'order', orderId };
  const { transaction } = requireSuccess(await payer.pay({ walletId: payer.walletId, target }));
  if (!refundedAmount) return;
  const refund = {
    transactionId: `${transaction.reference}-in`,
    amount: refundedAmount,
    note: 'Quán hết món',
  };
  requireSuccess(await merchant.sendRequest('refundPayment', refund));
}

export async function seedMerchant(backend, { accounts, points }) {
  for (const [dayCount, clockTime, pointKey, payerKey, quantities, refundedAmount] of ORDERS) {
    const time = clockTime ? getPastTime(dayCount, clockTime) : new Date();
    await backend.clock.runAt(time, () =>
      sellOrder({
        merchant: accounts.merchant,
        payer: accounts[payerKey],
        pointId: points[pointKey].id,
        quantities,
        refundedAmount,
      }),
    );
  }
}
