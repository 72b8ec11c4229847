import { countsAttempts } from '@porchlight/domain';
import type { AssignmentLine, AttemptLine, RecordUnit } from '@porchlight/domain';
import { sql, type RawBuilder } from 'kysely';
import { scopedCondition, type Sql } from '../../store/postgresTable';
import type { Scope } from '../../store/types';
import type { Selection } from '../selection';
import { HAPPENED_AT, selected } from './selected';

export interface RecordKey {
  id: string;
  /** The due date or the time that orders it; of several lines, the latest. */
  position: string;
  lineIds: string[];
}

interface KeyWindow {
  after?: [position: string, id: string];
  limit: number;
}

export interface RecordQueries {
  count(selection: Selection): Promise<number>;
  /** Newest first. */
  keys(selection: Selection, window: KeyWindow): Promise<RecordKey[]>;
  /** Every id, oldest first, end to end: a third of the memory that rows would take. */
  packedIds(selection: Selection): Promise<string>;
  /** Both keep the order of `ids`, and leave out what has since left the caller's scope. */
  assignmentLines(ids: string[]): Promise<AssignmentLine[]>;
  attemptLines(ids: string[]): Promise<AttemptLine[]>;
}

const SHARED_ID: Partial<Record<RecordUnit, RawBuilder<unknown>>> = {
  student: sql`assignments."studentId"`,
  door: sql`coalesce(attempts."doorId", attempts.id)`,
};

const CASE_COLUMNS = sql`
  assignments.id as "assignmentId", "studentId", "studentNumber", "firstName", "lastName", type,
  "academicYear", status, assignments.grade, assignments.school, "firstContactAt"`;

export function recordQueries(db: Sql, scope: Scope): RecordQueries {
  const joinStudents = sql`
    join students on students.id = "studentId" and ${scopedCondition('students', scope)}`;

  function keysOf(selection: Selection) {
    const sharedId = SHARED_ID[selection.unit];
    const [id, position] = countsAttempts(selection.unit)
      ? [sql`attempts.id`, HAPPENED_AT]
      : [sql`assignments.id`, sql`"dueDate"`];
    const source = selected(scope, selection);
    const keys = sharedId
      ? sql`select ${sharedId}, max(${position}), array_agg(${id}) ${source} group by 1`
      : sql`select ${id}, ${position}, array[${id}] ${source}`;
    return sql`(${keys}) keys (id, position, "lineIds")`;
  }

  return {
    async count(selection) {
      const query = sql<{ count: number }>`select count(*) from ${keysOf(selection)}`;
      return (await query.execute(db)).rows[0]?.count ?? 0;
    },

    async keys(selection, { after, limit }) {
      const { rows } = await sql<RecordKey>`
        select * from ${keysOf(selection)}
        ${after ? sql`where (position, id) < (${sql.join(after)})` : sql``}
        order by position desc, id desc
        limit ${limit}
      `.execute(db);
      return rows;
    },

    async packedIds(selection) {
      const { rows } = await sql<{ ids: string | null }>`
        select string_agg(id::text, '' order by position, id) as ids from ${keysOf(selection)}
      `.execute(db);
      return rows[0]?.ids ?? '';
    },

    async assignmentLines(ids) {
      const { rows } = await sql<AssignmentLine>`
        select wanted.id, ${CASE_COLUMNS}, "dueDate", assignments."createdAt", "referralReason",
          "closeNote", "attemptCount", "lastAttemptAt", "followUpDate", users.name as "advocateName"
        from unnest(${ids}::uuid[]) with ordinality wanted (id, place)
        join assignments on assignments.id = wanted.id and ${scopedCondition('assignments', scope)}
        join users on users.id = "advocateId" and ${scopedCondition('users', scope)}
        ${joinStudents}
        order by place
      `.execute(db);
      return rows;
    },

    async attemptLines(ids) {
      const { rows } = await sql<AttemptLine>`
        select wanted.id, ${CASE_COLUMNS}, at, "receivedAt", "clockSuspect", "createdByName",
          "byPhone", "doorId", "contactMade", "personContacted", "absenceReason", result, notes,
          "followUp", attempts."followUpDate", jsonb_array_length(revisions) as corrections
        from unnest(${ids}::uuid[]) with ordinality wanted (id, place)
        join attempts on attempts.id = wanted.id and ${scopedCondition('attempts', scope)}
        join assignments
          on assignments.id = "assignmentId" and ${scopedCondition('assignments', scope)}
        ${joinStudents}
        order by place
      `.execute(db);
      return rows;
    },
  };
}
