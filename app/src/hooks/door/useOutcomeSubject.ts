import { attemptIdOf, isClosed, refuse, routeUnderWayTo, siblingsAtDoor } from '@porchlight/domain';
import type { AssignmentDetail, Change, Instant, Route } from '@porchlight/domain';
import { useState } from 'react';
import type { Client } from '../../client';
import type { StackParams } from '../navigation';
import { useClient } from '../useClient';
import { useAssignment } from './useAssignment';
import { useOutcomeDraft, type OutcomeDraft } from './useOutcomeDraft';

/** What an Outcome form is about. It is fixed on opening, so no sync can pull the form away. */
export interface OutcomeSubject {
  assignment: AssignmentDetail;
  siblings: AssignmentDetail[];
  draft: OutcomeDraft;
  attemptId: string;
  openedAt: Instant;
  byPhone: boolean;
  arrivedAt?: Instant;
  route?: Route;
  /** The refused outcome that this re-enters. */
  refused?: Change<'attempt'>;
}

function subjectFor(
  client: Client,
  { routeId = '', refusedId, arrivedAt, byPhone = false }: StackParams['Outcome'],
  { assignment, draft }: Pick<OutcomeSubject, 'assignment' | 'draft'>,
): OutcomeSubject | null {
  const refused = client.stores.queue
    .getState()
    .refused.flatMap(({ change }) => (change.entity === 'attempt' ? change : []))
    .find(({ id, payload }) => id === refusedId && payload.studentId === assignment.studentId);
  if (refusedId && !refused) return null;
  const { assignments, routes } = client.stores.work.getState();
  // Opened from the assignment's own page, the form still belongs to the route that led there.
  const route = refused
    ? undefined
    : (routes.get(routeId) ?? routeUnderWayTo(assignment.id, routes.values()));
  return {
    assignment,
    draft,
    siblings: refused ? [] : siblingsAtDoor(assignment, assignments.values(), route),
    attemptId: refused ? attemptIdOf(refused) : client.newId(),
    openedAt: new Date().toISOString(),
    byPhone: byPhone && assignment.type === 'home_visit',
    arrivedAt,
    route,
    refused,
  };
}

export function useOutcomeSubject(params: StackParams['Outcome']) {
  const client = useClient();
  const { assignment, error, refetch } = useAssignment(params.id);
  const draft = useOutcomeDraft(assignment, params.refusedId);
  const [subject, setSubject] = useState<OutcomeSubject | null>();
  if (subject === undefined && assignment && draft) {
    setSubject(subjectFor(client, params, { assignment, draft }));
  }
  return {
    subject,
    error: subject === null ? refuse.notFound('outcome') : error,
    refetch,
    /** The assignment can no longer take this outcome, so saving makes it a late note. */
    isLate:
      !assignment || isClosed(assignment) || assignment.studentId !== subject?.assignment.studentId,
  };
}
