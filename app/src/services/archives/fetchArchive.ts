import { File } from 'expo-file-system';
import { ApiError } from '../api/apiResult';
import {
  deleteIfExists,
  getWritableBytes,
  hasTrailer,
} from '../media/native/fileDirectory';
import { createTemporaryFile } from '../media/native/fileTransfers';
import { runWithStallTimeout } from '../media/stallTimeout';
import { StorageWriteError } from '../storage/writeErrors';
import type { ArchiveDownload } from './types';

/** Room for the pages and records, and for the app's own writes. */
const RESERVE_BYTES = 128 * 1024 * 1024;

const END_RECORD_BYTES = 22;
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

/** Downloads to a temporary file, and returns its URI. */
export async function fetchArchive({
  url,
  mediaBytes,
  ...controls
}: ArchiveDownload): Promise<string> {
  if (getWritableBytes() < mediaBytes + RESERVE_BYTES)
    throw new StorageWriteError(
      `No free space for an archive of ${mediaBytes} bytes`,
    );
  const file = createTemporaryFile();
  try {
    await runWithStallTimeout(controls, ({ signal, onProgress }) =>
      File.downloadFileAsync(url, file, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) =>
          onProgress(bytesWritten < mediaBytes ? bytesWritten / mediaBytes : 1),
      }),
    );
    // A proxy can present a cut-off stream as complete, but only a whole ZIP ends with this record.
    if (!hasTrailer(file, END_RECORD_SIGNATURE, END_RECORD_BYTES))
      throw new Error(
        'The downloaded ZIP has no end-of-central-directory record',
      );
    return file.uri;
  } catch {
    deleteIfExists(file);
    throw new ApiError({ kind: 'unreachable' });
  }
}
