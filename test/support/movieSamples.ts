const MOVIE_EPOCH_MS = Date.UTC(1904, 0, 1);
const TIMESCALE = 600;

/** An ISO 6709 position. */
export const LOCATION = '+51.5007-000.1246/';
export const FRAME_TEXT = 'encoded frames';

function encodeUint32(...values: number[]) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

export function createBox(type: string, ...parts: (string | Buffer)[]) {
  const content = Buffer.concat(
    [type, ...parts].map(part => Buffer.from(part, 'latin1')),
  );
  return Buffer.concat([encodeUint32(content.length + 4), content]);
}

/** As Android and older iPhones write it. */
export const LOCATION_BOX = createBox('udta', createBox('©xyz', LOCATION));

export function createAppleMetadataBox(creationDate: string) {
  return createBox(
    'meta',
    createBox(
      'keys',
      'com.apple.quicktime.location.ISO6709',
      'com.apple.quicktime.creationdate',
    ),
    createBox(
      'ilst',
      createBox('data', LOCATION),
      createBox('data', creationDate),
    ),
  );
}

function createTrack(handlerType: string, tables: Buffer[], extraBoxes = []) {
  return createBox(
    'trak',
    createBox('tkhd', Buffer.alloc(84)),
    createBox(
      'mdia',
      createBox('hdlr', Buffer.alloc(8), handlerType),
      createBox('minf', createBox('stbl', ...tables)),
    ),
    ...extraBoxes,
  );
}

/** Two samples in the first chunk and one in the second. */
function createGpsTrack(chunkOffsets: number[]) {
  const { length } = LOCATION;
  return createTrack('meta', [
    createBox('stsc', encodeUint32(0, 2, 1, 2, 1, 2, 1, 1)),
    createBox('stsz', encodeUint32(0, 0, 3, length, length, length)),
    createBox('stco', encodeUint32(0, 2, ...chunkOffsets)),
  ]);
}

/** The box structure of an MP4 file. Its frames are not decodable. */
export function createMovieBytes({
  durationSec = 12,
  createdAt = '2025-03-03T09:15:00.000Z',
  frames = Buffer.from(FRAME_TEXT),
  fileBoxes = [],
  movieBoxes = [],
  trackBoxes = [],
  hasGpsTrack = false,
  gpsChunkOffsets = undefined,
} = {}) {
  const fileType = createBox('ftyp', 'mp42\0\0\0\0mp42');
  const dataStart = fileType.length + 8;
  const samples = hasGpsTrack
    ? [LOCATION, LOCATION, frames, LOCATION]
    : [frames];
  const gpsTrack = createGpsTrack(
    gpsChunkOffsets ?? [
      dataStart,
      dataStart + 2 * LOCATION.length + frames.length,
    ],
  );
  const createdAtSec = (Date.parse(createdAt) - MOVIE_EPOCH_MS) / 1000;
  return Buffer.concat([
    fileType,
    createBox('mdat', ...samples),
    createBox(
      'moov',
      createBox(
        'mvhd',
        encodeUint32(
          0,
          createdAtSec,
          createdAtSec,
          TIMESCALE,
          durationSec * TIMESCALE,
        ),
      ),
      createTrack('vide', [], trackBoxes),
      hasGpsTrack ? gpsTrack : '',
      ...movieBoxes,
    ),
    ...fileBoxes,
  ]);
}
