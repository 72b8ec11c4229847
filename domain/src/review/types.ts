import type { Attempt } from '../attempts';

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
