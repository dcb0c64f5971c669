import type { CommandCall, CommandInput } from '@noticebook/domain';
import type { NamedResource } from './recordLookup';

export type FieldValues = Record<string, unknown>;

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;

/** Input fields that the teacher never entered, or that a change's description covers. */
type HiddenField =
  | 'id'
  | 'was'
  | 'items'
  | 'createdAt'
  | 'gradedAt'
  | 'unseenFilingIds'
  | 'isRestored'
  | 'deletedAt'
  | 'permanent'
  | 'resource'
  | 'keepEvidenceIds'
  | 'kind'
  | 'durationSec'
  | 'disclosureLimit'
  | 'evidenceId'
  | 'evidenceIds'
  | 'filingIds'
  | 'activityIds'
  | 'unarchiveClassId'
  | 'replacesId'
  | 'confirmedIds'
  | 'deleteEvidenceIds'
  | 'clearCaptionFilingIds'
  | 'redactRecordIds';

export type ChangeField = Exclude<
  KeysOfUnion<
    CommandCall['input'] | CommandInput<'createFilings'>['items'][number]
  >,
  HiddenField
>;

/** A resource name means an id, or a list of ids, of that resource. */
export type FieldType =
  | 'text'
  | 'longText'
  | 'number'
  | 'index'
  | 'instant'
  | 'boolean'
  | 'option'
  | 'colour'
  | 'promptLevel'
  | 'ratings'
  | 'newStudents'
  | 'matchedStudents'
  | 'criteria'
  | 'levels'
  | NamedResource;

/** In display order. An input field that is neither listed nor hidden fails the type check. */
export const fieldTypes: Record<ChangeField, FieldType> = {
  name: 'text',
  title: 'text',
  term: 'text',
  firstName: 'text',
  lastName: 'text',
  externalId: 'text',
  email: 'text',
  score: 'number',
  maxPoints: 'number',
  targetTrials: 'number',
  text: 'longText',
  caption: 'longText',
  notes: 'longText',
  description: 'longText',
  feedback: 'longText',
  body: 'longText',
  studentId: 'students',
  classId: 'classes',
  classIds: 'classes',
  purpose: 'option',
  type: 'option',
  status: 'option',
  activityId: 'activities',
  goalIds: 'goals',
  trialMet: 'boolean',
  promptLevel: 'promptLevel',
  moduleId: 'modules',
  moduleIds: 'modules',
  position: 'index',
  matrixId: 'matrices',
  ratings: 'ratings',
  criteria: 'criteria',
  levels: 'levels',
  newStudents: 'newStudents',
  matchedStudents: 'matchedStudents',
  enrolStudentIds: 'students',
  unenrolStudentIds: 'students',
  capturedAt: 'instant',
  dueAt: 'instant',
  publishAt: 'instant',
  colour: 'colour',
  noPhotos: 'boolean',
  excused: 'boolean',
  published: 'boolean',
  archived: 'boolean',
  keepStudents: 'boolean',
  archivePrevious: 'boolean',
};

export const CHANGE_FIELDS = Object.keys(fieldTypes) as ChangeField[];

/** The objects that hold a call's fields: its input, or each of its items. */
export function listFieldSources({
  input,
}: CommandCall): { pathPrefix: string; source: FieldValues }[] {
  return 'items' in input
    ? input.items.map((source, index) => ({
        pathPrefix: `items.${index}.`,
        source,
      }))
    : [{ pathPrefix: '', source: input }];
}

/** The note, caption or other long text that the call holds, if any. */
export function findLongText(call: CommandCall): string | undefined {
  const source = listFieldSources(call)[0]?.source;
  return CHANGE_FIELDS.filter(field => fieldTypes[field] === 'longText')
    .map(field => source?.[field])
    .find((value): value is string => typeof value === 'string');
}
