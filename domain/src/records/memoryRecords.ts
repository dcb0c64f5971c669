import { IndexedTable } from './indexedTable';
import type { RecordChange, RecordReader } from './records';
import {
  indexedFields,
  type IndexedField,
  type IndexValue,
  type RecordOf,
  type Resource,
} from './resources';

/** Records held in memory, with synchronous indexed reads. */
export class MemoryRecords implements RecordReader {
  private readonly tables = new Map<Resource, IndexedTable<{ id: string }>>();

  get<R extends Resource>(resource: R, id: string): RecordOf<R> | undefined {
    return this.getTable(resource).get(id);
  }

  find<R extends Resource>(
    resource: R,
    field: IndexedField<R>,
    value: IndexValue,
    limit?: number,
  ): RecordOf<R>[] {
    return this.getTable(resource).find(field, value, limit);
  }

  /** The length of `find`'s result, in constant time. */
  count<R extends Resource>(
    resource: R,
    field: IndexedField<R>,
    value: IndexValue,
  ): number {
    return this.getTable(resource).count(field, value);
  }

  list<R extends Resource>(resource: R): RecordOf<R>[] {
    return this.getTable(resource).list();
  }

  applyChange({ resource, id, record }: RecordChange): void {
    if (record) this.getTable(resource).put(record);
    else this.getTable(resource).remove(id);
  }

  private getTable<R extends Resource>(resource: R): IndexedTable<RecordOf<R>> {
    let table = this.tables.get(resource);
    if (!table) {
      table = new IndexedTable(indexedFields[resource]);
      this.tables.set(resource, table);
    }
    return table as IndexedTable<RecordOf<R>>;
  }
}
