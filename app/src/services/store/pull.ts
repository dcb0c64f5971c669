import type { RecordChange, SyncCursor } from '@noticebook/domain';
import { SnapshotTables } from './snapshotTables';
import { WorkspaceRecords } from './workspaceRecords';

/** The rows of a full pull, paged and indexed as each page arrives, so that showing them takes constant time. */
export class StagedSnapshot {
  readonly tables = new SnapshotTables();
  readonly records = new WorkspaceRecords();

  applyChanges(changes: RecordChange[]): void {
    this.tables.applyChanges(changes);
    this.records.applyChanges(changes);
  }
}

export interface Pull {
  changes: RecordChange[];
  cursor: SyncCursor;
  /** Set if the pull started from version 0. It holds the result of `changes`, and replaces the snapshot. */
  stagedSnapshot?: StagedSnapshot;
}
