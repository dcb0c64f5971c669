import {
  calculateAverageScore,
  countEvidenceByKind,
  createBlankGrade,
  hasGradeHistory,
  isTrial,
  OVERVIEW_DAY_COUNT,
  OVERVIEW_FILING_COUNT,
  type AverageScore,
  type EvidenceKind,
  type Grade,
  type GradeContext,
  type SchoolClass,
} from '@noticebook/domain';
import { subDays } from 'date-fns/subDays';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useStartOfToday } from '../platform/clock';
import { joinFilingsBySitting, type FilingDetails } from '../evidence/filings';
import { getSortedClasses } from './students';
import { useRecords } from '../workspace';

export interface StudentOverview {
  evidenceCounts: Record<EvidenceKind, number>;
  /** In the same period as `evidenceCounts`. */
  trialCount: number;
  averageScore: AverageScore | null;
  /** Newest capture first. */
  latestFilings: FilingDetails[];
  filingCount: number;
}

/** One student's grades in one class. */
export interface ClassGrades {
  schoolClass: SchoolClass;
  isEnrolled: boolean;
  /** Marks and submissions before blank grades, each by latest due date, or else creation time. */
  grades: GradeContext[];
}

function joinGrades(
  records: WorkspaceRecords,
  grades: Grade[],
): GradeContext[] {
  return grades.flatMap(grade => {
    const activity = records.get('activities', grade.activityId);
    if (!activity) return [];
    const { matrixId } = activity;
    const matrix = matrixId ? records.get('matrices', matrixId) : undefined;
    return { grade, activity, matrix };
  });
}

export function useStudentOverview(studentId: string): StudentOverview {
  const periodStart = subDays(
    useStartOfToday(),
    OVERVIEW_DAY_COUNT - 1,
  ).toISOString();
  return useRecords(['studentOverview', studentId, periodStart], records => {
    const filings = joinFilingsBySitting(
      records,
      records.find('filings', 'studentId', studentId),
    );
    const grades = joinGrades(
      records,
      records.find('grades', 'studentId', studentId),
    );
    return {
      evidenceCounts: countEvidenceByKind(
        filings
          .map(({ evidence }) => evidence)
          .filter(({ sitting, text }) => !sitting || text !== null),
        periodStart,
      ),
      trialCount: sumBy(
        filings.filter(({ evidence }) => evidence.capturedAt >= periodStart),
        ({ filing, tally }) => tally?.trialCount ?? (isTrial(filing) ? 1 : 0),
      ),
      averageScore: calculateAverageScore(grades),
      latestFilings: filings.slice(0, OVERVIEW_FILING_COUNT),
      filingCount: filings.length,
    };
  });
}

function listClassGrades(
  records: WorkspaceRecords,
  studentId: string,
): ClassGrades[] {
  const classIds = records.get('students', studentId)?.classIds ?? [];
  const storedGrades = records
    .find('grades', 'studentId', studentId)
    .filter(hasGradeHistory);
  const storedActivityIds = new Set(
    storedGrades.map(grade => grade.activityId),
  );
  const blankGrades = classIds
    .filter(id => !records.get('classes', id)?.archived)
    .flatMap(id => records.find('activities', 'classId', id))
    .filter(activity => !storedActivityIds.has(activity.id))
    .map(activity => createBlankGrade(activity.id, studentId));

  const grades = orderBy(
    joinGrades(records, [...storedGrades, ...blankGrades]),
    [
      ({ activity }) => storedActivityIds.has(activity.id),
      ({ activity }) => activity.dueAt ?? activity.createdAt,
      'activity.id',
    ],
    'desc',
  );
  const gradesByClassId = groupBy(grades, ({ activity }) => activity.classId);
  return getSortedClasses(records, Object.keys(gradesByClassId)).map(
    schoolClass => ({
      schoolClass,
      isEnrolled: classIds.includes(schoolClass.id),
      grades: gradesByClassId[schoolClass.id] ?? [],
    }),
  );
}

/** Every activity of the student's active classes, and their marks and submissions in archived and former classes. */
export function useStudentGrades(studentId: string): ClassGrades[] {
  return useRecords(['studentGrades', studentId], records =>
    listClassGrades(records, studentId),
  );
}
