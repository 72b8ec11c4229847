import type { Acting } from '../accounts';
import { refuse, type PlainDate } from '../common';
import { MIN_CLOSE_NOTE_LENGTH } from './schemas';
import { STATUS_LABELS } from './types';
import type { Assignment, AssignmentDetail, AssignmentStatus } from './types';

type WithStatus<Others extends keyof Assignment = never> = Pick<Assignment, 'status' | Others>;

/** The one move that a coordinator can make from each status. Only an attempt completes. */
export const COORDINATOR_MOVES: Record<AssignmentStatus, AssignmentStatus | null> = {
  assigned: 'pending_closed',
  completed: 'completed_closed',
  pending_closed: 'assigned',
  completed_closed: null,
};

export const isOpen = ({ status }: WithStatus) => status === 'assigned';

export const isClosed = ({ status }: WithStatus) =>
  status === 'completed_closed' || status === 'pending_closed';

export const isOpenVisit = (assignment: WithStatus<'type'>) =>
  isOpen(assignment) && assignment.type === 'home_visit';

export const isOverdue = (assignment: WithStatus<'dueDate'>, today: PlainDate) =>
  isOpen(assignment) && assignment.dueDate < today;

export const isFollowUpDue = (assignment: Pick<Assignment, 'followUpDate'>, today: PlainDate) =>
  assignment.followUpDate !== null && assignment.followUpDate <= today;

export const mayDelete = (assignment: AssignmentDetail) =>
  isOpen(assignment) && assignment.attempts.length === 0;

export function assertNotClosed(assignment: AssignmentDetail): void {
  if (isClosed(assignment)) {
    throw refuse.conflict('assignment_closed', 'A coordinator closed this assignment.', assignment);
  }
}

export function withStatus(
  assignment: AssignmentDetail,
  status: AssignmentStatus,
  { user, now }: Acting,
  note: string | null = null,
): AssignmentDetail {
  if (status === assignment.status) return assignment;
  return {
    ...assignment,
    status,
    statusChanges: [...assignment.statusChanges, { status, at: now, byName: user.name, note }],
    ...(isClosed({ status }) ? { closeNote: note, followUpDate: null } : { closeNote: null }),
  };
}

/** Closes or reopens. */
export function moveStatus(
  assignment: AssignmentDetail,
  status: AssignmentStatus,
  acting: Acting,
  note = '',
): AssignmentDetail {
  if (COORDINATOR_MOVES[assignment.status] !== status) {
    throw refuse.conflict(
      'status_move',
      `An assignment cannot go from ${STATUS_LABELS[assignment.status]} to ${STATUS_LABELS[status]}.`,
      assignment,
    );
  }
  if (status === 'pending_closed' && note.length < MIN_CLOSE_NOTE_LENGTH) {
    throw refuse.invalid({
      closeNote: `Say why in at least ${MIN_CLOSE_NOTE_LENGTH} characters.`,
    });
  }
  const moved = withStatus(assignment, status, acting, note || null);
  // A late note can bring a contact while the record is closed.
  return isOpen(moved) && moved.firstContactAt ? withStatus(moved, 'completed', acting) : moved;
}
