import { sql, type Migration } from 'kysely';

export const indexesMigration: Migration = {
  async up(database) {
    await sql`
      -- Each pair of adjacent characters, after a prefix that keeps teachers apart in the index.
      -- pg_trgm cannot serve a search for two characters. The cost keeps the planner from calling this for each row.
      create function list_character_pairs(teacher_id uuid, content text) returns text[]
      language plpgsql immutable strict parallel safe cost 10000 as $$
        declare
          prefix text := left(teacher_id::text, 8);
          characters text[] := string_to_array(content, null);
          pairs text[] := '{}';
        begin
          for index in 2..cardinality(characters) loop
            pairs := array_append(pairs, prefix || characters[index - 1] || characters[index]);
          end loop;
          return pairs;
        end
      $$;

      create index students_search_index on students
      using gin (list_character_pairs(teacher_id, search_words || search_joined_names) collate "C")
      with (fastupdate = off);

      create index on audit_events (occurred_at) where action = 'backupRestored';
    `.execute(database);
  },
};
