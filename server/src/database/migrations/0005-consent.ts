import { sql, type Migration } from 'kysely';

export const consentMigration: Migration = {
  async up(database) {
    await sql`
      alter table students add column no_photos boolean not null default false;

      create table deleted_evidence (
        like evidence,
        deleted_at timestamptz not null,
        primary key (teacher_id, id),
        foreign key (teacher_id) references teachers on delete cascade
      );

      -- The other references may dangle. They are checked when the filing is restored.
      create table deleted_filings (
        like filings,
        deleted_at timestamptz not null,
        with_evidence boolean not null,
        sitting_captured_at timestamptz,
        primary key (teacher_id, id),
        foreign key (teacher_id) references teachers on delete cascade,
        foreign key (teacher_id, student_id) references students initially deferred
      );
      create index on deleted_filings (evidence_id, teacher_id, id);

      create table erasures (
        teacher_id uuid not null references teachers on delete cascade,
        id uuid not null,
        resource text not null,
        primary key (teacher_id, id)
      );
    `.execute(database);
  },
};
