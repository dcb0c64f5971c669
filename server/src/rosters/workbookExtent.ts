import { ROSTER_LIMITS, RosterError } from '@noticebook/domain';
import sumBy from 'lodash/sumBy.js';
import type { WorkbookParts } from './unpackWorkbook';

/** Leaves room for the empty row 1,048,576 that LibreOffice writes. */
const MAX_CELL_COUNT = 3_500_000;

/** The `r` attribute of a row or cell. The second group matches if the element is empty. */
const REFERENCE_ATTRIBUTE =
  /(?<![\w:])r\s*=\s*["']([^"']*)["']((?: [a-z]="\w*"){0,2} ?\/>)?/g;
const REFERENCE = /^([A-Z]{0,3})(\d{1,7})$/;

function parseColumnNumber(letters: string): number {
  return [...letters].reduce(
    (total, letter) => total * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

function measureSheet(xml: string): {
  filledRowCount: number;
  cellCount: number;
} {
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  let filledRowCount = 0;
  for (const [, reference = '', emptyTagEnd] of xml.matchAll(
    REFERENCE_ATTRIBUTE,
  )) {
    const [, letters, digits] = REFERENCE.exec(reference) ?? [];
    if (!digits) throw new RosterError('damagedWorkbook');
    lastRow = Math.max(lastRow, Number(digits));
    if (!letters || emptyTagEnd) continue;
    if (lastRow > lastFilledRow) filledRowCount++;
    if (filledRowCount > ROSTER_LIMITS.filledRowCount)
      throw new RosterError('tooManyRows');
    lastFilledRow = lastRow;
    lastFilledColumn = Math.max(lastFilledColumn, parseColumnNumber(letters));
  }
  // A row without a reference follows the previous one.
  const rowCount =
    lastFilledRow + (xml.match(/[<:]row\b(?! r=)/g)?.length ?? 0);
  return { filledRowCount, cellCount: lastRow + rowCount * lastFilledColumn };
}

/**
 * read-excel-file fills the rectangle up to each sheet's last cell, once for each reference to that
 * sheet. Without this check, a workbook of a few hundred bytes could exhaust the heap.
 */
export function assertWorkbookExtent(parts: WorkbookParts): void {
  const relationships = parts.get('xl/_rels/workbook.xml.rels') ?? '';
  const targets = [
    ...relationships.matchAll(/\bTarget\s*=\s*["']([^"'&]*)/g),
  ].map(([, target]) => target);
  if (new Set(targets).size < targets.length)
    throw new RosterError('damagedWorkbook');

  const extents = [...parts.values()]
    .filter(xml => xml.includes('sheetData'))
    .map(measureSheet);
  if (sumBy(extents, 'filledRowCount') > ROSTER_LIMITS.filledRowCount)
    throw new RosterError('tooManyRows');
  if (sumBy(extents, 'cellCount') > MAX_CELL_COUNT)
    throw new RosterError('workbookTooLarge');
}
