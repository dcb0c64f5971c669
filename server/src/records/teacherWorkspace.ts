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
import { planCommand } from './writes/planCommand';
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
    this.scope = { readRows: database.readRows, teacherId };
  }

  /** A reader that batches concurrent reads and caches their results. */
  createReader(): RecordReader {
    return new PostgresRecords(this.scope);
  }

  getRecord<R extends Resource>(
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

  /** Runs `command` in one transaction under the teacher's lock. Throws a `Refusal`. */
  async runCommand<R extends Resource>(
    command: Command<z.ZodType, R>,
    input: unknown,
    guards: WriteGuards = {},
  ): Promise<WriteResult<R>> {
    const { database, teacherId } = this;
    const { result, changes } = await database.runPipelinedTransaction(
      readRows => planCommand({ readRows, teacherId }, command, input, guards),
    );
    if (result instanceof Refusal) throw result;
    if (changes.length > 0) await this.notifyCommit({ teacherId, changes });
    return result as WriteResult<R>;
  }
}
