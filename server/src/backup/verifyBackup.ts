import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { MIGRATION_NAMES } from '../database/openDatabase';
import { EXIT_CODES, OperatorError } from '../operatorError';
import {
  CHECKSUMS_PATH,
  DUMP_PATH,
  MANIFEST_PATH,
  manifestSchema,
  MEDIA_PATH_PREFIX,
  type Manifest,
  type ProgressListener,
} from './backupFormat';
import { mapConcurrently } from './mapConcurrently';

/** No segment of the path starts with a dot, so it cannot leave the backup or the media store. */
const CHECKSUM_LINE = /^([\da-f]{64}) {2}(\w[\w.-]*(?:\/\w[\w.-]*)*)$/;

export interface ListedFile {
  path: string;
  sha256: string;
}

function createDamageError(problem: string): OperatorError {
  return new OperatorError(
    `The backup is damaged: ${problem}`,
    EXIT_CODES.damagedData,
  );
}

export async function* listBackupFiles(
  directory: string,
): AsyncIterable<ListedFile> {
  const input = createReadStream(join(directory, CHECKSUMS_PATH));
  try {
    for await (const line of createInterface({ input })) {
      const [, sha256, path] = CHECKSUM_LINE.exec(line) ?? [];
      if (!sha256 || !path)
        throw createDamageError(`${CHECKSUMS_PATH} has a malformed line`);
      yield { path, sha256 };
    }
  } finally {
    input.destroy();
  }
}

async function verifyFile(
  directory: string,
  { path, sha256 }: ListedFile,
): Promise<string> {
  const hash = createHash('sha256');
  try {
    for await (const chunk of createReadStream(join(directory, path)))
      hash.update(chunk as Buffer);
  } catch (error) {
    throw createDamageError(
      `${path} cannot be read (${(error as NodeJS.ErrnoException).code})`,
    );
  }
  if (hash.digest('hex') !== sha256)
    throw createDamageError(`${path} does not match its checksum`);
  return path;
}

async function readManifest(directory: string): Promise<Manifest> {
  const json: unknown = JSON.parse(
    await readFile(join(directory, MANIFEST_PATH), 'utf8'),
  );
  const manifest = manifestSchema.safeParse(json).data;
  if (manifest?.migrations.every(name => MIGRATION_NAMES.includes(name)))
    return manifest;
  throw new OperatorError(
    'A newer release of Noticebook wrote the backup. Restore it with that release.',
  );
}

/** Reads every file of the backup in `directory`, and throws unless all are present and unchanged. */
export async function verifyBackup(
  directory: string,
  reportProgress: ProgressListener,
): Promise<Manifest> {
  if (!existsSync(join(directory, CHECKSUMS_PATH)))
    throw new OperatorError(
      `directory: ${directory} has no readable ${CHECKSUMS_PATH}, so it is not a finished backup`,
      EXIT_CODES.notFound,
    );
  const unlistedPaths = new Set([DUMP_PATH, MANIFEST_PATH]);
  let mediaFileCount = 0;
  reportProgress('Verifying the dump');
  for await (const path of mapConcurrently(listBackupFiles(directory), file =>
    verifyFile(directory, file),
  )) {
    unlistedPaths.delete(path);
    if (path.startsWith(MEDIA_PATH_PREFIX))
      reportProgress('Verifying media', ++mediaFileCount);
  }
  const manifest =
    unlistedPaths.size === 0 ? await readManifest(directory) : undefined;
  if (manifest?.mediaFileCount !== mediaFileCount)
    throw createDamageError(`${CHECKSUMS_PATH} does not list every file`);
  return manifest;
}
