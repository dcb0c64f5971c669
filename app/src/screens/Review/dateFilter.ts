import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

export const DATE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
] as const;
type DatePreset = (typeof DATE_PRESETS)[number];

/** Instants. An absent bound leaves that end open. */
export interface DateRange {
  from?: string;
  to?: string;
}

export type DateFilter = DatePreset | DateRange;

const PRESET_DAYS_AGO: Record<DatePreset, { from: number; to: number }> = {
  today: { from: 0, to: 0 },
  yesterday: { from: 1, to: 1 },
  last7Days: { from: 6, to: 0 },
  last30Days: { from: 29, to: 0 },
};

/** The first and last instant of the filter's days, in the device's time zone. */
export function resolveDateFilter(filter: DateFilter, now: Date): DateRange {
  const { from, to } =
    typeof filter === 'string'
      ? {
          from: subDays(now, PRESET_DAYS_AGO[filter].from),
          to: subDays(now, PRESET_DAYS_AGO[filter].to),
        }
      : filter;
  return {
    from: from && startOfDay(from).toISOString(),
    to: to && endOfDay(to).toISOString(),
  };
}
