import { sql, type Migration } from 'kysely';

export const trialsMigration: Migration = {
  async up(database) {
    await sql`
      alter table filings add column prompt_level text;
      alter table evidence add column sitting boolean not null default false;
    `.execute(database);
  },
};
