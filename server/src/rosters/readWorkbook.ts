import { RosterError, type RosterSheet } from '@noticebook/domain';
import { strToU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { unpackWorkbook, type WorkbookParts } from './unpackWorkbook';
import { assertWorkbookExtent } from './workbookExtent';
import { applyZeroPadding, listPaddedWidths } from './zeroPadding';

/** Excel keeps 15 significant digits, so a longer ID that it stored as a number is wrong. */
const MIN_ROUNDED_NUMBER = 1e15;

/** Dates and rounded numbers take forms that the domain refuses as IDs. */
function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toJSON() ?? '';
  if (typeof value === 'number' && value >= MIN_ROUNDED_NUMBER)
    return value.toExponential();
  return String(value ?? '');
}

/** An uncompressed archive, so that the reader sees only what was checked. */
function repackWorkbook(parts: WorkbookParts): Blob {
  const paddedWidths = listPaddedWidths(parts.get('xl/styles.xml') ?? '');
  const files = [...parts].map(
    ([path, xml]) =>
      [path, strToU8(applyZeroPadding(xml, paddedWidths))] as const,
  );
  return new Blob([zipSync(Object.fromEntries(files), { level: 0 })]);
}

/** Throws a `RosterError`. */
export async function readWorkbook(bytes: Buffer): Promise<RosterSheet[]> {
  try {
    const parts = await unpackWorkbook(bytes);
    assertWorkbookExtent(parts);
    const sheets = await readXlsxFile(repackWorkbook(parts));
    return sheets.map(({ sheet, data }) => ({
      sheetName: sheet,
      grid: data.map(cells => cells.map(formatCell)),
    }));
  } catch (error) {
    // A library's error may quote cell content, so it is not kept as the cause.
    throw error instanceof RosterError
      ? error
      : new RosterError('damagedWorkbook');
  }
}
