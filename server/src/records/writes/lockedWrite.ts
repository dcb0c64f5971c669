import { Refusal, type SyncCursor } from '@noticebook/domain';
import { sql } from 'kysely';
import type {
  DatabasePool,
  QueryRows,
  TransactionPlan,
} from '../../database/databasePool';
import { PostgresRecords } from '../reads/postgresRecords';
import type { TeacherScope } from '../teacherScope';
import {
  evaluateCommand,
  type CommittedWrite,
  type WriteRequest,
} from './evaluateCommand';
import { buildOutcomeInsert, checkGuards, replayOutcome } from './outcomes';
import { buildVersionWrite } from './writeStatements';

/** Serialises the teacher's writes until the transaction ends, and returns the newest version. */
async function lockTeacher({
  queryRows,
  teacherId,
}: TeacherScope): Promise<SyncCursor> {
  const [cursor] = await queryRows(sql<SyncCursor>`
    select version, stamp from teachers where id = ${teacherId} for no key update`);
  if (!cursor) throw new Error(`teacherId: ${teacherId} does not exist`);
  return cursor;
}

async function planWrite(
  queryRows: QueryRows,
  request: WriteRequest,
): Promise<CommittedWrite & TransactionPlan> {
  const { teacherId, command, guards } = request;
  const { idempotency } = guards;
  const scope = { queryRows, teacherId };
  const reader = new PostgresRecords(scope);
  // The order matters: each statement takes its snapshot when the previous one has finished,
  // so the guards and the command see what the lock's previous holder committed.
  const [cursor, earlierOutcome, evaluation] = await Promise.all([
    lockTeacher(scope),
    checkGuards(scope, guards),
    evaluateCommand(reader, queryRows, request),
  ]);
  if (earlierOutcome) {
    const result = await replayOutcome(
      reader,
      command.resource,
      earlierOutcome,
    );
    return { result, changes: [], writes: [] };
  }

  // Only a command with changes takes a new version.
  if (evaluation instanceof Refusal || evaluation.changes.length === 0) {
    const result =
      evaluation instanceof Refusal
        ? evaluation
        : { ...cursor, records: evaluation.records };
    const writes = idempotency
      ? [buildOutcomeInsert(teacherId, idempotency, result)]
      : [];
    return { result, changes: [], writes };
  }

  const { result, statement, followUps } = buildVersionWrite(
    teacherId,
    cursor,
    evaluation,
    idempotency,
  );
  return {
    result,
    changes: evaluation.changes,
    writes: [statement, ...followUps],
  };
}

/** Applies, refuses or replays a command in one transaction, under the teacher's lock. */
export function writeUnderLock(
  database: DatabasePool,
  request: WriteRequest,
): Promise<CommittedWrite> {
  return database.runPipelinedTransaction(queryRows =>
    planWrite(queryRows, request),
  );
}
