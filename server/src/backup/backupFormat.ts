import { createHash } from 'node:crypto';
import { idSchema, instantSchema } from '@noticebook/domain';
import { z } from 'zod';
import type { MediaStore } from '../media/store/mediaStore';

export const BACKUP_FORMAT_VERSION = 1;
export const DUMP_PATH = 'database.dump';
export const MANIFEST_PATH = 'manifest.json';
/** Lists every other file as `sha256sum` does, the manifest last. Its presence marks a complete backup. */
export const CHECKSUMS_PATH = 'SHA256SUMS';
/** Followed by an object's key. */
export const MEDIA_PATH_PREFIX = 'media/';

export const manifestSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  id: idSchema,
  /** By the database's clock, just before the snapshot. */
  createdAt: instantSchema,
  migrations: z.array(z.string()),
  mediaFileCount: z.int(),
  /** In the snapshot, but deleted before its file was copied. A restore deletes it again. */
  deletedEvidence: z.array(
    z.object({ teacherId: idSchema, evidenceId: idSchema }),
  ),
});
export type Manifest = z.output<typeof manifestSchema>;

export type ProgressListener = (
  step: string,
  doneCount?: number,
  totalCount?: number,
) => void;

/** Stores `source` durably under `key`, and returns its line for the checksum file. */
export async function writeObject(
  store: MediaStore,
  key: string,
  source: AsyncIterable<Uint8Array | string> | string[],
): Promise<string> {
  const hash = createHash('sha256');
  async function* hashChunks(): AsyncIterable<Uint8Array> {
    for await (const chunk of source) {
      hash.update(chunk);
      yield typeof chunk === 'string' ? Buffer.from(chunk) : chunk;
    }
  }
  const staged = await store.stage(hashChunks());
  await staged.commit(key).finally(staged.discard);
  return `${hash.digest('hex')}  ${key}\n`;
}
