import { useTranslation } from 'react-i18next';
import { TRANSACTION_TYPES } from '@tich/domain/schemas/statement';
import { ChipRow } from '../../components/ChipRow.js';
import { DateRangePicker } from '../../components/DateRangePicker.js';
import { OptionPicker } from '../../components/OptionPicker.js';
import { SourcePicker } from './SourcePicker.js';

export function StatementFilters({ selection: { filter, range, changeFilter, changeRange } }) {
  const { t } = useTranslation('statement');
  const typeOptions = [
    { value: null, label: t('filters.allTypes') },
    ...TRANSACTION_TYPES.map((type) => ({
      value: type,
      label: t(`payment:transaction.types.${type}`),
    })),
  ];
  return (
    <ChipRow>
      <SourcePicker walletId={filter.walletId} pointId={filter.pointId} onChange={changeFilter} />
      <DateRangePicker isOptional value={range} onChange={changeRange} />
      <OptionPicker
        variant="chip"
        label={t('filters.type')}
        options={typeOptions}
        value={filter.type}
        isSelected={filter.type !== null}
        onChange={(type) => changeFilter({ type })}
      />
    </ChipRow>
  );
}
