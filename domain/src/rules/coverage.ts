import countBy from 'lodash/countBy.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Evidence } from '../models/evidence';
import type { Filing } from '../models/filing';

/** The number of days without evidence after which a student or an active goal is overdue. */
export const OVERDUE_DAY_COUNT = 14;

/** A search across all classes reads no older evidence, so its cost does not grow with the years. */
export const LOOKBACK_WEEK_COUNT = 8;

/** The time that a student in a class, or a goal, has gone without evidence. */
export interface EvidenceGap {
  lastCapturedAt: string | null;
  /** When the class or the goal was created. */
  createdAt: string;
}

/** A filing that belongs to no class counts in each class of its student. */
export function countsForClass(
  filing: Pick<Filing, 'classId'>,
  classId: string,
): boolean {
  return filing.classId === null || filing.classId === classId;
}

/** A gap cannot start before its class or goal existed. */
export function getGapStart({
  lastCapturedAt,
  createdAt,
}: EvidenceGap): string {
  return lastCapturedAt !== null && lastCapturedAt > createdAt
    ? lastCapturedAt
    : createdAt;
}

export function isOverdue(gap: EvidenceGap, recentSince: string): boolean {
  return getGapStart(gap) < recentSince;
}

/** Counts the distinct evidence from each of the ascending UTC instants `weekStarts` to the next. */
export function countEvidenceByWeek(
  evidenceItems: Pick<Evidence, 'id' | 'capturedAt'>[],
  weekStarts: string[],
): { weekStart: string; count: number }[] {
  const [firstWeekStart] = weekStarts;
  if (firstWeekStart === undefined) return [];
  const recentItems = evidenceItems.filter(
    ({ capturedAt }) => capturedAt >= firstWeekStart,
  );
  const countsByIndex = countBy(
    uniqBy(recentItems, 'id'),
    ({ capturedAt }) => sortedLastIndex(weekStarts, capturedAt) - 1,
  );
  return weekStarts.map((weekStart, index) => ({
    weekStart,
    count: countsByIndex[index] ?? 0,
  }));
}
