import {
  MemoryRecords,
  type IndexedField,
  type IndexValue,
  type RecordChange,
  type RecordOf,
  type RecordReader,
  type Resource,
} from '@noticebook/domain';
import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import { getRecordTable } from '../recordTables';
import type { TeacherScope } from '../teacherScope';

interface Lookup {
  resource: Resource;
  field: string;
  value: IndexValue;
  limit?: number;
}

/** A JSON expression that shares the statement of the lookups. */
interface ExtraRead {
  expression: RawBuilder<unknown>;
}

/** The row without a resource has the values of the extra reads. */
type BatchRow = RecordChange | { resource: null; record: unknown[] };

interface LookupGroup extends Omit<Lookup, 'value'> {
  values: IndexValue[];
}

function getLookupKey({ resource, field, value, limit }: Lookup): string {
  return `${resource}/${field}/${value}/${limit}`;
}

/** Sorted, so that the same set of groups always gives the same prepared statement. */
function groupLookups(lookups: readonly Lookup[]): LookupGroup[] {
  const groups = new Map<string, LookupGroup>();
  for (const lookup of lookups) {
    const { resource, field, value, limit } = lookup;
    // A limit applies to one value, so such a lookup forms a group of its own.
    const key =
      limit === undefined ? `${resource}/${field}` : getLookupKey(lookup);
    const group = groups.get(key) ?? { resource, field, limit, values: [] };
    group.values.push(value);
    groups.set(key, group);
  }
  return [...groups.keys()].sort().flatMap(key => groups.get(key) ?? []);
}

function buildGroupSelect(
  teacherId: string,
  { resource, field, values, limit }: LookupGroup,
): RawBuilder<unknown> {
  const table = getRecordTable(resource);
  const select = sql`${table.changeSelect} where teacher_id = ${teacherId} and ${table.buildMatch(field, values)}`;
  return limit === undefined
    ? select
    : sql`(${select} limit ${sql.lit(limit)})`;
}

/**
 * Reads one teacher's records. Concurrent reads share one statement and results
 * are cached, so an instance must not outlive its transaction or request.
 */
export class PostgresRecords implements RecordReader {
  private readonly scope: TeacherScope;
  private readonly cache = new MemoryRecords();
  private readonly loader = new DataLoader(
    (reads: readonly (Lookup | ExtraRead)[]) => this.loadBatch(reads),
    { cacheKeyFn: read => ('expression' in read ? read : getLookupKey(read)) },
  );

  constructor(scope: TeacherScope) {
    this.scope = scope;
  }

  get<R extends Resource>(
    resource: R,
    id: string,
  ): RecordOf<R> | Promise<RecordOf<R> | undefined> {
    return (
      this.cache.get(resource, id) ??
      this.loader
        .load({ resource, field: 'id', value: id })
        .then(() => this.cache.get(resource, id))
    );
  }

  async find<R extends Resource>(
    resource: R,
    field: IndexedField<R>,
    value: IndexValue,
    limit?: number,
  ): Promise<RecordOf<R>[]> {
    await this.loader.load({ resource, field, value, limit });
    return this.cache.find(resource, field, value);
  }

  /** Evaluates a JSON `expression` in the statement, and so the snapshot, of the concurrent reads. */
  readJson<Value>(expression: RawBuilder<Value>): Promise<Value> {
    return this.loader.load({ expression }) as Promise<Value>;
  }

  private async loadBatch(
    reads: readonly (Lookup | ExtraRead)[],
  ): Promise<unknown[]> {
    const { queryRows, teacherId } = this.scope;
    const extraReads = reads.filter(read => 'expression' in read);
    const selects = groupLookups(reads.filter(read => 'resource' in read)).map(
      group => buildGroupSelect(teacherId, group),
    );
    if (extraReads.length > 0) {
      const expressions = sql.join(extraReads.map(read => read.expression));
      selects.push(
        sql`select null as resource, null as id, json_build_array(${expressions}) as record`,
      );
    }

    let extraValues: unknown[] = [];
    const query = sql<BatchRow>`${sql.join(selects, sql` union all `)}`;
    for (const row of await queryRows(query)) {
      if (row.resource === null) extraValues = row.record;
      else this.cache.applyChange(row);
    }
    return reads.map(read =>
      'expression' in read ? extraValues[extraReads.indexOf(read)] : null,
    );
  }
}
