import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';
import type { FileRange, FileTransfers } from '../deviceTypes';
import { deleteIfExists, ensureDirectory } from './fileDirectory';

export const TRANSFER_DIRECTORY_NAME = 'transfers';
/** File handles are synchronous, so a part is copied in blocks with the UI running between them. */
const COPY_BLOCK_BYTES = 512 * 1024;

export function createTemporaryFile(): File {
  const directory = ensureDirectory(
    new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME),
  );
  const file = new File(directory, uniqueId('transfer-'));
  file.create({ overwrite: true });
  return file;
}

function assertFileSize(file: File, expectedBytes: number): void {
  if (file.size === expectedBytes) return;
  throw new Error(
    `${file.name} has ${file.size} bytes, expected ${expectedBytes}`,
  );
}

/**
 * `File.slice` would read the whole source into memory. On a full disk, `File.write` with `append`
 * raises an Objective-C exception on iOS, which Swift cannot catch.
 */
async function copyRange(
  source: File,
  destination: File,
  { offset, length }: FileRange,
): Promise<void> {
  const reader = source.open(FileMode.ReadOnly);
  const writer = destination.open(FileMode.WriteOnly);
  try {
    reader.offset = offset;
    for (
      let copiedBytes = 0;
      copiedBytes < length;
      copiedBytes += COPY_BLOCK_BYTES
    ) {
      const block = reader.readBytes(
        Math.min(COPY_BLOCK_BYTES, length - copiedBytes),
      );
      writer.writeBytes(block);
      await new Promise(resolve => setTimeout(resolve, 0));
    }
  } finally {
    reader.close();
    writer.close();
  }
  // `readBytes` reports no error at the end of the source.
  assertFileSize(destination, length);
}

export const fileTransfers: FileTransfers = {
  async uploadFile({
    url,
    headers,
    fieldName,
    uri,
    range,
    isInteractive,
    signal,
    onProgress,
  }) {
    const sendFile = (file: File): ReturnType<File['upload']> =>
      file.upload(url, {
        uploadType: UploadType.MULTIPART,
        mimeType: 'application/octet-stream',
        // A background session continues while iOS suspends the app, and waits for a lost connection.
        sessionType: isInteractive ? 'foreground' : 'background',
        fieldName,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress(bytesSent / totalBytes),
      });
    if (!range) return sendFile(new File(uri));
    const part = createTemporaryFile();
    try {
      await copyRange(new File(uri), part, range);
      return await sendFile(part);
    } finally {
      deleteIfExists(part);
    }
  },

  async downloadFile({ url, sizeBytes, signal, onProgress }) {
    const file = createTemporaryFile();
    try {
      await File.downloadFileAsync(url, file, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten / sizeBytes),
      });
      assertFileSize(file, sizeBytes);
      return file.uri;
    } catch (error) {
      // Android leaves the partial file behind.
      deleteIfExists(file);
      throw error;
    }
  },
};
