import {
  recordSchemas,
  type IndexValue,
  type RecordOf,
  type Resource,
} from '@noticebook/domain';
import { sql, type RawBuilder } from 'kysely';
import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';
import { z } from 'zod';
import type { Statement } from '../database/databasePool';
import { studentSearchColumns } from './studentSearch';

interface Column {
  field: string;
  name: string;
  isInstant: boolean;
  isArray: boolean;
}

/** Columns that only the server uses, each computed from the record. */
type DerivedColumns<R extends Resource> = Record<
  string,
  (record: RecordOf<R>) => unknown
>;

const derivedColumns: { [R in Resource]?: DerivedColumns<R> } = {
  students: studentSearchColumns,
};

function describeColumn(field: string, schema: z.ZodType): Column {
  const valueSchema =
    schema instanceof z.ZodNullable ? schema.unwrap() : schema;
  return {
    field,
    name: snakeCase(field),
    isInstant: valueSchema instanceof z.ZodISODateTime,
    isArray: valueSchema instanceof z.ZodArray,
  };
}

function formatJsonEntry({ field, name, isInstant }: Column): string {
  const value = isInstant
    ? `to_char("${name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : `"${name}"`;
  return `'${field}', ${value}`;
}

/** Maps a resource to its table, which has a column for each field of its schema. Both are named in snake_case. */
class RecordTable<R extends Resource> {
  readonly name: RawBuilder<unknown>;
  /** The current row as its record. */
  readonly recordJson: RawBuilder<RecordOf<R>>;
  /** Selects the table's rows as `RecordChange`s. */
  readonly changeSelect: RawBuilder<unknown>;
  private readonly columns: Column[];
  private readonly derivedColumns: DerivedColumns<R>;
  private readonly assignments: RawBuilder<unknown>;

  constructor(resource: R) {
    this.name = sql.raw(snakeCase(resource));
    this.columns = Object.entries(recordSchemas[resource].shape).map(
      ([field, schema]) => describeColumn(field, schema),
    );
    this.derivedColumns = derivedColumns[resource] ?? {};
    const recordJson = `json_build_object(${this.columns.map(formatJsonEntry).join(', ')})`;
    this.recordJson = sql.raw(recordJson);
    this.changeSelect = sql.raw(
      `select '${resource}' as resource, id, ${recordJson} as record from ${snakeCase(resource)}`,
    );
    this.assignments = sql.raw(
      [
        ...this.columns.map(column => column.name),
        ...Object.keys(this.derivedColumns),
      ]
        .filter(name => name !== 'id')
        .map(name => `"${name}" = excluded."${name}"`)
        .join(', '),
    );
  }

  isArrayField(field: string): boolean {
    return this.getColumn(field).isArray;
  }

  /** True where `field` equals one of `values` or, for an array field, contains one. */
  buildMatch(field: string, values: IndexValue[]): RawBuilder<boolean> {
    const column = this.getColumn(field);
    const reference = sql.raw(column.name);
    if (column.isArray) return sql`${reference} && ${values}`;
    // Only an equality lets the index return its rows in id order.
    return values.length === 1
      ? sql`${reference} = ${values[0]}`
      : sql`${reference} = any(${values})`;
  }

  buildUpsert(
    teacherId: string,
    records: RecordOf<R>[],
    condition: RawBuilder<boolean>,
  ): Statement {
    const rows = records.map(record => this.buildRow(teacherId, record));
    return sql`
      insert into ${this.name}
      select * from jsonb_populate_recordset(null::${this.name}, ${JSON.stringify(rows)}) where ${condition}
      on conflict (teacher_id, id) do update set ${this.assignments}`;
  }

  buildDelete(
    teacherId: string,
    ids: string[],
    condition: RawBuilder<boolean>,
  ): Statement {
    return sql`delete from ${this.name} where teacher_id = ${teacherId} and ${this.buildMatch('id', ids)} and ${condition}`;
  }

  private getColumn(field: string): Column {
    const column = this.columns.find(candidate => candidate.field === field);
    if (!column) throw new Error(`field: ${field} has no column`);
    return column;
  }

  private buildRow(
    teacherId: string,
    record: RecordOf<R>,
  ): Record<string, unknown> {
    const fieldValues: Record<string, unknown> = record;
    const row: Record<string, unknown> = { teacher_id: teacherId };
    for (const { name, field } of this.columns) row[name] = fieldValues[field];
    for (const [name, derive] of Object.entries(this.derivedColumns))
      row[name] = derive(record);
    return row;
  }
}

export const getRecordTable = memoize(
  <R extends Resource>(resource: R): RecordTable<R> =>
    new RecordTable(resource),
);
