import { randomUUID } from 'node:crypto';
import {
  executeCommand,
  Refusal,
  type Command,
  type CommandResult,
  type RecordChange,
  type RecordReader,
} from '@noticebook/domain';
import type { QueryRows } from '../../database/databasePool';
import type { WriteGuards, WriteResult } from './outcomes';
import { wasRestoredSince } from './recentRestores';

export interface WriteRequest {
  teacherId: string;
  command: Command;
  input: unknown;
  guards: WriteGuards;
}

export interface CommittedWrite {
  /** A refusal is returned, not thrown, so that the transaction commits its outcome. */
  result: WriteResult | Refusal;
  changes: RecordChange[];
}

/** Runs the command without storing anything. */
export async function evaluateCommand(
  reader: RecordReader,
  queryRows: QueryRows,
  { command, input }: WriteRequest,
): Promise<CommandResult | Refusal> {
  try {
    return await executeCommand(reader, command, input, {
      now: new Date().toISOString(),
      generateId: randomUUID,
      wasRestoredSince: instant => wasRestoredSince(queryRows, instant),
    });
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
