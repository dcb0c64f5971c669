import type { FastifyBaseLogger } from 'fastify';
import type { DatabasePool } from '../database/databasePool';
import {
  TeacherWorkspace,
  type CommitEvent,
  type CommitListener,
} from './teacherWorkspace';

export class Workspaces {
  private readonly database: DatabasePool;
  private readonly log: FastifyBaseLogger;
  private readonly commitListeners: CommitListener[] = [];

  constructor(database: DatabasePool, log: FastifyBaseLogger) {
    this.database = database;
    this.log = log;
  }

  /** The caller must have established that it acts for `teacherId`. */
  open(teacherId: string): TeacherWorkspace {
    return new TeacherWorkspace(this.database, teacherId, event =>
      this.notifyCommit(event),
    );
  }

  /** Awaits `listener` after each commit with changes. Its errors are only logged, since the write is already durable. */
  onCommit(listener: CommitListener): void {
    this.commitListeners.push(listener);
  }

  private async notifyCommit(event: CommitEvent): Promise<void> {
    for (const listener of this.commitListeners) {
      try {
        await listener(event);
      } catch (error) {
        this.log.error(
          { err: error, teacherId: event.teacherId },
          'commit listener failed',
        );
      }
    }
  }
}
