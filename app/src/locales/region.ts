import { getCalendars, getLocales } from 'expo-localization';
import memoize from 'lodash/memoize';

/** The region that the device pairs with `language`, or else the device's own. */
export function getRegion(language: string): string | undefined {
  const locales = getLocales().filter(({ regionCode }) => regionCode);
  const locale =
    locales.find(({ languageCode }) => languageCode === language) ?? locales[0];
  return locale?.regionCode ?? undefined;
}

/** A BCP 47 tag, such as `es-MX`. */
export function getLocale(language: string): string {
  const region = getRegion(language);
  return region ? `${language}-${region}` : language;
}

function createDateFormats(language: string) {
  const locale = getLocale(language);
  const day = { day: 'numeric', month: 'short' } as const;
  const date = { ...day, year: 'numeric' } as const;
  const { uses24hourClock } = getCalendars()[0];
  const hourCycle = uses24hourClock ? 'h23' : 'h12';
  const time = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24hourClock === null ? undefined : hourCycle,
  } as const;
  return {
    day: new Intl.DateTimeFormat(locale, day),
    month: new Intl.DateTimeFormat(locale, { month: 'short' }),
    date: new Intl.DateTimeFormat(locale, date),
    time: new Intl.DateTimeFormat(locale, time),
    dateTime: new Intl.DateTimeFormat(locale, { ...date, ...time }),
  };
}

// A DateTimeFormat keeps the time zone it was constructed in, so the cache key
// includes the current UTC offset.
export const getDateFormats = memoize(
  createDateFormats,
  language => `${language}:${new Date().getTimezoneOffset()}`,
);

export const getNumberFormats = memoize((language: string) => {
  const locale = getLocale(language);
  return {
    number: new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
    percent: new Intl.NumberFormat(locale, { style: 'percent' }),
  };
});

/** Shows a number that is being edited with the region's decimal separator. Fields accept either. */
export function localizeDecimalText(text: string, language: string): string {
  const usesComma = getNumberFormats(language).number.format(0.5).includes(',');
  return usesComma ? text.replace('.', ',') : text;
}
