import { countFilledCells, foldWords } from './cells';
import type { Header } from './header';
import {
  isNameHeading,
  matchHeading,
  mentionsGuardian,
  mentionsStudent,
  type ColumnMeaning,
} from './headings';
import { RosterError } from './rosterError';
import type { TableRow } from './rosterTable';

const STAFF_ROLE =
  /\b(?:teacher|instructor|staff|admin|aide|ta\b|proctor|relative|observer|manager|profesor|docente|enseignant|professeur|lehr|trainer)/;
const INACTIVE_STATUS =
  /^(?:(?:to ?be ?)?deleted|ina[ck]ti(?:v[eoa]?|f)|withdrawn|left|leaver|dropped|transferred(?: out)?|graduated|baja|radiee?|sortie?|abgemeldet)$/;
const FALSE_VALUE = /^(?:false|falso|faux|falsch|no?|non|nein|0)$/;

/** Marks the rows that a header shows to be no current student. Throws if a different header follows. */
export function markExclusions(
  rows: TableRow[],
  header: Header,
  headings: string[],
): TableRow[] {
  const matches = headings.map(matchHeading);
  const nameIndex = matches.findIndex(isNameHeading);
  const getCell = (cells: string[], meaning: ColumnMeaning): string =>
    cells[matches.findIndex(match => match?.meaning === meaning)] ?? '';
  const hasStudentRoles = rows.some(({ cells }) =>
    mentionsStudent(getCell(cells, 'role')),
  );

  function isOtherRole(role: string): boolean {
    if (!role || mentionsStudent(role)) return false;
    return (
      hasStudentRoles ||
      mentionsGuardian(role) ||
      STAFF_ROLE.test(foldWords(role))
    );
  }

  function repeatsHeader(cells: string[]): boolean {
    return cells.every(
      (cell, index) => foldWords(cell) === foldWords(header.cells[index] ?? ''),
    );
  }

  function isOtherHeader(cells: string[]): boolean {
    if (!matchHeading(cells[nameIndex] ?? '')) return false;
    const headingMatches = cells.map(matchHeading).filter(Boolean);
    return (
      new Set(headingMatches.map(match => match?.meaning)).size > 1 &&
      !cells.some(cell => /^\d+$|@/.test(cell))
    );
  }

  function findExclusion({ row, cells }: TableRow): TableRow['exclusion'] {
    if (row < header.row || repeatsHeader(cells)) return 'note';
    if (isOtherHeader(cells)) throw new RosterError('secondHeader', row);
    if (countFilledCells(cells.slice(headings.length)) > 0) return 'extraCells';
    if (isOtherRole(getCell(cells, 'role'))) return 'notStudent';
    const isInactive =
      INACTIVE_STATUS.test(foldWords(getCell(cells, 'status'))) ||
      FALSE_VALUE.test(foldWords(getCell(cells, 'enabled')));
    return isInactive ? 'inactive' : undefined;
  }

  return rows
    .filter(({ row }) => row !== header.row)
    .map(row => ({ ...row, exclusion: findExclusion(row) }));
}
