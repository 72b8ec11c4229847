import { studentSearchText } from '@porchlight/domain';
import type {
  Assignment,
  AssignmentDetail,
  AssignmentWithStudent,
  Attempt,
} from '@porchlight/domain';

export interface AssignmentRow extends Assignment {
  /** Its student's, so that a search or a sort by name needs no join. */
  searchText: string;
  stamp: number;
}

export interface AttemptRow extends Attempt {
  districtId: string;
}

export interface AssignmentRows {
  assignments: AssignmentRow;
  attempts: AttemptRow;
}

export function toAssignmentRow(
  {
    student,
    attempts,
    advocateName,
    ...assignment
  }: AssignmentWithStudent & Partial<AssignmentDetail>,
  stamp: number,
): AssignmentRow {
  return { ...assignment, searchText: studentSearchText(student), stamp };
}

export const toAttempt = ({ districtId, ...attempt }: AttemptRow): Attempt => attempt;
