import { openDatabase } from '../database/openDatabase';
import type { Database } from '../database/tables';
import { loadEnvironment, parseSettings, type Settings } from '../settings';

/** Opens the server's database for the duration of `action`. */
export async function runWithDatabase<Result>(
  action: (database: Database, settings: Settings) => Promise<Result>,
): Promise<Result> {
  const settings = parseSettings(loadEnvironment());
  const database = await openDatabase(settings.databaseUrl, error =>
    process.stderr.write(`Database connection lost: ${error.message}\n`),
  );
  try {
    return await action(database, settings);
  } finally {
    await database.destroy();
  }
}
