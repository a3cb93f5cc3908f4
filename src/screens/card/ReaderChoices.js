import { tracksOccupancy } from '@tich/domain/identification';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/ChipRow.js';
import { OptionPicker } from '../../components/OptionPicker.js';

/** The direction and the service level for the cards to come. Null leaves each to the server. */
export function ReaderChoices({ point, choices, onChange }) {
  const { t } = useTranslation('card');
  const directions = tracksOccupancy(point.purpose) ? ['in', 'out'] : [];
  const pickers = Object.entries({
    direction: directions.map((value) => ({ value, label: t(`reader.direction.${value}`) })),
    serviceLevel: point.serviceLevels.map((value) => ({ value, label: value })),
  }).filter(([, options]) => options.length > 1);
  if (pickers.length === 0) return null;

  return (
    <ChipRow isWrapping>
      {pickers.map(([name, options]) => (
        <OptionPicker
          key={name}
          variant="chip"
          label={t(`reader.${name}.label`)}
          options={[{ value: null, label: t(`reader.${name}.automatic`) }, ...options]}
          value={choices[name]}
          isSelected={choices[name] !== null}
          onChange={(value) => onChange({ ...choices, [name]: value })}
        />
      ))}
    </ChipRow>
  );
}
