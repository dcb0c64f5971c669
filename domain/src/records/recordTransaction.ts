import { MemoryRecords } from './memoryRecords';
import {
  getRecordKey,
  type Awaitable,
  type RecordChange,
  type RecordReader,
  type Records,
} from './records';
import type { IndexedField, IndexValue, RecordOf, Resource } from './resources';

/** Buffers writes over a reader. The caller commits by storing `getChanges()`. */
export class RecordTransaction implements Records {
  private readonly source: RecordReader;
  private readonly changes = new Map<string, RecordChange>();
  private readonly writtenRecords = new MemoryRecords();

  constructor(source: RecordReader) {
    this.source = source;
  }

  get<R extends Resource>(
    resource: R,
    id: string,
  ): Awaitable<RecordOf<R> | undefined> {
    const reader = this.isChanged(resource, id)
      ? this.writtenRecords
      : this.source;
    return reader.get(resource, id);
  }

  async find<R extends Resource>(
    resource: R,
    field: IndexedField<R>,
    value: IndexValue,
    limit?: number,
  ): Promise<RecordOf<R>[]> {
    // Each change may hide one stored record.
    const sourceLimit = limit && limit + this.changes.size;
    const storedRecords = await this.source.find(
      resource,
      field,
      value,
      sourceLimit,
    );
    return storedRecords
      .filter(record => !this.isChanged(resource, record.id))
      .concat(this.writtenRecords.find(resource, field, value));
  }

  put<R extends Resource>(resource: R, record: RecordOf<R>): RecordOf<R> {
    this.applyChanges([{ resource, id: record.id, record }]);
    return record;
  }

  remove(resource: Resource, id: string): void {
    this.applyChanges([{ resource, id, record: null }]);
  }

  applyChanges(changes: Iterable<RecordChange>): void {
    for (const change of changes) {
      this.changes.set(getRecordKey(change), change);
      this.writtenRecords.applyChange(change);
    }
  }

  /** The final state of each written record. */
  getChanges(): RecordChange[] {
    return Array.from(this.changes.values());
  }

  private isChanged(resource: Resource, id: string): boolean {
    return (
      this.changes.size > 0 && this.changes.has(getRecordKey({ resource, id }))
    );
  }
}
