import { sql, type Migration } from 'kysely';

export const operationsMigration: Migration = {
  async up(database) {
    await sql`
      alter table teachers add column disabled_at timestamptz;

      -- No foreign key: an event outlives the records that it names.
      create table audit_events (
        id bigserial primary key,
        occurred_at timestamptz not null default clock_timestamp(),
        action text not null,
        teacher_id uuid,
        subject_id uuid
      );

      create table deleted_teacher_tokens (
        token_hash bytea primary key,
        revoked_at timestamptz not null default now()
      );
    `.execute(database);
  },
};
