import { sql } from 'kysely';
import type { Position } from '../../http/paging';
import { scopedCondition, type Sql } from '../../store/postgresTable';
import type { Scope, Where } from '../../store/types';
import type { AuditRow } from '../../writing/rows';

export interface AuditSearch {
  where: Where<AuditRow>;
  /** Entries about this student, and exports that held their record. */
  studentId?: string;
  after?: Position;
  limit: number;
}

export interface AuditQueries {
  /** Newest first. */
  auditEntries(search: AuditSearch): Promise<(AuditRow & { studentCount: number })[]>;
}

export function auditQueries(db: Sql, scope: Scope): AuditQueries {
  const disclosures = sql`disclosures where ${scopedCondition('disclosures', scope)}`;
  const concerns = (studentId: string) => sql`
    audit.id in (
      select id from audit where "studentId" = ${studentId}
      union
      select id from audit where action like 'export.%' and "recordId" in
        (select "exportId" from ${disclosures} and "studentIds" @> array[${studentId}::uuid])
    )`;
  return {
    async auditEntries({ where, studentId, after, limit }) {
      const { rows } = await sql<AuditRow & { studentCount: number }>`
        select *,
          (select coalesce(sum("studentCount"), 0) from ${disclosures} and "exportId" = "recordId")
            as "studentCount"
        from audit
        where ${scopedCondition('audit', scope, where)}
          ${studentId ? sql`and ${concerns(studentId)}` : sql``}
          ${after ? sql`and (at, id) < (${sql.join(after)})` : sql``}
        order by at desc, id desc
        limit ${limit}
      `.execute(db);
      return rows;
    },
  };
}
