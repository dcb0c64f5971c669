import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import type { Database } from './tables';

export async function listAppliedMigrations(
  database: Database,
): Promise<string[]> {
  const { rows: tables } = await sql`
    select where to_regclass(${DEFAULT_MIGRATION_TABLE}) is not null`.execute(
    database,
  );
  if (tables.length === 0) return [];
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(
    database,
  );
  return rows.map(row => row.name);
}

/** Throws if a migration outside `knownNames` was applied, which means that a newer release has used the database. */
export async function assertKnownMigrations(
  database: Database,
  knownNames: string[],
): Promise<void> {
  const unknownName = (await listAppliedMigrations(database)).find(
    name => !knownNames.includes(name),
  );
  if (unknownName === undefined) return;
  throw new Error(
    `a newer release of Noticebook applied migration ${unknownName}. Nothing was changed. Run that release, or restore an earlier backup`,
  );
}
