import type { IndexedField, IndexValue, RecordOf, Resource } from './resources';

export type Awaitable<Value> = Value | Promise<Value>;

/** Read access to one teacher's records: memory on a device, PostgreSQL on the server. */
export interface RecordReader {
  get<R extends Resource>(
    resource: R,
    id: string,
  ): Awaitable<RecordOf<R> | undefined>;
  /** Returns the matching records in no particular order. May stop after `limit` records. */
  find<R extends Resource>(
    resource: R,
    field: IndexedField<R>,
    value: IndexValue,
    limit?: number,
  ): Awaitable<RecordOf<R>[]>;
}

/** What a command sees. Reads include the command's own writes. */
export interface Records extends RecordReader {
  /** Inserts or replaces `record` and returns it. */
  put<R extends Resource>(resource: R, record: RecordOf<R>): RecordOf<R>;
  remove(resource: Resource, id: string): void;
}

/** The new state of one record. `record` is null for a removal. */
export interface RecordChange<R extends Resource = Resource> {
  resource: R;
  id: string;
  record: RecordOf<R> | null;
}

/** A map key that is unique across resources. */
export function getRecordKey({
  resource,
  id,
}: Pick<RecordChange, 'resource' | 'id'>): string {
  return `${resource}/${id}`;
}
