import type { Assignment, AssignmentDetail } from '../assignments';
import type { Attempt } from '../attempts';
import type { Route } from '../routes';
import type { Student } from '../students';

/** An outcome that arrived after its assignment was closed, moved or deleted. */
export interface LateNote {
  /** The attempt's own id, so that it exists once however it gets into the history. */
  id: string;
  assignmentId: string;
  studentId: string;
  attempt: Attempt;
  /** The code of the refusal that set it aside. */
  cause: string;
  state: 'waiting' | 'filed' | 'dismissed';
}

export interface LateNoteDetail extends LateNote {
  student: Student;
  /** Where it can be filed: that student's assignments, latest first. */
  assignments: Pick<Assignment, 'id' | 'type' | 'dueDate' | 'status'>[];
}

export interface LateNoteFilters {
  state: Exclude<LateNote['state'], 'filed'>;
}

export interface LateNoteDecision {
  state: Exclude<LateNote['state'], 'waiting'>;
  /** Another of the student's assignments to file it on. */
  assignmentId?: string;
}

export interface ProposalDecision {
  accepted: boolean;
}

/** What waits for a coordinator. */
export interface ReviewCounts {
  lateNotes: number;
  studentsWithProposals: number;
}

/** What a device has at hand. */
export interface HeldRecords {
  assignments: ReadonlyMap<string, AssignmentDetail>;
  routes: ReadonlyMap<string, Route>;
}
