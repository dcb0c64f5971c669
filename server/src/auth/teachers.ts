import {
  emailSchema,
  newPasswordSchema,
  parseInput,
  Refusal,
  teacherSchema,
  type Account,
  type Credentials,
  type Teacher,
} from '@noticebook/domain';
import { sql, type Selectable } from 'kysely';
import type { z } from 'zod';
import type { Database, Tables } from '../database/tables';
import { hashPassword, verifyPassword } from './passwords';
import type { Session } from './sessions';

type TeacherRow = Omit<Selectable<Tables['teachers']>, 'disabled_at'>;

const TEACHER_COLUMNS = [
  'id',
  'email',
  'display_name',
  'password_hash',
  'created_at',
] as const;

export const newTeacherSchema = teacherSchema
  .pick({ email: true, displayName: true })
  .extend({ password: newPasswordSchema.optional() });
export type NewTeacher = z.input<typeof newTeacherSchema>;

function convertToTeacher(row: TeacherRow): Teacher {
  return {
    id: row.id,
    email: row.email,
    displayName: row.display_name,
    createdAt: row.created_at.toISOString(),
  };
}

function findTeacherRow(
  database: Database,
  email: string,
): Promise<TeacherRow | undefined> {
  return database
    .selectFrom('teachers')
    .select(TEACHER_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Throws a `Refusal` for invalid input or an address in use. No password signs in to an account that was added without one. */
export async function addTeacher(
  database: Database,
  input: NewTeacher,
): Promise<Teacher> {
  const { email, displayName, password } = parseInput(newTeacherSchema, input);
  const row = await database
    .insertInto('teachers')
    .values({
      email,
      display_name: displayName,
      password_hash:
        password === undefined ? null : await hashPassword(password),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning(TEACHER_COLUMNS)
    .executeTakeFirst();
  if (!row)
    throw new Refusal(
      'alreadyExists',
      `email: ${email} already has an account`,
      { field: 'email' },
    );
  return convertToTeacher(row);
}

export async function getTeacher(
  database: Database,
  id: string,
): Promise<Teacher> {
  const row = await database
    .selectFrom('teachers')
    .select(TEACHER_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return convertToTeacher(row);
}

/** False for a disabled or deleted teacher. */
export async function isTeacherActive(
  database: Database,
  id: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('teachers')
    .select('disabled_at')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.disabled_at === null;
}

export async function getAccount(
  database: Database,
  session: Session,
): Promise<Account> {
  const row = await database
    .selectFrom('teachers')
    .innerJoin('sessions', 'sessions.teacher_id', 'teachers.id')
    .selectAll('teachers')
    .select(
      sql<boolean>`(now() < password_reset_until) is true`.as(
        'can_reset_password',
      ),
    )
    .where('teachers.id', '=', session.teacherId)
    .where('sessions.id', '=', session.id)
    .executeTakeFirstOrThrow();
  return {
    teacher: convertToTeacher(row),
    hasPassword: row.password_hash !== null,
    canResetPassword: row.can_reset_password,
  };
}

export async function updateTeacher(
  database: Database,
  id: string,
  changes: { displayName?: string; passwordHash?: string | null },
): Promise<void> {
  await database
    .updateTable('teachers')
    .set({
      display_name: changes.displayName,
      password_hash: changes.passwordHash,
    })
    .where('id', '=', id)
    .execute();
}

export async function findTeacherByEmail(
  database: Database,
  email: string,
): Promise<Teacher | undefined> {
  const row = await findTeacherRow(database, parseInput(emailSchema, email));
  return row && convertToTeacher(row);
}

interface VerifiedCredentials {
  teacher: Teacher;
  passwordHash: string | null;
}

export async function verifyCredentials(
  database: Database,
  { email, password }: Credentials,
): Promise<VerifiedCredentials | undefined> {
  const row = await findTeacherRow(database, email);
  const passwordHash = row?.password_hash ?? null;
  const isVerified = await verifyPassword(password, passwordHash);
  return row && isVerified
    ? { teacher: convertToTeacher(row), passwordHash }
    : undefined;
}

export async function hasPasswordChanged(
  database: Database,
  { teacher, passwordHash }: VerifiedCredentials,
): Promise<boolean> {
  const row = await findTeacherRow(database, teacher.email);
  return row?.password_hash !== passwordHash;
}
