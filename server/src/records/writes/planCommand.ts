import { randomUUID } from 'node:crypto';
import {
  executeCommand,
  Refusal,
  type Command,
  type CommandContext,
  type CommandResult,
  type SyncCursor,
} from '@noticebook/domain';
import { sql } from 'kysely';
import type { TransactionPlan } from '../../database/databasePool';
import { checkGuards, replayOutcome, type WriteGuards } from './outcomes';
import { PostgresRecords } from '../reads/postgresRecords';
import { wasRestoredSince } from './recentRestores';
import type { TeacherScope } from '../teacherScope';
import { buildWriteStatements, type EvaluatedCommand } from './writeStatements';

/** Serialises the teacher's writes until the transaction ends, and returns the newest version. */
async function lockTeacher({
  readRows,
  teacherId,
}: TeacherScope): Promise<SyncCursor> {
  const [cursor] = await readRows(sql<SyncCursor>`
    select version, stamp from teachers where id = ${teacherId} for no key update`);
  if (!cursor) throw new Error(`teacherId: ${teacherId} does not exist`);
  return cursor;
}

function returnRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

/** Only a command with changes takes a new version. */
function assignVersion(
  execution: CommandResult | Refusal,
  cursor: SyncCursor,
): EvaluatedCommand {
  if (execution instanceof Refusal) return { result: execution, changes: [] };
  const { records, changes } = execution;
  const nextCursor =
    changes.length > 0
      ? { version: cursor.version + 1, stamp: randomUUID() }
      : cursor;
  return { result: { ...nextCursor, records }, changes };
}

/** Takes the teacher's lock, and evaluates or replays a command. `scope` must read in a pipelined transaction. */
export async function planCommand(
  scope: TeacherScope,
  command: Command,
  input: unknown,
  guards: WriteGuards,
): Promise<EvaluatedCommand & TransactionPlan> {
  const reader = new PostgresRecords(scope);
  const context: CommandContext = {
    now: new Date().toISOString(),
    generateId: randomUUID,
    wasRestoredSince: instant => wasRestoredSince(scope.readRows, instant),
  };
  // The order matters: each statement takes its snapshot when the previous one has finished,
  // so the guards and the command see what the lock's previous holder committed.
  const [cursor, earlierOutcome, execution] = await Promise.all([
    lockTeacher(scope),
    checkGuards(scope, guards),
    executeCommand(reader, command, input, context).catch(returnRefusal),
  ]);
  if (earlierOutcome) {
    const result = await replayOutcome(
      reader,
      command.resource,
      earlierOutcome,
    );
    return { result, changes: [], writes: [] };
  }
  const evaluated = assignVersion(execution, cursor);
  return {
    ...evaluated,
    writes: buildWriteStatements(
      scope.teacherId,
      evaluated,
      guards.idempotency,
    ),
  };
}
