import { sql, type Migration } from 'kysely';

export const studentEmailMigration: Migration = {
  async up(database) {
    await sql`alter table students add column email text`.execute(database);
  },
};
