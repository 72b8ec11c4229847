import { byId, unique, type AssignmentDetail, type Student } from '@porchlight/domain';
import type { Tables } from '../store/types';

/** The other children at the student's address, and any who were ever seen at one door with them. */
export async function householdOf(
  db: Tables,
  { id, address }: Student,
  assignments: AssignmentDetail[],
): Promise<Student[]> {
  const doorIds = assignments.flatMap(({ attempts }) =>
    attempts.flatMap((one) => one.doorId ?? []),
  );
  const atDoors = await db.attempts.find({ doorId: { in: doorIds } });
  const visits = await db.assignments.find({ id: { in: atDoors.map((one) => one.assignmentId) } });
  const met = await db.students.find({ id: { in: unique(visits.map((one) => one.studentId)) } });
  const housed = address ? await db.students.find({ address }) : [];
  return [...byId([...met, ...housed]).values()].filter((other) => other.id !== id);
}
