import { POINT_PURPOSES } from '@tich/domain/identification';
import { PAYMENT_POINT_CATEGORIES } from '@tich/domain/points';
import { useTranslation } from 'react-i18next';
import { OptionPicker } from '../../components/OptionPicker.js';
import { getPointIcon, usePointText } from './usePointText.js';

/** The filter chips of a `kind` of point. Service levels are free text, so `points` supply them. */
export function NearbyFilters({ kind, points, filters, onChange }) {
  const { t } = useTranslation('nearby');
  const { describeType } = usePointText();

  const listTypeOptions = (field, values) =>
    values.map((value) => ({
      value,
      label: describeType({ [field]: value }),
      icon: getPointIcon({ [field]: value }),
    }));
  const listLevelOptions = () =>
    [...new Set([filters.serviceLevel, ...points.flatMap(({ serviceLevels }) => serviceLevels)])]
      .filter(Boolean)
      .map((value) => ({ value, label: value, icon: 'tag-outline' }));
  const optionsByField =
    kind === 'payment'
      ? { category: listTypeOptions('category', PAYMENT_POINT_CATEGORIES) }
      : { purpose: listTypeOptions('purpose', POINT_PURPOSES), serviceLevel: listLevelOptions() };

  return Object.entries(optionsByField).map(([field, options]) => (
    <OptionPicker
      key={field}
      variant="chip"
      label={t(`filters.${field}.label`)}
      options={[
        { value: null, label: t(`filters.${field}.all`), icon: 'view-grid-outline' },
        ...options,
      ]}
      value={filters[field] ?? null}
      isSelected={Boolean(filters[field])}
      onChange={(value) => onChange({ ...filters, [field]: value })}
    />
  ));
}
