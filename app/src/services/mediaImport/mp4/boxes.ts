import type { ByteRange, ByteSource } from '../types';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** Values of the 32-bit size field that are not a size. */
const SIZE_TO_END = 0;
const SIZE_IN_64_BITS = 1;
/** Bounds the work and the memory that a malformed file can cause. */
const MAX_BOX_COUNT = 100_000;
const MAX_PAYLOAD_BYTES = 4 * 1024 * 1024;

/** A box ("atom") of an ISO base media or QuickTime file. */
export interface Box extends ByteRange {
  /** Undefined for trailing bytes that form no box. */
  type: string | undefined;
  payloadStart: number;
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

export function readLatin1(
  view: DataView,
  offset: number,
  length: number,
): string {
  return Array.from({ length }, (_, index) =>
    String.fromCharCode(view.getUint8(offset + index)),
  ).join('');
}

async function readView(
  source: ByteSource,
  range: ByteRange,
): Promise<DataView> {
  const bytes = await source.readBytes(range);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Reads at most `maxBytes`. The view throws a `RangeError` for anything beyond. */
export function readPayload(
  source: ByteSource,
  { payloadStart: start, end }: Box,
  maxBytes = MAX_PAYLOAD_BYTES,
): Promise<DataView> {
  return readView(source, { start, end: Math.min(end, start + maxBytes) });
}

/** Reads the first box of the range. */
async function readBox(
  source: ByteSource,
  { start, end }: ByteRange,
): Promise<Box> {
  const trailingBytes = { type: undefined, start, payloadStart: start, end };
  const header = await readView(source, {
    start,
    end: Math.min(end, start + LARGE_HEADER_BYTES),
  });
  if (header.byteLength < HEADER_BYTES) return trailingBytes;

  let size = header.getUint32(0);
  let headerBytes = HEADER_BYTES;
  if (size === SIZE_TO_END) {
    size = end - start;
  } else if (
    size === SIZE_IN_64_BITS &&
    header.byteLength === LARGE_HEADER_BYTES
  ) {
    size = readUint64(header, HEADER_BYTES);
    headerBytes = LARGE_HEADER_BYTES;
  }
  if (size < headerBytes || start + size > end) return trailingBytes;
  return {
    type: readLatin1(header, 4, 4),
    start,
    payloadStart: start + headerBytes,
    end: start + size,
  };
}

/** The children of `parent`, or the file's top-level boxes. Together they cover every byte. */
export async function listBoxes(
  source: ByteSource,
  parent?: Box,
): Promise<Box[]> {
  const end = parent?.end ?? source.sizeBytes;
  const boxes: Box[] = [];
  let start = parent?.payloadStart ?? 0;
  while (start < end) {
    if (boxes.length === MAX_BOX_COUNT)
      throw new Error(`A container has more than ${MAX_BOX_COUNT} boxes`);
    const box = await readBox(source, { start, end });
    boxes.push(box);
    start = box.end;
  }
  return boxes;
}

/** Returns the first box that has one of `types`. */
export function requireBox(boxes: Box[], ...types: string[]): Box {
  const box = boxes.find(({ type }) => type && types.includes(type));
  if (box) return box;
  throw new Error(`The ${types.join(' or ')} box is missing`);
}

/** The header that turns `range` into a `free` box, or undefined if the range is too short for one. */
export function buildFreeHeader({
  start,
  end,
}: ByteRange): Uint8Array<ArrayBuffer> | undefined {
  if (end - start < HEADER_BYTES) return undefined;
  const header = Uint8Array.from('\0\0\0\0free', character =>
    character.charCodeAt(0),
  );
  new DataView(header.buffer).setUint32(0, end - start);
  return header;
}
