import {
  commands,
  createMentioningTextFinder,
  createMentionMatcher,
  REDACTABLE_RESOURCES,
  type Evidence,
  type RedactableResource,
  type Student,
} from '@noticebook/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { getRecordTable } from '../records/recordTables';
import type { TeacherWorkspace } from '../records/teacherWorkspace';

export interface StudentMatch {
  teacherId: string;
  teacherEmail: string;
  student: Student;
}

/** What an erasure keeps because it is not the student's alone. */
export interface RetainedItem {
  type: 'groupEvidence' | 'formerEvidence' | 'note' | 'caption';
  evidence: Evidence;
}

/** A text that names the student, other than a note or caption. */
interface TextMention {
  resource: RedactableResource;
  id: string;
  field: string;
}

/** Every teacher's students whose external ID, ignoring case, or record id is `studentId`. */
export async function findStudents(
  database: Database,
  studentId: string,
): Promise<StudentMatch[]> {
  const { rows } = await sql<StudentMatch>`
    select
      teacher_id as "teacherId",
      (select email from teachers where teachers.id = teacher_id) as "teacherEmail",
      ${getRecordTable('students').recordJson} as student
    from students
    where lower(${studentId.trim()}) in (lower(external_id), id::text)
    order by "teacherEmail", id`.execute(database);
  return rows;
}

async function findRetainedItems(
  workspace: TeacherWorkspace,
  erasedStudent: Student,
  typesByEvidenceId: Map<string, RetainedItem['type']>,
): Promise<RetainedItem[]> {
  const mentionsStudent = createMentionMatcher([erasedStudent]);
  const items: RetainedItem[] = [];
  for await (const evidence of workspace.iterateRecords('evidence')) {
    const hasContent = evidence.kind !== 'text' || evidence.text !== null;
    const type = typesByEvidenceId.get(evidence.id);
    if (hasContent && type) items.push({ type, evidence });
    else if (mentionsStudent(evidence.text))
      items.push({ type: 'note', evidence });
  }
  for await (const { caption, evidenceId } of workspace.iterateRecords(
    'filings',
  )) {
    if (!mentionsStudent(caption)) continue;
    const evidence = await workspace.getRecord('evidence', evidenceId);
    if (evidence) items.push({ type: 'caption', evidence });
  }
  return items;
}

async function findTextMentions(
  workspace: TeacherWorkspace,
  student: Student,
): Promise<TextMention[]> {
  const findTexts = createMentioningTextFinder(student);
  const mentions: TextMention[] = [];
  for (const resource of REDACTABLE_RESOURCES) {
    for await (const record of workspace.iterateRecords(resource)) {
      for (const { field } of findTexts(resource, record))
        mentions.push({ resource, id: record.id, field });
    }
  }
  return mentions;
}

/** Erases `student` as their teacher would without selecting shared evidence or a caption, and returns what remains. */
export async function eraseStudent(
  workspace: TeacherWorkspace,
  student: Student,
  { shouldRedactTexts }: { shouldRedactTexts: boolean },
): Promise<{ items: RetainedItem[]; textMentions: TextMention[] }> {
  const filings = await workspace
    .createReader()
    .find('filings', 'studentId', student.id);
  const typesByEvidenceId = new Map<string, RetainedItem['type']>();
  for await (const filing of workspace.iterateRecords('deletedFilings')) {
    if (filing.studentId === student.id)
      typesByEvidenceId.set(filing.evidenceId, 'formerEvidence');
  }
  for (const { evidenceId } of filings)
    typesByEvidenceId.set(evidenceId, 'groupEvidence');
  const redactedMentions = shouldRedactTexts
    ? await findTextMentions(workspace, student)
    : [];
  await workspace.runCommand(commands.deleteStudent, {
    id: student.id,
    redactRecordIds: redactedMentions.map(({ id }) => id),
  });
  return {
    items: await findRetainedItems(workspace, student, typesByEvidenceId),
    textMentions: await findTextMentions(workspace, student),
  };
}
