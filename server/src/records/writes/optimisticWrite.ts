import { Refusal, type SyncCursor } from '@noticebook/domain';
import { sql } from 'kysely';
import pg from 'pg';
import type { QueryRows } from '../../database/databasePool';
import { PostgresRecords } from '../reads/postgresRecords';
import {
  evaluateCommand,
  type CommittedWrite,
  type WriteRequest,
} from './evaluateCommand';
import { buildGuardCondition } from './outcomes';
import { buildVersionWrite } from './writeStatements';

/** A concurrent request with the same idempotency key was refused, which takes no version. */
function ignoreDuplicateKey(error: unknown): [] {
  if (
    error instanceof pg.DatabaseError &&
    error.constraint === 'command_outcomes_pkey'
  )
    return [];
  throw error;
}

/**
 * Reads without a lock or transaction, and stores the changes in one statement if the teacher's
 * version is still that of the first read. Otherwise stores nothing and returns undefined, as it
 * does for anything but a plain success. The command must have no side effects.
 */
export async function tryOptimisticWrite(
  queryRows: QueryRows,
  request: WriteRequest,
): Promise<CommittedWrite | undefined> {
  const { teacherId, guards } = request;
  const reader = new PostgresRecords({ queryRows, teacherId });
  const [cursor, evaluation] = await Promise.all([
    reader.readJson(sql<SyncCursor | null>`(
      select json_build_object('version', version, 'stamp', stamp) from teachers
      where id = ${teacherId} and ${buildGuardCondition(teacherId, guards)}
    )`),
    evaluateCommand(reader, queryRows, request),
  ]);
  if (!cursor || evaluation instanceof Refusal) return undefined;
  const { changes } = evaluation;
  if (changes.length === 0) return undefined;

  const { result, statement, followUps } = buildVersionWrite(
    teacherId,
    cursor,
    evaluation,
    guards.idempotency,
  );
  if (followUps.length > 0) return undefined;
  const rows = await queryRows(statement).catch(ignoreDuplicateKey);
  return rows.length > 0 ? { result, changes } : undefined;
}
