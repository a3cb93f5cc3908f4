import { useTranslation } from 'react-i18next';
import { OptionPicker } from '../../components/OptionPicker.js';
import { PROVINCES } from '../../constants/provinces.js';

const PROVINCE_OPTIONS = PROVINCES.map(({ name, town }) => ({
  value: name,
  label: name,
  description: town === name ? undefined : town,
  icon: 'map-marker-outline',
}));

/** Chooses a `province` of PROVINCES to search in, or null for the phone's position. */
export function AreaPicker({ province, offersPosition, onChange }) {
  const { t } = useTranslation('nearby');
  const positionOption = {
    value: null,
    label: t('area.nearMe'),
    icon: 'crosshairs-gps',
    tone: 'accent',
  };
  return (
    <OptionPicker
      variant="chip"
      label={t('area.label')}
      placeholder={t('area.choose')}
      options={offersPosition ? [positionOption, ...PROVINCE_OPTIONS] : PROVINCE_OPTIONS}
      value={province?.name ?? null}
      isSelected={province !== null}
      isSearchable
      onChange={(value) => onChange(PROVINCES.find(({ name }) => name === value) ?? null)}
    />
  );
}
