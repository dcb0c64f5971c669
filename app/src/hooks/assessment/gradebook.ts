import type { Grade, Gradebook } from '@noticebook/domain';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { listActivities } from './activities';
import {
  studentComparators,
  useStudentOrder,
  type StudentOrder,
} from '../students/studentOrder';
import { useRecords } from '../workspace';

function readGradebook(
  records: WorkspaceRecords,
  classId: string,
  order: StudentOrder,
): Gradebook {
  const columns = listActivities(records, classId).map(activity => ({
    activity,
    matrix: activity.matrixId
      ? records.get('matrices', activity.matrixId)
      : undefined,
  }));
  const rows = records
    .find('students', 'classIds', classId)
    .sort(studentComparators[order])
    .map(student => ({
      student,
      grades: columns.map((): Grade | null => null),
    }));
  const rowsByStudentId = new Map(rows.map(row => [row.student.id, row]));
  for (const [columnIndex, { activity }] of columns.entries()) {
    for (const grade of records.find('grades', 'activityId', activity.id)) {
      const row = rowsByStudentId.get(grade.studentId);
      if (row) row.grades[columnIndex] = grade;
    }
  }
  return { columns, rows };
}

/** The enrolled students by name, and the activities latest first. An unchanged row keeps its identity. */
export function useGradebook(classId: string): Gradebook {
  const [order] = useStudentOrder();
  return useRecords(
    ['gradebook', classId, order],
    records => readGradebook(records, classId, order),
    { isExpensive: true },
  );
}
