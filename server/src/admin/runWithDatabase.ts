import { openDatabase } from '../database/openDatabase';
import type { Database } from '../database/tables';
import { loadEnvironment, parseSettings } from '../settings';

/** Opens the server's database for the duration of `action`. */
export async function runWithDatabase<Result>(
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { databaseUrl } = parseSettings(loadEnvironment());
  const database = await openDatabase(databaseUrl, error =>
    process.stderr.write(`Database connection lost: ${error.message}\n`),
  );
  try {
    return await action(database);
  } finally {
    await database.destroy();
  }
}
