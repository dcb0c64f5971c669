import {
  createBlankGrade,
  hasGradeHistory,
  isAwaitingGrading,
  type GradeContext,
  type Student,
} from '@noticebook/domain';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { joinFilings, type FilingDetails } from '../evidence/filings';
import {
  studentComparators,
  useStudentOrder,
  type StudentOrder,
} from '../students/studentOrder';
import { useRecords } from '../workspace';

/** One student of a grading queue. `grade` is blank where none is stored. */
export interface QueueEntry extends GradeContext {
  student: Student;
  isEnrolled: boolean;
  /** Submissions, and artifacts linked to the activity. Newest capture first. */
  filings: FilingDetails[];
}

const queueFilters = {
  all: () => true,
  toGrade: ({ grade, activity, student }) =>
    isAwaitingGrading(grade, activity, student),
  newEvidence: ({ grade }) => grade.newFilingIds.length > 0,
  ungraded: ({ grade, isEnrolled }) =>
    isEnrolled && grade.status !== 'graded' && !grade.excused,
} satisfies Record<string, (entry: QueueEntry) => boolean>;

export type QueueFilter = keyof typeof queueFilters;
export const QUEUE_FILTERS = Object.keys(queueFilters) as QueueFilter[];

/** An unknown `filter`, as a typed address may hold, selects every entry. */
export function filterQueue(
  entries: QueueEntry[],
  filter: QueueFilter | undefined,
): QueueEntry[] {
  const knownFilter = QUEUE_FILTERS.find(name => name === filter) ?? 'all';
  return entries.filter(queueFilters[knownFilter]);
}

function listQueueEntries(
  records: WorkspaceRecords,
  activityId: string,
  order: StudentOrder,
): QueueEntry[] {
  const activity = records.get('activities', activityId);
  if (!activity) return [];
  const { classId, matrixId } = activity;
  const matrix = matrixId ? records.get('matrices', matrixId) : undefined;
  const grades = records.find('grades', 'activityId', activityId);
  const gradesByStudentId = keyBy(grades, 'studentId');
  const filingsByStudentId = groupBy(
    joinFilings(records, records.find('filings', 'activityId', activityId)),
    ({ student }) => student.id,
  );
  const roster = records.find('students', 'classIds', classId);
  const formerStudents = grades
    .filter(hasGradeHistory)
    .flatMap(grade => records.get('students', grade.studentId) ?? [])
    .filter(student => !student.classIds.includes(classId));

  return [roster, formerStudents].flatMap(students =>
    students.sort(studentComparators[order]).map(student => ({
      activity,
      matrix,
      student,
      isEnrolled: students === roster,
      grade:
        gradesByStudentId[student.id] ??
        createBlankGrade(activityId, student.id),
      filings: filingsByStudentId[student.id] ?? [],
    })),
  );
}

/** The class by name, followed by former students who have a mark or a submission. */
export function useGradingQueue(activityId: string): QueueEntry[] {
  const [order] = useStudentOrder();
  return useRecords(['gradingQueue', activityId, order], records =>
    listQueueEntries(records, activityId, order),
  );
}
