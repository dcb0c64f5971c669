import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** Includes the full-width forms. Papa Parse's `escapeFormulae` misses text with a line break. */
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;

/** Has no character that could call a function or open a link. */
const PLAIN_IDENTIFIER = /^[\w.@+-]+$/;

/** An `identifier` is a key that another system matches, such as `@00123`. A plain one is never escaped. */
export type CsvCell = string | number | null | { identifier: string | null };

export type DecimalSeparator = '.' | ',';

export interface CsvOptions {
  /** With a comma, fields are separated by semicolons, as spreadsheets in those regions expect. */
  decimalSeparator?: DecimalSeparator;
  /** Excel reads a file as UTF-8 only if it has one. */
  byteOrderMark?: boolean;
}

function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

function formatCell(cell: CsvCell, decimalSeparator: DecimalSeparator): string {
  if (typeof cell === 'number')
    return String(cell).replace('.', decimalSeparator);
  if (typeof cell === 'string') return escapeFormula(cell);
  const identifier = cell?.identifier ?? '';
  return PLAIN_IDENTIFIER.test(identifier)
    ? identifier
    : escapeFormula(identifier);
}

/** RFC 4180 text. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv(
  rows: CsvCell[][],
  { decimalSeparator = '.', byteOrderMark = true }: CsvOptions = {},
): string {
  const body = Papa.unparse(
    rows.map(row => row.map(cell => formatCell(cell, decimalSeparator))),
    {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      newline: LINE_END,
      // LibreOffice splits at all three by default, which could expose a formula inside a text.
      quotes: (text: string) => /[,;\t]/.test(text),
    },
  );
  return `${byteOrderMark ? BYTE_ORDER_MARK : ''}${body}${LINE_END}`;
}
