import {
  compareStudents,
  countEvidenceByWeek,
  countsForClass,
  getGapStart,
  isOverdue,
  LOOKBACK_WEEK_COUNT,
  OVERDUE_DAY_COUNT,
  type Evidence,
  type EvidenceGap,
  type Filing,
  type Goal,
  type SchoolClass,
  type Student,
} from '@noticebook/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subDays } from 'date-fns/subDays';
import { subWeeks } from 'date-fns/subWeeks';
import rangeRight from 'lodash/rangeRight';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { WorkspaceRecords } from './workspaceRecords';

interface Recency {
  /** Calendar days since the last evidence. Null if there is none. */
  dayCount: number | null;
  isOverdue: boolean;
}

export interface StudentCoverage extends Recency {
  student: Student;
  /** Oldest first. */
  weeks: { weekStart: string; count: number }[];
}

export interface GoalCoverage extends Recency {
  student: Student;
  goal: Goal;
}

/** Both lists start with the longest gap. */
export interface ClassCoverage {
  students: StudentCoverage[];
  /** The active goals without a recent trial. */
  goals: GoalCoverage[];
}

export interface OverdueStudent {
  student: Student;
  schoolClass: SchoolClass;
  /** The length of the gap in calendar days. Null if it exceeds `LOOKBACK_WEEK_COUNT` weeks. */
  dayCount: number | null;
}

function getRecentSince(today: number): string {
  return subDays(today, OVERDUE_DAY_COUNT - 1).toISOString();
}

function sortByLongestGap<Item extends Recency>(items: Item[]): Item[] {
  return sortBy(items, ({ dayCount }) => -(dayCount ?? Infinity));
}

export function measureClassCoverage(
  records: WorkspaceRecords,
  { id: classId, createdAt }: SchoolClass,
  today: number,
  weekCount: number,
): ClassCoverage {
  const roster = records
    .find('students', 'classIds', classId)
    .sort(compareStudents);
  const weekStarts = rangeRight(weekCount).map(weeksAgo =>
    startOfISOWeek(subWeeks(today, weeksAgo)).toISOString(),
  );
  const endOfToday = endOfDay(today).toISOString();
  const recentSince = getRecentSince(today);

  /** Evidence with a future date is left out, since a mistyped year would hide a gap. */
  function listEvidence(filings: Filing[]): Evidence[] {
    const evidenceItems = new Set<Evidence>();
    for (const { evidenceId } of filings) {
      const evidence = records.get('evidence', evidenceId);
      if (evidence && evidence.capturedAt <= endOfToday)
        evidenceItems.add(evidence);
    }
    return Array.from(evidenceItems);
  }

  function measureRecency(
    evidenceItems: Evidence[],
    startedAt: string,
  ): Recency {
    let lastCapturedAt: string | null = null;
    for (const { capturedAt } of evidenceItems)
      if (lastCapturedAt === null || capturedAt > lastCapturedAt)
        lastCapturedAt = capturedAt;
    return {
      dayCount: lastCapturedAt
        ? differenceInCalendarDays(today, lastCapturedAt)
        : null,
      isOverdue: isOverdue(
        { lastCapturedAt, createdAt: startedAt },
        recentSince,
      ),
    };
  }

  function measureStudent(student: Student): StudentCoverage {
    const filings = records
      .find('filings', 'studentId', student.id)
      .filter(filing => countsForClass(filing, classId));
    const evidenceItems = listEvidence(filings);
    return {
      student,
      weeks: countEvidenceByWeek(evidenceItems, weekStarts),
      ...measureRecency(evidenceItems, createdAt),
    };
  }

  function measureGoals(student: Student): GoalCoverage[] {
    return records
      .find('goals', 'studentId', student.id)
      .filter(goal => goal.status === 'active')
      .map(goal => {
        const trials = records.find('filings', 'goalIds', goal.id);
        const evidenceItems = listEvidence(trials);
        return {
          student,
          goal,
          ...measureRecency(evidenceItems, goal.createdAt),
        };
      });
  }

  return {
    students: sortByLongestGap(roster.map(measureStudent)),
    goals: sortByLongestGap(roster.flatMap(measureGoals)).filter(
      ({ dayCount }) => dayCount === null || dayCount >= OVERDUE_DAY_COUNT,
    ),
  };
}

/** By student id: the latest capture in each class between `from` and `to`, newest first. */
function mapLatestCaptures(
  records: WorkspaceRecords,
  from: string,
  to: string,
) {
  const capturesByStudentId = new Map<
    string,
    { classId: string | null; capturedAt: string }[]
  >();
  for (const { id, capturedAt } of records.iterateEvidenceNewestFirst({
    from,
    to,
  })) {
    for (const { studentId, classId } of records.find(
      'filings',
      'evidenceId',
      id,
    )) {
      const captures = capturesByStudentId.get(studentId) ?? [];
      if (captures.every(capture => capture.classId !== classId))
        capturesByStudentId.set(studentId, [
          ...captures,
          { classId, capturedAt },
        ]);
    }
  }
  return capturesByStudentId;
}

/** The overdue students of the classes that are not archived, each once, longest gap first. */
export function listOverdueStudents(
  records: WorkspaceRecords,
  today: number,
): OverdueStudent[] {
  const from = subWeeks(today, LOOKBACK_WEEK_COUNT).toISOString();
  const recentSince = getRecentSince(today);
  const capturesByStudentId = mapLatestCaptures(
    records,
    from,
    endOfDay(today).toISOString(),
  );

  function findGap(
    student: Student,
    { id, createdAt }: SchoolClass,
  ): EvidenceGap {
    const latestCapture = capturesByStudentId
      .get(student.id)
      ?.find(capture => countsForClass(capture, id));
    return { lastCapturedAt: latestCapture?.capturedAt ?? null, createdAt };
  }

  const overdueEnrolments = records
    .find('classes', 'archived', false)
    .flatMap(schoolClass =>
      records.find('students', 'classIds', schoolClass.id).map(student => ({
        student,
        schoolClass,
        gap: findGap(student, schoolClass),
      })),
    )
    .filter(({ gap }) => isOverdue(gap, recentSince))
    .sort((first, second) => compareStudents(first.student, second.student));

  return uniqBy(
    sortBy(overdueEnrolments, [({ gap }) => getGapStart(gap)]),
    ({ student }) => student.id,
  ).map(({ student, schoolClass, gap }) => {
    const gapStart = getGapStart(gap);
    const dayCount =
      gapStart < from ? null : differenceInCalendarDays(today, gapStart);
    return { student, schoolClass, dayCount };
  });
}
