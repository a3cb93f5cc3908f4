import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, getDayKey } from '@tich/domain/time';
import { createFormatters } from '../utils/format.js';

function createRelativeFormatters({ formatDate, formatTime }, t) {
  return {
    /** "Today", "Yesterday" or the date. */
    formatDay(time) {
      const today = getDayKey(Date.now());
      if (getDayKey(time) === today) return t('dates.today');
      return getDayKey(time) === addDays(today, -1) ? t('dates.yesterday') : formatDate(time);
    },
    /** The time, with its date unless that is today. */
    formatRecentTime(time) {
      const isToday = getDayKey(time) === getDayKey(Date.now());
      return isToday ? formatTime(time) : `${formatDate(time)}, ${formatTime(time)}`;
    },
  };
}

/** Returns the formatters for the app's current language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => {
    const formatters = createFormatters(i18n.language);
    return { ...formatters, ...createRelativeFormatters(formatters, t) };
  }, [t, i18n.language]);
}
