import { AppError } from '@tich/domain/errors';
import { transactionsQuery } from '@tich/domain/queries/payment';
import { MAX_STATEMENT_EXPORT_COUNT } from '@tich/domain/queries/statement';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../services/functionsService.js';
import { readAllPages } from '../services/readAllPages.js';
import { createStatementHeader, createStatementRow } from '../utils/statementCsv.js';
import { useCsvExport } from './useCsvExport.js';

async function loadStatementRows(filter, t, reportProgress) {
  const { count } = await callFunction('getStatementTotals', filter);
  if (count > MAX_STATEMENT_EXPORT_COUNT) {
    throw new AppError(
      'statementTooLarge',
      `filter must match at most ${MAX_STATEMENT_EXPORT_COUNT} transactions, matched ${count}`,
      { maxCount: MAX_STATEMENT_EXPORT_COUNT },
    );
  }
  const transactions = await readAllPages(transactionsQuery, filter, (readCount) =>
    reportProgress(readCount < count ? readCount / count : 1),
  );
  const rows = transactions.map((transaction) => createStatementRow(transaction, t));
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
