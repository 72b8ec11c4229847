import { numberKeyOf, studentSearchText, type Student } from '@porchlight/domain';

export interface StudentRow extends Student {
  /** The student number as it is compared; unique in the district. */
  numberKey: string;
  searchText: string;
  hasProposals: boolean;
}

export interface StudentRows {
  students: StudentRow;
}

export function toStudentRow(student: Student): StudentRow {
  return {
    ...student,
    numberKey: numberKeyOf(student.studentNumber),
    searchText: studentSearchText(student),
    hasProposals: student.proposals.length > 0,
  };
}

export function toStudent({
  numberKey,
  searchText,
  hasProposals,
  ...student
}: StudentRow): Student {
  return student;
}
