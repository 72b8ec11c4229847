import { byId, repeatsAddress, samePerson, samePhone, unique } from '@porchlight/domain';
import type { AssignmentDetail, Student } from '@porchlight/domain';
import type { Db } from '../../store/types';
import { isNamedIn, namesOnRecord, spellingsIn } from './names';
import { typedTextOf } from './typedText';

async function livingAt(db: Db, address: string): Promise<Student[]> {
  if (!address) return [];
  const houseNumber = /\d+/.exec(address)?.[0];
  if (!houseNumber) return db.students.find({ address });
  const candidates = await db.queries.reports.studentsAtNumber(houseNumber);
  return candidates.filter(
    (other) => repeatsAddress(address, other.address) || repeatsAddress(other.address, address),
  );
}

async function inCareOf(db: Db, name: string, phone: string): Promise<Student[]> {
  const lastDigits = /\d{4}(?!\d)/.exec(phone)?.[0];
  if (!name || !lastDigits) return [];
  const candidates = await db.queries.reports.studentsWithPhoneDigits(lastDigits);
  return candidates.filter(
    (other) => samePhone(other.guardianPhone, phone) && samePerson(other.guardianName, name),
  );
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
    ...(await inCareOf(db, guardianName, guardianPhone)),
    ...(await metAtDoors(db, assignments)),
  ];
  return [...byId(found).values()].filter((other) => other.id !== id);
}

/** The children of any family whose full name or number is in the student's records. */
export async function namedInRecordOf(
  db: Db,
  student: Student,
  assignments: AssignmentDetail[],
): Promise<Student[]> {
  const text = typedTextOf(assignments);
  const staff = await db.users.find({});
  const namesakes = [...namesOnRecord(student), ...staff.map(({ name }) => name)];
  const candidates = await db.queries.reports.studentsSpelledBy(spellingsIn(text));
  return candidates.filter((other) => isNamedIn(text, other, namesakes));
}
