import type { RecordReader } from '../../records/records';
import type {
  IndexedField,
  IndexValue,
  RecordOf,
  Resource,
} from '../../records/resources';
import { Refusal } from '../../refusal';
import type { CommandContext } from '../command';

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

/** Skips records that are already deleted, and refuses with `notFound` only if all are. */
export async function requireAnyRecords<R extends Resource>(
  records: RecordReader,
  resource: R,
  ids: string[],
  field: string,
): Promise<RecordOf<R>[]> {
  const existingRecords = await getExistingRecords(records, resource, ids);
  if (existingRecords.length > 0) return existingRecords;
  throw new Refusal(
    'notFound',
    `${field}: no record in ${resource} has any of these ids`,
    { field, ids },
  );
}

export async function findByAnyValue<R extends Resource>(
  records: RecordReader,
  resource: R,
  field: IndexedField<R>,
  values: readonly IndexValue[],
): Promise<RecordOf<R>[]> {
  const matches = await Promise.all(
    values.map(async value => records.find(resource, field, value)),
  );
  return matches.flat();
}

/** A record in Recently deleted keeps its id. */
const DELETED_RESOURCES: Partial<Record<Resource, Resource>> = {
  evidence: 'deletedEvidence',
  filings: 'deletedFilings',
};

/** An erased goal or filing needs no check, since it cannot exist without its student. */
const ERASURE_CHECKED_RESOURCES: Resource[] = ['students', 'evidence'];

/** Returns the id for a new record: the client's if it is unused, or a generated one. */
export async function allocateId(
  records: RecordReader,
  resource: Resource,
  id: string | null | undefined,
  context: CommandContext,
): Promise<string> {
  if (!id) return context.generateId();
  const deletedResource = DELETED_RESOURCES[resource];
  const [record, deletedRecord, erasure] = await Promise.all([
    records.get(resource, id),
    deletedResource && records.get(deletedResource, id),
    ERASURE_CHECKED_RESOURCES.includes(resource) && records.get('erasures', id),
  ]);
  if (erasure)
    throw new Refusal(
      'erased',
      `id: ${id} was erased and cannot be used again`,
      { field: 'id', ids: [id] },
    );
  if (record ?? deletedRecord) {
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
