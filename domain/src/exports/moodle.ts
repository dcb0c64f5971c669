import type { Gradebook } from '../rules/gradebook';
import { formatCsv } from './csv';
import { createUniqueHeadings } from './headings';
import {
  findUnmatchedStudents,
  isStudentExported,
  type StudentKey,
} from './studentKeys';

const KEY_HEADINGS = { externalId: 'ID number', email: 'Email address' };

/** Moodle rejects the whole file for one unknown student, or one grade that is not a number. */
export function formatMoodleCsv(
  { columns, rows }: Gradebook,
  key: StudentKey,
): string {
  const unmatchedStudents = findUnmatchedStudents(
    rows.map(({ student }) => student),
    key,
  );
  const headings = createUniqueHeadings([
    KEY_HEADINGS[key],
    ...columns.map(({ activity }) => activity.title),
  ]);
  const studentRows = rows
    .filter(({ student }) => isStudentExported(student, unmatchedStudents))
    .map(({ student, grades }) => [
      { identifier: student[key] },
      ...grades.map(grade => (grade && !grade.excused ? grade.score : null)),
    ]);
  return formatCsv([headings, ...studentRows], { byteOrderMark: false });
}
