import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { commands, idSchema } from '@noticebook/domain';
import { sql } from 'kysely';
import { recordAuditEvent, type AuditEvent } from '../database/auditLog';
import { migrateDatabase } from '../database/openDatabase';
import type { Database } from '../database/tables';
import type { MediaOwner } from '../media/mediaKeys';
import type { MediaStore } from '../media/store/mediaStore';
import { RESTORE_MARKER_KEY } from '../media/store/openMediaStore';
import { openWorkspace } from '../operations/openWorkspace';
import { OperatorError } from '../operatorError';
import {
  DUMP_PATH,
  MEDIA_PATH_PREFIX,
  writeObject,
  type Manifest,
} from './backupFormat';
import type { BackupServices } from './createBackup';
import { mapConcurrently } from './mapConcurrently';
import { runPostgresTool } from './postgresTools';
import { replayAuditEvents } from './replayAuditEvents';
import { listBackupFiles, verifyBackup, type ListedFile } from './verifyBackup';

const RESTORE_PARAMETERS = [
  // An empty URL makes pg_restore connect as its environment says.
  '--dbname=postgresql://',
  '--single-transaction',
  '--no-owner',
  '--no-privileges',
  '--no-comments',
];

async function assertUnusedDatabase(database: Database): Promise<void> {
  const { hasTables, hasClients } = await database
    .selectNoFrom([
      sql<boolean>`exists (select from pg_stat_user_tables)`.as('hasTables'),
      sql<boolean>`exists (
        select from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid() and usename is not null
      )`.as('hasClients'),
    ])
    .executeTakeFirstOrThrow();
  if (!hasTables && !hasClients) return;
  throw new OperatorError(
    `DATABASE_URL names a database that is in use: ${hasTables ? 'it has tables' : 'another client is connected'}. Restore into a new, empty database.`,
  );
}

/** Accepts what an interrupted restore of the same backup left. */
async function assertUnusedStore(
  store: MediaStore,
  backupId: string,
): Promise<void> {
  const marker = await store.read(RESTORE_MARKER_KEY);
  if (marker && (await text(marker)) === backupId) return;
  const segments = await store.listSegments('');
  if (!segments.some(segment => idSchema.safeParse(segment).success)) return;
  throw new OperatorError(
    'The media store is in use: it holds media. Restore into an empty MEDIA_DIR, or an empty S3_URL bucket or prefix.',
  );
}

async function restoreMedia(
  { store, reportProgress }: BackupServices,
  directory: string,
  { mediaFileCount }: Manifest,
): Promise<void> {
  async function restoreFile({ path }: ListedFile): Promise<boolean> {
    if (!path.startsWith(MEDIA_PATH_PREFIX)) return false;
    const content = (await open(join(directory, path))).createReadStream();
    await writeObject(store, path.slice(MEDIA_PATH_PREFIX.length), content);
    return true;
  }
  let doneCount = 0;
  reportProgress('Restoring media');
  for await (const isMedia of mapConcurrently(
    listBackupFiles(directory),
    restoreFile,
  )) {
    if (isMedia) reportProgress('Restoring media', ++doneCount, mediaFileCount);
  }
}

/**
 * A token in the backup may have been revoked since. The sessions are deleted and not revoked,
 * because a revoked device removes the records that it could send back.
 */
async function expireCredentials(database: Database): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('revoked_at', 'is', null)
    .execute();
  await database.deleteFrom('sign_in_links').execute();
  await database.deleteFrom('secrets').execute();
}

async function removeEvidence(
  services: BackupServices,
  { teacherId, evidenceId }: MediaOwner,
): Promise<void> {
  const workspace = openWorkspace(services, teacherId);
  if (await workspace.getRecord('deletedEvidence', evidenceId))
    await workspace.runCommand(commands.purgeEvidence, {
      evidenceIds: [evidenceId],
    });
  else
    await workspace.runCommand(commands.deleteEvidence, {
      id: evidenceId,
      permanent: true,
    });
}

/**
 * Verifies the backup in `directory`, fills an empty database and media store from it, and
 * repeats those of `auditEvents` that came after it. No server starts until it has finished.
 */
export async function restoreBackup(
  services: BackupServices,
  directory: string,
  auditEvents: AuditEvent[],
): Promise<{ manifest: Manifest; replayedCount: number }> {
  const { database, databaseUrl, store, reportProgress } = services;
  const dumpPath = join(directory, DUMP_PATH);
  await assertUnusedDatabase(database);
  const manifest = await verifyBackup(directory, reportProgress);
  await assertUnusedStore(store, manifest.id);
  // Fails if pg_restore is missing or older than the dump.
  await text(runPostgresTool('pg_restore', ['--list', dumpPath], databaseUrl));

  await writeObject(store, RESTORE_MARKER_KEY, [manifest.id]);
  await restoreMedia(services, directory, manifest);
  reportProgress('Restoring the database');
  await text(
    runPostgresTool(
      'pg_restore',
      [...RESTORE_PARAMETERS, dumpPath],
      databaseUrl,
    ),
  );
  await migrateDatabase(database, databaseUrl);
  await sql`analyze`.execute(database);
  for (const owner of manifest.deletedEvidence)
    await removeEvidence(services, owner);
  await recordAuditEvent(database, 'backupRestored', {
    subjectId: manifest.id,
  });
  const replayedCount = await replayAuditEvents(
    services,
    auditEvents,
    manifest.createdAt,
  );
  await expireCredentials(database);
  await store.remove(RESTORE_MARKER_KEY);
  return { manifest, replayedCount };
}
