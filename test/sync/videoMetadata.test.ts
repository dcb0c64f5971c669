import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  parseExifDate,
  selectCaptureTime,
} from '@/services/mediaImport/captureTime';
import { buildMetadataPatches } from '@/services/mediaImport/mp4/metadataPatches';
import { readMovie } from '@/services/mediaImport/mp4/movie';
import { MEGABYTE } from '../support/mediaSamples';
import {
  createAppleMetadataBox,
  createBox,
  createMovieBytes,
  FRAME_TEXT,
  LOCATION,
  LOCATION_BOX,
} from '../support/movieSamples';

function createSource(bytes) {
  return {
    sizeBytes: bytes.length,
    readByteCount: 0,
    async readBytes({ start, end }) {
      this.readByteCount += end - start;
      return bytes.subarray(start, end);
    },
  };
}

async function buildPatches(source) {
  return buildMetadataPatches(source, await readMovie(source));
}

async function removeMetadata(bytes) {
  const result = Buffer.from(bytes);
  for (const patch of await buildPatches(createSource(bytes)))
    result.set(patch.bytes, patch.offset);
  return result;
}

describe.each([
  ['the movie’s user data', { movieBoxes: [LOCATION_BOX] }],
  ['a track’s user data', { trackBoxes: [LOCATION_BOX] }],
  ['Apple’s metadata', { movieBoxes: [createAppleMetadataBox('')] }],
  ['an XMP box', { fileBoxes: [createBox('uuid', LOCATION)] }],
  [
    'a free box that an editor left',
    { fileBoxes: [createBox('free', LOCATION)] },
  ],
  [
    'the end of a large box',
    { fileBoxes: [createBox('sefd', Buffer.alloc(200_000), LOCATION)] },
  ],
  ['a second movie box', { fileBoxes: [createBox('moov', LOCATION_BOX)] }],
  ['bytes after the last box', { fileBoxes: [Buffer.from(LOCATION)] }],
  ['a GPS track', { hasGpsTrack: true }],
])('with a location in %s', (_name, options) => {
  test('the location is erased', async () => {
    const result = await removeMetadata(createMovieBytes(options));

    expect(result.toString('latin1')).not.toMatch(/5007|1246/);
  });

  test('the frames keep their offset', async () => {
    const bytes = createMovieBytes(options);

    expect((await removeMetadata(bytes)).indexOf(FRAME_TEXT)).toBe(
      bytes.indexOf(FRAME_TEXT),
    );
  });
});

test('a movie without metadata is unchanged', async () => {
  expect(await buildPatches(createSource(createMovieBytes()))).toEqual([]);
});

test('the frames are not read', async () => {
  const source = createSource(
    createMovieBytes({
      frames: Buffer.alloc(20 * MEGABYTE),
      hasGpsTrack: true,
    }),
  );

  await buildPatches(source);

  expect(source.readByteCount).toBeLessThan(1000);
});

test('a truncated movie is rejected', async () => {
  await expect(
    removeMetadata(createMovieBytes().subarray(0, -10)),
  ).rejects.toThrow('The moov box is missing');
});

test('a GPS track that points outside the media data is rejected', async () => {
  const bytes = createMovieBytes({
    hasGpsTrack: true,
    gpsChunkOffsets: [0, 60],
  });

  await expect(removeMetadata(bytes)).rejects.toThrow('outside mdat');
});

test('a fragmented movie with a GPS track is rejected', async () => {
  const bytes = createMovieBytes({
    hasGpsTrack: true,
    fileBoxes: [createBox('moof')],
  });

  await expect(removeMetadata(bytes)).rejects.toMatchObject({
    reason: 'embeddedLocation',
  });
});

test('the patches of a corrupted movie are disjoint and inside the file', async () => {
  const original = createMovieBytes({
    hasGpsTrack: true,
    movieBoxes: [LOCATION_BOX],
  });
  const property = fastCheck.asyncProperty(
    fastCheck.nat(original.length - 1),
    fastCheck.nat(255),
    async (index, value) => {
      const bytes = Buffer.from(original).fill(value, index, index + 1);
      const patches = await buildPatches(createSource(bytes)).catch(() => []);
      const boundaries = [
        ...patches.flatMap(patch => [
          patch.offset,
          patch.offset + patch.bytes.length,
        ]),
        bytes.length,
      ];
      expect(boundaries).toEqual(
        boundaries.toSorted((first, second) => first - second),
      );
    },
  );

  await fastCheck.assert(property, { seed: 1, numRuns: 500 });
});

describe('the capture time', () => {
  test('of an Apple video comes from its metadata', async () => {
    const bytes = createMovieBytes({
      movieBoxes: [createAppleMetadataBox('2025-02-01T10:00:00+0100')],
    });

    const { createdAt } = await readMovie(createSource(bytes));

    expect(createdAt.toISOString()).toBe('2025-02-01T09:00:00.000Z');
  });

  test('of a photo uses the EXIF offset', () => {
    const tags = {
      DateTimeOriginal: '2025:03:03 09:15:00',
      OffsetTimeOriginal: '-05:00',
    };

    expect(parseExifDate(tags).toISOString()).toBe('2025-03-03T14:15:00.000Z');
  });

  test('of a photo without an offset is local time', () => {
    expect(parseExifDate({ DateTimeOriginal: '2025:03:03 09:15:00' })).toEqual(
      new Date(2025, 2, 3, 9, 15),
    );
  });

  test.each([
    ['a missing date', undefined],
    [
      'an unset EXIF date',
      parseExifDate({ DateTimeOriginal: '0000:00:00 00:00:00' }),
    ],
    ['an unset movie date', new Date('1904-01-01T00:00:00Z')],
    ['a future date', new Date('2999-01-01T00:00:00Z')],
  ])('skips %s', (_name, date) => {
    const modifiedAt = '2025-03-04T08:00:00.000Z';

    expect(selectCaptureTime(date, new Date(modifiedAt))).toBe(modifiedAt);
  });
});
