import type { ByteRange, ByteSource } from '../types';
import {
  listBoxes,
  readPayload,
  readUint64,
  requireBox,
  type Box,
} from './boxes';

/** The `stco`, `co64` and `stsc` tables start with a version, flags and the entry count. */
const TABLE_HEADER_BYTES = 8;
const SAMPLE_TO_CHUNK_ENTRY_BYTES = 12;
/** `stsz` has the common sample size before its entry count. */
const SAMPLE_SIZE_HEADER_BYTES = 12;

function readTable<Entry>(
  view: DataView,
  entryBytes: number,
  readEntry: (offset: number) => Entry,
): Entry[] {
  const entries: Entry[] = [];
  for (let index = 0; index < view.getUint32(4); index += 1)
    entries.push(readEntry(TABLE_HEADER_BYTES + index * entryBytes));
  return entries;
}

async function readChunkOffsets(
  source: ByteSource,
  box: Box,
): Promise<number[]> {
  const view = await readPayload(source, box);
  return box.type === 'co64'
    ? readTable(view, 8, offset => readUint64(view, offset))
    : readTable(view, 4, offset => view.getUint32(offset));
}

/** Maps the index of each chunk at which the number of samples per chunk changes to that number. */
async function readSampleCounts(
  source: ByteSource,
  box: Box,
): Promise<Map<number, number>> {
  const view = await readPayload(source, box);
  return new Map(
    readTable<[number, number]>(view, SAMPLE_TO_CHUNK_ENTRY_BYTES, offset => [
      view.getUint32(offset) - 1,
      view.getUint32(offset + 4),
    ]),
  );
}

function sumSampleSizes(
  sampleSizes: DataView,
  firstIndex: number,
  count: number,
): number {
  const commonSize = sampleSizes.getUint32(4);
  if (commonSize > 0) return commonSize * count;
  let totalBytes = 0;
  for (let index = firstIndex; index < firstIndex + count; index += 1)
    totalBytes += sampleSizes.getUint32(SAMPLE_SIZE_HEADER_BYTES + index * 4);
  return totalBytes;
}

/** Where a track's samples are stored in the file. `mediaInfoBox` is the track's `minf`. */
export async function listChunkRanges(
  source: ByteSource,
  mediaInfoBox: Box,
): Promise<ByteRange[]> {
  const sampleTableBox = requireBox(
    await listBoxes(source, mediaInfoBox),
    'stbl',
  );
  const tables = await listBoxes(source, sampleTableBox);
  const chunkOffsets = await readChunkOffsets(
    source,
    requireBox(tables, 'stco', 'co64'),
  );
  const sampleCounts = await readSampleCounts(
    source,
    requireBox(tables, 'stsc'),
  );
  const sampleSizes = await readPayload(source, requireBox(tables, 'stsz'));

  const ranges: ByteRange[] = [];
  let sampleIndex = 0;
  let sampleCount = 0;
  for (const [chunkIndex, start] of chunkOffsets.entries()) {
    sampleCount = sampleCounts.get(chunkIndex) ?? sampleCount;
    ranges.push({
      start,
      end: start + sumSampleSizes(sampleSizes, sampleIndex, sampleCount),
    });
    sampleIndex += sampleCount;
  }
  return ranges;
}
