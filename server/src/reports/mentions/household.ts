import {
  byId,
  householdKey,
  unique,
  type AssignmentDetail,
  type Student,
} from '@porchlight/domain';
import type { Db } from '../../store/types';

async function livingAt(db: Db, address: string): Promise<Student[]> {
  const home = householdKey(address);
  if (!home) return [];
  const houseNumber = /\d+/.exec(address)?.[0];
  if (!houseNumber) return db.students.find({ address });
  const candidates = await db.queries.reports.studentsAtNumber(houseNumber);
  return candidates.filter((other) => householdKey(other.address) === home);
}

async function metAtDoors(db: Db, assignments: AssignmentDetail[]): Promise<Student[]> {
  const doorIds = assignments.flatMap(({ attempts }) =>
    attempts.flatMap((one) => one.doorId ?? []),
  );
  const atDoors = await db.attempts.find({ doorId: { in: doorIds } });
  const visits = await db.assignments.find({ id: { in: atDoors.map((one) => one.assignmentId) } });
  return db.students.find({ id: { in: unique(visits.map((one) => one.studentId)) } });
}

/** The other children who have the student's address or guardian, or were ever seen at one door. */
export async function householdOf(
  db: Db,
  { id, address, guardianName, guardianPhone }: Student,
  assignments: AssignmentDetail[],
): Promise<Student[]> {
  const found = [
    ...(await livingAt(db, address)),
    ...(guardianName && guardianPhone
      ? await db.students.find({ guardianName, guardianPhone })
      : []),
    ...(await metAtDoors(db, assignments)),
  ];
  return [...byId(found).values()].filter((other) => other.id !== id);
}
