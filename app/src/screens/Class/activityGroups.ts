import groupBy from 'lodash/groupBy';
import type { ActivitySummary } from '@/hooks/assessment/activities';

const GROUP_KEYS = ['toGrade', 'upcoming', 'undated', 'past'] as const;
type GroupKey = (typeof GROUP_KEYS)[number];

function getGroupKey(
  { activity: { dueAt }, awaitingGradingCount }: ActivitySummary,
  startOfToday: number,
): GroupKey {
  if (awaitingGradingCount > 0) return 'toGrade';
  if (dueAt === null) return 'undated';
  return Date.parse(dueAt) >= startOfToday ? 'upcoming' : 'past';
}

/** `summaries` are latest first, and so is each group except `upcoming`, which is soonest first. */
export function groupActivities(
  summaries: ActivitySummary[],
  startOfToday: number,
): { key: GroupKey; items: ActivitySummary[] }[] {
  const groups = groupBy(summaries, summary =>
    getGroupKey(summary, startOfToday),
  );
  groups.upcoming?.reverse();
  return GROUP_KEYS.map(key => ({ key, items: groups[key] ?? [] }));
}
