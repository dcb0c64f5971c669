import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/tables';
import type { MediaOwner } from '../media/mediaKeys';

const FETCH_ROW_COUNT = 1000;

export interface MediaReference extends MediaOwner {
  /** Null until the file is uploaded. A thumbnail may exist before that. */
  remotePath: string | null;
}

export interface MediaReferences {
  count: number;
  items: AsyncIterable<MediaReference>;
  /** Whether the database, as it is now, still has the record. */
  isCurrent(owner: MediaOwner): Promise<boolean>;
}

/** Takes the tables from the catalogue, since a backup does not migrate the database. */
async function buildReferenceQuery(
  database: Database,
): Promise<RawBuilder<MediaReference>> {
  const { rows } = await sql<{ table_name: string }>`
    select table_name from information_schema.columns
    where table_schema = current_schema() and column_name = 'remote_path'`.execute(
    database,
  );
  const selects = rows.map(
    row => sql`
      select teacher_id as "teacherId", id as "evidenceId", remote_path as "remotePath"
      from ${sql.table(row.table_name)} where kind <> 'text'`,
  );
  return sql`${sql.join(selects, sql` union all `)}`;
}

async function* fetchReferences(
  connection: Database,
): AsyncIterable<MediaReference> {
  try {
    while (true) {
      const { rows } =
        await sql<MediaReference>`fetch ${sql.lit(FETCH_ROW_COUNT)} from media_references`.execute(
          connection,
        );
      if (rows.length === 0) return;
      yield* rows;
    }
  } finally {
    await sql`close media_references`.execute(connection);
  }
}

/**
 * The media records in the snapshot of `connection`'s transaction. They stay readable after
 * its commit, so that copying files for hours does not hold back vacuum.
 */
export async function openMediaReferences(
  connection: Database,
): Promise<MediaReferences> {
  const query = await buildReferenceQuery(connection);
  await sql`declare media_references cursor with hold for ${query}`.execute(
    connection,
  );
  const { rows } = await sql<{
    count: number;
  }>`select count(*)::integer from (${query}) reference`.execute(connection);
  return {
    count: rows[0]?.count ?? 0,
    items: fetchReferences(connection),
    async isCurrent({ teacherId, evidenceId }) {
      const result = await sql`
        select from (${query}) reference
        where "teacherId" = ${teacherId} and "evidenceId" = ${evidenceId}`.execute(
        connection,
      );
      return result.rows.length > 0;
    },
  };
}
