// The one place where a change takes effect. The device runs it to answer at once, with its queue
// on top of the server's copy, and the server runs it to decide.
import { unique } from '../common';
import { assignmentChanges } from './assignmentChanges';
import { routeChanges } from './routeChanges';
import type { Change, ChangeEntity, ChangePayloads } from './types';
import type { ChangeContext, ChangeHandlers } from './workingSet';

const handlers: ChangeHandlers<ChangeEntity> = { ...assignmentChanges, ...routeChanges };

/** Throws a Refusal. A refused outcome has still marked its stop; any other has changed nothing. */
export function applyChange<Entity extends ChangeEntity>(
  context: ChangeContext,
  { id, entity, payload }: { id: string; entity: Entity; payload: ChangePayloads[Entity] },
): void {
  const handle: ChangeHandlers<Entity>[Entity] = handlers[entity];
  handle(context, payload, id);
}

export const editsAssignments = ({ entity }: Pick<Change, 'entity'>) => entity in assignmentChanges;

/** The records that a change reads or writes. */
export function recordsNamedBy({ id, entity, payload }: Change) {
  const routeId = entity === 'route' ? (payload.id ?? id) : 'routeId' in payload && payload.routeId;
  const named = 'stops' in payload ? payload.stops : 'assignmentId' in payload ? [payload] : [];
  return {
    routeId: routeId || null,
    assignmentIds: unique(named.map(({ assignmentId }) => assignmentId)),
  };
}
