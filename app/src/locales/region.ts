import { getCalendars, getLocales } from 'expo-localization';
import memoize from 'lodash/memoize';

/** Xiaomi phones report a system property as the region, and Intl throws for a malformed tag. */
const REGION_PATTERN = /^([A-Z]{2}|\d{3})$/i;

/** The region that the device pairs with `language`, or else the device's own. */
export function getRegion(language: string): string | undefined {
  const locales = getLocales().filter(({ regionCode }) =>
    REGION_PATTERN.test(regionCode ?? ''),
  );
  const locale =
    locales.find(({ languageCode }) => languageCode === language) ?? locales[0];
  return locale?.regionCode ?? undefined;
}

/** A BCP 47 tag, such as `es-MX`. */
export function getLocale(language: string): string {
  const region = getRegion(language);
  return region ? `${language}-${region}` : language;
}

/** Given only an unknown tag such as `es-GB`, Hermes on Android formats in the device's language. */
function listFormatLocales(language: string): string[] {
  return [getLocale(language), language];
}

function createDateFormats(language: string) {
  const locales = listFormatLocales(language);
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
    day: new Intl.DateTimeFormat(locales, day),
    month: new Intl.DateTimeFormat(locales, { month: 'short' }),
    date: new Intl.DateTimeFormat(locales, date),
    time: new Intl.DateTimeFormat(locales, time),
    dateTime: new Intl.DateTimeFormat(locales, { ...date, ...time }),
  };
}

// A DateTimeFormat keeps the time zone it was constructed in, so the cache key
// includes the current UTC offset.
export const getDateFormats = memoize(
  createDateFormats,
  language => `${language}:${new Date().getTimezoneOffset()}`,
);

export const getNumberFormats = memoize((language: string) => {
  const locales = listFormatLocales(language);
  return {
    number: new Intl.NumberFormat(locales, { maximumFractionDigits: 2 }),
    percent: new Intl.NumberFormat(locales, { style: 'percent' }),
  };
});

/** Shows a number that is being edited with the region's decimal separator. Fields accept either. */
export function localizeDecimalText(text: string, language: string): string {
  const usesComma = getNumberFormats(language).number.format(0.5).includes(',');
  return usesComma ? text.replace('.', ',') : text;
}
