import {
  buildSearchKeys,
  isSearchableQuery,
  matchesSearchTerms,
  splitSearchTerms,
  type SchoolClass,
  type Student,
  type StudentSearchKeys,
} from '@noticebook/domain';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import { useEffect } from 'react';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { compareClasses } from '../classes/classes';
import { studentComparators, useStudentOrder } from './studentOrder';
import { useRecords, useWorkspace } from '../workspace';

const PRELOAD_BATCH_SIZE = 100;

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

/** Active classes first, then by name. */
export function getSortedClasses(
  records: WorkspaceRecords,
  classIds: string[],
): SchoolClass[] {
  return classIds
    .flatMap(id => records.get('classes', id) ?? [])
    .sort(
      (first, second) =>
        Number(first.archived) - Number(second.archived) ||
        compareClasses(first, second),
    );
}

function attachClasses(
  records: WorkspaceRecords,
  student: Student,
): StudentWithClasses {
  return { student, classes: getSortedClasses(records, student.classIds) };
}

/** The students of a class, in the teacher's chosen order. */
export function useRoster(classId: string | undefined): Student[] {
  const [order] = useStudentOrder();
  return useRecords(['roster', classId, order], records =>
    classId
      ? records
          .find('students', 'classIds', classId)
          .sort(studentComparators[order])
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

/**
 * Matches across all classes, or none for a query that is too short. Students of active
 * classes come first, and within each group the names that start with the query.
 */
export function searchStudents(
  records: WorkspaceRecords,
  query: string,
): StudentWithClasses[] {
  if (!isSearchableQuery(query)) return [];
  const terms = splitSearchTerms(query);
  const hasActiveClass = (student: Student): boolean =>
    student.classIds.some(id => records.get('classes', id)?.archived === false);
  const isPrefixMatch = (student: Student): boolean =>
    terms.every(term =>
      getSearchKeys(student).joinedNames.includes(` ${term}`),
    );

  const matches = records
    .list('students')
    .filter(student => matchesSearchTerms(getSearchKeys(student), terms));
  return sortBy(
    matches,
    student => !hasActiveClass(student),
    student => !isPrefixMatch(student),
    // The folded name, since a collator is too slow for hundreds of matches per keystroke.
    student => getSearchKeys(student).words,
  ).map(student => attachClasses(records, student));
}

export function useStudentSearch(query: string): StudentWithClasses[] {
  return useRecords(['studentSearch', query], records =>
    searchStudents(records, query),
  );
}

/** Builds the search keys in batches after mounting, so that the first keystroke does not. */
export function useSearchKeysPreload(): void {
  const { store } = useWorkspace();
  useEffect(() => {
    const batches = chunk(store.records.list('students'), PRELOAD_BATCH_SIZE);
    const timers = batches.map(students =>
      setTimeout(() => students.forEach(getSearchKeys)),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [store]);
}
