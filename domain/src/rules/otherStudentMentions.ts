import uniq from 'lodash/uniq.js';
import type { Student } from '../models/student';
import { createMentionMatcher } from './mentions';
import { formatStudentName } from './names';
import { foldSearchText } from './search';

const NAME_WORD = /[^\s-]+/g;

/** A word of the student's own name refers to the student, even if a sibling or namesake shares it. */
export function createOtherStudentMatcher(
  student: Student,
  students: Student[],
): (text: string) => boolean {
  const ownWords = new Set(
    formatStudentName(student).match(NAME_WORD)?.map(foldSearchText),
  );
  const names = uniq(
    students.flatMap(({ firstName, lastName }) => [firstName, lastName]),
  );
  return createMentionMatcher(
    names.map(name => ({
      firstName: name.replace(NAME_WORD, word =>
        ownWords.has(foldSearchText(word)) ? '' : word,
      ),
      lastName: '',
    })),
  );
}
