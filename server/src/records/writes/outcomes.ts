import {
  LIMITS,
  Refusal,
  type RecordOf,
  type RecordReader,
  type RefusalCode,
  type RefusalDetails,
  type Resource,
  type SyncCursor,
} from '@noticebook/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Statement } from '../../database/databasePool';
import { hashText } from '../../hashText';
import { HttpError } from '../../http/httpError';
import type { TeacherScope } from '../teacherScope';
import { buildStampCheck, createServerRestoredError } from '../stamps';

export interface Idempotency {
  key: string;
  /** Identifies the method and path that the key was sent to. */
  route: string;
}

/** The optional guards of a write. */
export interface WriteGuards {
  idempotency?: Idempotency;
  /** The newest stamp that the client has seen. */
  stamp?: string;
}

/** The records that a command was about, and the version that includes its changes. */
export interface WriteResult<R extends Resource = Resource> extends SyncCursor {
  records: RecordOf<R>[];
}

/** What is stored under an idempotency key. Holds ids but no record content, which must stay erasable. */
type Outcome =
  | (SyncCursor & { recordIds: string[] })
  | { code: RefusalCode; details: RefusalDetails };

function convertToOutcome(result: WriteResult | Refusal): Outcome {
  if (result instanceof Refusal) {
    // A field path can end in a key that the client chose.
    const field = result.details.field?.slice(0, LIMITS.nameLength);
    return { code: result.code, details: { ...result.details, field } };
  }
  const { version, stamp, records } = result;
  return { version, stamp, recordIds: records.map(record => record.id) };
}

export function buildOutcomeInsert(
  teacherId: string,
  { key, route }: Idempotency,
  result: WriteResult | Refusal,
  condition = sql<boolean>`true`,
): Statement {
  return sql`
    insert into command_outcomes (teacher_id, idempotency_key, route_hash, outcome)
    select ${teacherId}, ${key}, ${hashText(route)}, ${JSON.stringify(convertToOutcome(result))}
    where ${condition}`;
}

/** True if the stamp is known and the idempotency key is new. */
export function buildGuardCondition(
  teacherId: string,
  { idempotency, stamp }: WriteGuards,
): RawBuilder<boolean> {
  return sql`${buildStampCheck(teacherId, stamp)} and not exists (
    select from command_outcomes
    where teacher_id = ${teacherId} and idempotency_key = ${idempotency?.key ?? null}
  )`;
}

/** Throws if a guard fails. Returns the earlier outcome of the idempotency key, if it has one. */
export async function checkGuards(
  { queryRows, teacherId }: TeacherScope,
  { idempotency, stamp }: WriteGuards,
): Promise<Outcome | undefined> {
  if (idempotency === undefined && stamp === undefined) return undefined;
  const [row] = await queryRows(sql<
    { outcome: Outcome; route_hash: Buffer } | { outcome: null }
  >`
    select outcome, route_hash
    from (select where ${buildStampCheck(teacherId, stamp)}) known_stamp
    left join command_outcomes
      on teacher_id = ${teacherId} and idempotency_key = ${idempotency?.key ?? null}`);
  if (!row) throw createServerRestoredError();
  if (!idempotency || row.outcome === null) return undefined;
  if (!row.route_hash.equals(hashText(idempotency.route))) {
    throw new HttpError(
      422,
      'idempotencyKeyReused',
      'Idempotency-Key: already used with another method or path',
    );
  }
  return row.outcome;
}

/** Rebuilds an earlier result with the records as they now stand, omitting those since removed. */
export async function replayOutcome(
  reader: RecordReader,
  resource: Resource,
  outcome: Outcome,
): Promise<WriteResult | Refusal> {
  if ('code' in outcome) {
    const { code, details } = outcome;
    return new Refusal(
      code,
      `${details.field ?? 'input'}: refused as ${code} when this Idempotency-Key was first sent`,
      details,
    );
  }
  const { version, stamp, recordIds } = outcome;
  const records = await Promise.all(
    recordIds.map(async id => reader.get(resource, id)),
  );
  return {
    version,
    stamp,
    records: records.filter(record => record !== undefined),
  };
}
