import { createFileName } from '@noticebook/domain/signIn';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import noop from 'lodash/noop';
import { withSystemSheet } from '../lock/systemSheets';
import { deleteIfExists, ensureDirectory } from '../media/native/fileDirectory';
import { StorageWriteError } from '../storage/writeErrors';
import { MIME_TYPES, type ExportedFile, type FileSharing } from './types';

const DIRECTORY_NAME = 'exports';

/** `shareAsync` can resolve before the receiving app has read the file. */
const COPY_LIFETIME_MS = 10 * 60_000;

const removalTimeouts = new Set<ReturnType<typeof setTimeout>>();

async function removeDirectory(directory: Directory): Promise<void> {
  deleteIfExists(directory);
}

function scheduleRemoval(directory: Directory): void {
  const timeout = setTimeout(() => {
    removalTimeouts.delete(timeout);
    // After a failure, `removeCopies` deletes the directory at the next launch.
    removeDirectory(directory).catch(noop);
  }, COPY_LIFETIME_MS);
  removalTimeouts.add(timeout);
}

function writeText(file: File, text: string): void {
  const bytes = new TextEncoder().encode(text);
  try {
    file.write(bytes);
    // On a full disk Android writes what fits, without an error.
    if (file.size !== bytes.length)
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
  } catch (error) {
    throw new StorageWriteError('Could not write the exported file', {
      cause: error,
    });
  }
}

async function shareFile({
  title,
  extension,
  content,
}: ExportedFile): Promise<void> {
  // Android grants access by URI, so a reused path would be readable by an earlier recipient.
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, randomUUID());
  const fileName = createFileName(title, extension);
  try {
    const file = new File(ensureDirectory(directory), fileName);
    if ('text' in content) writeText(file, content.text);
    else await new File(content.uri).move(file);
    await withSystemSheet(() =>
      shareAsync(file.uri, {
        mimeType: MIME_TYPES[extension],
        dialogTitle: fileName,
      }),
    );
  } catch (error) {
    await removeDirectory(directory);
    throw error;
  }
  scheduleRemoval(directory);
}

export const fileSharing: FileSharing = {
  shareFile,
  removeCopies() {
    for (const timeout of removalTimeouts) clearTimeout(timeout);
    removalTimeouts.clear();
    return removeDirectory(new Directory(Paths.cache, DIRECTORY_NAME));
  },
};
