import { calculateFee } from '@tich/domain/fees';
import { OUTSIDE_CODES } from '../../../dev/samples/outsideCodes.js';
import { ALLOWED, OWN_DATA, PHONE_PROOFS, allowOwner } from './expectations.js';

const BANK_TARGET = { type: 'code', payload: OUTSIDE_CODES.person };
const PAY_ROW = {
  name: 'pay',
  proofs: [...PHONE_PROOFS, 'cardBiometric'],
  expected: allowOwner('walletNotOwned'),
};
const getRequestInput = ({ clientRequestId }) => ({ clientRequestId });

export const paymentRows = [
  { name: 'createWallet', input: () => ({ kind: 'phone' }), expected: allowOwner(OWN_DATA) },
  {
    name: 'resolvePayee',
    variant: "of the owner's wallet",
    input: ({ owner }) => ({ target: { type: 'wallet', walletId: owner.walletId } }),
    rateLimits: ['nameEnquiry'],
    expected: allowOwner(ALLOWED),
  },
  {
    name: 'resolvePayee',
    variant: 'at a bank',
    input: () => ({ target: BANK_TARGET }),
    rateLimits: ['nameEnquiry'],
    expected: allowOwner(OWN_DATA),
  },
  {
    ...PAY_ROW,
    variant: 'to a wallet',
    input: ({ owner, customer }) => ({
      walletId: owner.walletId,
      target: { type: 'wallet', walletId: customer.walletId },
      amount: 10_000,
      total: 10_003,
      note: 'Cảm ơn',
    }),
    boundedBy: 'the balance, which each payment lowers',
  },
  {
    ...PAY_ROW,
    variant: 'to a bank',
    input: ({ owner }) => ({
      walletId: owner.walletId,
      target: BANK_TARGET,
      amount: 10_000,
      total: 10_003,
    }),
    boundedBy: 'the balance, which each payment lowers',
  },
  {
    ...PAY_ROW,
    variant: 'against a quote',
    input: ({ owner, foreignPayee: { quote, fixedAmount } }) => ({
      walletId: owner.walletId,
      target: { type: 'quote', quoteId: quote.id, foreignAmount: quote.fixedForeignAmount },
      amount: fixedAmount,
      total: fixedAmount + calculateFee(fixedAmount, 'payment'),
    }),
    boundedBy: 'the balance, which each payment lowers',
  },
  {
    ...PAY_ROW,
    variant: 'by card',
    proof: ({ ownPhoneProof }) => ownPhoneProof,
    input: ({ cardWalletId, merchant }) => ({
      walletId: cardWalletId,
      target: { type: 'point', pointId: merchant.point.id },
      amount: 10_000,
      total: 10_001,
    }),
    rateLimits: ['biometricMatch'],
    expected: allowOwner('tapExpired'),
  },
  {
    name: 'getRequestStatus',
    input: getRequestInput,
    expected: allowOwner(OWN_DATA),
    emptyAnswer: () => ({ state: 'unknown' }),
  },
  {
    name: 'cancelRequest',
    input: getRequestInput,
    expected: allowOwner(OWN_DATA),
    emptyAnswer: () => ({ state: 'cancelled' }),
  },
  {
    name: 'getStatementTotals',
    input: ({ owner }) => ({
      walletId: owner.walletId,
      pointId: owner.point.id,
      type: 'receive',
      from: '2027-01-01T00:00:00Z',
      before: '2027-02-01T00:00:00Z',
    }),
    rateLimits: ['report'],
    expected: allowOwner(OWN_DATA),
    emptyAnswer: () => ({ count: 0, moneyIn: 0, moneyOut: 0 }),
  },
];
