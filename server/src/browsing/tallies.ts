// Reads `tallies`, which a trigger on `assignments` keeps.
import { NO_COUNTS, TYPE_LABELS } from '@porchlight/domain';
import type { AssignmentFilters, StatusCounts } from '@porchlight/domain';
import { sql } from 'kysely';
import type { Sql } from '../store/postgresTable';
import { searchTests } from '../students/searchTests';

/** What counting a list finds out about it. */
export interface Survey {
  /** Under every filter but `status`. */
  counts: StatusCounts;
  /** When a search fits few students, the list holds nobody else's work. */
  studentIds?: string[] | null;
}

const STATUSES = Object.keys(NO_COUNTS);
const FEW_STUDENTS = 2000;

/** Over all years and every advocate. */
export async function surveyTallies(
  db: Sql,
  districtId: string,
  { q, type, status }: Pick<AssignmentFilters, 'q' | 'type' | 'status'>,
): Promise<Survey> {
  const types = type ? [type] : Object.keys(TYPE_LABELS);
  const total = (statuses: string[]) =>
    sql.join(
      types.flatMap((one) => statuses.map((other) => sql.id(`${one} ${other}`))),
      sql` + `,
    );
  const listed = sql`filter (where ${total(status ? [status] : STATUSES)} > 0)`;
  const fewIds = sql`case when count(*) ${listed} <= ${FEW_STUDENTS}
    then coalesce(array_agg("studentId") ${listed}, '{}') end`;
  const counts = STATUSES.map((one) => sql`${sql.lit(one)}, coalesce(sum(${total([one])}), 0)`);
  const tests = [sql`"districtId" = ${districtId}`, ...searchTests('tallies', q)];
  const { rows } = await sql<Survey>`
    select json_build_object(${sql.join(counts)}) counts, ${q ? fewIds : sql`null`} "studentIds"
    from tallies where ${sql.join(tests, sql` and `)}
  `.execute(db);
  return rows[0] as Survey;
}
