import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readWithVietnamQrPay } from '../support/readWithVietnamQrPay.js';
import { startTestBackend } from '../support/startTestBackend.js';

const backend = await startTestBackend();
after(backend.stop);

test("vietnam-qr-pay reads a point's and an order's code as their virtual accounts", async () => {
  const { point, call } = await backend.createMerchant();
  const order = await call('createOrder', { pointId: point.id, amount: 30_000 });
  const bankBin = backend.context.settings.partnerBankBin;
  assert.deepEqual([point.staticQr, order.qrPayload].map(readWithVietnamQrPay), [
    { bankBin, accountNumber: point.id, minorAmount: null, note: null },
    { bankBin, accountNumber: order.id, minorAmount: 30_000, note: null },
  ]);
});
