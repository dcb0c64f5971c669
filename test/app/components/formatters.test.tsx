import { renderHookAsync } from '@testing-library/react-native';
import { useFormatters } from '@/components/texts';
import { createWrapper } from './renderWithProviders';

async function getFormatters(language) {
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
