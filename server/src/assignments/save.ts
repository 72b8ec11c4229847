// Storing assignments, with all that must follow: stamps, past holders and the routes they are on.
import { followAssignment, groupBy, withdrawStop } from '@porchlight/domain';
import type {
  Assignment,
  AssignmentWithStudent,
  Attempt,
  Departure,
  Route,
} from '@porchlight/domain';
import { listInDistrict } from '../districts/service';
import { findRoutes, saveRoutes } from '../routes/records';
import type { RemovalRow } from '../sync/rows';
import type { AnyWriting } from '../writing/write';
import { toAssignmentRow } from './rows';

interface MaybeHistory {
  attempts?: Attempt[];
}

export interface AssignmentUpdate {
  /** Absent for a new assignment. */
  before?: Assignment & MaybeHistory;
  after: AssignmentWithStudent & MaybeHistory;
}

function removalOf(assignment: Assignment, departure: Departure, stamp: number): RemovalRow {
  const { districtId, advocateId, id, studentId } = assignment;
  return { districtId, advocateId, id, kind: 'assignments', departure, studentId, stamp };
}

async function updateRoutesHolding(
  writing: AnyWriting,
  assignmentIds: string[],
  update: (route: Route, assignmentId: string) => Route,
): Promise<string[]> {
  const routes = await findRoutes(writing.db, { assignmentIds: { overlaps: assignmentIds } });
  const changed = routes.flatMap((route) => {
    const updated = route.stops.reduce((soFar, stop) => update(soFar, stop.assignmentId), route);
    return updated === route ? [] : [updated];
  });
  return saveRoutes(writing, changed);
}

/** Writes the rows alone, for a caller that has already brought the routes in line. */
export async function storeAssignments(writing: AnyWriting, updates: AssignmentUpdate[]) {
  const { db, stamp } = writing;
  await db.assignments.save(updates.map(({ after }) => toAssignmentRow(after, stamp)));
  await db.attempts.save(
    updates.flatMap(({ before, after: { districtId, attempts = [] } }) =>
      attempts
        .filter((attempt) => !before?.attempts?.includes(attempt))
        .map((attempt) => ({ ...attempt, districtId })),
    ),
  );
  listInDistrict(
    writing,
    'years',
    updates.map(({ after }) => after.academicYear),
  );
}

/** Returns the routes that changed, for `addRoadLegs` once the write is over. */
export async function saveAssignments(
  writing: AnyWriting,
  updates: AssignmentUpdate[],
): Promise<string[]> {
  const { db, stamp } = writing;
  await storeAssignments(writing, updates);

  const edits = updates.flatMap(({ before, after }) => (before ? [{ before, after }] : []));
  const moves = edits.filter(({ before, after }) => before.advocateId !== after.advocateId);
  await db.removals.save(moves.map(({ before }) => removalOf(before, 'moved', stamp)));
  for (const [advocateId, received] of groupBy(moves, ({ after }) => after.advocateId)) {
    await db.removals.remove({ advocateId, id: { in: received.map(({ after }) => after.id) } });
  }

  const editsById = new Map(edits.map((edit) => [edit.after.id, edit]));
  return updateRoutesHolding(writing, [...editsById.keys()], (route, id) => {
    const edit = editsById.get(id);
    if (!edit) return route;
    const { before, after } = edit;
    const wasHere = route.advocateId === before.advocateId;
    const isHere = route.advocateId === after.advocateId && before.studentId === after.studentId;
    if (isHere) return followAssignment(route, after);
    return wasHere ? withdrawStop(route, id, 'moved') : route;
  });
}

/** Deletes them with their attempts, and tells the devices. Returns the routes that changed. */
export async function deleteAssignments(
  writing: AnyWriting,
  assignments: Assignment[],
): Promise<string[]> {
  const { db, stamp } = writing;
  const ids = assignments.map(({ id }) => id);
  await db.attempts.remove({ assignmentId: { in: ids } });
  await db.assignments.remove({ id: { in: ids } });
  await db.removals.save(assignments.map((assignment) => removalOf(assignment, 'deleted', stamp)));
  return updateRoutesHolding(writing, ids, (route, id) =>
    ids.includes(id) ? withdrawStop(route, id, 'deleted') : route,
  );
}
