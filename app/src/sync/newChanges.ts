// Turns what a screen asks for into changes that are fit to queue.
import {
  changedFields,
  outcomeOf,
  recordsNamedBy,
  Refusal,
  refuse,
  validateChange,
} from '@porchlight/domain';
import type {
  Basis,
  Change,
  Instant,
  NewChange,
  PendingChange,
  WorkingSet,
} from '@porchlight/domain';
import type { Profile } from './cacheHead';
import { applyLocally, copyFor } from './overlay';

export interface View extends WorkingSet {
  pending: PendingChange[];
}

interface Saving {
  /** What the screen showed when the user acted. A sync may have landed since. */
  seen: View;
  current: View;
  profile: Profile;
  now: Instant;
  newId: () => string;
  isReentry: boolean;
}

type RouteEdit = Change<'routeDetails' | 'stopList' | 'addedStops'>;

const isRouteEdit = (change: Change): change is RouteEdit =>
  ['routeDetails', 'stopList', 'addedStops'].includes(change.entity);

/** The device's own last edit of the route, or else the version that the user was looking at. */
function basisFor(routeId: string, earlier: Change[], seen: View): Basis {
  const previous = earlier
    .filter((change) => change.entity === 'route' || isRouteEdit(change))
    .filter((change) => recordsNamedBy(change).routeId === routeId)
    .at(-1);
  return previous ? { after: previous.id } : { version: seen.routes.get(routeId)?.version };
}

function withBasis<Edit extends RouteEdit>(edit: Edit, earlier: Change[], seen: View): Edit {
  const { version, after, ...payload } = edit.payload;
  return { ...edit, payload: { ...payload, ...basisFor(payload.routeId, earlier, seen) } };
}

/** Null for a second tap on Save. */
function asNewOutcome(change: Change<'attempt'>, work: WorkingSet, saving: Saving): Change | null {
  const assignment = work.assignments.get(change.payload.assignmentId);
  const payload = { studentId: assignment?.studentId, ...change.payload };
  const twin = assignment?.attempts.find(({ id }) => id === payload.id);
  if (!twin) return { ...change, payload };
  const outcome = outcomeOf(payload, saving.profile.district.timeZone);
  if (changedFields(twin, outcome).every((name) => name === 'at')) return null;
  if (saving.isReentry) {
    const message = 'This note is already in the history. Copy your changes, and correct it there.';
    throw refuse.conflict('already_filed', message);
  }
  // Two tabs can finish one draft in different words, and neither note may be dropped.
  return { ...change, payload: { ...payload, id: change.id } };
}

function complete(
  change: Change,
  work: WorkingSet,
  added: Change[],
  saving: Saving,
): Change | null {
  const { seen, current } = saving;
  if (change.entity === 'attempt') return asNewOutcome(change, work, saving);
  if (change.entity === 'route' && work.routes.has(change.payload.id ?? change.id)) return null;
  if (!isRouteEdit(change)) return change;
  return withBasis(change, [...seen.pending, ...current.pending, ...added], seen);
}

/** The assignment was closed or moved under an open form. Sent, its note reaches a coordinator. */
function isForServerToRefuse({ entity }: Change, error: unknown): boolean {
  const isConflict = error instanceof Refusal && [404, 409].includes(error.status);
  return isConflict && (entity === 'attempt' || entity === 'proposal');
}

/** Throws a Refusal if the rules forbid any of them. */
export function toPendingChanges(asked: NewChange[], saving: Saving): PendingChange[] {
  const work = copyFor(asked, saving.current);
  const added: PendingChange[] = [];
  for (const one of asked) {
    const change = complete(validateChange({ ...one, id: saving.newId() }), work, added, saving);
    if (!change) continue;
    const pending = { ...change, createdAt: saving.now, tries: 0 };
    try {
      applyLocally(work, pending, saving.profile, { queued: false });
    } catch (error) {
      if (!isForServerToRefuse(change, error)) throw error;
    }
    added.push(pending);
  }
  return added;
}
