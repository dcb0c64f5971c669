import {
  Refusal,
  RESOURCES,
  type RecordChange,
  type SyncCursor,
} from '@noticebook/domain';
import { sql } from 'kysely';
import { buildAuditInsert } from '../../database/auditLog';
import type { Statement } from '../../database/databasePool';
import {
  buildOutcomeInsert,
  type Idempotency,
  type WriteResult,
} from './outcomes';
import { buildPublicationInserts } from '../../jobs/publicationJobs';
import { getRecordTable } from '../recordTables';

export interface EvaluatedCommand {
  /** A refusal is returned, not thrown, so that the transaction commits its outcome. */
  result: WriteResult | Refusal;
  changes: RecordChange[];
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

/** Joins data-modifying statements into one, as common table expressions. */
function combineStatements(statements: Statement[]): Statement {
  const expressions = statements.map(
    (statement, index) => sql`${sql.id(`write_${index}`)} as (${statement})`,
  );
  return sql`with ${sql.join(expressions)} select`;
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

/** The statements that store a command's changes, its version and its outcome. */
export function buildWriteStatements(
  teacherId: string,
  { result, changes }: EvaluatedCommand,
  idempotency: Idempotency | undefined,
): Statement[] {
  const statements = buildRecordStatements(teacherId, changes);
  if (!(result instanceof Refusal) && changes.length > 0)
    statements.push(...buildVersionStatements(teacherId, result, changes));
  if (idempotency)
    statements.push(buildOutcomeInsert(teacherId, idempotency, result));
  if (statements.length === 0) return [];
  return [
    combineStatements(statements),
    ...buildPublicationInserts(teacherId, changes),
    ...buildErasureEvents(teacherId, changes),
  ];
}
