import {
  compareText,
  isAwaitingGrading,
  type Activity,
  type SchoolClass,
} from '@noticebook/domain';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useRecords } from '../workspace';

export interface ClassSummary {
  schoolClass: SchoolClass;
  studentCount: number;
  awaitingGradingCount: number;
  /** The activities with submissions that await grading. */
  gradingBacklog: { activity: Activity; submissionCount: number }[];
}

export function compareClasses(
  first: SchoolClass,
  second: SchoolClass,
): number {
  return (
    compareText(first.name, second.name) || compareText(first.term, second.term)
  );
}

export function countAwaitingGrading(
  records: WorkspaceRecords,
  activity: Activity,
): number {
  return records.find('grades', 'activityId', activity.id).filter(grade => {
    const student = records.get('students', grade.studentId);
    return student && isAwaitingGrading(grade, activity, student);
  }).length;
}

export function listClasses(
  records: WorkspaceRecords,
  archived: boolean,
): SchoolClass[] {
  return records.find('classes', 'archived', archived).sort(compareClasses);
}

/** The classes that are not archived, by name. */
export function useActiveClasses(): SchoolClass[] {
  return useRecords(['activeClasses'], records => listClasses(records, false));
}

function countStudents(
  records: WorkspaceRecords,
  schoolClass: SchoolClass,
): number {
  return records.count('students', 'classIds', schoolClass.id);
}

function summarizeClass(
  records: WorkspaceRecords,
  schoolClass: SchoolClass,
): ClassSummary {
  const gradingBacklog = records
    .find('activities', 'classId', schoolClass.id)
    .map(activity => ({
      activity,
      submissionCount: countAwaitingGrading(records, activity),
    }))
    .filter(({ submissionCount }) => submissionCount > 0);
  return {
    schoolClass,
    studentCount: countStudents(records, schoolClass),
    awaitingGradingCount: sumBy(gradingBacklog, 'submissionCount'),
    gradingBacklog,
  };
}

/** The classes that are not archived, by name. Reads no record of an archived class. */
export function useClassSummaries(): ClassSummary[] {
  return useRecords(['classSummaries'], records =>
    listClasses(records, false).map(schoolClass =>
      summarizeClass(records, schoolClass),
    ),
  );
}

export function useArchivedClassCount(): number {
  return useRecords(['archivedClassCount'], records =>
    records.count('classes', 'archived', true),
  );
}

/** Newest first. */
export function useArchivedClasses(): Pick<
  ClassSummary,
  'schoolClass' | 'studentCount'
>[] {
  return useRecords(['archivedClasses'], records =>
    orderBy(listClasses(records, true), 'createdAt', 'desc').map(
      schoolClass => ({
        schoolClass,
        studentCount: countStudents(records, schoolClass),
      }),
    ),
  );
}

/** The class and its modules and announcements, whose refused changes the Class screen presents. */
export function useClassRecordIds(classId: string): string[] {
  return useRecords(['classRecordIds', classId], records => [
    classId,
    ...records.find('modules', 'classId', classId).map(({ id }) => id),
    ...records.find('announcements', 'classId', classId).map(({ id }) => id),
  ]);
}
