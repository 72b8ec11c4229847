import { sql } from 'kysely';
import { scopedCondition, type Sql } from '../../store/postgresTable';
import type { Scope } from '../../store/types';
import type { StudentRow } from '../../students/rows';

export interface MentionQueries {
  /** Those whose address has this as its first number. */
  studentsAtNumber(houseNumber: string): Promise<StudentRow[]>;
  studentsWithPhoneDigits(digits: string): Promise<StudentRow[]>;
  /** Those with two words of their name, or one of their number, among these folded words. */
  studentsSpelledBy(words: string[]): Promise<StudentRow[]>;
  /** The students and routes whose text has whole words that match. It reads every note. */
  idsWithText(pattern: string): Promise<string[]>;
}

export const mentionQueries = (db: Sql, scope: Scope): MentionQueries => ({
  async studentsAtNumber(houseNumber) {
    const { rows } = await sql<StudentRow>`
      select * from students
      where ${scopedCondition('students', scope)} and address like ${`%${houseNumber}%`}
        and substring(address from '[0-9]+') = ${houseNumber}
    `.execute(db);
    return rows;
  },

  studentsWithPhoneDigits: (digits) =>
    db
      .selectFrom('students')
      .selectAll()
      .where(scopedCondition('students', scope))
      .where('guardianPhone', 'like', `%${digits}%`)
      .execute(),

  async studentsSpelledBy(words) {
    const { rows } = await sql<StudentRow>`
      select * from students where ${scopedCondition('students', scope)} and id = any(array(
        select id from students, string_to_table("searchText", ' ') word
        where ${scopedCondition('students', scope)} and word = any(${words})
        group by id having count(*) > 1 or bool_or(word ~ '[0-9]')
      ))
    `.execute(db);
    return rows;
  },

  async idsWithText(pattern) {
    // In JSON a new line is written "\n", which would hide the start of the next word.
    const matches = sql`~* ${String.raw`(\m|\\n)${pattern}\M`}`;
    const { rows } = await sql<{ id: string }>`
      select id from students
      where ${scopedCondition('students', scope)} and "safetyNote" ->> 'text' ${matches}
      union
      select id from routes where ${scopedCondition('routes', scope)} and name ${matches}
      union
      select "studentId" from "lateNotes"
      where ${scopedCondition('lateNotes', scope)} and attempt::text ${matches}
      union
      select "studentId" from assignments
      where ${scopedCondition('assignments', scope)} and concat_ws(' ', "referralReason",
        jsonb_path_query_array("statusChanges", '$[*].note')) ${matches}
      union
      select "studentId" from attempts join assignments on assignments.id = "assignmentId"
      where ${scopedCondition('attempts', scope)} and ${scopedCondition('assignments', scope)}
        and concat_ws(' ', notes, "personContacted", revisions) ${matches}
    `.execute(db);
    return rows.map(({ id }) => id);
  },
});
