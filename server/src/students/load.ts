import { bareNumberOf, refuse, type Student } from '@porchlight/domain';
import type { Db, Tables } from '../store/types';
import { toStudent } from './rows';

export async function getStudent(db: Tables, id: string): Promise<Student> {
  const row = await db.students.first({ id });
  if (!row) throw refuse.notFound('student');
  return toStudent(row);
}

/** Every student whom `studentNumberMatcher` could match to one of these numbers. */
export async function findStudentsByNumber(db: Db, numbers: string[]): Promise<Student[]> {
  return (await db.queries.students.withBareNumbers(numbers.map(bareNumberOf))).map(toStudent);
}
