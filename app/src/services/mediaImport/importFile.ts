import { LIMITS } from '@noticebook/domain';
import { JPEG_QUALITY } from '../capture/encoding';
import type { ImageRenderer } from '../media/deviceTypes';
import { PHOTO_OPTIONS } from '../media/processCapture';
import type { CapturedFile, MediaService } from '../media/types';
import { StorageWriteError } from '../storage/writeErrors';
import { parseExifDate, selectCaptureTime } from './captureTime';
import { ImportError } from './importError';
import { buildMetadataPatches } from './mp4/metadataPatches';
import { readMovie } from './mp4/movie';
import type { ImportFailureReason, PickedFile } from './types';

interface ImportServices {
  media: MediaService;
  images: ImageRenderer;
  generateId(): string;
}

/** A temporary file without a location. */
interface PreparedFile extends CapturedFile {
  capturedAt: string;
}

type ImportOutcome =
  | { status: 'imported'; evidenceId: string }
  | { status: 'failed'; reason: ImportFailureReason };

/** Rendering before the record exists keeps an undecodable file out of the Inbox. */
async function preparePhoto(
  file: PickedFile,
  images: ImageRenderer,
): Promise<PreparedFile> {
  const exifDate = parseExifDate(await file.readExifTags());
  return {
    uri: await images.renderPhoto(file.uri, {
      ...PHOTO_OPTIONS,
      quality: JPEG_QUALITY,
    }),
    capturedAt: selectCaptureTime(exifDate, file.modifiedAt),
  };
}

async function prepareVideo(file: PickedFile): Promise<PreparedFile> {
  const movie = await readMovie(file);
  const durationSec = movie.durationSec ?? (await file.readDurationSec());
  if (!Number.isFinite(durationSec))
    throw new ImportError(
      'unreadable',
      `durationSec: ${durationSec} is not finite`,
    );
  if (Math.floor(durationSec) > LIMITS.recordingSeconds.video)
    throw new ImportError(
      'tooLong',
      `durationSec: ${durationSec} exceeds the limit`,
    );
  if (file.sizeBytes > LIMITS.mediaBytes.video)
    throw new ImportError(
      'tooLarge',
      `sizeBytes: ${file.sizeBytes} exceeds the limit`,
    );
  return {
    uri: await file.applyPatches(await buildMetadataPatches(file, movie)),
    durationSec,
    capturedAt: selectCaptureTime(movie.createdAt, file.modifiedAt),
  };
}

async function diagnoseFailure(
  error: unknown,
  file: PickedFile,
  media: MediaService,
): Promise<ImportFailureReason> {
  if (error instanceof ImportError) return error.reason;
  if (error instanceof StorageWriteError) return 'storageFull';
  const availableBytes = await media
    .getAvailableBytes('video')
    .catch(() => Infinity);
  return availableBytes < Math.min(file.sizeBytes, LIMITS.mediaBytes.video)
    ? 'storageFull'
    : 'unreadable';
}

/** Adds `file` to the Inbox with its own date and without its location. A failure leaves nothing behind. */
export async function importFile(
  file: PickedFile,
  { media, images, generateId }: ImportServices,
): Promise<ImportOutcome> {
  const { kind } = file;
  if (!kind) return { status: 'failed', reason: 'unsupported' };
  const evidenceId = generateId();
  try {
    const { capturedAt, ...capturedFile } =
      kind === 'photo'
        ? await preparePhoto(file, images)
        : await prepareVideo(file);
    // No `beginCapture`: an interrupted import needs no recovery, since the original still exists.
    await media.completeCapture({ evidenceId, kind, capturedAt }, capturedFile);
    return { status: 'imported', evidenceId };
  } catch (error) {
    const reason = await diagnoseFailure(error, file, media);
    await media.discardCapture(evidenceId);
    return { status: 'failed', reason };
  }
}
