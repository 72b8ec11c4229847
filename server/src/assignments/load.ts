import { byId, compareAttempts, groupBy, refuse, unique } from '@porchlight/domain';
import type { AssignmentDetail, Attempt } from '@porchlight/domain';
import type { Tables, Where } from '../store/types';
import { toStudent } from '../students/rows';
import { toAttempt, type AssignmentRow } from './rows';

export async function advocateNames(db: Tables, records: { advocateId: string }[]) {
  const ids = unique(records.map(({ advocateId }) => advocateId));
  const advocates = byId(await db.users.find({ id: { in: ids } }));
  return (advocateId: string) => advocates.get(advocateId)?.name ?? '';
}

/** Joins each row to its student and attempts, in the order given. */
export async function withDetails(db: Tables, rows: AssignmentRow[]): Promise<AssignmentDetail[]> {
  const studentIds = unique(rows.map(({ studentId }) => studentId));
  const students = byId((await db.students.find({ id: { in: studentIds } })).map(toStudent));
  const attempts = await db.attempts.find({ assignmentId: { in: rows.map(({ id }) => id) } });
  const histories = groupBy(attempts.map(toAttempt), ({ assignmentId }) => assignmentId);
  const nameOf = await advocateNames(db, rows);
  return rows.flatMap(({ searchText, stamp, ...assignment }) => {
    const student = students.get(assignment.studentId);
    // The student was erased between the two reads.
    if (!student) return [];
    const history = histories.get(assignment.id)?.sort(compareAttempts) ?? [];
    return {
      ...assignment,
      student,
      attempts: history,
      advocateName: nameOf(assignment.advocateId),
    };
  });
}

export async function findAssignments(db: Tables, where: Where<AssignmentRow>) {
  return withDetails(db, await db.assignments.find(where));
}

export async function getAssignment(db: Tables, id: string): Promise<AssignmentDetail> {
  const [assignment] = await findAssignments(db, { id });
  if (!assignment) throw refuse.notFound('assignment');
  return assignment;
}

/** Attempts are scoped by district alone, so the caller must have checked the assignment. */
export async function getAttempt(db: Tables, id: string): Promise<Attempt> {
  const row = await db.attempts.first({ id });
  if (!row) throw refuse.notFound('attempt');
  return toAttempt(row);
}
