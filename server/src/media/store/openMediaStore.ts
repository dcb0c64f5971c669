import { access, constants, mkdir } from 'node:fs/promises';
import { OperatorError } from '../../operatorError';
import type { Settings } from '../../settings';
import { createDirectoryMediaStore } from './directoryMediaStore';
import { assertSupportedLayout } from './layoutVersion';
import type { MediaStore } from './mediaStore';
import { getS3StatusCode, openS3MediaStore } from './s3MediaStore';

/** Holds a backup's id from the first write of its restore until the last. */
export const RESTORE_MARKER_KEY = 'restore-in-progress';

async function ensureWritableDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `MEDIA_DIR is not a writable directory: ${(error as Error).message}`,
    );
  }
}

export function describeS3Error(error: unknown): string {
  const statusCode = getS3StatusCode(error);
  const { name, code } = error as NodeJS.ErrnoException;
  if (statusCode === undefined)
    return `S3_URL does not answer: ${code ?? name}`;
  if (statusCode === 404) return 'S3_URL names a bucket that does not exist';
  const settingNames =
    statusCode === 403
      ? 'S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY'
      : 'S3_URL and S3_REGION';
  return `The object store answered ${statusCode} (${name}). Check ${settingNames}.`;
}

async function connectStore({
  mediaDirectory,
  s3,
}: Settings): Promise<MediaStore> {
  if (!s3) return createDirectoryMediaStore(mediaDirectory);
  const stagingStore = createDirectoryMediaStore(mediaDirectory, {
    shouldFlush: false,
  });
  try {
    return await openS3MediaStore(s3, stagingStore);
  } catch (error) {
    throw new OperatorError(describeS3Error(error));
  }
}

/** Opens and checks the store that `settings` name, so that a wrong setting fails at start and not at the first upload. */
export async function openMediaStore(settings: Settings): Promise<MediaStore> {
  const store = await connectStore(settings);
  await ensureWritableDirectory(settings.mediaDirectory);
  await assertSupportedLayout(store);
  return store;
}

export async function assertNoRestoreInProgress(
  store: MediaStore,
): Promise<void> {
  if ((await store.getSize(RESTORE_MARKER_KEY)) === undefined) return;
  throw new OperatorError(
    'A restore into this media store has not finished. Wait for it, or run it again with an empty database.',
  );
}
