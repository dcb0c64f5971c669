import { sql, type Migration } from 'kysely';

const accountTables = sql`
  create table teachers (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text not null,
    password_hash text,
    created_at timestamptz not null default now(),
    version integer not null default 0,
    stamp text
  );

  create table sessions (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null default gen_random_uuid(),
    token_hash bytea not null unique,
    device_name text,
    user_agent text,
    password_reset_until timestamptz,
    created_at timestamptz not null default now(),
    last_used_at timestamptz not null default now(),
    revoked_at timestamptz,
    primary key (teacher_id, id)
  );

  create table sign_in_links (
    token_hash bytea primary key,
    teacher_id uuid not null references teachers on delete cascade,
    code_hash bytea not null,
    code_attempt_count integer not null default 0,
    created_at timestamptz not null default now()
  );
  create index on sign_in_links (teacher_id);

  create table sign_in_attempts (
    kind text not null,
    account_hash bytea not null,
    address_hash bytea not null,
    attempted_at timestamptz not null default clock_timestamp()
  );
  create index on sign_in_attempts (account_hash, attempted_at);
  create index on sign_in_attempts (address_hash, attempted_at);

  create table secrets (
    name text primary key,
    value bytea not null
  );
`;

const syncTables = sql`
  create table version_stamps (
    teacher_id uuid not null references teachers on delete cascade,
    version integer not null,
    stamp text not null,
    primary key (teacher_id, version),
    unique (stamp, teacher_id)
  );

  -- The version that last wrote each record. A row whose record is absent marks a removal.
  create table record_versions (
    teacher_id uuid not null references teachers on delete cascade,
    resource text not null,
    record_id uuid not null,
    version integer not null,
    primary key (record_id, resource, teacher_id)
  );
  create index on record_versions (teacher_id, version);

  create table command_outcomes (
    teacher_id uuid not null references teachers on delete cascade,
    idempotency_key text not null,
    route_hash bytea not null,
    outcome json not null,
    created_at timestamptz not null default now(),
    primary key (teacher_id, idempotency_key)
  );
`;

// Foreign keys between records are deferred, because one statement stores a
// command's changes in no particular order. Secondary indexes lead with the
// referenced id, so the planner cannot mistake one for another by teacher_id.
const recordTables = sql`
  create table classes (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    name text not null,
    term text not null,
    colour text,
    archived boolean not null,
    created_at timestamptz not null,
    primary key (teacher_id, id)
  );

  create table students (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    first_name text not null,
    last_name text not null,
    external_id text,
    notes text,
    class_ids uuid[] not null,
    search_words text not null,
    search_joined_names text not null,
    primary key (teacher_id, id)
  );
  create index on students using gin (class_ids) with (fastupdate = off);

  create table modules (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    class_id uuid not null,
    title text not null,
    published boolean not null,
    position integer not null,
    primary key (teacher_id, id),
    foreign key (teacher_id, class_id) references classes initially deferred
  );
  create index on modules (class_id, teacher_id);

  create table matrices (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    name text not null,
    criteria jsonb not null,
    levels jsonb not null,
    archived boolean not null,
    primary key (teacher_id, id)
  );

  create table activities (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    class_id uuid not null,
    module_id uuid,
    matrix_id uuid,
    type text not null,
    title text not null,
    description text not null,
    due_at timestamptz,
    max_points numeric,
    created_at timestamptz not null,
    primary key (teacher_id, id),
    foreign key (teacher_id, class_id) references classes initially deferred,
    foreign key (teacher_id, module_id) references modules initially deferred,
    foreign key (teacher_id, matrix_id) references matrices initially deferred
  );
  create index on activities (class_id, teacher_id, id);
  create index on activities (module_id, teacher_id, id) where module_id is not null;
  create index on activities (matrix_id, teacher_id, id) where matrix_id is not null;

  create table goals (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    student_id uuid not null,
    title text not null,
    description text not null,
    target_trials integer not null,
    trials_met integer not null,
    status text not null,
    created_at timestamptz not null,
    primary key (teacher_id, id),
    foreign key (teacher_id, student_id) references students initially deferred
  );
  create index on goals (student_id, teacher_id, id);

  create table announcements (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    class_id uuid not null,
    title text not null,
    body text not null,
    status text not null,
    publish_at timestamptz,
    created_at timestamptz not null,
    primary key (teacher_id, id),
    foreign key (teacher_id, class_id) references classes initially deferred
  );
  create index on announcements (class_id, teacher_id);
  create index on announcements (status, teacher_id);

  create table evidence (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    kind text not null,
    text text,
    duration_sec double precision,
    remote_path text,
    upload_state text not null,
    filed boolean not null,
    captured_at timestamptz not null,
    primary key (teacher_id, id)
  );

  create table filings (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    evidence_id uuid not null,
    student_id uuid not null,
    class_id uuid,
    activity_id uuid,
    matrix_id uuid,
    goal_ids uuid[] not null,
    purpose text not null,
    trial_met boolean,
    caption text,
    ratings jsonb not null,
    rating_total numeric,
    created_at timestamptz not null,
    primary key (teacher_id, id),
    foreign key (teacher_id, evidence_id) references evidence initially deferred,
    foreign key (teacher_id, student_id) references students initially deferred,
    foreign key (teacher_id, class_id) references classes initially deferred,
    foreign key (teacher_id, activity_id) references activities initially deferred,
    foreign key (teacher_id, matrix_id) references matrices initially deferred
  );
  create index on filings (evidence_id, teacher_id, id);
  create index on filings (student_id, teacher_id, id);
  create index on filings (class_id, teacher_id, id) where class_id is not null;
  create index on filings (activity_id, teacher_id, id) where activity_id is not null;
  create index on filings (matrix_id, teacher_id, id) where matrix_id is not null;
  create index on filings using gin (goal_ids) with (fastupdate = off);

  create table grades (
    teacher_id uuid not null references teachers on delete cascade,
    id uuid not null,
    activity_id uuid not null,
    student_id uuid not null,
    matrix_id uuid,
    score numeric,
    feedback text,
    ratings jsonb not null,
    rating_total numeric,
    excused boolean not null,
    status text not null,
    graded_at timestamptz,
    new_filing_ids uuid[] not null,
    primary key (teacher_id, id),
    foreign key (teacher_id, activity_id) references activities initially deferred,
    foreign key (teacher_id, student_id) references students initially deferred,
    foreign key (teacher_id, matrix_id) references matrices initially deferred
  );
  create index on grades (activity_id, teacher_id, id);
  create index on grades (student_id, teacher_id, id);
  create index on grades (matrix_id, teacher_id, id) where matrix_id is not null;
`;

export const initialMigration: Migration = {
  async up(database) {
    await accountTables.execute(database);
    await syncTables.execute(database);
    await recordTables.execute(database);
  },
};
