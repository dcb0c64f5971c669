import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { getDateFormats, getNumberFormats } from '@/locales/region';
import { useTranslation } from '@/locales/useTranslation';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
type Timestamp = string | number | Date;

export interface Formatters {
  /** "8 Jan 2027" */
  formatDate: (timestamp: Timestamp) => string;
  /** "8 Jan" */
  formatDay: (timestamp: Timestamp) => string;
  /** "Jan" */
  formatMonth: (timestamp: Timestamp) => string;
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
  /** "Ada, Ben and Cai", for use in a sentence. */
  formatList: (texts: string[]) => string;
}

/** Spanish writes "y" as "e" before the sound of "i", as in "Ana e Inés" but "Ana y Hiago". */
const I_SOUND_PATTERN = /^(hi(?![ae])|hí|[ií])/i;

// Hermes has no Intl.ListFormat.
function formatList(texts: string[], t: TFunction): string {
  const last = texts.at(-1) ?? '';
  if (texts.length <= 1) return last;
  return t(texts.length === 2 ? 'common.listOfTwo' : 'common.listOfMany', {
    others: texts.slice(0, -1).join(', '),
    and: t(I_SOUND_PATTERN.test(last) ? 'common.andBeforeI' : 'common.and'),
    last,
  });
}

function formatDuration(seconds: number): string {
  const wholeSeconds = Number.isFinite(seconds)
    ? Math.max(0, Math.floor(seconds))
    : 0;
  const minutes = Math.floor(wholeSeconds / 60);
  return `${minutes}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

function createFormatters(language: string, t: TFunction): Formatters {
  const getFormats = () => getDateFormats(language);
  const formatTime = (timestamp: Timestamp) =>
    getFormats().time.format(new Date(timestamp));
  const formatShortDate = (timestamp: Timestamp) => {
    const { day, date } = getFormats();
    return (isThisYear(timestamp) ? day : date).format(new Date(timestamp));
  };
  return {
    formatTime,
    formatDuration,
    formatList: texts => formatList(texts, t),
    formatDay: timestamp => getFormats().day.format(new Date(timestamp)),
    formatMonth: timestamp => getFormats().month.format(new Date(timestamp)),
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
    formatNumber: value => getNumberFormats(language).number.format(value),
    formatPercent: ratio => getNumberFormats(language).percent.format(ratio),
  };
}

/** Formats in the app's language and the device's region and time zone. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(i18n.language, t), [i18n.language, t]);
}
