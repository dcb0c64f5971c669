import { LIMITS } from '../limits';
import { foldSearchText } from '../rules/search';
import type { TableRow } from './rosterTable';

/** Bounds the work per cell. A truncated cell is still too long for any student field. */
const MAX_CELL_LENGTH = 3 * LIMITS.nameLength;
const SAMPLE_ROW_COUNT = 200;

const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** Also unwraps `="00123"`, with which exports protect leading zeros from Excel. */
export function normalizeCell(cell: string): string {
  return cell
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, MAX_CELL_LENGTH)
    .replace(/^ ?=?"([^"]*)" ?$/, '$1')
    .trim();
}

/** Lower case without accents, with one space in place of any punctuation. */
export function foldWords(text: string): string {
  return foldSearchText(text.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')).trim();
}

export function countFilledCells(cells: string[]): number {
  return cells.filter(Boolean).length;
}

/** The first non-empty values of a column. */
export function sampleColumn(rows: TableRow[], columnIndex: number): string[] {
  const values: string[] = [];
  for (const { cells, exclusion } of rows) {
    const value = cells[columnIndex];
    if (value && !exclusion) values.push(value);
    if (values.length === SAMPLE_ROW_COUNT) break;
  }
  return values;
}

export function isMajority<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return items.filter(predicate).length > items.length / 2;
}
