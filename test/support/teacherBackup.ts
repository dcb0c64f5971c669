import { queryDatabase } from './database';

/** The tables that hold a teacher's records and history, each with its writable columns. */
function listTeacherTables(runQuery) {
  return runQuery(
    `select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and table_name <> 'sessions' and is_generated = 'NEVER'
     group by table_name
     having bool_or(column_name = 'teacher_id')`,
  );
}

/** Runs the statements as one, so that foreign keys are checked only at its end. */
function executeAsOneStatement(runQuery, statements, values) {
  const expressions = statements.map(
    (statement, index) => `statement_${index} as (${statement})`,
  );
  return runQuery(`with ${expressions.join(', ')} select`, values);
}

/** Copies one teacher's rows. `restore` puts them back, as restoring a backup would. Sessions stay valid. */
export async function backUpTeacherRows(runQuery, teacherId) {
  const tables = await listTeacherTables(runQuery);
  const [{ version, stamp, rowsByTable }] = await runQuery(
    `select version, stamp, array[${tables.map(
      ({ name }) =>
        `(select coalesce(json_agg(saved), '[]')::text from ${name} saved where teacher_id = $1)`,
    )}] as "rowsByTable" from teachers where id = $1`,
    [teacherId],
  );
  return {
    async restore() {
      await executeAsOneStatement(
        runQuery,
        [
          ...tables.map(
            ({ name }) => `delete from ${name} where teacher_id = $1`,
          ),
          'update teachers set version = $2, stamp = $3 where id = $1',
        ],
        [teacherId, version, stamp],
      );
      await executeAsOneStatement(
        runQuery,
        tables.map(
          ({ name, columns }, index) =>
            `insert into ${name} (${columns}) select ${columns} from json_populate_recordset(null::${name}, $${index + 1})`,
        ),
        rowsByTable,
      );
    },
  };
}

/** As `backUpTeacherRows`, with a connection of its own for each statement. `restore` also logs itself. */
export async function backUpTeacher(databaseUrl, teacherId) {
  const runQuery = (text, values) => queryDatabase(databaseUrl, text, values);
  const backup = await backUpTeacherRows(runQuery, teacherId);
  return {
    async restore() {
      await backup.restore();
      await runQuery(
        "insert into audit_events (action) values ('backupRestored')",
      );
    },
  };
}
