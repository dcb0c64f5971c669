import { parseInput, type Teacher } from '@noticebook/domain';
import { sql } from 'kysely';
import { hashPassword } from '../auth/passwords';
import { IS_SESSION_EXPIRED, revokeTeacherSessions } from '../auth/sessions';
import { deleteSignInLinks } from '../auth/signInLinks';
import { clearAttempts } from '../auth/signInThrottle';
import {
  addTeacher,
  getTeacher,
  newTeacherSchema,
  updateTeacher,
  type NewTeacher,
} from '../auth/teachers';
import { recordAuditEvent, type AuditEvent } from '../database/auditLog';
import type { Database } from '../database/tables';
import { enqueueJob } from '../jobs/jobQueue';
import type { StorageServices } from './openWorkspace';

/** Longer than an upload that was in progress at a teacher's deletion can last. */
const FINAL_MEDIA_REMOVAL_DELAY_MS = 24 * 60 * 60 * 1000;

export interface AccountSummary extends Omit<Teacher, 'createdAt'> {
  isDisabled: boolean;
  deviceCount: number;
  lastUsedAt: Date | null;
}

/** Adds all of `newTeachers` or none. */
export function addTeachers(
  database: Database,
  newTeachers: NewTeacher[],
  onAdded?: (addedCount: number) => void,
): Promise<Teacher[]> {
  return database.transaction().execute(async transaction => {
    const teachers: Teacher[] = [];
    for (const newTeacher of newTeachers) {
      const teacher = await addTeacher(transaction, newTeacher);
      await recordAuditEvent(transaction, 'teacherAdded', {
        teacherId: teacher.id,
      });
      teachers.push(teacher);
      onAdded?.(teachers.length);
    }
    return teachers;
  });
}

/** By e-mail address. */
export async function listAccounts(
  database: Database,
): Promise<AccountSummary[]> {
  const { rows } = await sql<AccountSummary>`
    select id, email, display_name as "displayName", disabled_at is not null as "isDisabled", usage.*
    from teachers, lateral (
      select
        count(*) filter (where revoked_at is null and not (${IS_SESSION_EXPIRED}))::integer as "deviceCount",
        max(last_used_at) as "lastUsedAt"
      from sessions where teacher_id = teachers.id
    ) usage
    order by email`.execute(database);
  return rows;
}

/** Revokes every session and unused link, in one transaction with `change` and the audit event. */
function revokeAccess(
  database: Database,
  teacherId: string,
  action: AuditEvent['action'],
  change?: (transaction: Database) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await revokeTeacherSessions(transaction, teacherId);
    await deleteSignInLinks(transaction, teacherId);
    await change?.(transaction);
    await recordAuditEvent(transaction, action, { teacherId });
  });
}

async function setDisabledAt(
  database: Database,
  teacherId: string,
  disabledAt: Date | null,
): Promise<void> {
  await database
    .updateTable('teachers')
    .set('disabled_at', disabledAt)
    .where('id', '=', teacherId)
    .execute();
}

export function revokeDevices(
  database: Database,
  teacherId: string,
): Promise<void> {
  return revokeAccess(database, teacherId, 'devicesRevoked');
}

export function disableTeacher(
  database: Database,
  teacherId: string,
): Promise<void> {
  return revokeAccess(database, teacherId, 'teacherDisabled', transaction =>
    setDisabledAt(transaction, teacherId, new Date()),
  );
}

export function enableTeacher(
  database: Database,
  teacherId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await setDisabledAt(transaction, teacherId, null);
    await recordAuditEvent(transaction, 'teacherEnabled', { teacherId });
  });
}

/** Without `password`, the account is left with none. Throws a `Refusal` for an invalid one. */
export async function resetPassword(
  database: Database,
  teacherId: string,
  password: string | undefined,
): Promise<void> {
  parseInput(newTeacherSchema.pick({ password: true }), { password });
  const passwordHash =
    password === undefined ? null : await hashPassword(password);
  const { email } = await getTeacher(database, teacherId);
  await revokeAccess(
    database,
    teacherId,
    'passwordReset',
    async transaction => {
      await updateTeacher(transaction, teacherId, { passwordHash });
      await clearAttempts(transaction, email);
    },
  );
}

/** The account goes last, so that an interrupted deletion can be run again. */
export async function deleteTeacher(
  { database, store }: StorageServices,
  teacherId: string,
): Promise<void> {
  await disableTeacher(database, teacherId);
  await store.removePrefix(teacherId);
  await database.transaction().execute(async transaction => {
    await transaction
      .insertInto('deleted_teacher_tokens')
      .columns(['token_hash'])
      .expression(
        transaction
          .selectFrom('sessions')
          .select('token_hash')
          .where('teacher_id', '=', teacherId),
      )
      .execute();
    await transaction
      .deleteFrom('teachers')
      .where('id', '=', teacherId)
      .execute();
    const runAt = new Date(
      Date.now() + FINAL_MEDIA_REMOVAL_DELAY_MS,
    ).toISOString();
    await enqueueJob(
      transaction,
      'removeDeletedTeacherMedia',
      { teacherId },
      { runAt },
    );
    await recordAuditEvent(transaction, 'teacherDeleted', { teacherId });
  });
}
