import assert from 'node:assert/strict';
import { QRPay } from 'vietnam-qr-pay';

/** Reads a VietQR code with an independent parser, into the fields of `parseQrPayload`. */
export function readWithVietnamQrPay(payload) {
  const { isValid, initMethod, consumer, amount, additionalData } = new QRPay(payload);
  assert.equal(isValid, true);
  assert.equal(initMethod, amount ? '12' : '11');
  return {
    bankBin: consumer.bankBin,
    accountNumber: consumer.bankNumber,
    minorAmount: amount ? Number(amount) : null,
    note: additionalData.purpose ?? null,
  };
}
