import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_STATEMENT_DAY_COUNT } from '@tich/domain/schemas/merchant';
import { ChipRow } from '../../components/ChipRow.js';
import { DateRangePicker } from '../../components/DateRangePicker.js';
import { EmptyState } from '../../components/EmptyState.js';
import { OptionPicker } from '../../components/OptionPicker.js';
import { PagedList } from '../../components/PagedList.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { CATEGORY_ICONS } from '../../constants/icons.js';
import { useFormat } from '../../hooks/useFormat.js';
import {
  useAllOwnedPoints,
  usePaymentPoint,
  usePointSummary,
} from '../../hooks/usePaymentPoints.js';
import { createPointFilter, usePointTransactions } from '../../hooks/usePointTransactions.js';
import { useStatementExport } from '../../hooks/useStatementExport.js';
import { createPresetRange } from '../../utils/dateRanges.js';
import { PointSummary } from './PointSummary.js';
import { PointTransactionRow } from './PointTransactionRow.js';

function PointPicker({ point, onChange }) {
  const { t } = useTranslation('merchant');
  const options = useAllOwnedPoints().map(({ id, name, address, category }) => ({
    value: id,
    label: name,
    description: address,
    icon: CATEGORY_ICONS[category],
    tone: 'accent',
  }));
  return (
    <OptionPicker
      variant="chip"
      isSelected
      label={t('summary.point')}
      placeholder={point.name}
      options={options}
      value={point.id}
      onChange={onChange}
    />
  );
}

function PointStatement({ point, range, onRangeChange, onPointChange }) {
  const { t } = useTranslation('merchant');
  const { formatDay } = useFormat();
  const summary = usePointSummary(point.id, range);
  const transactions = usePointTransactions(point, range);
  const hasTransactions = transactions.data?.length > 0;
  const { exportStatement, progress, isExporting } = useStatementExport();

  const exportAction = {
    icon: 'tray-arrow-down',
    label: t('actions.exportCsv'),
    isDisabled: isExporting || !hasTransactions,
    onPress: () =>
      exportStatement({
        filter: createPointFilter(point, range),
        fileName: `${point.name} ${range.fromDay} ${range.toDay}`,
      }),
  };
  const header = (
    <>
      <ChipRow>
        <DateRangePicker
          value={range}
          onChange={onRangeChange}
          maxDayCount={MAX_STATEMENT_DAY_COUNT}
        />
        <PointPicker point={point} onChange={onPointChange} />
      </ChipRow>
      {isExporting && <ProgressBar progress={progress} label={t('statement:export.progress')} />}
      {hasTransactions && (
        <QueryState query={summary} hasStaleBanner={false}>
          {(totals) => <PointSummary summary={totals} />}
        </QueryState>
      )}
    </>
  );
  return (
    <Screen title={t('summary.title')} actions={[exportAction]} isScrollable={false}>
      <PagedList
        query={transactions}
        header={header}
        getSectionTitle={(transaction) => formatDay(transaction.createdAt)}
        renderItem={(transaction) => <PointTransactionRow transaction={transaction} />}
        empty={
          <EmptyState
            icon="chart-bar"
            title={t('summary.emptyTitle')}
            message={t('summary.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function PaymentPointStatementScreen({ route, navigation }) {
  const { t } = useTranslation('merchant');
  const query = usePaymentPoint(route.params.pointId);
  const [range, setRange] = useState(() => createPresetRange('last7Days'));
  return (
    <QueryScreen title={t('summary.title')} query={query}>
      {(point) => (
        <PointStatement
          point={point}
          range={range}
          onRangeChange={setRange}
          onPointChange={(pointId) => navigation.setParams({ pointId })}
        />
      )}
    </QueryScreen>
  );
}
