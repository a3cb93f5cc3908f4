import { useTranslation } from 'react-i18next';
import { OFFLINE_TRANSACTION_COUNT } from '@tich/domain/queries/statement';
import { Banner } from '../../components/Banner.js';
import { PagedList } from '../../components/PagedList.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { TransactionRow } from '../../components/TransactionRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useStatement } from '../../hooks/useStatement.js';
import { useStatementExport } from '../../hooks/useStatementExport.js';
import { EmptyStatement } from './EmptyStatement.js';
import { StatementFilters } from './StatementFilters.js';
import { StatementTotals } from './StatementTotals.js';
import { useStatementSelection } from './useStatementSelection.js';

export function StatementsScreen({ navigation }) {
  const { t } = useTranslation('statement');
  const { formatDay } = useFormat();
  const selection = useStatementSelection();
  const { filter, range, clearFilter } = selection;
  const { list, totals, isPartial } = useStatement(filter);
  const { exportStatement, progress, isExporting } = useStatementExport();
  const isEmpty = list.data?.length === 0;

  const fileName = range ? t('export.rangeFileName', range) : t('export.fileName');
  const exportAction = {
    icon: 'tray-arrow-down',
    label: t('actions.exportCsv'),
    isDisabled: isExporting || !list.data || isEmpty,
    onPress: () => exportStatement({ filter, fileName }),
  };
  const header = (
    <>
      <StatementFilters selection={selection} />
      {!isEmpty && !list.error && <StatementTotals query={totals} />}
      {isPartial && (
        <Banner tone="neutral" message={t('partial', { maxCount: OFFLINE_TRANSACTION_COUNT })} />
      )}
    </>
  );
  const renderTransaction = (transaction) => (
    <TransactionRow
      transaction={transaction}
      onPress={() => navigation.navigate('TransactionDetail', { transactionId: transaction.id })}
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={[exportAction]}
      isScrollable={false}
      footer={isExporting && <ProgressBar progress={progress} label={t('export.progress')} />}
    >
      <PagedList
        query={list}
        header={header}
        getSectionTitle={({ createdAt }) => formatDay(createdAt)}
        renderItem={renderTransaction}
        empty={!isPartial && <EmptyStatement onClearFilter={clearFilter} />}
      />
    </Screen>
  );
}
