import type { Acting } from '../accounts';
import type { AssignmentDetail } from '../assignments';
import { withAttempt } from '../attempts';
import { refuse } from '../common';
import type { LateNote } from './types';

/** The refusals that set an outcome aside, as a coordinator is told them. */
export const LATE_NOTE_CAUSES: Record<string, string | undefined> = {
  assignment_closed: 'It arrived after the assignment was closed.',
  assignment_moved: 'It arrived after the assignment went to another advocate.',
  assignment_deleted: 'It arrived after the assignment was deleted.',
  student_changed: 'It arrived after the assignment was changed to another student.',
};

/** The attempt keeps its id, author and times. A closed assignment stays closed. */
export function fileLateNote(
  note: LateNote,
  assignment: AssignmentDetail,
  acting: Acting,
): AssignmentDetail {
  if (assignment.studentId !== note.studentId) {
    throw refuse.conflict(
      'student_changed',
      'That assignment is for a different student. Choose one of this student’s.',
    );
  }
  return withAttempt(assignment, { ...note.attempt, assignmentId: assignment.id }, acting);
}
