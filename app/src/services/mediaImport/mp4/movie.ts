import { parseISO } from 'date-fns/parseISO';
import { ImportError } from '../importError';
import type { ByteSource } from '../types';
import {
  listBoxes,
  readLatin1,
  readPayload,
  readUint64,
  requireBox,
  type Box,
} from './boxes';

const MOVIE_EPOCH_MS = Date.UTC(1904, 0, 1);
const MAX_METADATA_BYTES = 64 * 1024;
const APPLE_DATE_PATTERN =
  /com\.apple\.quicktime\.creationdate[^]*?(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:Z|[+-]\d\d:?\d\d))/;

/** The outline of an MP4 or QuickTime file. */
export interface Movie {
  fileBoxes: Box[];
  /** The children of `moov`. */
  movieBoxes: Box[];
  /** The samples are described in `moof` boxes instead of in `moov`. */
  isFragmented: boolean;
  /** Undefined if the header does not cover the whole movie. */
  durationSec: number | undefined;
  /** An unset time reads as the year 1904. */
  createdAt: Date;
}

async function readMovieHeader(source: ByteSource, box: Box) {
  const view = await readPayload(source, box);
  const has64BitTimes = view.getUint8(0) === 1;
  const [createdAtSec, timescale, duration] = has64BitTimes
    ? [readUint64(view, 4), view.getUint32(20), readUint64(view, 24)]
    : [view.getUint32(4), view.getUint32(12), view.getUint32(16)];
  return {
    createdAt: new Date(MOVIE_EPOCH_MS + createdAtSec * 1000),
    durationSec: duration / timescale,
  };
}

/** Trimming or exporting on an Apple device resets the header's time, and keeps this one. */
async function readAppleCreationDate(
  source: ByteSource,
  movieBoxes: Box[],
): Promise<Date | undefined> {
  const box = movieBoxes.find(({ type }) => type === 'meta');
  if (!box) return undefined;
  const view = await readPayload(source, box, MAX_METADATA_BYTES);
  const [, text] =
    APPLE_DATE_PATTERN.exec(readLatin1(view, 0, view.byteLength)) ?? [];
  return text ? parseISO(text) : undefined;
}

/** Throws if the file is in another format, malformed or truncated. */
export async function readMovie(source: ByteSource): Promise<Movie> {
  const fileBoxes = await listBoxes(source);
  if (!fileBoxes.some(({ type }) => type === 'ftyp' || type === 'moov'))
    throw new ImportError('unsupported', 'The file has no ftyp or moov box');
  requireBox(fileBoxes, 'mdat');
  const movieBoxes = await listBoxes(source, requireBox(fileBoxes, 'moov'));
  const isFragmented = fileBoxes.some(({ type }) => type === 'moof');
  const header = await readMovieHeader(source, requireBox(movieBoxes, 'mvhd'));
  return {
    fileBoxes,
    movieBoxes,
    isFragmented,
    durationSec: isFragmented ? undefined : header.durationSec,
    createdAt:
      (await readAppleCreationDate(source, movieBoxes)) ?? header.createdAt,
  };
}
