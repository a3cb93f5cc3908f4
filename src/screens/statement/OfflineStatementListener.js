import { useLatestTransactions } from '../../hooks/useStatement.js';

/** Keeps the offline copy of the statements current, even if their tab is never opened. */
export function OfflineStatementListener() {
  useLatestTransactions();
  return null;
}
