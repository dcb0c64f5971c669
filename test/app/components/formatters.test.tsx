import {
  renderAsync,
  renderHookAsync,
  screen,
} from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { useFormatters } from '@/components/texts';
import { TextField } from '@/components/ui';
import { createI18n } from '@/locales/i18n';
import { getDateFormats, getLocale, getNumberFormats } from '@/locales/region';
import { createWrapper } from './renderWithProviders';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function setDeviceLocales(...tags) {
  getLocales.mockReturnValue(
    tags.map(tag => {
      const [languageCode, regionCode = null] = tag.split('-');
      return { languageCode, regionCode };
    }),
  );
  getDateFormats.cache.clear();
  getNumberFormats.cache.clear();
}

async function getFormatters(locale, { uses24hourClock = true } = {}) {
  setDeviceLocales(locale);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  const [language] = locale.split('-');
  const { result } = await renderHookAsync(useFormatters, {
    wrapper: createWrapper(language),
  });
  return result.current;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-08T10:42', 'Hoy 10:42'],
  ['2027-01-07T23:59', 'Ayer 23:59'],
  ['2027-01-05T10:42', '5 ene'],
  ['2026-12-05T10:42', '5 dic 2026'],
])('formats %s relative to today as "%s"', async (timestamp, expected) => {
  const { formatRelativeDateTime } = await getFormatters('es');
  expect(formatRelativeDateTime(timestamp)).toBe(expected);
});

test.each([
  ['en', '0.3'],
  ['es', '0,3'],
])('formats 0.1 + 0.2 in %s as %s', async (language, expected) => {
  const { formatNumber } = await getFormatters(language);
  expect(formatNumber(0.1 + 0.2)).toBe(expected);
});

test.each([
  [59.9, '0:59'],
  [65, '1:05'],
  [1200, '20:00'],
  [Infinity, '0:00'],
])('formats %d seconds as %s', async (seconds, expected) => {
  const { formatDuration } = await getFormatters('en');
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['es', ['en-US', 'es-MX'], 'es-MX'],
  ['es', ['en-US', 'es'], 'es-US'],
  ['en', ['de-DE'], 'en-DE'],
  ['en', ['en'], 'en'],
  ['es', ['es-419'], 'es-419'],
  ['en', ['en-EEA'], 'en'],
])('resolves %s on a device with %j to %s', (language, tags, expected) => {
  setDeviceLocales(...tags);
  expect(getLocale(language)).toBe(expected);
});

test.each([
  ['es-ES', '7,5 / 10'],
  ['es-MX', '7.5 / 10'],
])('formats a number inside a translation for %s', (locale, expected) => {
  setDeviceLocales(locale);
  const { t } = createI18n('es');
  expect(t('grading.scoreOutOf', { score: 7.5, maximum: 10 })).toBe(expected);
});

test.each([
  ['en-GB', 'Colour'],
  ['en-US', 'Color'],
])('spells for %s', (locale, expected) => {
  setDeviceLocales(locale);
  expect(createI18n('en').t('classes.colour')).toBe(expected);
});

test('names months in the app’s language where Android lacks the regional locale', async () => {
  // Hermes on Android takes the first locale that matches exactly, or else the device's.
  const { DateTimeFormat } = Intl;
  const isAvailable = tag =>
    DateTimeFormat(tag).resolvedOptions().locale === tag;
  const formatSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locales, options) =>
      DateTimeFormat([locales].flat().find(isAvailable) ?? 'en-GB', options),
    );
  const { formatMonth } = await getFormatters('es-GB');
  const month = formatMonth('2027-01-05T10:42');
  formatSpy.mockRestore();
  expect(month).toBe('ene');
});

test('follows a 12-hour clock setting in a 24-hour region', async () => {
  const { formatTime } = await getFormatters('en-GB', {
    uses24hourClock: false,
  });
  expect(formatTime('2027-01-08T15:05')).toMatch(/^3:05\spm$/);
});

test.each(['en-GB', 'en-US', 'es-ES', 'es-MX'])(
  'joins names as Intl.ListFormat does in %s',
  async locale => {
    const { formatList } = await getFormatters(locale);
    const lists = [
      [],
      ['Ana'],
      ['Ana', 'Inés'],
      ['Ana', 'Hiago'],
      ['Ana', 'Leo', 'Hilda'],
      ['Ana', 'Inés', 'Leo'],
    ];
    expect(lists.map(formatList)).toEqual(
      lists.map(names => new Intl.ListFormat(locale).format(names)),
    );
  },
);

test.each([
  ['es-ES', '7,5'],
  ['es-MX', '7.5'],
])('shows a stored decimal in a field for %s', async (locale, expected) => {
  setDeviceLocales(locale);
  await renderAsync(
    <TextField label="Nota" inputMode="decimal" value="7.5" />,
    { wrapper: createWrapper('es') },
  );
  expect(screen.getByDisplayValue(expected)).toBeOnTheScreen();
});
