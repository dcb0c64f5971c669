import sortBy from 'lodash/sortBy.js';
import { LIMITS } from '../limits';
import { sampleColumn } from './cells';
import { suggestMapping } from './columnMapping';
import { parseDelimitedText } from './delimitedText';
import { markExclusions } from './exclusions';
import { findHeader, listHeadings } from './header';
import { isConfidentialHeading, matchHeading } from './headings';
import { isNoteRow } from './noteRows';
import { RosterError } from './rosterError';
import type { RosterTable, RosterTables, TableRow } from './rosterTable';
import { listFilledRows } from './sourceRows';

/** From this index on, only recognised columns are kept. */
const OFFERED_COLUMN_COUNT = 40;

export interface RosterSheet {
  sheetName: string | null;
  grid: string[][];
}

/** The indexes of the columns that a user could want to map. */
function selectColumns(headings: string[], rows: TableRow[]): number[] {
  return headings.flatMap((heading, index) => {
    if (matchHeading(heading)) return index;
    const isOffered =
      index < OFFERED_COLUMN_COUNT &&
      !isConfidentialHeading(heading) &&
      sampleColumn(rows, index).length > 0;
    return isOffered ? index : [];
  });
}

function buildTable({ sheetName, grid }: RosterSheet): RosterTable | undefined {
  const filledRows = listFilledRows(grid);
  const [firstRow] = filledRows;
  if (!firstRow) return undefined;

  const header = findHeader(filledRows);
  const columnCount = Math.max(...filledRows.map(({ cells }) => cells.length));
  const allHeadings = header
    ? listHeadings(filledRows, header)
    : Array<string>(columnCount).fill('');
  const markedRows = header
    ? markExclusions(filledRows, header, allHeadings)
    : filledRows;
  if (markedRows.length === 0) return undefined;

  const columnIndexes = selectColumns(allHeadings, markedRows);
  const pickCells = (cells: string[]): string[] =>
    columnIndexes.map(index => cells[index] ?? '');
  const headings = pickCells(allHeadings);
  const rows = markedRows.map(row => ({ ...row, cells: pickCells(row.cells) }));
  const { mapping, ambiguity } = suggestMapping(headings, rows);
  return {
    sheetName,
    headings,
    rows,
    mapping,
    ambiguity: ambiguity
      ? { ...ambiguity, row: (header ?? firstRow).row }
      : null,
  };
}

function assertRowCount(tables: RosterTable[]): void {
  const dataRows = tables.flatMap(({ rows, mapping }) =>
    rows.filter(
      ({ cells, exclusion }) =>
        exclusion !== 'note' && !isNoteRow(cells, mapping),
    ),
  );
  if (dataRows.length > LIMITS.rosterRowCount)
    throw new RosterError('tooManyRows');
}

/** One table for each sheet with content, those with clear headings first. Throws a `RosterError`. */
export function buildRosterTables(sheets: RosterSheet[]): RosterTables {
  const tables = sheets.flatMap(sheet => buildTable(sheet) ?? []);
  assertRowCount(tables);
  const [firstTable, ...otherTables] = sortBy(
    tables,
    ({ headings }) => !headings.some(Boolean),
    ({ ambiguity }) => ambiguity !== null,
  );
  if (!firstTable) throw new RosterError('emptyRoster');
  return [firstTable, ...otherTables];
}

/** Reads pasted text, or the text of a CSV or TSV file. Throws a `RosterError`. */
export function parseRosterText(text: string): RosterTables {
  return buildRosterTables([
    { sheetName: null, grid: parseDelimitedText(text) },
  ]);
}
