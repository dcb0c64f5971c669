import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import compact from 'lodash/compact.js';
import { recordAuditEvent } from '../database/auditLog';
import { listAppliedMigrations } from '../database/knownMigrations';
import type { Database } from '../database/tables';
import { findThumbnailKey, type MediaOwner } from '../media/mediaKeys';
import type { MediaStore } from '../media/store/mediaStore';
import type { StorageServices } from '../operations/openWorkspace';
import { OperatorError } from '../operatorError';
import {
  BACKUP_FORMAT_VERSION,
  CHECKSUMS_PATH,
  DUMP_PATH,
  MANIFEST_PATH,
  MEDIA_PATH_PREFIX,
  writeObject,
  type Manifest,
  type ProgressListener,
} from './backupFormat';
import { mapConcurrently } from './mapConcurrently';
import {
  openMediaReferences,
  type MediaReference,
  type MediaReferences,
} from './mediaReferences';
import { writeOutputDirectory } from './outputDirectory';
import { runPostgresTool } from './postgresTools';

export interface BackupServices extends StorageServices {
  databaseUrl: string;
  reportProgress: ProgressListener;
}

interface Snapshot extends Pick<Manifest, 'createdAt' | 'migrations'> {
  dumpChecksumLine: string;
  references: MediaReferences;
}

export interface BackupSummary {
  id: string;
  mediaFileCount: number;
  /** Files that a current record names and the media store lacks. */
  missingFileCount: number;
}

/** Dumps the database and lists its media records, both from one snapshot. */
async function dumpSnapshot(
  connection: Database,
  databaseUrl: string,
  output: MediaStore,
): Promise<Snapshot> {
  // Not a Kysely transaction, whose queries cannot share a cursor with those after its commit.
  await sql`begin isolation level repeatable read`.execute(connection);
  try {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(
      connection,
    );
    const { snapshotId, startedAt } = await connection
      .selectNoFrom([
        sql<string>`pg_export_snapshot()`.as('snapshotId'),
        sql<Date>`now()`.as('startedAt'),
      ])
      .executeTakeFirstOrThrow();
    const migrations = await listAppliedMigrations(connection);
    if (migrations.length === 0)
      throw new OperatorError(
        'DATABASE_URL names a database that Noticebook has never used',
      );
    const references = await openMediaReferences(connection);
    const dump = runPostgresTool(
      'pg_dump',
      ['--format=custom', `--snapshot=${snapshotId}`],
      databaseUrl,
    );
    const dumpChecksumLine = await writeObject(output, DUMP_PATH, dump);
    return {
      createdAt: startedAt.toISOString(),
      migrations,
      references,
      dumpChecksumLine,
    };
  } finally {
    await sql`commit`.execute(connection);
  }
}

/** Returns the checksum line, or undefined if `store` has no such object. */
async function copyObject(
  store: MediaStore,
  output: MediaStore,
  key: string | null | undefined,
): Promise<string | undefined> {
  const content = key && (await store.read(key));
  return content
    ? writeObject(output, MEDIA_PATH_PREFIX + key, content)
    : undefined;
}

async function writeBackup(
  { store, reportProgress }: BackupServices,
  { createdAt, migrations, references, dumpChecksumLine }: Snapshot,
  output: MediaStore,
): Promise<BackupSummary> {
  const summary = { id: randomUUID(), mediaFileCount: 0, missingFileCount: 0 };
  const deletedEvidence: MediaOwner[] = [];

  async function copyEvidenceFiles({
    remotePath,
    ...owner
  }: MediaReference): Promise<string[]> {
    const thumbnailLine = await copyObject(
      store,
      output,
      await findThumbnailKey(store, owner),
    );
    const fileLine = await copyObject(store, output, remotePath);
    if (remotePath && !fileLine) {
      if (await references.isCurrent(owner)) summary.missingFileCount += 1;
      else deletedEvidence.push(owner);
    }
    return compact([thumbnailLine, fileLine]);
  }

  async function* writeFiles(): AsyncIterable<string> {
    yield dumpChecksumLine;
    let doneCount = 0;
    reportProgress('Copying media');
    for await (const lines of mapConcurrently(
      references.items,
      copyEvidenceFiles,
    )) {
      summary.mediaFileCount += lines.length;
      reportProgress('Copying media', ++doneCount, references.count);
      yield* lines;
    }
    const manifest: Manifest = {
      formatVersion: BACKUP_FORMAT_VERSION,
      id: summary.id,
      createdAt,
      migrations,
      mediaFileCount: summary.mediaFileCount,
      deletedEvidence,
    };
    yield writeObject(output, MANIFEST_PATH, [
      `${JSON.stringify(manifest, null, 2)}\n`,
    ]);
  }

  await writeObject(output, CHECKSUMS_PATH, writeFiles());
  return summary;
}

/** Copies the database and its media into a new `directory` while servers run. A failure leaves nothing there. */
export async function createBackup(
  services: BackupServices,
  directory: string,
): Promise<BackupSummary> {
  const { database, databaseUrl, reportProgress } = services;
  const summary = await writeOutputDirectory(directory, output =>
    database.connection().execute(async connection => {
      reportProgress('Dumping the database');
      return writeBackup(
        services,
        await dumpSnapshot(connection, databaseUrl, output),
        output,
      );
    }),
  );
  await recordAuditEvent(database, 'backupCreated', { subjectId: summary.id });
  return summary;
}
