import type { Student } from '../models/student';

type StudentName = Pick<Student, 'firstName' | 'lastName'>;

const collator = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: 'base',
});

export function formatStudentName({
  firstName,
  lastName,
}: StudentName): string {
  return `${firstName} ${lastName}`.trim();
}

/** Alphabetical order in which "Year 2" precedes "Year 10". */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

export function compareStudents(
  first: StudentName,
  second: StudentName,
): number {
  return compareText(formatStudentName(first), formatStudentName(second));
}

/** A student with only one name sorts by that name. */
export function compareStudentsByLastName(
  first: StudentName,
  second: StudentName,
): number {
  return (
    compareText(
      first.lastName || first.firstName,
      second.lastName || second.firstName,
    ) || compareStudents(first, second)
  );
}
