import {
  buildSearchKeys,
  compareStudents,
  isSearchableQuery,
  matchesSearchTerms,
  splitSearchTerms,
  type SchoolClass,
  type Student,
  type StudentSearchKeys,
} from '@noticebook/domain';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { compareClasses } from './classes';
import { useRecords } from './workspace';

export interface StudentWithClasses {
  student: Student;
  /** Active classes first. */
  classes: SchoolClass[];
}

/** Records are immutable, so an edited student gets a new entry. */
const searchKeysCache = new WeakMap<Student, StudentSearchKeys>();

function getSearchKeys(student: Student): StudentSearchKeys {
  const keys = searchKeysCache.get(student) ?? buildSearchKeys(student);
  searchKeysCache.set(student, keys);
  return keys;
}

function attachClasses(
  records: WorkspaceRecords,
  student: Student,
): StudentWithClasses {
  const classes = student.classIds
    .flatMap(id => records.get('classes', id) ?? [])
    .sort(
      (first, second) =>
        Number(first.archived) - Number(second.archived) ||
        compareClasses(first, second),
    );
  return { student, classes };
}

function hasActiveClass({ classes }: StudentWithClasses): boolean {
  return classes.some(schoolClass => !schoolClass.archived);
}

/** The students of a class, by name. */
export function useRoster(classId: string | undefined): Student[] {
  return useRecords(['roster', classId], records =>
    classId
      ? records.find('students', 'classIds', classId).sort(compareStudents)
      : [],
  );
}

/** In the order of `studentIds`. Deleted students are left out. */
export function useStudentsWithClasses(
  studentIds: string[],
): StudentWithClasses[] {
  return useRecords(['studentsWithClasses', studentIds], records =>
    studentIds
      .flatMap(id => records.get('students', id) ?? [])
      .map(student => attachClasses(records, student)),
  );
}

/** Matches across all classes: students of active classes first, then by name. Empty for a query that is too short. */
export function useStudentSearch(query: string): StudentWithClasses[] {
  return useRecords(['studentSearch', query], records => {
    if (!isSearchableQuery(query)) return [];
    const terms = splitSearchTerms(query);
    return records
      .list('students')
      .filter(student => matchesSearchTerms(getSearchKeys(student), terms))
      .map(student => attachClasses(records, student))
      .sort(
        (first, second) =>
          Number(hasActiveClass(second)) - Number(hasActiveClass(first)) ||
          compareStudents(first.student, second.student),
      );
  });
}
