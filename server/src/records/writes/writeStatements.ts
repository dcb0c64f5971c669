import { randomUUID } from 'node:crypto';
import {
  RESOURCES,
  type CommandResult,
  type RecordChange,
  type SyncCursor,
} from '@noticebook/domain';
import { sql } from 'kysely';
import { buildAuditInsert } from '../../database/auditLog';
import type { Statement } from '../../database/databasePool';
import { buildPublicationInserts } from '../../jobs/publicationJobs';
import { getRecordTable } from '../recordTables';
import {
  buildOutcomeInsert,
  type Idempotency,
  type WriteResult,
} from './outcomes';

/** Every write waits for the `new_version` update, and so for the teacher's lock. */
const HAS_NEW_VERSION = sql<boolean>`exists (select from new_version)`;

interface VersionWrite {
  result: WriteResult;
  /** Stores the changes, the version and the outcome. Returns no row and stores nothing if the teacher has left the cursor. */
  statement: Statement;
  /** Jobs and audit events, which must be in the transaction of `statement`. */
  followUps: Statement[];
}

function buildRecordStatements(
  teacherId: string,
  changes: RecordChange[],
): Statement[] {
  const statements: Statement[] = [];
  for (const resource of RESOURCES) {
    const tableChanges = changes.filter(change => change.resource === resource);
    if (tableChanges.length === 0) continue;
    const table = getRecordTable(resource);
    const records = tableChanges.flatMap(change => change.record ?? []);
    const removedIds = tableChanges
      .filter(change => change.record === null)
      .map(change => change.id);
    if (records.length > 0)
      statements.push(table.buildUpsert(teacherId, records, HAS_NEW_VERSION));
    if (removedIds.length > 0)
      statements.push(
        table.buildDelete(teacherId, removedIds, HAS_NEW_VERSION),
      );
  }
  return statements;
}

/** Whoever erased the student, a restore from an earlier backup must be able to repeat it. */
function buildErasureEvents(
  teacherId: string,
  changes: RecordChange[],
): Statement[] {
  return changes
    .filter(
      ({ resource, record }) => resource === 'students' && record === null,
    )
    .map(({ id }) =>
      buildAuditInsert('studentErased', { teacherId, subjectId: id }),
    );
}

/** The statements that store a command's changes as the version after `cursor`. */
export function buildVersionWrite(
  teacherId: string,
  cursor: SyncCursor,
  { records, changes }: CommandResult,
  idempotency: Idempotency | undefined,
): VersionWrite {
  const result = { version: cursor.version + 1, stamp: randomUUID(), records };
  const writes = buildRecordStatements(teacherId, changes);
  if (idempotency)
    writes.push(
      buildOutcomeInsert(teacherId, idempotency, result, HAS_NEW_VERSION),
    );
  const writeExpressions = writes.map(
    (write, index) => sql`${sql.raw(`write_${index}`)} as (${write})`,
  );
  const resources = changes.map(change => change.resource);
  const ids = changes.map(change => change.id);
  const statement = sql`
    with new_version as (
      update teachers set version = ${result.version}, stamp = ${result.stamp}
      where id = ${teacherId} and stamp is not distinct from ${cursor.stamp}
      returning id, version, stamp
    ), new_stamp as (
      insert into version_stamps (teacher_id, version, stamp) select * from new_version
    ), new_record_versions as (
      insert into record_versions (teacher_id, version, resource, record_id)
      select id, version, change.* from new_version, unnest(${resources}::text[], ${ids}::uuid[]) change
      on conflict (teacher_id, resource, record_id) do update set version = excluded.version
    ), ${sql.join(writeExpressions)}
    select from new_version`;
  const followUps = [
    ...buildPublicationInserts(teacherId, changes),
    ...buildErasureEvents(teacherId, changes),
  ];
  return { result, statement, followUps };
}
