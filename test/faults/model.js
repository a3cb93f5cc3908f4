// The expected state, from the spec's rules, the answers that the app got and the bank's books.
// It imports nothing from the backend or the domain.

const calculateFee = (amount, basisPoints) =>
  Number((BigInt(amount) * BigInt(basisPoints) + 9_999n) / 10_000n);

/** Each returns the `[walletId, change]` pairs of an operation that succeeds. */
export const listChanges = {
  outsidePayment: (from, amount) => [[from, -amount - calculateFee(amount, 1)]],
  outsideTransfer: (from, amount) => [[from, -amount - calculateFee(amount, 3)]],
  takings: (to, amount) => [[to, amount - calculateFee(amount, 2)]],
  sale: (from, to, amount) => [
    ...listChanges.outsidePayment(from, amount),
    ...listChanges.takings(to, amount),
  ],
  transfer: (from, to, amount) => [...listChanges.outsideTransfer(from, amount), [to, amount]],
  feeFreeTransfer: (from, to, amount) => [
    [from, -amount],
    [to, amount],
  ],
};

/** Returns whether the wallet keeps an incoming credit: the bank neither reversed nor got it back. */
export function isCreditKept(books, creditId) {
  return (
    books.creditById.get(creditId).status === 'succeeded' && !books.returnedCreditIds.has(creditId)
  );
}

function hasLastingEffect(books, { finalAnswer, isBankTransfer }) {
  if (finalAnswer.state !== 'succeeded') return false;
  return (
    !isBankTransfer ||
    books.transferByReference.get(finalAnswer.result.transaction.reference)?.status === 'succeeded'
  );
}

/** Returns each wallet's balance less its debt. A closed wallet's money is its successor's. */
export function calculateExpectedBalances({ requests, credits, successorByWalletId }, books) {
  const effects = [
    ...requests.filter((request) => hasLastingEffect(books, request)),
    ...credits.filter(({ creditId }) => isCreditKept(books, creditId)),
  ];
  const balances = new Map();
  for (const [walletId, change] of effects.flatMap(({ changes = [] }) => changes)) {
    const openWalletId = successorByWalletId.get(walletId) ?? walletId;
    balances.set(openWalletId, (balances.get(openWalletId) ?? 0) + change);
  }
  return balances;
}

export function indexBankBooks({ transfers, credits, settlementBalance }) {
  const returns = transfers.filter(({ instruction }) => instruction.type === 'return');
  return {
    settlementBalance,
    transferByReference: new Map(
      transfers
        .filter(({ instruction }) => instruction.type !== 'return')
        .map((transfer) => [transfer.reference, transfer]),
    ),
    creditById: new Map(credits.map((credit) => [credit.creditId, credit])),
    returnedCreditIds: new Set(
      returns
        .filter(({ status }) => status === 'succeeded')
        .map(({ instruction }) => instruction.creditId),
    ),
  };
}
