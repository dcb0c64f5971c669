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

/** Narrows a search through `students_search_index` to the students who have every character pair of `term`. */
function buildIndexCondition(
  teacherId: string,
  term: string,
): RawBuilder<boolean> {
  return sql`list_character_pairs(teacher_id, search_words || search_joined_names) collate "C"
    @> list_character_pairs(${teacherId}, ${term})`;
}

/** The SQL equivalent of the domain's `matchesSearchTerms`. */
export function buildSearchCondition(
  teacherId: string,
  query: string,
): RawBuilder<boolean> {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return sql`false`;
  const conditions = terms.map(
    term =>
      sql`(strpos(search_words, ${term}) > 0 or strpos(search_joined_names, ${` ${term}`}) > 0)`,
  );
  const indexedTerm = terms.find(term => Array.from(term).length >= 2);
  if (indexedTerm) conditions.push(buildIndexCondition(teacherId, indexedTerm));
  return sql`${sql.join(conditions, sql` and `)}`;
}
