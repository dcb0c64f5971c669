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
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import { getRecordTable } from '../recordTables';
import type { TeacherScope } from '../teacherScope';

interface Lookup {
  resource: Resource;
  field: string;
  value: IndexValue;
  limit?: number;
}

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
  return sortBy([...groups.values()], ['resource', 'field']);
}

/**
 * Reads one teacher's records. Concurrent reads share one statement and results
 * are cached, so an instance must not outlive its transaction or request.
 */
export class PostgresRecords implements RecordReader {
  private readonly scope: TeacherScope;
  private readonly cache = new MemoryRecords();
  private readonly loader = new DataLoader(
    (lookups: readonly Lookup[]) => this.loadBatch(lookups),
    { cacheKeyFn: getLookupKey },
  );

  constructor(scope: TeacherScope) {
    this.scope = scope;
  }

  async get<R extends Resource>(
    resource: R,
    id: string,
  ): Promise<RecordOf<R> | undefined> {
    if (!this.cache.get(resource, id))
      await this.loader.load({ resource, field: 'id', value: id });
    return this.cache.get(resource, id);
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

  private async loadBatch(lookups: readonly Lookup[]): Promise<null[]> {
    const { readRows, teacherId } = this.scope;
    const selects = groupLookups(lookups).map(
      ({ resource, field, values, limit }) => {
        const table = getRecordTable(resource);
        return sql`(
        select ${sql.lit(resource)} as resource, id, ${table.recordJson} as record
        from ${table.name}
        where teacher_id = ${teacherId} and ${table.buildMatch(field, values)}
        limit ${sql.lit(limit ?? null)}
      )`;
      },
    );
    const rows = await readRows(
      sql<RecordChange>`${sql.join(selects, sql` union all `)}`,
    );
    for (const row of rows) this.cache.applyChange(row);
    return lookups.map(() => null);
  }
}
