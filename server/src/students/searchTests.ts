import { searchWords } from '@porchlight/domain';
import { sql } from 'kysely';

/** The domain's `textMatcher`, on a table that has a student's search text. */
export const searchTests = (table: 'assignments' | 'students' | 'tallies', q?: string) =>
  searchWords(q).map((word) => sql<boolean>`${sql.id(table, 'searchText')} like ${`%${word}%`}`);
