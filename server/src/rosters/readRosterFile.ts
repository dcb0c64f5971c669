import { isUtf8 } from 'node:buffer';
import {
  buildRosterTables,
  parseDelimitedText,
  RosterError,
  type RosterSheet,
  type RosterTables,
} from '@noticebook/domain';
import { decodeBuffer } from 'encoding-sniffer';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
/** PDF, HTML or XML, RTF or JSON, or any binary format. */
const OTHER_FORMAT = /^\s*(?:%PDF|[<{]|\[\s*[[{"])|\0/;

/** Goes by the content, since file names and media types are often wrong. Throws a `RosterError`. */
export async function readSheets(bytes: Buffer): Promise<RosterSheet[]> {
  if (bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE))
    return readWorkbook(bytes);

  const text = decodeBuffer(bytes, {
    defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
  });
  if (OTHER_FORMAT.test(text)) throw new RosterError('unsupportedRoster');
  return [{ sheetName: null, grid: parseDelimitedText(text) }];
}

export async function readRosterFile(bytes: Buffer): Promise<RosterTables> {
  return buildRosterTables(await readSheets(bytes));
}
