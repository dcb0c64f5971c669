import type { RecordChange, RecordOf, Resource } from '@noticebook/domain';
import { PagedTable } from './pagedTable';

/** A snapshot's rows in memory: one `PagedTable` per resource. */
export class SnapshotTables {
  private readonly tables = new Map<Resource, PagedTable>();

  get<R extends Resource>(resource: R, id: string): RecordOf<R> | undefined {
    return this.tables.get(resource)?.get(id) as RecordOf<R> | undefined;
  }

  getTable(resource: Resource): PagedTable {
    let table = this.tables.get(resource);
    if (!table) {
      table = new PagedTable();
      this.tables.set(resource, table);
    }
    return table;
  }

  listTables(): [Resource, PagedTable][] {
    return [...this.tables];
  }

  applyChanges(changes: RecordChange[]): void {
    for (const { resource, id, record } of changes) {
      if (record) this.getTable(resource).put(record);
      else this.getTable(resource).remove(id);
    }
  }
}
