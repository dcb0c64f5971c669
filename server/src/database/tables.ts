import type { Generated, Kysely } from 'kysely';

interface TeachersTable {
  id: Generated<string>;
  email: string;
  display_name: string;
  /** Null until the teacher sets a password. */
  password_hash: string | null;
  disabled_at: Date | null;
  created_at: Generated<Date>;
}

interface SessionsTable {
  id: Generated<string>;
  teacher_id: string;
  token_hash: Buffer;
  device_name: string | null;
  user_agent: string | null;
  /** Until then, the session may set a password without the current one. */
  password_reset_until: Date | null;
  created_at: Generated<Date>;
  last_used_at: Generated<Date>;
  revoked_at: Date | null;
}

interface SignInLinksTable {
  token_hash: Buffer;
  teacher_id: string;
  code_hash: Buffer;
  code_attempt_count: Generated<number>;
  created_at: Generated<Date>;
}

interface SignInAttemptsTable {
  kind: string;
  account_hash: Buffer;
  address_hash: Buffer;
  attempted_at: Generated<Date>;
}

interface SecretsTable {
  name: string;
  value: Buffer;
}

/** Tells a deleted teacher's devices to remove their data, as a revoked session does. */
interface DeletedTeacherTokensTable {
  token_hash: Buffer;
  revoked_at: Generated<Date>;
}

interface AuditEventsTable {
  id: Generated<string>;
  occurred_at: Generated<Date>;
  action: string;
  teacher_id: string | null;
  subject_id: string | null;
}

/** Omits the record and sync tables on purpose: `TeacherWorkspace` is the only way to those. */
export interface Tables {
  teachers: TeachersTable;
  sessions: SessionsTable;
  sign_in_links: SignInLinksTable;
  sign_in_attempts: SignInAttemptsTable;
  secrets: SecretsTable;
  deleted_teacher_tokens: DeletedTeacherTokensTable;
  audit_events: AuditEventsTable;
}

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;
