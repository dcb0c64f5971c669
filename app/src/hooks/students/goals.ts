import {
  compareStudents,
  compareText,
  type Goal,
  type GoalStatus,
  type Student,
} from '@noticebook/domain';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useRecords } from '../workspace';

const STATUS_ORDER: Record<GoalStatus, number> = {
  active: 0,
  met: 1,
  closed: 2,
};

export interface StudentGoals {
  student: Student;
  goals: Goal[];
}

function listGoalsByStatus(
  records: WorkspaceRecords,
  studentId: string,
): Goal[] {
  return records
    .find('goals', 'studentId', studentId)
    .sort(
      (first, second) =>
        STATUS_ORDER[first.status] - STATUS_ORDER[second.status] ||
        compareText(first.title, second.title),
    );
}

/** Active, then met, then closed, each by title. */
export function useStudentGoals(studentId: string): Goal[] {
  return useRecords(['studentGoals', studentId], records =>
    listGoalsByStatus(records, studentId),
  );
}

/** The students of a class who have goals, by name. */
export function useClassGoals(classId: string): StudentGoals[] {
  return useRecords(['classGoals', classId], records =>
    records
      .find('students', 'classIds', classId)
      .sort(compareStudents)
      .map(student => ({
        student,
        goals: listGoalsByStatus(records, student.id),
      }))
      .filter(({ goals }) => goals.length > 0),
  );
}
