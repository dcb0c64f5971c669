import { readFile } from 'node:fs/promises';
import {
  foldWords,
  normalizeCell,
  parseInput,
  Refusal,
  RosterError,
} from '@noticebook/domain';
import mapValues from 'lodash/mapValues.js';
import { newTeacherSchema, type NewTeacher } from '../auth/teachers';
import { OperatorError } from '../operatorError';
import { readSheets } from '../rosters/readRosterFile';

const MAX_REPORTED_PROBLEM_COUNT = 10;

/** Matched against a folded heading without its spaces. */
const HEADING_PATTERNS = {
  email: /^(teacher|staff|work)?(e?mail(address)?|correo(electronico)?)$/,
  name: /^((teacher|staff|full|display)?name|teacher|nombre(completo)?)$/,
  firstName: /^((first|given|fore)name|nombre)$/,
  lastName: /^((last|family|sur)name|apellidos?)$/,
  password: /^(password|contrasena)$/,
};

/** -1 for a column that the file lacks. */
type ColumnIndexes = Record<keyof typeof HEADING_PATTERNS, number>;

function findColumns(cells: string[]): ColumnIndexes {
  const headings = cells.map(cell => foldWords(cell).replaceAll(' ', ''));
  return mapValues(HEADING_PATTERNS, pattern =>
    headings.findIndex(heading => pattern.test(heading)),
  );
}

function hasNameParts({ firstName, lastName }: ColumnIndexes): boolean {
  return firstName >= 0 && lastName >= 0;
}

function isHeaderRow(cells: string[]): boolean {
  const columns = findColumns(cells);
  return columns.email >= 0 && (columns.name >= 0 || hasNameParts(columns));
}

/** Throws a `Refusal`. */
function parseRow(cells: string[], columns: ColumnIndexes): NewTeacher {
  const nameIndexes = [
    hasNameParts(columns) ? columns.firstName : columns.name,
    columns.lastName,
  ];
  return parseInput(newTeacherSchema, {
    email: normalizeCell(cells[columns.email] ?? ''),
    displayName: normalizeCell(
      nameIndexes.map(index => cells[index] ?? '').join(' '),
    ),
    password: cells[columns.password] || undefined,
  });
}

async function readGrid(path: string): Promise<string[][]> {
  try {
    const sheets = await readSheets(await readFile(path));
    const [sheet, otherSheet] = sheets.filter(({ grid }) =>
      grid.some(isHeaderRow),
    );
    if (!sheet)
      throw new Error(
        'expected the headings Email and Name, or Email, First name and Last name',
      );
    if (otherSheet)
      throw new Error(
        'several sheets list people. Save the one with the teachers as its own file',
      );
    return sheet.grid;
  } catch (error) {
    const { message } = error as Error;
    throw new OperatorError(
      error instanceof RosterError ? message : `file: ${message}`,
    );
  }
}

/** Returns every row of a spreadsheet file, or throws an error that names the rows at fault. */
export async function readTeacherFile(path: string): Promise<NewTeacher[]> {
  const grid = await readGrid(path);
  const headerIndex = grid.findIndex(isHeaderRow);
  const headings = grid[headerIndex] ?? [];
  const columns = findColumns(headings);
  const teachersByEmail = new Map<string, NewTeacher>();
  const problems: string[] = [];
  for (const [index, cells] of grid.entries()) {
    if (index <= headerIndex || !cells.some(normalizeCell)) continue;
    try {
      if (cells.slice(headings.length).some(normalizeCell))
        throw new Refusal('invalid', 'more cells than headings');
      const teacher = parseRow(cells, columns);
      if (teachersByEmail.has(teacher.email))
        throw new Refusal(
          'alreadyExists',
          `email: ${teacher.email} is in an earlier row`,
        );
      teachersByEmail.set(teacher.email, teacher);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push(`row ${index + 1}, ${error.message}`);
    }
  }
  if (problems.length > 0)
    throw new OperatorError(
      `file: ${problems.slice(0, MAX_REPORTED_PROBLEM_COUNT).join('; ')}. Rows at fault: ${problems.length}. No teacher was added.`,
    );
  if (teachersByEmail.size === 0)
    throw new OperatorError('file: has no rows below its headings');
  return [...teachersByEmail.values()];
}
