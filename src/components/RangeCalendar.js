import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { getDayKey, getDayStart, listDayKeys } from '@tich/domain/time';
import { colors, radii, sizes, spacing } from '../constants/theme.js';
import { useFormat } from '../hooks/useFormat.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { Touchable } from './Touchable.js';

const MONDAY = 1;
const CALENDAR_THEME = { weekVerticalMargin: 0 };

// The library's own header and days have English labels and targets below 44 points.
function MonthHeader({ month, addMonth }) {
  const { t } = useTranslation();
  const monthName = t('dates.monthNames', { returnObjects: true })[month.getMonth()];
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('dates.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <AppText variant="bodyStrong" align="center" style={styles.cell}>
          {monthName} {month.getFullYear()}
        </AppText>
        <IconButton icon="chevron-right" label={t('dates.nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {t('dates.weekdayNames', { returnObjects: true }).map((weekdayName) => (
          <AppText
            key={weekdayName}
            variant="tiny"
            color="textMuted"
            align="center"
            style={styles.cell}
          >
            {weekdayName}
          </AppText>
        ))}
      </View>
    </>
  );
}

function DayCell({ date, state, marking, onPress }) {
  const { formatDate } = useFormat();
  const isRangeEnd = marking?.startingDay || marking?.endingDay;
  return (
    <Touchable
      aria-label={formatDate(getDayStart(date.dateString))}
      aria-pressed={Boolean(marking)}
      accessibilityState={{ selected: Boolean(marking) }}
      isDisabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[styles.day, marking && styles.dayInRange, isRangeEnd && styles.rangeEnd]}
    >
      <AppText variant="bodyStrong" color={isRangeEnd ? 'onDark' : 'primary'} align="center">
        {date.day}
      </AppText>
    </Touchable>
  );
}

function markRange(range) {
  if (!range) return {};
  const { fromDay, toDay } = range;
  return Object.fromEntries(
    listDayKeys(fromDay, toDay).map((day) => [
      day,
      { startingDay: day === fromDay, endingDay: day === toDay },
    ]),
  );
}

/** A month's days with `range` highlighted. Those after today need `allowsFuture`. */
export function RangeCalendar({ range, onDayPress, allowsFuture = false }) {
  const today = getDayKey(Date.now());
  return (
    <Calendar
      current={range?.toDay ?? today}
      maxDate={allowsFuture ? undefined : today}
      firstDay={MONDAY}
      hideExtraDays
      markedDates={markRange(range)}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      onDayPress={({ dateString }) => onDayPress(dateString)}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  // Seven 44-point columns fit a 320-point screen only inside a narrower gutter.
  calendar: { marginHorizontal: -10, paddingLeft: 0, paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  cell: { flex: 1 },
  day: { alignSelf: 'stretch', height: sizes.touchTarget, justifyContent: 'center' },
  dayInRange: { backgroundColor: colors.primaryTint },
  rangeEnd: { borderRadius: radii.small, backgroundColor: colors.primary },
});
