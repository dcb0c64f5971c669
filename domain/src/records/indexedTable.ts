import type { IndexValue } from './resources';

type FieldValue = IndexValue | IndexValue[] | null | undefined;

/** Rows by the value of one field, or by each element of an array field. */
class HashIndex<Row extends Record<string, unknown>> {
  readonly buckets = new Map<IndexValue, Set<Row>>();
  readonly field: string;

  constructor(field: string) {
    this.field = field;
  }

  add(row: Row): void {
    const value = row[this.field] as FieldValue;
    if (value === null || value === undefined) return;
    // Loading a workspace runs this for every field, so a single value is not wrapped in an array.
    if (!Array.isArray(value)) this.addToBucket(value, row);
    else for (const element of value) this.addToBucket(element, row);
  }

  remove(row: Row): void {
    for (const value of [(row[this.field] as FieldValue) ?? []].flat()) {
      const bucket = this.buckets.get(value);
      bucket?.delete(row);
      if (bucket?.size === 0) this.buckets.delete(value);
    }
  }

  private addToBucket(value: IndexValue, row: Row): void {
    const bucket = this.buckets.get(value);
    if (bucket) bucket.add(row);
    else this.buckets.set(value, new Set<Row>().add(row));
  }
}

/** Rows by id, with a hash index on each of `fields`. Rows are treated as immutable. */
export class IndexedTable<Row extends { id: string }> {
  private readonly rows = new Map<string, Row>();
  private readonly indexes: HashIndex<Row>[];

  constructor(fields: readonly string[]) {
    this.indexes = fields.map(field => new HashIndex(field));
  }

  get(id: string): Row | undefined {
    return this.rows.get(id);
  }

  find(field: string, value: IndexValue, limit = Infinity): Row[] {
    const bucket = this.getBucket(field, value);
    if (!bucket) return [];
    if (bucket.size <= limit) return Array.from(bucket);
    const rows: Row[] = [];
    for (const row of bucket) {
      if (rows.length >= limit) break;
      rows.push(row);
    }
    return rows;
  }

  count(field: string, value: IndexValue): number {
    return this.getBucket(field, value)?.size ?? 0;
  }

  list(): Row[] {
    return Array.from(this.rows.values());
  }

  put(row: Row): void {
    this.remove(row.id);
    this.rows.set(row.id, row);
    for (const index of this.indexes) index.add(row);
  }

  remove(id: string): void {
    const row = this.rows.get(id);
    if (!row) return;
    this.rows.delete(id);
    for (const index of this.indexes) index.remove(row);
  }

  private getBucket(field: string, value: IndexValue): Set<Row> | undefined {
    return this.indexes
      .find(index => index.field === field)
      ?.buckets.get(value);
  }
}
