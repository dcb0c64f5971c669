import sortBy from 'lodash/sortBy';
import { ImportError } from '../importError';
import type { BytePatch, ByteRange, ByteSource } from '../types';
import {
  buildFreeHeader,
  listBoxes,
  readLatin1,
  readPayload,
  requireBox,
  type Box,
} from './boxes';
import { listChunkRanges } from './chunkRanges';
import type { Movie } from './movie';

/** An allow-list, because cameras put a location in `udta`, `meta`, `uuid` and boxes of their own. */
const PLAYBACK_BOX_TYPES = {
  file: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
};
/** Other tracks hold timed metadata or subtitles, where action cameras and drones log their position. */
const PLAYBACK_HANDLER_TYPES = ['vide', 'soun'];
const HANDLER_TYPE_OFFSET = 8;
const ZERO_BLOCK = new Uint8Array(64 * 1024);

interface Metadata {
  boxes: Box[];
  /** Samples inside `mdat`. */
  chunks: ByteRange[];
}

function excludeBoxes(boxes: Box[], types: string[]): Box[] {
  return boxes.filter(({ type }) => !type || !types.includes(type));
}

async function findTrackMetadata(
  source: ByteSource,
  movie: Movie,
  trackBox: Box,
): Promise<Metadata> {
  const trackBoxes = await listBoxes(source, trackBox);
  const mediaBoxes = await listBoxes(source, requireBox(trackBoxes, 'mdia'));
  const handler = await readPayload(source, requireBox(mediaBoxes, 'hdlr'));
  const handlerType = readLatin1(handler, HANDLER_TYPE_OFFSET, 4);
  if (PLAYBACK_HANDLER_TYPES.includes(handlerType)) {
    const boxes = [
      ...excludeBoxes(trackBoxes, PLAYBACK_BOX_TYPES.trak),
      ...excludeBoxes(mediaBoxes, PLAYBACK_BOX_TYPES.mdia),
    ];
    return { boxes, chunks: [] };
  }
  if (movie.isFragmented) {
    throw new ImportError(
      'embeddedLocation',
      `A fragmented movie has a track with handler type ${handlerType}`,
    );
  }
  const chunks = await listChunkRanges(source, requireBox(mediaBoxes, 'minf'));
  return { boxes: [trackBox], chunks };
}

/** Throws unless `chunks` are disjoint and inside `mdat` boxes. */
function assertValidChunks({ fileBoxes }: Movie, chunks: ByteRange[]): void {
  const dataBoxes = fileBoxes.filter(({ type }) => type === 'mdat');
  let previousEnd = 0;
  for (const { start, end } of sortBy(chunks, ['start', 'end'])) {
    const isInData = dataBoxes.some(
      box => box.payloadStart <= start && end <= box.end,
    );
    if (!isInData || start < previousEnd)
      throw new Error(
        `The chunk at ${start}-${end} is outside mdat or overlaps another`,
      );
    previousEnd = end;
  }
}

function buildZeroPatches({ start, end }: ByteRange): BytePatch[] {
  const patches: BytePatch[] = [];
  for (let offset = start; offset < end; offset += ZERO_BLOCK.length)
    patches.push({ offset, bytes: ZERO_BLOCK.subarray(0, end - offset) });
  return patches;
}

function buildFreeBoxPatches(box: Box): BytePatch[] {
  const header = buildFreeHeader(box);
  if (!header) return buildZeroPatches(box);
  return [
    { offset: box.start, bytes: header },
    ...buildZeroPatches({ start: box.start + header.length, end: box.end }),
  ];
}

/**
 * Returns the patches, ordered by offset, that erase everything but the picture and the sound.
 * No byte moves, so the sample offsets stay valid and the file needs no rewriting.
 */
export async function buildMetadataPatches(
  source: ByteSource,
  movie: Movie,
): Promise<BytePatch[]> {
  const trackMetadata = await Promise.all(
    movie.movieBoxes
      .filter(({ type }) => type === 'trak')
      .map(trackBox => findTrackMetadata(source, movie, trackBox)),
  );
  const boxes = [
    ...excludeBoxes(movie.fileBoxes, PLAYBACK_BOX_TYPES.file),
    ...movie.fileBoxes.filter(({ type }) => type === 'moov').slice(1),
    ...excludeBoxes(movie.movieBoxes, PLAYBACK_BOX_TYPES.moov),
    ...trackMetadata.flatMap(metadata => metadata.boxes),
  ];
  const chunks = trackMetadata.flatMap(metadata => metadata.chunks);
  assertValidChunks(movie, chunks);
  return sortBy(
    [
      ...boxes.flatMap(buildFreeBoxPatches),
      ...chunks.flatMap(buildZeroPatches),
    ],
    'offset',
  );
}
