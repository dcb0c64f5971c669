import { extname } from 'node:path';
import { Readable } from 'node:stream';
import type { Evidence, Resource } from '@noticebook/domain';
import type { MediaStore } from '../media/store/mediaStore';
import type { ZipEntry } from './zipStream';

const CONCURRENT_SIZE_REQUEST_COUNT = 32;

type Sequence<Item> = Iterable<Item> | AsyncIterable<Item>;

/** The contents of one ZIP. Nothing is read from the media store until a method is called. */
export interface Archive {
  listEntries(): AsyncIterable<ZipEntry>;
  measureMediaBytes(): Promise<number>;
}

export function createPageEntry(name: string, html: string): ZipEntry {
  return { name, content: Readable.from(html) };
}

async function* serializeRecords(
  records: Sequence<object>,
): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const record of records) {
    yield `${separator}\n${JSON.stringify(record)}`;
    separator = ',';
  }
  yield '\n]\n';
}

/** A JSON array with one record on each line. */
export function createRecordsEntry(
  resource: Resource,
  records: Sequence<object>,
): ZipEntry {
  return {
    name: `records/${resource}.json`,
    content: Readable.from(serializeRecords(records)),
  };
}

/** Starts with the UTC date, so that the files sort by capture. */
export function getMediaEntryName(
  { id, capturedAt }: Evidence,
  remotePath: string,
): string {
  return `media/${capturedAt.slice(0, 'YYYY-MM-DD'.length)}_${id}${extname(remotePath)}`;
}

/** Opens each file only when it is requested. Files that the store lacks are listed in a last entry. */
export async function* listMediaEntries(
  store: MediaStore,
  evidenceItems: Sequence<Evidence>,
): AsyncGenerator<ZipEntry> {
  const missingNames: string[] = [];
  for await (const evidence of evidenceItems) {
    if (!evidence.remotePath) continue;
    const name = getMediaEntryName(evidence, evidence.remotePath);
    const content = await store.read(evidence.remotePath);
    if (content) yield { name, content, store: true };
    else missingNames.push(name);
  }
  if (missingNames.length > 0)
    yield {
      name: 'missing-files.txt',
      content: Readable.from(missingNames.map(name => `${name}\n`)),
    };
}

export async function sumMediaBytes(
  store: MediaStore,
  evidenceItems: Sequence<Evidence>,
): Promise<number> {
  return Readable.from(evidenceItems)
    .map(
      async ({ remotePath }: Evidence) =>
        remotePath ? ((await store.getSize(remotePath)) ?? 0) : 0,
      {
        concurrency: CONCURRENT_SIZE_REQUEST_COUNT,
      },
    )
    .reduce(
      (totalBytes: number, sizeBytes: number) => totalBytes + sizeBytes,
      0,
    );
}
