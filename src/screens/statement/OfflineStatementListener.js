import { useLatestTransactionsSync } from '../../hooks/useLatestTransactions.js';

/** Keeps the offline copy of the statements current, even if their tab is never opened. */
export function OfflineStatementListener() {
  useLatestTransactionsSync();
  return null;
}
