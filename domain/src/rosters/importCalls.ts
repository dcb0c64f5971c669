import chunk from 'lodash/chunk.js';
import type { CommandContext } from '../commands/command';
import type { CommandCall } from '../commands/registry';
import type { MatchedStudent } from '../commands/studentImport';
import type { Student } from '../models/student';
import type { AssignedEntry, TargetClass } from './classAssignment';
import type { RosterMatch } from './matching';
import type { RosterStudent } from './readRow';

/** With four fields of 200 three-byte characters each, this many students take 650 kB of the 1 MB body limit. */
const BATCH_SIZE = 250;

type ImportItem = (RosterStudent & { id: string }) | MatchedStudent;

/** What importing an entry adds to an existing student. */
export interface StudentAdditions {
  externalId: string | null;
  email: string | null;
  targets: TargetClass[];
}

/** Undefined if the student already has everything. */
export function findStudentAdditions(
  entry: AssignedEntry,
  student: Student,
): StudentAdditions | undefined {
  const externalId = student.externalId ? null : entry.externalId;
  const email = student.email ? null : entry.email;
  const targets = entry.targets.filter(
    ({ id }) => !id || !student.classIds.includes(id),
  );
  return externalId || email || targets.length > 0
    ? { externalId, email, targets }
    : undefined;
}

/** Undefined if importing `match` creates a student. */
export function getMatchedStudent(match: RosterMatch): Student | undefined {
  const isMatched =
    match.type === 'existing' ||
    (match.type === 'question' && match.isSameChild);
  return isMatched ? match.student : undefined;
}

/** The calls that save `matches`, to be run in order. Each new class gets `term`. */
export function buildImportCalls(
  matches: RosterMatch[],
  term: string,
  { generateId, now }: CommandContext,
): CommandCall[] {
  const firstEnrolments = new Map<TargetClass, ImportItem[]>();
  // These follow all first enrolments, which create the students.
  const furtherEnrolments = new Map<TargetClass, ImportItem[]>();

  for (const match of matches) {
    const { firstName, lastName, externalId, email, targets } = match.entry;
    const student = getMatchedStudent(match);
    const additions = student && findStudentAdditions(match.entry, student);
    if (student && !additions) continue;
    const studentId = student?.id ?? generateId();
    const firstItem = additions
      ? { studentId, externalId: additions.externalId, email: additions.email }
      : { id: studentId, firstName, lastName, externalId, email };
    targets.forEach((target, index) => {
      const enrolments = index === 0 ? firstEnrolments : furtherEnrolments;
      const items = enrolments.get(target) ?? [];
      items.push(index === 0 ? firstItem : { studentId });
      enrolments.set(target, items);
    });
  }

  const calls: CommandCall[] = [];
  const createdClassIds = new Map<TargetClass, string>();
  for (const [target, items] of [...firstEnrolments, ...furtherEnrolments]) {
    let id = target.id ?? createdClassIds.get(target);
    if (!id) {
      id = generateId();
      createdClassIds.set(target, id);
      calls.push({
        name: 'createClass',
        input: { id, name: target.name, term, createdAt: now },
      });
    }
    for (const batch of chunk(items, BATCH_SIZE)) {
      calls.push({
        name: 'importStudents',
        input: {
          id,
          newStudents: batch.filter(item => 'id' in item),
          matchedStudents: batch.filter(item => 'studentId' in item),
        },
      });
    }
  }
  return calls;
}
