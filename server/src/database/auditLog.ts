import { idSchema, instantSchema } from '@noticebook/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Statement } from './databasePool';
import type { Database } from './tables';

const PAGE_ROW_COUNT = 1000;

/** Holds ids only, so that an erasure leaves nothing personal in the log. */
export const auditEventSchema = z.object({
  occurredAt: instantSchema,
  action: z.enum([
    'signedInByPassword',
    'signedInByLink',
    'teacherAdded',
    'teachersListed',
    'teacherDisabled',
    'teacherEnabled',
    'teacherDeleted',
    'signInLinkIssued',
    'passwordReset',
    'passwordChanged',
    'devicesRevoked',
    'testMailSent',
    'studentFound',
    'studentExported',
    'studentErased',
    'backupCreated',
    'backupRestored',
  ]),
  teacherId: idSchema.nullable(),
  /** The session, student or backup that `action` concerns. */
  subjectId: idSchema.nullable(),
});
export type AuditEvent = z.output<typeof auditEventSchema>;

interface AuditIds {
  teacherId?: string;
  subjectId?: string;
}

export function buildAuditInsert(
  action: AuditEvent['action'],
  { teacherId, subjectId }: AuditIds,
): Statement {
  return sql`
    insert into audit_events (action, teacher_id, subject_id)
    values (${action}, ${teacherId ?? null}, ${subjectId ?? null})`;
}

/** Given a transaction, the event exists if and only if that transaction commits. */
export async function recordAuditEvent(
  database: Database,
  action: AuditEvent['action'],
  ids: AuditIds = {},
): Promise<void> {
  await buildAuditInsert(action, ids).execute(database);
}

/** Oldest first. */
export async function* readAuditEvents(
  database: Database,
): AsyncIterable<AuditEvent> {
  let lastId = '0';
  while (true) {
    const rows = await database
      .selectFrom('audit_events')
      .selectAll()
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(PAGE_ROW_COUNT)
      .execute();
    if (rows.length === 0) return;
    for (const row of rows) {
      lastId = row.id;
      yield {
        occurredAt: row.occurred_at.toISOString(),
        action: row.action as AuditEvent['action'],
        teacherId: row.teacher_id,
        subjectId: row.subject_id,
      };
    }
  }
}
