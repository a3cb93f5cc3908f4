import { useTranslation } from 'react-i18next';
import { AppError } from '@tich/domain/errors';
import { transactionsQuery } from '@tich/domain/queries/payment';
import { MAX_STATEMENT_EXPORT_COUNT } from '@tich/domain/queries/statement';
import { getPage } from '../services/firestoreService.js';
import { callFunction } from '../services/functionsService.js';
import { createStatementHeader, createStatementRow } from '../utils/statementCsv.js';
import { useCsvExport } from './useCsvExport.js';

// The largest page that the rules allow.
const EXPORT_PAGE_SIZE = 500;

async function loadStatementRows(filter, t, reportProgress) {
  const { count } = await callFunction('getStatementTotals', filter);
  if (count > MAX_STATEMENT_EXPORT_COUNT) {
    throw new AppError(
      'statementTooLarge',
      `filter must match at most ${MAX_STATEMENT_EXPORT_COUNT} transactions, matched ${count}`,
      { maxCount: MAX_STATEMENT_EXPORT_COUNT },
    );
  }
  const rows = [];
  let cursor = null;
  do {
    const page = await getPage(transactionsQuery, filter, { limit: EXPORT_PAGE_SIZE, cursor });
    rows.push(...page.items.map((transaction) => createStatementRow(transaction, t)));
    reportProgress(rows.length < count ? rows.length / count : 1);
    cursor = page.nextCursor;
  } while (cursor);
  return [createStatementHeader(t), ...rows];
}

/** `exportStatement` shares as CSV all that matches `filter`, the values of `transactionsQuery`. */
export function useStatementExport() {
  const { t } = useTranslation();
  const { exportCsv, progress, isExporting } = useCsvExport();
  const exportStatement = ({ filter, fileName }) =>
    exportCsv({
      fileName,
      loadRows: (reportProgress) => loadStatementRows(filter, t, reportProgress),
    });
  return { exportStatement, progress, isExporting };
}
