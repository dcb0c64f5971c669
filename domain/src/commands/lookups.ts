import type { RecordReader } from '../records/records';
import type { RecordOf, Resource } from '../records/resources';
import { Refusal } from '../refusal';
import type { CommandContext } from './command';

/** Returns the record that the input `field` references, or refuses with `notFound`. */
export async function requireRecord<R extends Resource>(
  records: RecordReader,
  resource: R,
  id: string,
  field = 'id',
): Promise<RecordOf<R>> {
  const record = await records.get(resource, id);
  if (record) return record;
  throw new Refusal(
    'notFound',
    `${field}: no record in ${resource} has id ${id}`,
    { field, ids: [id] },
  );
}

/** As `requireRecord`, for a nullable reference. */
export async function requireOptionalRecord<R extends Resource>(
  records: RecordReader,
  resource: R,
  id: string | null,
  field: string,
): Promise<RecordOf<R> | undefined> {
  return id === null ? undefined : requireRecord(records, resource, id, field);
}

export function requireRecords<R extends Resource>(
  records: RecordReader,
  resource: R,
  ids: string[],
  field: string,
): Promise<RecordOf<R>[]> {
  return Promise.all(
    ids.map(id => requireRecord(records, resource, id, field)),
  );
}

/** Returns the records for `ids` in order, skipping unknown ids. */
export async function getExistingRecords<R extends Resource>(
  records: RecordReader,
  resource: R,
  ids: string[],
): Promise<RecordOf<R>[]> {
  const lookups = await Promise.all(ids.map(id => records.get(resource, id)));
  return lookups.filter(record => record !== undefined);
}

/** Returns the id for a new record: the client's if it is unused, or a generated one. */
export async function allocateId(
  records: RecordReader,
  resource: Resource,
  id: string | null | undefined,
  context: CommandContext,
): Promise<string> {
  if (!id) return context.generateId();
  if (await records.get(resource, id)) {
    throw new Refusal(
      'alreadyExists',
      `id: ${resource} already has a record with id ${id}`,
      { field: 'id', ids: [id] },
    );
  }
  return id;
}

export function assertDistinctIds(
  items: { id?: string | null }[],
  field: string,
): void {
  const ids = items.flatMap(item => item.id ?? []);
  if (new Set(ids).size < ids.length) {
    throw new Refusal('invalid', `${field}: ids must be distinct`, { field });
  }
}
