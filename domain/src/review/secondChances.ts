// What can still be done with a change that the server refused.
import type { Acting } from '../accounts';
import { isClosed, type AssignmentDetail } from '../assignments';
import { byId, compareText, Refusal } from '../common';
import { applyChange, recordsNamedBy, type Change, type NewChange } from '../sync';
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

/** The same change made on the records as they are now, if the rules would take it. */
export function reapplied(
  change: Change,
  held: HeldRecords,
  acting: Acting,
): NewChange | undefined {
  const { routeId, assignmentIds } = recordsNamedBy(change);
  const route = held.routes.get(routeId ?? '');
  const hasBasis = 'version' in change.payload || 'after' in change.payload;
  const again = {
    entity: change.entity,
    payload: { ...change.payload, ...(hasBasis && { version: route?.version, after: undefined }) },
  } as NewChange;
  const trial = {
    ...acting,
    assignments: byId(assignmentIds.flatMap((id) => held.assignments.get(id) ?? [])),
    routes: byId(route ? [route] : []),
    queued: true,
    departureOf: () => 'moved' as const,
    locate: () => null,
    versionAfter: () => null,
  };
  try {
    applyChange(trial, { ...again, id: change.id });
    return again;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
