import { auditLedger } from '../../backend/services/ledgerAuditService.js';
import { readCollection } from './collections.js';
import { calculateExpectedBalances } from './model.js';

/** `ledgerDifference` sums, in đồng, every disagreement between the model, wallets, journal and bank. */
export async function checkBalances(backend, log, books) {
  const wallets = await readCollection(backend, 'wallets');
  const receivables = await readCollection(backend, 'receivables');
  const { differences: auditDifferences, accountBalances } = await auditLedger(backend);

  const differenceByWalletId = calculateExpectedBalances(log, books);
  const subtractAmount = (id, amount) =>
    differenceByWalletId.set(id, (differenceByWalletId.get(id) ?? 0) - amount);
  for (const { id, balance } of wallets) subtractAmount(id, balance);
  for (const { walletId, amount } of receivables) subtractAmount(walletId, -amount);

  const differences = [
    ...[...differenceByWalletId].map(([id, difference]) => [
      `wallet ${id} and the model`,
      difference,
    ]),
    ...auditDifferences.map(({ entryId, walletId, difference }) => [
      `${entryId ?? walletId} and the journal`,
      difference,
    ]),
    ["bankClearing and the bank's books", accountBalances.bankClearing + books.settlementBalance],
    ['heldFunds and zero', accountBalances.heldFunds],
    [
      'receivables and the debts',
      receivables.reduce((sum, { amount }) => sum + amount, accountBalances.receivables),
    ],
  ].filter(([, difference]) => difference !== 0);

  const balances = [...wallets, ...log.requests.map(({ finalAnswer }) => finalAnswer.result ?? {})];
  return {
    ledgerDifference: differences.reduce((sum, [, difference]) => sum + Math.abs(difference), 0),
    violations: [
      ...balances
        .filter(({ balance }) => balance < 0)
        .map(({ balance }) => `a balance is negative: ${balance}`),
      ...differences.map(([subject, difference]) => `${subject} differ by ${difference}`),
    ],
  };
}
