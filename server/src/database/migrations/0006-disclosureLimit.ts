import { sql, type Migration } from 'kysely';

export const disclosureLimitMigration: Migration = {
  async up(database) {
    await sql`
      alter table evidence add column disclosure_limit text;
      alter table deleted_evidence add column disclosure_limit text;
    `.execute(database);
  },
};
