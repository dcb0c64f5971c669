import {
  Refusal,
  requireRecord,
  type ChangesPage,
  type Command,
  type RecordChange,
  type RecordOf,
  type RecordReader,
  type Resource,
} from '@noticebook/domain';
import type { z } from 'zod';
import type { DatabasePool } from '../database/databasePool';
import {
  listRecords,
  type ListQuery,
  type RecordPage,
} from './reads/listRecords';
import type { WriteGuards, WriteResult } from './writes/outcomes';
import type { CommittedWrite } from './writes/evaluateCommand';
import { writeUnderLock } from './writes/lockedWrite';
import { tryOptimisticWrite } from './writes/optimisticWrite';
import { PostgresRecords } from './reads/postgresRecords';
import { readChanges } from './reads/readChanges';
import type { TeacherScope } from './teacherScope';

const ITERATION_PAGE_SIZE = 1000;

export interface CommitEvent {
  teacherId: string;
  changes: RecordChange[];
}

export type CommitListener = (event: CommitEvent) => Promise<void>;

/** One teacher's records. The only way to the record tables, so no query can omit the teacher. */
export class TeacherWorkspace {
  private readonly scope: TeacherScope;

  constructor(
    private readonly database: DatabasePool,
    readonly teacherId: string,
    private readonly notifyCommit: CommitListener,
  ) {
    this.scope = { queryRows: database.queryRows, teacherId };
  }

  /** A reader that batches concurrent reads and caches their results. */
  createReader(): RecordReader {
    return new PostgresRecords(this.scope);
  }

  async getRecord<R extends Resource>(
    resource: R,
    id: string,
  ): Promise<RecordOf<R> | undefined> {
    return new PostgresRecords(this.scope).get(resource, id);
  }

  /** As `getRecord`, but throws a `notFound` refusal. */
  requireRecord<R extends Resource>(
    resource: R,
    id: string,
  ): Promise<RecordOf<R>> {
    return requireRecord(new PostgresRecords(this.scope), resource, id);
  }

  listRecords<R extends Resource>(
    resource: R,
    query: ListQuery,
  ): Promise<RecordPage<R>> {
    return listRecords(this.scope, resource, query);
  }

  /** Reads a page at a time, and holds no database connection between pages. */
  async *iterateRecords<R extends Resource>(
    resource: R,
  ): AsyncGenerator<RecordOf<R>> {
    let after: string | undefined;
    do {
      const page = await this.listRecords(resource, {
        filters: {},
        limit: ITERATION_PAGE_SIZE,
        after,
      });
      yield* page.items;
      after = page.next ?? undefined;
    } while (after);
  }

  readChanges(since: number, clientStamp?: string): Promise<ChangesPage> {
    return readChanges(this.scope, since, clientStamp);
  }

  /**
   * Runs `command` once, under the teacher's lock. Throws a `Refusal`. The lock shares a round trip
   * with the first read, so `command` must await a read before it has a side effect.
   */
  async runCommand<R extends Resource>(
    command: Command<z.ZodType, R>,
    input: unknown,
  ): Promise<WriteResult<R>> {
    const request = { teacherId: this.teacherId, command, input, guards: {} };
    const write = await writeUnderLock(this.database, request);
    return (await this.finishWrite(write)) as WriteResult<R>;
  }

  /** As `runCommand`, with a client's `guards`. It first tries without the lock, so `command` may be evaluated twice. */
  async runClientCommand(
    command: Command,
    input: unknown,
    guards: WriteGuards,
  ): Promise<WriteResult> {
    const request = { teacherId: this.teacherId, command, input, guards };
    return this.finishWrite(
      (await tryOptimisticWrite(this.database.queryRows, request)) ??
        (await writeUnderLock(this.database, request)),
    );
  }

  private async finishWrite({
    result,
    changes,
  }: CommittedWrite): Promise<WriteResult> {
    if (result instanceof Refusal) throw result;
    if (changes.length > 0)
      await this.notifyCommit({ teacherId: this.teacherId, changes });
    return result;
  }
}
