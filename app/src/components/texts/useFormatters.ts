import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { getCalendars, getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
type Timestamp = string | number | Date;

export interface Formatters {
  /** "8 Jan 2027" */
  formatDate: (timestamp: Timestamp) => string;
  /** "8 Jan" */
  formatDay: (timestamp: Timestamp) => string;
  /** "10:42" */
  formatTime: (timestamp: Timestamp) => string;
  /** "8 Jan 2027, 10:42" */
  formatDateTime: (timestamp: Timestamp) => string;
  /** "Today", "Yesterday", "5 Jan" or "5 Dec 2026" */
  formatRelativeDate: (timestamp: Timestamp) => string;
  /** "Today 10:42", "Yesterday 10:42", "5 Jan" or "5 Dec 2026" */
  formatRelativeDateTime: (timestamp: Timestamp) => string;
  /** At most two fraction digits. */
  formatNumber: (value: number) => string;
  /** 0.4 becomes "40%". */
  formatPercent: (ratio: number) => string;
  /** 65 becomes "1:05". */
  formatDuration: (seconds: number) => string;
}

function createIntlFormats(language: string) {
  const locale =
    getLocales().find(({ languageCode }) => languageCode === language)
      ?.languageTag ?? language;
  const day = { day: 'numeric', month: 'short' } as const;
  const date = { ...day, year: 'numeric' } as const;
  const time = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getCalendars()[0].uses24hourClock ? 'h23' : undefined,
  } as const;
  return {
    day: new Intl.DateTimeFormat(locale, day),
    date: new Intl.DateTimeFormat(locale, date),
    time: new Intl.DateTimeFormat(locale, time),
    dateTime: new Intl.DateTimeFormat(locale, { ...date, ...time }),
    number: new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
    percent: new Intl.NumberFormat(locale, { style: 'percent' }),
  };
}

// A DateTimeFormat keeps the time zone it was constructed in, so the cache key
// includes the current UTC offset.
const getIntlFormats = memoize(
  createIntlFormats,
  language => `${language}:${new Date().getTimezoneOffset()}`,
);

function formatDuration(seconds: number): string {
  const wholeSeconds = Number.isFinite(seconds)
    ? Math.max(0, Math.floor(seconds))
    : 0;
  const minutes = Math.floor(wholeSeconds / 60);
  return `${minutes}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

function createFormatters(language: string, t: TFunction): Formatters {
  const getFormats = () => getIntlFormats(language);
  const formatTime = (timestamp: Timestamp) =>
    getFormats().time.format(new Date(timestamp));
  const formatShortDate = (timestamp: Timestamp) => {
    const { day, date } = getFormats();
    return (isThisYear(timestamp) ? day : date).format(new Date(timestamp));
  };
  return {
    formatTime,
    formatDuration,
    formatDay: timestamp => getFormats().day.format(new Date(timestamp)),
    formatDate: timestamp => getFormats().date.format(new Date(timestamp)),
    formatDateTime: timestamp =>
      getFormats().dateTime.format(new Date(timestamp)),
    formatRelativeDate: timestamp => {
      if (isToday(timestamp)) return t('common.today');
      if (isYesterday(timestamp)) return t('common.yesterday');
      return formatShortDate(timestamp);
    },
    formatRelativeDateTime: timestamp => {
      if (isToday(timestamp)) {
        return t('common.todayAt', { time: formatTime(timestamp) });
      }
      if (isYesterday(timestamp)) {
        return t('common.yesterdayAt', { time: formatTime(timestamp) });
      }
      return formatShortDate(timestamp);
    },
    formatNumber: value => getFormats().number.format(value),
    formatPercent: ratio => getFormats().percent.format(ratio),
  };
}

/** Formats in the app's language and the device's region and time zone. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(i18n.language, t), [i18n.language, t]);
}
