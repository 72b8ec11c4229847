// What can still be done with a change that the server refused.
import type { Acting } from '../accounts';
import { isClosed, type AssignmentDetail } from '../assignments';
import { byId, compareText, Refusal } from '../common';
import { applyChange, recordsNamedBy, type Change, type ChangeContext } from '../sync';
import type { HeldRecords } from './types';

export const attemptIdOf = ({ id, payload }: Change<'attempt'>) => payload.id ?? id;

/**
 * Where a refused outcome can be entered again: its own assignment, or else the same student's
 * latest one that is not closed. It is "filed" once a coordinator has put it in the history.
 */
export function reentryFor(
  change: Change<'attempt'>,
  { assignments }: HeldRecords,
): AssignmentDetail | 'filed' | undefined {
  const { studentId, assignmentId } = change.payload;
  const theirs = [...assignments.values()].filter((held) => held.studentId === studentId);
  const history = theirs.flatMap(({ attempts }) => attempts);
  if (history.some(({ id }) => id === attemptIdOf(change))) return 'filed';
  const open = theirs.filter((held) => !isClosed(held));
  return (
    open.find(({ id }) => id === assignmentId) ??
    open.sort((a, b) => compareText(b.dueDate, a.dueDate))[0]
  );
}

/** Whether the rules would take the same change, made on the records as they are now. */
export function mayReapply(change: Change, held: HeldRecords, acting: Acting): boolean {
  const { routeId, assignmentIds } = recordsNamedBy(change);
  const route = held.routes.get(routeId ?? '');
  const trial: ChangeContext = {
    ...acting,
    assignments: byId(assignmentIds.flatMap((id) => held.assignments.get(id) ?? [])),
    routes: byId(route ? [route] : []),
    queued: false,
    departureOf: () => null,
    locate: () => null,
    isCurrent: () => true,
  };
  try {
    applyChange(trial, change);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
