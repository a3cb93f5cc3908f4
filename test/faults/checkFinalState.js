import { isDeepStrictEqual } from 'node:util';
import { checkBalances } from './checkBalances.js';
import { checkCheckIns } from './checkCheckIns.js';
import { countBy, readCollection } from './collections.js';
import { indexBankBooks, isCreditKept } from './model.js';

// Each check returns findings of the form `{ subject, expectedCount, actualCount }`.

function checkRequestEffects(requests, transactions) {
  const countByRequestId = countBy(transactions, ({ clientRequestId }) => clientRequestId);
  return requests
    .filter(({ changes }) => changes)
    .map(({ action, clientRequestId, finalAnswer }) => ({
      subject: `transactions of the ${finalAnswer.state} ${action} ${clientRequestId}`,
      expectedCount: finalAnswer.state === 'succeeded' ? 1 : 0,
      actualCount: countByRequestId.get(clientRequestId) ?? 0,
    }));
}

function checkBankTransfers(requests, books) {
  const acknowledgedReferences = new Set(
    requests
      .filter(
        ({ isBankTransfer, finalAnswer }) => isBankTransfer && finalAnswer.state === 'succeeded',
      )
      .map(({ finalAnswer }) => finalAnswer.result.transaction.reference),
  );
  const getStatus = (reference) => books.transferByReference.get(reference)?.status;
  return [...new Set([...acknowledgedReferences, ...books.transferByReference.keys()])]
    .filter((reference) => getStatus(reference) !== 'reversed')
    .map((reference) => ({
      subject: `bank transfers under ${reference}`,
      expectedCount: Number(acknowledgedReferences.has(reference)),
      actualCount: Number(getStatus(reference) === 'succeeded'),
    }));
}

function checkCredits(credits, transactions, books) {
  const countByCreditId = countBy(
    transactions.filter(({ reversedAt }) => !reversedAt),
    ({ bankCreditId }) => bankCreditId,
  );
  return credits.map(({ creditId }) => ({
    subject: `transactions of the credit ${creditId}`,
    expectedCount: Number(isCreditKept(books, creditId)),
    actualCount: countByCreditId.get(creditId) ?? 0,
  }));
}

function checkOrders(orders, transactions) {
  const countByOrderId = countBy(
    transactions.filter(({ type }) => type === 'receive'),
    ({ orderId }) => orderId,
  );
  return orders.map(({ id, status }) => ({
    subject: `payments of the ${status} order ${id}`,
    expectedCount: Number(status === 'paid'),
    actualCount: countByOrderId.get(id) ?? 0,
  }));
}

function listExcessRefunds(transactions) {
  const remainderById = new Map(transactions.map(({ id, amount }) => [id, amount]));
  for (const { refundOfId, amount } of transactions.filter(({ type }) => type === 'refund')) {
    remainderById.set(refundOfId, remainderById.get(refundOfId) - amount);
  }
  return [...remainderById]
    .filter(([, remainder]) => remainder < 0)
    .map(([id]) => `refunds exceed the payment ${id}`);
}

function listAnswerViolations({ action, clientRequestId, answers, finalAnswer }) {
  if (finalAnswer.state === 'pending') return [`${action} ${clientRequestId} is still pending`];
  return answers
    .filter((answer) => answer.state !== 'pending' && !isDeepStrictEqual(answer, finalAnswer))
    .map(
      ({ state }) => `${action} ${clientRequestId} was answered ${state}, unlike its final answer`,
    );
}

/** Compares Firestore with the model, and returns the run's figures and its `violations`. */
export async function checkFinalState(backend, world, log) {
  const { requests, credits } = log;
  for (const request of requests) {
    const { account, clientRequestId } = request;
    request.finalAnswer = await account.call('getRequestStatus', { clientRequestId });
  }
  const books = indexBankBooks(backend.bank.getBooks());
  const transactions = (await readCollection(backend, 'transactions')).filter(
    ({ status }) => status !== 'failed',
  );
  const findings = [
    ...checkRequestEffects(requests, transactions),
    ...checkBankTransfers(requests, books),
    ...checkCredits(credits, transactions, books),
    ...checkOrders(await readCollection(backend, 'orders'), transactions),
    ...(await checkCheckIns(backend, world, requests)),
  ].filter(({ expectedCount, actualCount }) => expectedCount !== actualCount);
  const { ledgerDifference, violations: balanceViolations } = await checkBalances(
    backend,
    log,
    books,
  );
  const pendingRecords = [
    ...transactions,
    ...(await readCollection(backend, 'bankTransfers')),
  ].filter(({ status }) => status === 'pending');

  return {
    lostRequestCount: findings.filter(
      ({ expectedCount, actualCount }) => actualCount < expectedCount,
    ).length,
    duplicateEffectCount: findings.filter(
      ({ expectedCount, actualCount }) => actualCount > expectedCount,
    ).length,
    ledgerDifference,
    requestCountByOutcome: Object.fromEntries(
      [
        ...countBy(
          requests,
          ({ action, finalAnswer }) =>
            `${action}.${finalAnswer.refusal?.code ?? finalAnswer.state}`,
        ),
      ].sort(),
    ),
    violations: [
      ...findings.map(
        ({ subject, expectedCount, actualCount }) =>
          `${subject}: expected ${expectedCount}, found ${actualCount}`,
      ),
      ...balanceViolations,
      ...listExcessRefunds(transactions),
      ...requests.flatMap(listAnswerViolations),
      ...pendingRecords.map(({ path }) => `${path} is still pending`),
    ],
  };
}
