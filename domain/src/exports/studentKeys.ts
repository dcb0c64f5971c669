import type { Student } from '../models/student';

/** A field by which another system finds a student. */
export type StudentKey = 'externalId' | 'email';

export interface UnmatchedStudent {
  student: Student;
  reason: 'missingKey' | 'duplicateKey';
  /** False if the student's row would fail the import, or could be given to another student. */
  isExported: boolean;
}

/** Ignores case. A missing value equals no other. */
export function hasDuplicateValue(
  student: Student,
  students: Student[],
  getValue: (student: Student) => string | null,
): boolean {
  const value = getValue(student)?.toLowerCase();
  return (
    value !== undefined &&
    students.some(
      other =>
        other.id !== student.id && getValue(other)?.toLowerCase() === value,
    )
  );
}

/** The students whom `key` does not identify. */
export function findUnmatchedStudents(
  students: Student[],
  key: StudentKey,
): UnmatchedStudent[] {
  return students
    .filter(
      student =>
        !student[key] ||
        hasDuplicateValue(student, students, other => other[key]),
    )
    .map(student => ({
      student,
      reason: student[key] ? 'duplicateKey' : 'missingKey',
      isExported: false,
    }));
}

/** The key that identifies more of the students. The ID wins a tie. */
export function suggestStudentKey(students: Student[]): StudentKey {
  const countUnmatched = (key: StudentKey): number =>
    findUnmatchedStudents(students, key).length;
  return countUnmatched('email') < countUnmatched('externalId')
    ? 'email'
    : 'externalId';
}

export function isStudentExported(
  { id }: Student,
  unmatchedStudents: UnmatchedStudent[],
): boolean {
  return (
    unmatchedStudents.find(({ student }) => student.id === id)?.isExported ??
    true
  );
}
