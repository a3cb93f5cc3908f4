import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countDays, getDayStart } from '@tich/domain/time';
import { useFormat } from '../hooks/useFormat.js';
import { createPresetRange, RANGE_PRESETS } from '../utils/dateRanges.js';
import { AppText } from './AppText.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { Chip } from './Chip.js';
import { ChipRow } from './ChipRow.js';
import { RangeCalendar } from './RangeCalendar.js';
import { Sheet } from './Sheet.js';

const ALL_TIME = 'allTime';

/** On some days two presets cover the same range, and `chosenPreset` then names it. */
function findPreset(range, chosenPreset) {
  if (!range) return ALL_TIME;
  return [chosenPreset, ...RANGE_PRESETS].find((preset) => {
    const { fromDay, toDay } = createPresetRange(preset);
    return fromDay === range.fromDay && toDay === range.toDay;
  });
}

function useRangeText() {
  const { formatDate, formatShortDate } = useFormat();
  return ({ fromDay, toDay }) => {
    const lastDayText = formatDate(getDayStart(toDay));
    if (fromDay === toDay) return lastDayText;
    const formatFirstDay = fromDay.slice(0, 4) === toDay.slice(0, 4) ? formatShortDate : formatDate;
    return `${formatFirstDay(getDayStart(fromDay))} – ${lastDayText}`;
  };
}

function DateRangeSheet({ value, currentPreset, presets, maxDayCount, onSelect, onClose }) {
  const { t } = useTranslation();
  const getRangeText = useRangeText();
  const [pressedDays, setPressedDays] = useState([]);
  const range = pressedDays.length > 0 && { fromDay: pressedDays[0], toDay: pressedDays.at(-1) };
  const isTooLong = range && countDays(range.fromDay, range.toDay) > maxDayCount;

  const footer = isTooLong ? (
    <Banner tone="error" message={t('dates.tooLong', { maxDayCount })} />
  ) : (
    range && (
      <Button
        label={t('dates.apply', { range: getRangeText(range) })}
        onPress={() => onSelect(range)}
      />
    )
  );

  return (
    <Sheet isVisible title={t('dates.title')} onClose={onClose} footer={footer}>
      <ChipRow isWrapping>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={t(`dates.${preset}`)}
            isSelected={!range && preset === currentPreset}
            onPress={() =>
              preset === ALL_TIME ? onSelect(null) : onSelect(createPresetRange(preset), preset)
            }
          />
        ))}
      </ChipRow>
      <AppText variant="caption">{t('dates.hint')}</AppText>
      <RangeCalendar
        range={range || value}
        onDayPress={(day) =>
          setPressedDays((days) => (days.length === 1 ? [...days, day].sort() : [day]))
        }
      />
    </Sheet>
  );
}

/** A chip that picks `{ fromDay, toDay }`. With `isOptional`, null stands for all time. */
export function DateRangePicker({ value, onChange, maxDayCount = Infinity, isOptional = false }) {
  const { t } = useTranslation();
  const getRangeText = useRangeText();
  const [isOpen, setIsOpen] = useState(false);
  const [chosenPreset, setChosenPreset] = useState('thisMonth');
  const preset = findPreset(value, chosenPreset);
  const text = preset ? t(`dates.${preset}`) : getRangeText(value);
  const handleSelect = (range, newPreset = 'today') => {
    setIsOpen(false);
    setChosenPreset(newPreset);
    onChange(range);
  };

  return (
    <>
      <Chip
        hasMenu
        icon="calendar-blank-outline"
        label={text}
        aria-label={`${t('dates.title')}: ${text}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          value={value}
          currentPreset={preset}
          presets={isOptional ? [ALL_TIME, ...RANGE_PRESETS] : RANGE_PRESETS}
          maxDayCount={maxDayCount}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
