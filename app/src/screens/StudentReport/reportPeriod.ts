import type { Period } from '@noticebook/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { sub } from 'date-fns/sub';

/** The local start of the first and last day. Null is an open bound, and '' a half-typed date. */
export interface DayRange {
  from: string | null;
  to: string | null;
}

/** How long before today each preset starts. */
const PRESET_DURATIONS = {
  week: { days: 6 },
  month: { months: 1 },
  quarter: { months: 3 },
  year: { years: 1 },
};

export const PERIOD_PRESETS = ['week', 'month', 'quarter', 'year'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function getRecentRange(preset: PeriodPreset): DayRange {
  const today = startOfDay(new Date());
  return {
    from: sub(today, PRESET_DURATIONS[preset]).toISOString(),
    to: today.toISOString(),
  };
}

export function isRangeReversed({ from, to }: DayRange): boolean {
  return Boolean(from && to && from > to);
}

export function isRangeValid(range: DayRange): boolean {
  return range.from !== '' && range.to !== '' && !isRangeReversed(range);
}

export function convertToPeriod({ from, to }: DayRange): Period {
  return {
    from: from || undefined,
    to: to ? endOfDay(to).toISOString() : undefined,
  };
}
