import { byId, withStudent, type Student } from '@porchlight/domain';
import { saveAssignments } from '../assignments/save';
import { listInDistrict } from '../districts/service';
import type { AnyWriting } from '../writing/write';
import { toStudentRow } from './rows';

/**
 * Saves the students, and carries the change to their assignments, and so to devices and routes.
 * Returns the routes that changed, for `addRoadLegs` once the write is over.
 */
export async function saveStudents(writing: AnyWriting, students: Student[]): Promise<string[]> {
  await writing.db.students.save(students.map(toStudentRow));
  listInDistrict(
    writing,
    'schools',
    students.map(({ school }) => school),
  );
  const saved = byId(students);
  const assignments = await writing.db.assignments.find({ studentId: { in: [...saved.keys()] } });
  return saveAssignments(
    writing,
    assignments.flatMap((before) => {
      const student = saved.get(before.studentId);
      return student ? [{ before, after: withStudent(before, student) }] : [];
    }),
  );
}
