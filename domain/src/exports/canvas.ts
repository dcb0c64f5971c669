import compact from 'lodash/compact.js';
import type { Student } from '../models/student';
import { EXCUSED_CODE, type Gradebook } from '../rules/gradebook';
import { getPossiblePoints } from '../rules/grades';
import { formatStudentName } from '../rules/names';
import { formatCsv } from './csv';
import { createUniqueHeadings } from './headings';
import {
  findUnmatchedStudents,
  hasDuplicateValue,
  isStudentExported,
  type UnmatchedStudent,
} from './studentKeys';

const STUDENT_HEADINGS = [
  'Student',
  'ID',
  'SIS User ID',
  'SIS Login ID',
  'Section',
];

/** Canvas takes any heading that contains one of these for a total, and skips it. The match is case-sensitive. */
const TOTAL_HEADING = /(Current|Final|Override) (Score|Points|Grade|Status)/g;

/** Canvas reads this as the id of one of its assignments. */
const TRAILING_ID = / \((\d+)\)$/;

function escapeTitle(title: string): string {
  return title
    .replace(/\s+/g, ' ')
    .replace(
      TOTAL_HEADING,
      (_, adjective, noun) => `${adjective} ${noun.toLowerCase()}`,
    )
    .replace(TRAILING_ID, ' [$1]');
}

/** Without an SIS ID, Canvas tries the login and then the first student of that name, so those must be unique. */
export function findUnmatchedCanvasStudents(
  students: Student[],
): UnmatchedStudent[] {
  return findUnmatchedStudents(students, 'externalId').map(
    ({ student, reason }) => ({
      student,
      reason,
      isExported:
        reason === 'missingKey' &&
        !hasDuplicateValue(student, students, formatStudentName) &&
        !hasDuplicateValue(student, students, ({ email }) => email),
    }),
  );
}

export function formatCanvasCsv(
  { columns, rows }: Gradebook,
  sectionName: string,
): string {
  const unmatchedStudents = findUnmatchedCanvasStudents(
    rows.map(({ student }) => student),
  );
  const activityHeadings = createUniqueHeadings(
    columns.map(({ activity }) => escapeTitle(activity.title)),
    STUDENT_HEADINGS,
  );
  const pointsRow = [
    'Points Possible',
    ...STUDENT_HEADINGS.slice(1).map(() => null),
    ...columns.map(({ activity, matrix }) =>
      getPossiblePoints(activity, matrix),
    ),
  ];
  const studentRows = rows
    .filter(({ student }) => isStudentExported(student, unmatchedStudents))
    .map(({ student, grades }) => [
      compact([student.lastName, student.firstName]).join(', '),
      null,
      { identifier: student.externalId },
      { identifier: student.email },
      sectionName,
      ...grades.map(grade =>
        grade?.excused ? EXCUSED_CODE : (grade?.score ?? null),
      ),
    ]);
  return formatCsv(
    [[...STUDENT_HEADINGS, ...activityHeadings], pointsRow, ...studentRows],
    {
      byteOrderMark: false,
    },
  );
}
