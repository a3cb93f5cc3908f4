import { CHECK_IN_RESULTS } from '@tich/domain/identification';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { DateRangePicker } from '../../components/DateRangePicker.js';
import { EmptyState } from '../../components/EmptyState.js';
import { OptionPicker } from '../../components/OptionPicker.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { useCheckInExport } from '../../hooks/useCheckInExport.js';
import { usePointCheckIns } from '../../hooks/useCheckIns.js';
import { createPresetRange } from '../../utils/dateRanges.js';
import { CheckInList } from './CheckInList.js';
import { MemberFilter } from './MemberFilter.js';

const MAX_DAY_COUNT = 366;

function ExportActions({ point, filters }) {
  const { t } = useTranslation('identification');
  const { exportStatement, exportGrid, progress, isExporting } = useCheckInExport(point, filters);
  if (isExporting) return <ProgressBar progress={progress} label={t('export.progress')} />;
  return (
    <ChipRow>
      <Chip icon="tray-arrow-down" label={t('actions.exportCsv')} onPress={exportStatement} />
      {point.purpose === 'attendance' && (
        <Chip icon="tray-arrow-down" label={t('export.grid')} onPress={exportGrid} />
      )}
    </ChipRow>
  );
}

export function StatementTab({ point }) {
  const { t } = useTranslation('identification');
  const [range, setRange] = useState(() => createPresetRange('last7Days'));
  const [result, setResult] = useState(null);
  const [member, setMember] = useState(null);
  const filters = { range, result, memberId: member?.id };
  const query = usePointCheckIns(point.id, filters);
  const results = point.purpose === 'attendance' ? CHECK_IN_RESULTS : ['admitted', 'refused'];

  const header = (
    <>
      <ChipRow>
        <DateRangePicker value={range} onChange={setRange} maxDayCount={MAX_DAY_COUNT} />
        <OptionPicker
          variant="chip"
          label={t('fields.result')}
          options={[
            { value: null, label: t('statement.allResults') },
            ...results.map((value) => ({ value, label: t(`outcomes.${value}`) })),
          ]}
          value={result}
          isSelected={Boolean(result)}
          onChange={setResult}
        />
        <MemberFilter pointId={point.id} value={member} onChange={setMember} />
      </ChipRow>
      {result === 'absent' && <Banner message={t('statement.absentHint')} />}
      {(query.data?.length > 0 || result === 'absent') && (
        <ExportActions point={point} filters={filters} />
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon="text-box-search-outline"
      title={t('statement.emptyTitle')}
      message={t('statement.emptyMessage')}
    />
  );
  return <CheckInList query={query} header={header} empty={empty} />;
}
