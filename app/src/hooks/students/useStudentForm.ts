import { currentIn, differences, refuse, studentSchema } from '@porchlight/domain';
import type { Student, StudentInput } from '@porchlight/domain';
import { useState } from 'react';
import { useClient } from '../useClient';
import { useSchemaForm } from '../useSchemaForm';
import { useShowSavedStudent } from './useStudent';

const valuesOf = (student: Partial<StudentInput>) => ({
  studentNumber: student.studentNumber ?? '',
  firstName: student.firstName ?? '',
  lastName: student.lastName ?? '',
  grade: student.grade ?? null,
  school: student.school ?? '',
  guardianName: student.guardianName ?? '',
  guardianPhone: student.guardianPhone ?? '',
  address: student.address ?? '',
  homeLanguage: student.homeLanguage ?? '',
  contacts: student.contacts ?? [],
  safetyNote: student.safetyNote ?? null,
});

function useStudentForm(
  initial: Partial<StudentInput>,
  save: (student: StudentInput) => Promise<Student>,
  onSaved: (student: Student) => void,
) {
  const showSaved = useShowSavedStudent();
  const [taken, setTaken] = useState<{ number: string; holder: Student }>();
  const form = useSchemaForm(studentSchema, valuesOf(initial), async (valid) => {
    try {
      const student = await save(valid);
      showSaved(student);
      onSaved(student);
    } catch (error) {
      const holder = currentIn<Student>(error, 'duplicate_student');
      if (!holder) throw error;
      setTaken({ number: valid.studentNumber, holder });
      throw refuse.invalid({ studentNumber: 'This number is taken.' });
    }
  });
  /** The student who already has the number that is typed. */
  const duplicate = taken?.number === form.values.studentNumber.trim() ? taken.holder : undefined;
  return { ...form, duplicate };
}

export type StudentForm = ReturnType<typeof useStudentForm>;

export function useNewStudentForm(
  onSaved: (student: Student) => void,
  initial: Partial<StudentInput> = {},
) {
  const client = useClient();
  const [id] = useState(() => client.newId());
  const { students } = client.services;

  async function save(valid: StudentInput): Promise<Student> {
    const created = await students.create({ ...valid, id });
    // A try whose reply was lost has made it already, perhaps before a field was changed here.
    const late = differences(created, valid);
    if (Object.keys(late).length === 0) return created;
    return students.update(id, { ...late, version: created.version });
  }
  return useStudentForm(initial, save, onSaved);
}

/** If somebody else saved first, their changes join the form, and saving again keeps both. */
export function useEditStudentForm(student: Student, onSaved: () => void): StudentForm {
  const { students } = useClient().services;
  const [base, setBase] = useState(student);

  const form = useStudentForm(student, save, onSaved);

  async function save(valid: StudentInput): Promise<Student> {
    const mine = differences(base, valid);
    try {
      return await students.update(base.id, { ...mine, version: base.version });
    } catch (error) {
      const latest = currentIn<Student>(error, 'version_conflict');
      if (!latest) throw error;
      setBase(latest);
      form.set(valuesOf({ ...latest, ...mine }));
      throw new Error(
        'Someone else just changed this student. Their changes are now in the form with yours. Check it and save again.',
      );
    }
  }
  return form;
}
