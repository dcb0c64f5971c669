import {
  compareStudents,
  compareText,
  type Activity,
  type Goal,
  type SchoolClass,
  type Student,
} from '@noticebook/domain';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { listClasses } from '../classes/classes';
import { useRecords } from '../workspace';

function listGoalsByTitle(
  records: WorkspaceRecords,
  studentId: string,
): Goal[] {
  return records
    .find('goals', 'studentId', studentId)
    .sort((first, second) => compareText(first.title, second.title));
}

/** Active classes first, then by name. */
export function useClassOptions(): SchoolClass[] {
  return useRecords(['classOptions'], records =>
    [false, true].flatMap(archived => listClasses(records, archived)),
  );
}

/** In the order of `classIds`, and newest first within a class. */
export function useActivityOptions(
  classIds: string[],
): { activity: Activity; schoolClass: SchoolClass }[] {
  return useRecords(['activityOptions', classIds], records =>
    uniq(classIds)
      .flatMap(id => records.get('classes', id) ?? [])
      .flatMap(schoolClass =>
        orderBy(
          records.find('activities', 'classId', schoolClass.id),
          ['createdAt', 'id'],
          'desc',
        ).map(activity => ({ activity, schoolClass })),
      ),
  );
}

/** One student's goals by title, closed ones included. */
export function useStudentGoalOptions(studentId: string): Goal[] {
  return useRecords(['studentGoalOptions', studentId], records =>
    listGoalsByTitle(records, studentId),
  );
}

/** The goals of `studentId` if it is set, and otherwise of everyone in `classIds`. By student, then by title. */
export function useGoalOptions(
  classIds: string[],
  studentId: string | undefined,
): { goal: Goal; student: Student }[] {
  return useRecords(['goalOptions', classIds, studentId], records => {
    const students = studentId
      ? [studentId].flatMap(id => records.get('students', id) ?? [])
      : uniq(classIds.flatMap(id => records.find('students', 'classIds', id)));
    return students
      .sort(compareStudents)
      .flatMap(student =>
        listGoalsByTitle(records, student.id).map(goal => ({ goal, student })),
      );
  });
}
