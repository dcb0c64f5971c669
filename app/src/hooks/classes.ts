import {
  compareText,
  isAwaitingGrading,
  type SchoolClass,
  Activity,
} from '@noticebook/domain';
import sumBy from 'lodash/sumBy';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useRecords } from './workspace';

export interface ClassSummary {
  schoolClass: SchoolClass;
  studentCount: number;
  awaitingGradingCount: number;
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

function listClasses(
  records: WorkspaceRecords,
  archived: boolean,
): SchoolClass[] {
  return records.find('classes', 'archived', archived).sort(compareClasses);
}

/** The classes that are not archived, by name. */
export function useActiveClasses(): SchoolClass[] {
  return useRecords(['activeClasses'], records => listClasses(records, false));
}

export function useClassSummaries({
  archived,
}: {
  archived: boolean;
}): ClassSummary[] {
  return useRecords(['classSummaries', archived], records =>
    listClasses(records, archived).map(schoolClass => ({
      schoolClass,
      studentCount: records.count('students', 'classIds', schoolClass.id),
      awaitingGradingCount: sumBy(
        records.find('activities', 'classId', schoolClass.id),
        activity => countAwaitingGrading(records, activity),
      ),
    })),
  );
}
