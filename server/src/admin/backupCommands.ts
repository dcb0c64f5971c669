import type { Command } from 'commander';
import { createBackup } from '../backup/createBackup';
import { readReplayableEvents } from '../backup/replayAuditEvents';
import { restoreBackup } from '../backup/restoreBackup';
import { verifyBackup } from '../backup/verifyBackup';
import { recordAuditEvent } from '../database/auditLog';
import { openMediaStore } from '../media/store/openMediaStore';
import { EXIT_CODES, OperatorError } from '../operatorError';
import { RESTORE_GRACE_DAYS } from '../records/writes/recentRestores';
import type { AdminContext } from './adminContext';

async function runBackup(context: AdminContext, path: string): Promise<void> {
  const { settings, reportProgress } = context;
  const directory = context.resolvePath(path);
  // A backup that is taken before an upgrade must hold the earlier schema.
  const database = await context.openDatabase({ shouldMigrate: false });
  const store = await context.openExistingStore();
  const { id, mediaFileCount, missingFileCount } = await createBackup(
    { database, databaseUrl: settings.databaseUrl, store, reportProgress },
    directory,
  );
  await context.printLine(
    `Wrote backup ${id} to ${directory} (media files: ${mediaFileCount})`,
  );
  if (missingFileCount > 0)
    throw new OperatorError(
      `The media store, and so the backup, lacks ${missingFileCount} of the files that records name. Check ${settings.s3 ? 'S3_URL' : 'MEDIA_DIR'}.`,
      EXIT_CODES.damagedData,
    );
}

async function runVerify(context: AdminContext, path: string): Promise<void> {
  const { id, createdAt } = await verifyBackup(
    context.resolvePath(path),
    context.reportProgress,
  );
  await context.printLine(`Backup ${id} of ${createdAt} is intact`);
}

async function runRestore(
  context: AdminContext,
  path: string,
  { replay }: { replay?: string },
): Promise<void> {
  const { settings, reportProgress } = context;
  const events =
    replay === undefined
      ? []
      : await readReplayableEvents(context.resolvePath(replay));
  const database = await context.openDatabase({ shouldMigrate: false });
  const store = await openMediaStore(settings);
  const { manifest, replayedCount } = await restoreBackup(
    { database, databaseUrl: settings.databaseUrl, store, reportProgress },
    context.resolvePath(path),
    events,
  );
  await context.printLine(
    `Restored backup ${manifest.id} of ${manifest.createdAt}. Every teacher must sign in again.`,
  );
  await context.printLine(
    replay === undefined
      ? 'Without --replay, repeat the erasures, deletions, disablings and password resets made since.'
      : `Later events repeated: ${replayedCount}`,
  );
}

async function runMarkRestored(context: AdminContext): Promise<void> {
  await recordAuditEvent(await context.openDatabase(), 'backupRestored');
  await context.printLine(
    `Logged a restore. For ${RESTORE_GRACE_DAYS} days, devices may send back lost records whatever a student's enrolment or consent is now.`,
  );
}

export function addBackupCommands(
  program: Command,
  context: AdminContext,
): void {
  program
    .command('backup')
    .description('copy the database and media while the server runs')
    .argument('<directory>', 'a new or empty directory')
    .action(runBackup.bind(null, context));
  program
    .command('verify')
    .description("check a backup's files against its checksums")
    .argument('<directory>', 'the backup')
    .action(runVerify.bind(null, context));
  program
    .command('restore')
    .description(
      'verify a backup and load it into an empty database and media store',
    )
    .argument('<directory>', 'the backup')
    .option(
      '--replay <file>',
      'repeat the later erasures and account changes in this output of the log command',
    )
    .action(runRestore.bind(null, context));
  program
    .command('mark-restored')
    .description(
      'log a restore that was made with other tools, such as a disk snapshot',
    )
    .action(runMarkRestored.bind(null, context));
}
