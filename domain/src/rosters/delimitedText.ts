import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { isMajority } from './cells';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './header';
import { RosterError } from './rosterError';
import { listFilledRows } from './sourceRows';

/** In order of preference. The comma is late because names contain commas. */
const DELIMITERS = ['\t', ';', '|', ',', ':'];
/** The unit separator, which typed text lacks, so that each line is one cell. */
const NO_DELIMITER = '\u001F';
/** Excel's optional first line. */
const DELIMITER_DECLARATION = /^"?sep=(.)"?(?=\n)/i;

const SAMPLE_LENGTH = 32_000;
/** Includes blank lines. */
const MAX_LINE_COUNT = 50_000;

/** Tells the cells of a row without a header from "Ruiz, Ana" and "Teacher: Ms Dale". */
function isDelimitedRow(cells: string[], delimiter: string): boolean {
  if (delimiter === ':' || cells.length < 2) return false;
  return delimiter !== ',' || cells.length > 2 || !/^\s/.test(cells[1] ?? '');
}

/** papaparse's own guess counts cells per line, which titles and "Last, First" names mislead. */
function selectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter(delimiter =>
    sample.includes(delimiter),
  ).map(delimiter => {
    const grid = Papa.parse<string[]>(sample, { delimiter }).data;
    const rows = listFilledRows(grid, HEADER_SEARCH_ROW_COUNT);
    const header = findHeader(rows);
    return {
      delimiter,
      headerScore: header && header.cells.length > 1 ? header.score : 0,
      splitsRows:
        !header &&
        isMajority(rows, ({ row }) =>
          isDelimitedRow(grid[row - 1] ?? [], delimiter),
        ),
    };
  });
  const selected =
    maxBy(
      candidates.filter(({ headerScore }) => headerScore > 0),
      'headerScore',
    ) ?? candidates.find(({ splitsRows }) => splitsRows);
  return selected?.delimiter ?? NO_DELIMITER;
}

/** Splits CSV, TSV or a plain list into rows of cells. Throws a `RosterError`. */
export function parseDelimitedText(source: string): string[][] {
  const lines = source
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?|[\v\u2028\u2029]/g, '\n');
  const text = lines.replace(DELIMITER_DECLARATION, '');
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: DELIMITER_DECLARATION.exec(lines)?.[1] ?? selectDelimiter(text),
    preview: MAX_LINE_COUNT,
    // Fast mode splits the whole text before it applies `preview`.
    fastMode: false,
  });
  const [error] = errors;
  if (error) throw new RosterError('unbalancedQuote', (error.row ?? 0) + 1);
  if (meta.truncated && /[\p{L}\p{N}]/u.test(text.slice(meta.cursor)))
    throw new RosterError('tooManyRows');
  return data;
}
