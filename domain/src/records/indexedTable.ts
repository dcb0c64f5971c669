import type { IndexValue } from './resources';

function getIndexValues(
  row: Record<string, unknown>,
  field: string,
): IndexValue[] {
  const value = row[field] as IndexValue | IndexValue[] | null | undefined;
  if (value === null || value === undefined) return [];
  return Array.isArray(value) ? value : [value];
}

/** Rows by id, with a hash index on each of `fields`. Rows are treated as immutable. */
export class IndexedTable<Row extends { id: string }> {
  private readonly rows = new Map<string, Row>();
  private readonly indexes = new Map<string, Map<IndexValue, Set<Row>>>();

  constructor(fields: readonly string[]) {
    for (const field of fields) this.indexes.set(field, new Map());
  }

  get(id: string): Row | undefined {
    return this.rows.get(id);
  }

  find(field: string, value: IndexValue, limit = Infinity): Row[] {
    const rows: Row[] = [];
    for (const row of this.indexes.get(field)?.get(value) ?? []) {
      if (rows.length >= limit) break;
      rows.push(row);
    }
    return rows;
  }

  count(field: string, value: IndexValue): number {
    return this.indexes.get(field)?.get(value)?.size ?? 0;
  }

  list(): Row[] {
    return Array.from(this.rows.values());
  }

  put(row: Row): void {
    this.remove(row.id);
    this.rows.set(row.id, row);
    this.indexes.forEach((index, field) => {
      for (const value of getIndexValues(row, field)) {
        const bucket = index.get(value);
        if (bucket) bucket.add(row);
        else index.set(value, new Set([row]));
      }
    });
  }

  remove(id: string): void {
    const row = this.rows.get(id);
    if (!row) return;
    this.rows.delete(id);
    this.indexes.forEach((index, field) => {
      for (const value of getIndexValues(row, field)) {
        const bucket = index.get(value);
        bucket?.delete(row);
        if (bucket?.size === 0) index.delete(value);
      }
    });
  }
}
