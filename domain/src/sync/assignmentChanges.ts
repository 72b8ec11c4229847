import { assertNotClosed, withStudent } from '../assignments';
import { assertSameStudent, recordAttempt, reviseAttempt } from '../attempts';
import { refuse } from '../common';
import { assertUnfinished, followOutcome, followRevision, stopFor, updateStop } from '../routes';
import type { Student } from '../students';
import type { ChangePayloads } from './types';
import { heldAssignment, ownRoute, putAssignment, putRoute } from './workingSet';
import type { ChangeHandlers, WorkingSet } from './workingSet';

export function putStudent(work: WorkingSet, student: Student): void {
  for (const assignment of work.assignments.values()) {
    if (assignment.studentId === student.id) putAssignment(work, withStudent(assignment, student));
  }
}

/** A caller who sends the whole attempt back sends its id too, which names no revision. */
export function identifiedRevision(payload: ChangePayloads['revision'], changeId: string) {
  return { ...payload, id: payload.id && payload.id !== payload.attemptId ? payload.id : changeId };
}

export const assignmentChanges: ChangeHandlers<'attempt' | 'revision' | 'pin' | 'proposal'> = {
  attempt(context, payload, changeId) {
    const input = { ...payload, id: payload.id ?? changeId };
    const history = context.assignments.get(input.assignmentId)?.attempts;
    if (history?.some(({ id }) => id === input.id)) return;
    // No problem with a route refuses an outcome, and a refused outcome still marks its stop.
    const own = [...context.routes.values()].filter(
      (route) => route.advocateId === context.user.id,
    );
    const driven = followOutcome(own, input, context.timeZone);
    if (driven) putRoute(context, driven);
    const assignment = heldAssignment(context, input.assignmentId);
    putAssignment(context, recordAttempt(assignment, input, context));
  },

  revision(context, payload, changeId) {
    const assignment = heldAssignment(context, payload.assignmentId);
    const revised = reviseAttempt(assignment, identifiedRevision(payload, changeId), context);
    const [before, after] = [assignment, revised].map(({ attempts }) =>
      attempts.find(({ id }) => id === payload.attemptId),
    );
    for (const route of context.routes.values()) {
      if (before && after) putRoute(context, followRevision(route, before, after));
    }
    putAssignment(context, revised);
  },

  pin(context, { assignmentId, routeId, address, lat, lng }) {
    const assignment = heldAssignment(context, assignmentId);
    assertNotClosed(assignment);
    const route = routeId ? ownRoute(context, routeId) : null;
    if (route && stopFor(route, assignmentId)?.address === address) {
      assertUnfinished(route);
      putRoute(context, updateStop(route, assignmentId, { lat, lng, pinPlaced: true }));
      return;
    }
    const { student } = assignment;
    if (student.address !== address) {
      throw refuse.conflict('address_changed', 'The address has changed since.', assignment);
    }
    putStudent(context, { ...student, lat, lng, pinPlaced: true, version: student.version + 1 });
  },

  proposal(context, { assignmentId, studentId, ...details }, id) {
    const assignment = heldAssignment(context, assignmentId);
    const { student } = assignment;
    if (student.proposals.some((proposal) => proposal.id === id)) return;
    assertNotClosed(assignment);
    assertSameStudent(assignment, studentId);
    const { user, now } = context;
    const proposal = { id, ...details, at: now, by: user.id, byName: user.name };
    putStudent(context, { ...student, proposals: [...student.proposals, proposal] });
  },
};
