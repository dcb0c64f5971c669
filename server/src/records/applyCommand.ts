import { randomUUID } from 'node:crypto';
import {
  executeCommand,
  Refusal,
  RESOURCES,
  type Command,
  type RecordChange,
  type SyncCursor,
} from '@noticebook/domain';
import { sql, type RawBuilder } from 'kysely';
import { recordAuditEvent } from '../database/auditLog';
import {
  buildOutcomeInsert,
  checkGuards,
  replayOutcome,
  type WriteGuards,
  type WriteResult,
} from './outcomes';
import { PostgresRecords } from './postgresRecords';
import { enqueueScheduledPublications } from './publicationJobs';
import { getRecordTable, type TeacherScope } from './recordTables';

type Statement = RawBuilder<unknown>;

interface AppliedCommand {
  /** A refusal is returned, not thrown, so that the transaction commits its outcome. */
  result: WriteResult | Refusal;
  changes: RecordChange[];
}

/** Serialises the teacher's writes until the transaction ends, and returns the newest version. */
async function lockTeacher({
  database,
  teacherId,
}: TeacherScope): Promise<SyncCursor> {
  const { rows } = await sql<SyncCursor>`
    select version, stamp from teachers where id = ${teacherId} for no key update`.execute(
    database,
  );
  const [cursor] = rows;
  if (!cursor) throw new Error(`teacherId: ${teacherId} does not exist`);
  return cursor;
}

/** Runs the command without storing anything. Only a command with changes takes a new version. */
async function evaluateCommand(
  scope: TeacherScope,
  cursor: SyncCursor,
  command: Command,
  input: unknown,
): Promise<AppliedCommand> {
  const context = { now: new Date().toISOString(), generateId: randomUUID };
  const reader = new PostgresRecords(scope);
  try {
    const { records, changes } = await executeCommand(
      reader,
      command,
      input,
      context,
    );
    const nextCursor =
      changes.length > 0
        ? { version: cursor.version + 1, stamp: randomUUID() }
        : cursor;
    return { result: { ...nextCursor, records }, changes };
  } catch (error) {
    if (error instanceof Refusal) return { result: error, changes: [] };
    throw error;
  } finally {
    await reader.close();
  }
}

function buildRecordStatements(
  teacherId: string,
  changes: RecordChange[],
): Statement[] {
  const statements: Statement[] = [];
  for (const resource of RESOURCES) {
    const table = getRecordTable(resource);
    const tableChanges = changes.filter(change => change.resource === resource);
    const records = tableChanges.flatMap(change => change.record ?? []);
    const removedIds = tableChanges
      .filter(change => change.record === null)
      .map(change => change.id);
    if (records.length > 0)
      statements.push(table.buildUpsert(teacherId, records));
    if (removedIds.length > 0)
      statements.push(table.buildDelete(teacherId, removedIds));
  }
  return statements;
}

function buildVersionStatements(
  teacherId: string,
  { version, stamp }: SyncCursor,
  changes: RecordChange[],
): Statement[] {
  const resources = changes.map(change => change.resource);
  const ids = changes.map(change => change.id);
  return [
    sql`update teachers set version = ${version}, stamp = ${stamp} where id = ${teacherId}`,
    sql`insert into version_stamps (teacher_id, version, stamp) values (${teacherId}, ${version}, ${stamp})`,
    sql`
      insert into record_versions (teacher_id, version, resource, record_id)
      select ${teacherId}, ${version}, * from unnest(${resources}::text[], ${ids}::uuid[])
      on conflict (teacher_id, resource, record_id) do update set version = excluded.version`,
  ];
}

/** Executes data-modifying statements in one round trip, as common table expressions. */
async function executeAsOneStatement(
  { database }: TeacherScope,
  statements: Statement[],
): Promise<void> {
  if (statements.length === 0) return;
  const expressions = statements.map(
    (statement, index) => sql`${sql.id(`write_${index}`)} as (${statement})`,
  );
  await sql`with ${sql.join(expressions)} select`.execute(database);
}

/** Whoever erased the student, a restore from an earlier backup must be able to repeat it. */
async function recordStudentErasures(
  { database, teacherId }: TeacherScope,
  changes: RecordChange[],
): Promise<void> {
  for (const { resource, id, record } of changes) {
    if (resource !== 'students' || record !== null) continue;
    await recordAuditEvent(database, 'studentErased', {
      teacherId,
      subjectId: id,
    });
  }
}

/** Applies or replays a command under the teacher's lock. `scope.database` must be a transaction. */
export async function applyCommand(
  scope: TeacherScope,
  command: Command,
  input: unknown,
  guards: WriteGuards,
): Promise<AppliedCommand> {
  const { teacherId } = scope;
  const cursor = await lockTeacher(scope);
  // A separate statement: its snapshot must include what the lock's previous holder committed.
  const earlierOutcome = await checkGuards(scope, guards);
  if (earlierOutcome) {
    const result = await replayOutcome(
      new PostgresRecords(scope),
      command.resource,
      earlierOutcome,
    );
    return { result, changes: [] };
  }

  const { result, changes } = await evaluateCommand(
    scope,
    cursor,
    command,
    input,
  );
  const statements = buildRecordStatements(teacherId, changes);
  if (!(result instanceof Refusal) && changes.length > 0)
    statements.push(...buildVersionStatements(teacherId, result, changes));
  if (guards.idempotency)
    statements.push(buildOutcomeInsert(teacherId, guards.idempotency, result));
  await executeAsOneStatement(scope, statements);
  await enqueueScheduledPublications(scope, changes);
  await recordStudentErasures(scope, changes);
  return { result, changes };
}
