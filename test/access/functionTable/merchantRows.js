import { TEST_POINT } from '../../../dev/client/createTestFactories.js';
import { COFFEE_LINES } from '../../support/merchantFixtures.js';
import { OWN_DATA, PHONE_PROOFS, allowOwner, allowOwnerWithRole } from './expectations.js';

const DAY = '2027-01-12';
const CHARGE_ROW = {
  name: 'chargeCard',
  proofs: ['cardBiometric'],
  input: ({ orderId }) => ({ orderId, total: 20_002 }),
};

export const merchantRows = [
  {
    name: 'createPaymentPoint',
    input: () => TEST_POINT,
    rateLimits: ['pointCreation'],
    expected: allowOwnerWithRole({ merchant: OWN_DATA }),
  },
  {
    name: 'setPaymentPointStatus',
    input: ({ owner }) => ({ pointId: owner.point.id, status: 'archived' }),
    expected: allowOwnerWithRole(),
  },
  {
    name: 'getTakings',
    input: ({ owner }) => ({ pointIds: [owner.point.id], day: DAY }),
    rateLimits: ['report'],
    expected: allowOwnerWithRole({ merchant: OWN_DATA }),
    emptyAnswer: ({ owner }) => [{ pointId: owner.point.id, gross: 0, count: 0 }],
  },
  {
    name: 'getTotalTakings',
    input: () => ({ day: DAY }),
    rateLimits: ['report'],
    expected: allowOwnerWithRole({ merchant: OWN_DATA }),
  },
  {
    name: 'getPaymentPointSummary',
    input: ({ owner }) => ({ pointId: owner.point.id, fromDay: DAY, toDay: DAY }),
    rateLimits: ['report'],
    expected: allowOwnerWithRole(),
  },
  {
    name: 'createOrder',
    input: ({ owner }) => ({ pointId: owner.point.id, lines: COFFEE_LINES, amount: null }),
    rateLimits: ['orderCreation'],
    expected: allowOwnerWithRole(),
  },
  { name: 'cancelOrder', input: ({ orderId }) => ({ orderId }), expected: allowOwnerWithRole() },
  {
    name: 'startCardPayment',
    variant: 'by printed code',
    input: ({ orderId, customer }) => ({ orderId, payload: customer.printedQr }),
    rateLimits: ['paymentRequest', 'paymentRequestPerCard'],
    expected: allowOwnerWithRole(),
  },
  {
    name: 'startCardPayment',
    variant: 'by tap',
    input: ({ orderId, tillProof }) => ({ orderId, tap: tillProof.tap }),
    rateLimits: ['paymentRequest'],
    expected: allowOwnerWithRole({ merchant: 'tapExpired' }),
  },
  {
    ...CHARGE_ROW,
    proof: ({ tillProof }) => tillProof,
    rateLimits: ['biometricMatch'],
    expected: allowOwnerWithRole({ merchant: 'tapExpired' }),
  },
  {
    ...CHARGE_ROW,
    variant: "with a tap on the other merchant's phone",
    proof: ({ otherTillProof }) => otherTillProof,
    expected: allowOwnerWithRole({ owner: 'tapExpired' }),
  },
  {
    name: 'approvePaymentRequest',
    proofs: PHONE_PROOFS,
    input: ({ paymentRequestId }) => ({ paymentRequestId, total: 20_002 }),
    expected: allowOwner('paymentRequestClosed'),
  },
  {
    name: 'declinePaymentRequest',
    input: ({ paymentRequestId }) => ({ paymentRequestId }),
    expected: allowOwner(OWN_DATA),
  },
  {
    name: 'revokeMerchantApproval',
    input: ({ approvalId }) => ({ approvalId }),
    expected: allowOwner(OWN_DATA),
  },
  {
    name: 'refundPayment',
    proofs: PHONE_PROOFS,
    input: ({ receiptId }) => ({ transactionId: receiptId, amount: 5_000, note: 'Hết hàng' }),
    boundedBy: 'the payment, which has already named its payer',
    expected: allowOwnerWithRole(),
  },
];
