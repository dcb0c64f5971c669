import type { z } from 'zod';
import { studentFieldsSchema } from '../models/student';
import { foldWords } from './cells';
import { splitFullName, type NameParts } from './fullNames';
import { isNoteRow } from './noteRows';
import type { ColumnMapping, RosterField, TableRow } from './rosterTable';

export const rosterStudentSchema = studentFieldsSchema.pick({
  firstName: true,
  lastName: true,
  externalId: true,
  email: true,
});
export type RosterStudent = z.output<typeof rosterStudentSchema>;

export const SKIP_CODES = [
  'note',
  'notStudent',
  'inactive',
  'testStudent',
  'repeated',
] as const;
/** Why a row is rightly left out. */
export type SkipCode = (typeof SKIP_CODES)[number];

/** Why a row that may be a student cannot be imported. */
export type RowProblemCode =
  | 'extraCells'
  | 'missingName'
  | 'ambiguousName'
  | 'invalidName'
  | 'damagedName'
  | 'damagedId'
  | 'invalidId'
  | 'invalidEmail'
  | 'duplicateId'
  | 'duplicateName';

type RowResult =
  | { student: RosterStudent }
  /** `value` is the ID or e-mail address at fault. */
  | { code: SkipCode | RowProblemCode; value?: string };

const LIST_MARKER = /^(?:\d{1,4}(?:[.)]-? ?| -? ?)|[-–•*·◦▪] ?)(?=\p{L})/u;
const TRAILING_EMAIL = /(?:^|[ ,;<(]{1,4})([^\s,;<(@]+@[^\s,;>)]+)[>),;]*$/;
const BLANK_NAME = /^[-–—._]+$/;
const BLANK_IDENTIFIER = /^(?:[-–—.?]+|n\/?a|null|none|tb[acd])$/i;
/** What a spreadsheet makes of an ID: a rounded number, a date or an error value. */
const DAMAGED_ID =
  /^\d(?:[.,]\d+)?E\+\d+$|^\d{4}-\d\d-\d\dT|^#(?:#+|N\/A|[A-Z/0]+[!?])$/i;
/** What a program writes for a letter that its encoding lacks. */
const LOST_LETTER = /[?\uFFFD]/;
const NON_NAME_CHARACTER = /[;|@=<>#[\]]|,\S/;
/** The account behind Canvas's student view. */
const TEST_STUDENT =
  /^(?:student test|test ?student|estudiante de prueba|(?:de )?prueba estudiante(?: de)?|etudiant test|test etudiant)$/;

function isValidNamePart(part: string): boolean {
  return part === '' || (/\p{L}/u.test(part) && !NON_NAME_CHARACTER.test(part));
}

function findNameProblem({
  firstName,
  lastName,
}: NameParts): RowProblemCode | undefined {
  if (!firstName && !lastName) return 'missingName';
  if (LOST_LETTER.test(firstName + lastName)) return 'damagedName';
  return [firstName, lastName].every(isValidNamePart)
    ? undefined
    : 'invalidName';
}

function validateStudent(
  name: NameParts,
  externalId: string,
  email: string,
): RowResult {
  const nameProblem = findNameProblem(name);
  if (nameProblem) return { code: nameProblem };
  if (DAMAGED_ID.test(externalId))
    return { code: 'damagedId', value: externalId };
  const { data, error } = rosterStudentSchema.safeParse({
    ...name,
    externalId,
    email,
  });
  if (data) return { student: data };
  const field = error.issues[0]?.path[0];
  if (field === 'email') return { code: 'invalidEmail', value: email };
  return { code: field === 'externalId' ? 'invalidId' : 'invalidName' };
}

export function getFieldCell(
  cells: string[],
  { columns }: ColumnMapping,
  field: RosterField,
): string {
  const index = columns[field];
  return index === undefined ? '' : (cells[index] ?? '');
}

export function readRow(
  { cells, exclusion }: TableRow,
  mapping: ColumnMapping,
): RowResult {
  if (isNoteRow(cells, mapping)) return { code: 'note' };
  if (exclusion) return { code: exclusion };
  const getName = (field: RosterField): string =>
    getFieldCell(cells, mapping, field).replace(BLANK_NAME, '');
  const getIdentifier = (field: RosterField): string =>
    getFieldCell(cells, mapping, field).replace(BLANK_IDENTIFIER, '');

  // A leading apostrophe marks a spreadsheet cell as text.
  const externalId = getIdentifier('externalId')
    .replace(/^'/, '')
    .replace(/^(\d+)\.0$/, '$1');
  const listItem = getName('fullName').replace(LIST_MARKER, '');
  const email =
    getIdentifier('email').replace(/^mailto:/i, '') ||
    (TRAILING_EMAIL.exec(listItem)?.[1] ?? '');
  const fullName = listItem.replace(TRAILING_EMAIL, '').replace(/;$/, '');

  if (fullName) {
    if (TEST_STUDENT.test(foldWords(fullName))) return { code: 'testStudent' };
    if (/(?:^|[ ,(])\d/.test(fullName)) return { code: 'invalidName' };
    const name = splitFullName(fullName, mapping.nameOrder);
    return name
      ? validateStudent(name, externalId, email)
      : { code: 'ambiguousName' };
  }
  const firstName = getName('firstName');
  const lastName = `${getName('lastName')} ${getName('secondLastName')}`.trim();
  if (!firstName && !lastName && !externalId && !email) return { code: 'note' };
  if (!externalId && TEST_STUDENT.test(foldWords(`${firstName} ${lastName}`)))
    return { code: 'testStudent' };
  return validateStudent({ firstName, lastName }, externalId, email);
}
