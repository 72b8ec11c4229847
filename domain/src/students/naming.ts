import { foldText } from '../common';
import type { Student } from './types';

type Named = Pick<Student, 'firstName' | 'lastName'>;

export const GRADES = Array.from({ length: 13 }, (_, grade) => grade);

export const studentName = ({ firstName, lastName }: Named) => `${firstName} ${lastName}`;

export const gradeLabel = (grade: number) => (grade === 0 ? 'Kindergarten' : `Grade ${grade}`);

/** What a search looks in. The last name leads, so it is also the order of a list by name. */
export function studentSearchText(student: Named & Pick<Student, 'studentNumber'>): string {
  return foldText(`${student.lastName} ${student.firstName} ${student.studentNumber}`);
}
