import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { listBucketKeys } from './objectStore';

/** The files under `directory`, as sorted relative paths. */
export async function listFiles(directory) {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry =>
      path.relative(directory, path.join(entry.parentPath, entry.name)),
    )
    .sort();
}

/** Every key in the media store that `environment` names, staged files included. */
export async function listStoredKeys(environment) {
  return [
    ...(await listFiles(environment.MEDIA_DIR)),
    ...(await listBucketKeys(environment)),
  ].sort();
}

/** The teacher's rows in every table, their media files, and all staged files. */
export async function readStoredState({ app, mediaDirectory }, teacherId) {
  const { rows: tables } = await sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'teacher_id'`.execute(
    app.database,
  );
  const selects = tables.map(
    table =>
      sql`select stored::text from ${sql.table(table.table_name)} stored where teacher_id = ${teacherId}`,
  );
  const { rows } = await sql`
    select stored::text from teachers stored where id = ${teacherId}
    union all ${sql.join(selects, sql` union all `)} order by 1`.execute(
    app.database,
  );
  const files = (await listFiles(mediaDirectory)).filter(
    file => file.startsWith(teacherId) || file.startsWith('staging'),
  );
  return { rows, files };
}
