import { refuse, type Student } from '@porchlight/domain';
import type { Tables } from '../store/types';
import { toStudent } from './rows';

export async function getStudent(db: Tables, id: string): Promise<Student> {
  const row = await db.students.first({ id });
  if (!row) throw refuse.notFound('student');
  return toStudent(row);
}
