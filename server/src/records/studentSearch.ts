import {
  buildSearchKeys,
  isSearchableQuery,
  LIMITS,
  splitSearchTerms,
  storableStringSchema,
  type Student,
} from '@noticebook/domain';
import { sql, type RawBuilder } from 'kysely';

export const searchQuerySchema = storableStringSchema
  .max(LIMITS.nameLength)
  .refine(
    isSearchableQuery,
    `Expected at least ${LIMITS.minSearchLength} characters`,
  )
  .describe('Words to find in the name or external id, in any order');

export const studentSearchColumns = {
  search_words: (student: Student): string => buildSearchKeys(student).words,
  search_joined_names: (student: Student): string =>
    buildSearchKeys(student).joinedNames,
};

/** The SQL equivalent of the domain's `matchesSearchTerms`. */
export function buildSearchCondition(query: string): RawBuilder<boolean> {
  const conditions = splitSearchTerms(query).map(
    term =>
      sql`(strpos(search_words, ${term}) > 0 or strpos(search_joined_names, ${` ${term}`}) > 0)`,
  );
  return conditions.length > 0
    ? sql`${sql.join(conditions, sql` and `)}`
    : sql`false`;
}
