import type { Student } from '../models/student';
import type { RecordOf, Resource } from '../records/resources';
import { createMentionMatcher, redactMentions } from './mentions';

/** The free text, apart from notes and captions, that an erasure searches for the student's name. */
const REDACTABLE_FIELDS = {
  students: ['notes'],
  grades: ['feedback'],
  goals: ['title', 'description'],
  activities: ['title', 'description'],
  announcements: ['title', 'body'],
  modules: ['title'],
  classes: ['name'],
} as const satisfies { [R in Resource]?: readonly (keyof RecordOf<R>)[] };

export type RedactableResource = keyof typeof REDACTABLE_FIELDS;
export type RedactableRecord = RecordOf<RedactableResource>;

export const REDACTABLE_RESOURCES = Object.keys(
  REDACTABLE_FIELDS,
) as RedactableResource[];

export interface MentioningText {
  field: string;
  text: string;
}

function belongsToStudent(record: RedactableRecord, { id }: Student): boolean {
  return ('studentId' in record ? record.studentId : record.id) === id;
}

/** Returns a function that lists a record's texts that mention `student`. The student's own records have none. */
export function createMentioningTextFinder(
  student: Student,
): (
  resource: RedactableResource,
  record: RedactableRecord,
) => MentioningText[] {
  const mentionsStudent = createMentionMatcher([student]);
  return (resource, record) => {
    if (belongsToStudent(record, student)) return [];
    const values: Record<string, unknown> = record;
    return REDACTABLE_FIELDS[resource].flatMap(field => {
      const text = values[field];
      return typeof text === 'string' && mentionsStudent(text)
        ? { field, text }
        : [];
    });
  };
}

export function redactRecord(
  student: Student,
  resource: RedactableResource,
  record: RedactableRecord,
): RedactableRecord {
  const texts = createMentioningTextFinder(student)(resource, record);
  const redactedFields = Object.fromEntries(
    texts.map(({ field, text }) => [field, redactMentions(student, text)]),
  );
  return { ...record, ...redactedFields };
}
