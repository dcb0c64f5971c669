import type { Period } from '@noticebook/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';

/** The local start of the first and last day. Null is an open bound, and '' a half-typed date. */
export interface DayRange {
  from: string | null;
  to: string | null;
}

export function getRecentRange(monthCount: number): DayRange {
  const today = startOfDay(new Date());
  return {
    from: subMonths(today, monthCount).toISOString(),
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
