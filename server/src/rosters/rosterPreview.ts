import {
  LIMITS,
  readRosterStudents,
  rosterStudentSchema,
  rosterTablesSchema,
  type RosterAmbiguity,
  type RosterTables,
  type RowProblemCode,
  type RowReport,
} from '@noticebook/domain';
import { z } from 'zod';

type ProblemCode = RowProblemCode | RosterAmbiguity['code'];

const problemMessages: Record<ProblemCode, string> = {
  noHeadings:
    'no row has recognised headings. Add some, such as "First name", "Last name" and "Student ID"',
  noNameColumn:
    'expected the heading "Name", or both "First name" and "Last name"',
  duplicateColumns:
    'two columns have this heading and different values. Rename or remove one',
  guardianEmail:
    'this column may hold a guardian\'s address. Name it "Student e-mail" or "Guardian e-mail"',
  extraCells:
    'has more cells than the header. Quote any cell that contains the delimiter',
  missingName: 'has no name',
  ambiguousName: 'the name has more than one comma',
  invalidName: `the name has a number, a symbol or over ${LIMITS.nameLength} characters`,
  damagedName: 'the name has lost a letter. Export the file as UTF-8 or xlsx',
  damagedId:
    'a spreadsheet has turned the ID into a rounded number, a date or an error',
  invalidId: `the ID has an invalid character or over ${LIMITS.nameLength} characters`,
  invalidEmail: 'expected one e-mail address',
  duplicateId: 'an earlier row has the same ID and another name',
  duplicateName:
    'an earlier row has the same name, and neither has an ID or e-mail address',
};

const rowReportSchema = z.object({
  row: z.int(),
  code: z.string(),
  text: z.string(),
  value: z.string().optional(),
  otherRow: z.int().optional(),
});

export const rosterPreviewSchema = z.object({
  students: z.array(rosterStudentSchema),
  problems: z.array(rowReportSchema.extend({ message: z.string() })),
  skipped: z.array(rowReportSchema),
  tables: rosterTablesSchema.describe(
    'One for each sheet. The other fields describe the first',
  ),
});
type RosterPreview = z.output<typeof rosterPreviewSchema>;

function addMessage(
  problem: RowReport<ProblemCode>,
): RosterPreview['problems'][number] {
  return {
    ...problem,
    message: `row ${problem.row}: ${problemMessages[problem.code]}`,
  };
}

/** An ambiguous table yields no students, so that a script cannot import a guess. */
export function buildRosterPreview(tables: RosterTables): RosterPreview {
  const [{ rows, mapping, ambiguity }] = tables;
  if (ambiguity)
    return {
      students: [],
      problems: [addMessage(ambiguity)],
      skipped: [],
      tables,
    };
  const { entries, problems, skipped } = readRosterStudents(rows, mapping);
  return {
    students: entries.map(({ firstName, lastName, externalId, email }) => ({
      firstName,
      lastName,
      externalId,
      email,
    })),
    problems: problems.map(addMessage),
    skipped,
    tables,
  };
}
