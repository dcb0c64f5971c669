import { runMigrations as migrateJobTables } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { OperatorError } from '../operatorError';
import { describeConnectionError } from './connectionError';
import { DatabasePool } from './databasePool';
import { assertKnownMigrations } from './knownMigrations';
import { initialMigration } from './migrations/0001-initial';
import { trialsMigration } from './migrations/0002-trials';
import { studentEmailMigration } from './migrations/0003-studentEmail';
import { operationsMigration } from './migrations/0004-operations';
import { consentMigration } from './migrations/0005-consent';
import { disclosureLimitMigration } from './migrations/0006-disclosureLimit';
import { indexesMigration } from './migrations/0007-indexes';
import type { Database } from './tables';

const MIN_POSTGRES_VERSION = 15;
/** SQL_ASCII stores bytes unchanged. Every other encoding rejects some names. */
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

const migrations = {
  '0001-initial': initialMigration,
  '0002-trials': trialsMigration,
  '0003-studentEmail': studentEmailMigration,
  '0004-operations': operationsMigration,
  '0005-consent': consentMigration,
  '0006-disclosureLimit': disclosureLimitMigration,
  '0007-indexes': indexesMigration,
};

export const MIGRATION_NAMES = Object.keys(migrations);

async function assertSupported(database: Database): Promise<void> {
  const { version, encoding } = await database
    .selectNoFrom([
      sql<number>`current_setting('server_version_num')::integer / 10000`.as(
        'version',
      ),
      sql<string>`current_setting('server_encoding')`.as('encoding'),
    ])
    .executeTakeFirstOrThrow();
  if (version < MIN_POSTGRES_VERSION)
    throw new Error(
      `expected version ${MIN_POSTGRES_VERSION} or later, found ${version}`,
    );
  if (!SUPPORTED_ENCODINGS.includes(encoding))
    throw new Error(`expected encoding UTF8, found ${encoding}`);
}

/** The migrator runs in one transaction under an advisory lock, so servers may start concurrently. */
export async function migrateDatabase(
  database: Database,
  databaseUrl: string,
): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  await migrateJobTables({ connectionString: databaseUrl });
}

/** Connects and migrates. */
export async function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
  { shouldMigrate = true } = {},
): Promise<DatabasePool> {
  const database = new DatabasePool(databaseUrl, onConnectionError);
  try {
    await assertSupported(database);
    await assertKnownMigrations(database, MIGRATION_NAMES);
    if (shouldMigrate) await migrateDatabase(database, databaseUrl);
    return database;
  } catch (error) {
    await database.destroy();
    throw new OperatorError(
      `${describeConnectionError(databaseUrl, error)}. Check DATABASE_URL.`,
    );
  }
}
