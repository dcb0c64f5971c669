import pg from 'pg';

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase(databaseUrl, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Holds the lock that serialises a teacher's writes, so that the server's writes stall until `release`. */
export async function holdTeacherLock(databaseUrl, teacherId) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from teachers where id = $1 for no key update', [
    teacherId,
  ]);
  return {
    async countWaiters() {
      const rows = await queryDatabase(
        databaseUrl,
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      return rows.length;
    },
    release: () => client.end(),
  };
}
