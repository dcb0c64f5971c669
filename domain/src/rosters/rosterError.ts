import { LIMITS } from '../limits';

const MEGABYTE = 1024 * 1024;

export const ROSTER_LIMITS = {
  fileBytes: 5 * MEGABYTE,
  unpackedBytes: 30 * MEGABYTE,
  /** Rows with content, including titles, headings and notes. Checked before they are told apart. */
  filledRowCount: LIMITS.rosterRowCount + 1000,
} as const;

const errorMessages = {
  rosterTooLarge: `exceeds the limit of ${ROSTER_LIMITS.fileBytes / MEGABYTE} MB`,
  workbookTooLarge: `the workbook unpacks to more than the limit of ${ROSTER_LIMITS.unpackedBytes / MEGABYTE} MB`,
  tooManyRows: `exceeds the limit of ${LIMITS.rosterRowCount} rows`,
  unsupportedRoster:
    'expected CSV, TSV or xlsx without a password. Export .xls, .ods, .numbers, PDF and other formats as one of these',
  damagedWorkbook: 'the xlsx workbook is damaged or incomplete',
  emptyRoster: 'has no rows of students',
  unbalancedQuote: 'a quoted cell does not end with a quotation mark',
  secondHeader:
    'a second table with other headings begins. Put each table in its own file',
};

export type RosterErrorCode = keyof typeof errorMessages;

export function isRosterErrorCode(code: string): code is RosterErrorCode {
  return code in errorMessages;
}

/** Thrown when no part of a roster can be read. Holds no cell content, so it is safe to log. */
export class RosterError extends Error {
  override readonly name = 'RosterError';
  readonly code: RosterErrorCode;
  readonly row: number | undefined;

  constructor(code: RosterErrorCode, row?: number) {
    super(`file: ${row ? `in row ${row}, ` : ''}${errorMessages[code]}`);
    this.code = code;
    this.row = row;
  }
}
