import { getPastTime } from './pastTime.js';

// Each row is: days ago, time, payer, payee (a point or an account), amount, note.
const PAYMENTS = [
  [20, '07:42', 'payer', 'cafe', 35_000],
  [18, '18:15', 'payer', 'grocery', 128_000],
  [16, '09:05', 'friend', 'wardOffice', 60_000, 'Lệ phí chứng thực'],
  [13, '16:40', 'payer', 'bookshop', 186_000],
  [12, '08:10', 'admin', 'cafe', 45_000],
  [10, '10:25', 'payer', 'clinic', 250_000],
  [10, '11:02', 'payer', 'pharmacy', 82_000],
  [8, '20:30', 'friend', 'payer', 150_000, 'Tiền ăn tối'],
  [6, '07:20', 'friend', 'cafe', 58_000],
  [6, '07:35', 'payer', 'bakery', 25_000],
  [5, '08:02', 'issuer', 'cafe', 70_000],
  [5, '12:10', 'payer', 'noodleShop', 60_000],
  [5, '15:45', 'admin', 'cafe', 95_000],
  [4, '07:05', 'admin', 'bakery', 50_000],
  [4, '09:30', 'friend', 'cafe', 124_000],
  [3, '11:45', 'payer', 'canteen', 35_000],
  [3, '14:20', 'issuer', 'cafe', 39_000],
  [2, '08:15', 'friend', 'cafe', 168_000],
  [2, '19:05', 'payer', 'friend', 200_000, 'Mừng sinh nhật Hà'],
  [2, '21:10', 'payer', 'carPark', 10_000],
  [1, '07:40', 'payer', 'busStop', 10_000],
  [1, '08:12', 'payer', 'cafe', 50_000],
  [1, '16:30', 'admin', 'cafe', 84_000],
];

export async function seedPayment(backend, { accounts, points }) {
  for (const [dayCount, clockTime, payerKey, payeeKey, amount, note] of PAYMENTS) {
    const payer = accounts[payerKey];
    const target = points[payeeKey]
      ? { type: 'code', payload: points[payeeKey].staticQr }
      : { type: 'wallet', walletId: accounts[payeeKey].walletId };
    const { refusal } = await backend.clock.runAt(getPastTime(dayCount, clockTime), () =>
      payer.pay({ walletId: payer.walletId, target, amount, note }),
    );
    if (refusal) throw new Error(`Seed payment from ${payerKey} to ${payeeKey}: ${refusal.code}`);
  }
}
