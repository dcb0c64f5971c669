import { text } from 'node:stream/consumers';
import { ROSTER_LIMITS, RosterError } from '@noticebook/domain';
import { fromBufferPromise, type Entry } from 'yauzl';

const MAX_ENTRY_COUNT = 2000;

/** The XML of each part of a workbook, by path. */
export type WorkbookParts = Map<string, string>;

/** Checks the declared sizes before it inflates anything. yauzl fails an entry that exceeds its declared size. */
export async function unpackWorkbook(bytes: Buffer): Promise<WorkbookParts> {
  const archive = await fromBufferPromise(bytes);
  const entries: Entry[] = [];
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(?:xml|rels)$/.test(entry.fileName)) continue;
    entries.push(entry);
    unpackedBytes += entry.uncompressedSize;
    if (
      unpackedBytes > ROSTER_LIMITS.unpackedBytes ||
      entries.length > MAX_ENTRY_COUNT
    )
      throw new RosterError('workbookTooLarge');
  }
  if (!entries.some(({ fileName }) => fileName === 'xl/workbook.xml'))
    throw new RosterError('unsupportedRoster');

  const parts: WorkbookParts = new Map();
  for (const entry of entries)
    parts.set(
      entry.fileName,
      await text(await archive.openReadStreamPromise(entry)),
    );
  return parts;
}
