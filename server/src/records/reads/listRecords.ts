import {
  idSchema,
  instantSchema,
  Refusal,
  type RecordOf,
  type Resource,
} from '@noticebook/domain';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { getRecordTable } from '../recordTables';
import type { TeacherScope } from '../teacherScope';
import { buildSearchCondition } from '../studentSearch';

export interface ListQuery {
  /** Maps a reference field to the id that it must hold. */
  filters: Record<string, string>;
  /** For students only. */
  searchQuery?: string;
  limit: number;
  /** The `next` of the previous page. */
  after?: string;
}

export interface RecordPage<R extends Resource> {
  items: RecordOf<R>[];
  next: string | null;
}

/** A total order. A cursor holds the sort key of a page's last record, so it survives that record's deletion. */
interface ListOrder<R extends Resource> {
  description: string;
  expressions: RawBuilder<unknown>[];
  direction: 'asc' | 'desc';
  getKey(record: RecordOf<R>): unknown[];
  keySchema: z.ZodType<unknown[]>;
}

const KEY_SEPARATOR = '_';

const idOrder: ListOrder<Resource> = {
  description: 'by id',
  expressions: [sql`id`],
  direction: 'asc',
  getKey: ({ id }) => [id],
  keySchema: z.tuple([idSchema]),
};

const listOrders: { [R in Resource]?: ListOrder<R> } = {
  modules: {
    description: 'by position',
    expressions: [sql`position`, sql`id`],
    direction: 'asc',
    getKey: ({ position, id }) => [position, id],
    keySchema: z.tuple([z.coerce.number().pipe(z.int32()), idSchema]),
  },
  announcements: {
    description: 'newest first',
    expressions: [sql`coalesce(publish_at, created_at)`, sql`id`],
    direction: 'desc',
    getKey: ({ publishAt, createdAt, id }) => [publishAt ?? createdAt, id],
    keySchema: z.tuple([instantSchema, idSchema]),
  },
};

export function getListOrder<R extends Resource>(resource: R): ListOrder<R> {
  return listOrders[resource] ?? idOrder;
}

function buildCursorCondition(
  resource: Resource,
  cursor: string,
): RawBuilder<boolean> {
  const { expressions, direction, keySchema } = getListOrder(resource);
  const key = keySchema.safeParse(cursor.split(KEY_SEPARATOR)).data;
  if (!key)
    throw new Refusal(
      'invalid',
      `after: expected the value of next from a page of ${resource}`,
      { field: 'after' },
    );
  return sql`(${sql.join(expressions)}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(key)})`;
}

export async function listRecords<R extends Resource>(
  { queryRows, teacherId }: TeacherScope,
  resource: R,
  { filters, searchQuery, limit, after }: ListQuery,
): Promise<RecordPage<R>> {
  const table = getRecordTable(resource);
  const order = getListOrder(resource);
  const conditions = [
    sql`teacher_id = ${teacherId}`,
    ...Object.entries(filters).map(([field, id]) =>
      table.buildMatch(field, [id]),
    ),
  ];
  if (searchQuery !== undefined)
    conditions.push(buildSearchCondition(teacherId, searchQuery));
  if (after !== undefined)
    conditions.push(buildCursorCondition(resource, after));
  const ordering = sql.join(
    order.expressions.map(
      expression => sql`${expression} ${sql.raw(order.direction)}`,
    ),
  );

  // No index returns these matches in order. Unless they are materialised, the planner scans the primary key to avoid a sort.
  const requiresSort =
    searchQuery !== undefined ||
    Object.keys(filters).some(field => table.isArrayField(field));

  // `page` limits the rows before they are converted to JSON. The extra row shows whether a page follows.
  const rows = await queryRows(sql<{ record: RecordOf<R> }>`
    with matches as ${sql.raw(requiresSort ? 'materialized' : 'not materialized')} (
      select * from ${table.name} where ${sql.join(conditions, sql` and `)}
    )
    select ${table.recordJson} as record
    from (
      select * from matches
      order by ${ordering}
      limit ${limit + 1}
    ) page
    order by ${ordering}`);

  const items = rows.slice(0, limit).map(row => row.record);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    next: lastItem ? order.getKey(lastItem).join(KEY_SEPARATOR) : null,
  };
}
