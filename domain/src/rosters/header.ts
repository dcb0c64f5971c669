import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { countFilledCells } from './cells';
import { isNameHeading, matchHeading, mentionsGuardian } from './headings';
import type { TableRow } from './rosterTable';

/** The number of non-empty rows in which a header is looked for. */
export const HEADER_SEARCH_ROW_COUNT = 40;

/** Makes any header with a name column outrank every header without one. */
const NAME_COLUMN_SCORE = 100;
/** Decides between a title such as "Students" and the header "Name, Age". */
const MULTI_COLUMN_SCORE = 0.5;

export interface Header extends TableRow {
  score: number;
}

function scoreHeader(rows: TableRow[], rowIndex: number): number {
  const cells = rows[rowIndex]?.cells ?? [];
  if (cells.some(cell => /\S@\S/.test(cell))) return 0;
  const isMultiColumn = countFilledCells(cells) > 1;
  const matches = compact(cells.map(matchHeading));
  const meaningCount = uniqBy(matches, 'meaning').length;
  const hasNameColumn = matches.some(isNameHeading);
  if (meaningCount === 0 || !(hasNameColumn || isMultiColumn)) return 0;

  // A lone match that an adjacent row repeats is a value, such as the role "Student".
  const columnIndex = cells.findIndex(matchHeading);
  const isRepeated = [rows[rowIndex - 1], rows[rowIndex + 1]].some(
    row => row?.cells[columnIndex] === cells[columnIndex],
  );
  if (meaningCount === 1 && isMultiColumn && isRepeated) return 0;

  return (
    meaningCount +
    (hasNameColumn ? NAME_COLUMN_SCORE : 0) +
    (isMultiColumn ? MULTI_COLUMN_SCORE : 0)
  );
}

/** The first of the rows with the most recognised headings. */
export function findHeader(rows: TableRow[]): Header | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({ ...row, score: scoreHeader(rows, index) }))
    .filter(({ score }) => score > 0);
  return maxBy(candidates, 'score');
}

/** The header's cells. Those under a merged cell such as "Guardian" get it as a prefix. */
export function listHeadings(rows: TableRow[], header: Header): string[] {
  const groupCells =
    rows.find(({ row }) => row === header.row - 1)?.cells ?? [];
  const isTitle = countFilledCells(groupCells.slice(1)) === 0;
  if (isTitle) return header.cells;
  let groupLabel = '';
  return header.cells.map((heading, index) => {
    groupLabel = groupCells[index] || groupLabel;
    return mentionsGuardian(groupLabel) ? `${groupLabel} ${heading}` : heading;
  });
}
