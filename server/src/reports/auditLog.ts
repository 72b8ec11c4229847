import {
  auditActionsOf,
  AUTOMATIC_ACTION,
  byId,
  field,
  spanOf,
  studentName,
  unique,
  withoutUndefined,
} from '@porchlight/domain';
import type { AuditFilters, AuditPage, PageRequest } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';

const readCursor = cursorReader(field.instant(), field.id());

const among = (ids: (string | null | undefined)[]) => ({
  id: { in: unique(ids.flatMap((id) => id ?? [])) },
});

function namesOf<Row extends { id: string }>(rows: Row[], nameOf: (row: Row) => string) {
  const known = byId(rows);
  return (id: string | null | undefined) => {
    const row = known.get(id ?? '');
    return row ? nameOf(row) : null;
  };
}

export async function readAuditLog(
  context: Context,
  caller: Caller,
  { kind, actorId, studentId, from, to, cursor, limit }: AuditFilters & PageRequest,
): Promise<AuditPage> {
  const db = context.store.scoped(caller.scope);
  const span = from && to ? spanOf({ from, to }, caller.district.timeZone) : undefined;
  const where = withoutUndefined({
    actorId,
    action: kind ? { in: auditActionsOf(kind) } : { not: AUTOMATIC_ACTION },
    at: span && { gte: span.starts, lt: span.ends },
  });
  const search = { where, studentId, after: readCursor(cursor), limit: limit + 1 };
  const rows = await db.queries.reports.auditEntries(search);

  const staff = await db.users.find(among(rows.flatMap((row) => [row.actorId, row.recordId])));
  const students = await db.students.find(among([studentId, ...rows.map((row) => row.studentId)]));
  const nameOfStaff = namesOf(staff, (user) => user.name);
  const nameOfStudent = namesOf(students, studentName);
  const events = rows.map(({ districtId, ...row }) => ({
    ...row,
    actorName: nameOfStaff(row.actorId),
    personName: nameOfStaff(row.recordId),
    studentName: nameOfStudent(row.studentId),
  }));
  return {
    ...pageOf(events, limit, ({ at, id }) => [at, id]),
    studentName: nameOfStudent(studentId),
  };
}
