import { OWN_PHONE_SCOPE } from '@tich/domain/card/tapScopes';
import { AppError } from '@tich/domain/errors';
import { calculateFee } from '@tich/domain/fees';
import { captureRefusal } from '../utils/captureRefusal.js';
import { createReference } from '../utils/ids.js';
import { consumeCardLimit } from './card/cardLimitService.js';
import { ROUTE_BY_KIND, locatePayee } from './payees/payeeRoutes.js';
import { enforceRateLimit } from './rateLimitService.js';
import { acceptRequest, deferRequest, refuseRequest } from './requestService.js';
import { recordTransaction } from './transactionRecords.js';
import { getSpendableWallet } from './walletService.js';

/** Returns what Confirm Payment shows about the payee. */
export async function resolvePayee(context, { target }) {
  const { route, address } = locatePayee(context, target);
  const prepared = await route.prepare?.(context, address);
  const payee = await route.resolve(context, context.store, address, prepared);
  return { ...payee, recipient: undefined };
}

function calculateCheckedFee(payee, { amount, total }) {
  if (amount !== (payee.fixedAmount ?? amount)) {
    throw new AppError('amountMismatch', `amount must be ${payee.fixedAmount}, received ${amount}`);
  }
  const fee = calculateFee(amount, payee.feeKind);
  if (total !== amount + fee) {
    throw new AppError('totalMismatch', `total must be ${amount + fee}, received ${total}`);
  }
  return fee;
}

function buildPayerFields({ wallet, payee, fee }, { params, authMethod, clientRequestId }) {
  return {
    reference: createReference(),
    direction: 'out',
    ownerId: wallet.ownerId,
    walletId: wallet.id,
    walletKind: wallet.kind,
    type: payee.feeKind === 'payment' ? 'payment' : 'transfer',
    amount: params.amount,
    fee,
    counterparty: payee.name,
    counterpartyDetail: payee.detail,
    category: payee.category,
    note: (params.note ?? payee.note) || null,
    pointId: payee.pointId,
    orderId: payee.orderId,
    lines: payee.lines,
    repeatTarget: payee.repeatTarget,
    authMethod,
    clientRequestId,
  };
}

/**
 * Pays `request.params.target` from a wallet of `payer`, a user document, and returns the answer.
 * Its result is `{ payeeKind, transaction, balance }`, with the payer's new balance.
 */
export async function executePayment(context, transaction, request, payer = context.user) {
  const { params } = request;
  const { route, address } = locatePayee(context, params.target);
  const wallet = await getSpendableWallet(transaction, params.walletId, payer.id);
  const payee = await route.resolve(context, transaction, address);
  if (payee.recipient?.walletId === wallet.id) {
    throw new AppError('sameWallet', 'target must not be the wallet that walletId names');
  }
  const fee = calculateCheckedFee(payee, params);
  const payerFields = buildPayerFields({ wallet, payee, fee }, request);

  const { value: record, error } = await captureRefusal(() =>
    transaction.runWithSavepoint(() => {
      const { card } = request.identity;
      if (card) consumeCardLimit(context, transaction, { card, wallet, total: params.total });
      return route.settle(context, transaction, { payer, payee, payerFields, request });
    }),
  );
  if (error) {
    // The record names the payee and costs the caller nothing, like a name enquiry.
    await enforceRateLimit(context, 'refusedPayment', context.caller.uid);
    recordTransaction(context, transaction, {
      ...payerFields,
      status: 'failed',
      failureReason: error.code,
    });
    return refuseRequest(error);
  }
  const result = {
    payeeKind: address.kind,
    transaction: record,
    balance: wallet.balance - record.moneyOut,
  };
  return record.status === 'pending' ? deferRequest(result) : acceptRequest(result);
}

/** The steps of the `pay` request, as `defineRequest` takes them. */
export const paymentSteps = {
  getReadPaths(context, { params }) {
    const { route, address } = locatePayee(context, params.target);
    return [`wallets/${params.walletId}`, ...route.getReadPaths(address)];
  },

  getProofScope: () => OWN_PHONE_SCOPE,

  execute: executePayment,

  complete: (context, answer) =>
    answer.state === 'pending'
      ? ROUTE_BY_KIND[answer.result.payeeKind].complete(context, answer)
      : answer,
};
