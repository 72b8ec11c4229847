// A group reads all that it needs up front and writes what changed at the end, so its cost in
// queries does not grow with the number of changes.
import { byId, recordsNamedBy, unique } from '@porchlight/domain';
import type { Change, WorkingSet } from '@porchlight/domain';
import { findAssignments } from '../assignments/load';
import { storeAssignments } from '../assignments/save';
import type { LateNoteRow } from '../review/rows';
import { deleteRoutes, saveRoutes, toRoutes } from '../routes/records';
import type { Tables } from '../store/types';
import { saveStudents } from '../students/save';
import type { AnyWriting } from '../writing/write';
import type { ReceiptRow } from './rows';
import type { Submission } from './groupCommit';

export type BatchRecords = Awaited<ReturnType<typeof loadBatchRecords>>;

/** Tells whether an assignment is, or once was, for a student whom the district still has. */
async function pastStudents(
  db: Tables,
  held: { id: string; studentId: string | null }[],
  outcomes: Change<'attempt'>[],
) {
  const known = new Set(held.map(({ id, studentId }) => `${id} ${studentId}`));
  const wasFor = (assignmentId: string, studentId: string) =>
    known.has(`${assignmentId} ${studentId}`);
  const doubted = outcomes.flatMap(({ payload: { assignmentId, studentId } }) =>
    studentId && !wasFor(assignmentId, studentId) ? studentId : [],
  );
  const students = await db.students.find({ id: { in: doubted } });
  const entries = await db.audit.find({
    studentId: { in: students.map(({ id }) => id) },
    recordId: { in: held.map(({ id }) => id) },
  });
  for (const { recordId, studentId } of entries) known.add(`${recordId} ${studentId}`);
  return wasFor;
}

export async function loadBatchRecords(
  db: Tables,
  submissions: Pick<Submission, 'user' | 'changes' | 'receiptIds'>[],
) {
  const changes = submissions.flatMap((submission) => submission.changes);
  const named = changes.map(recordsNamedBy);
  const assignmentIds = unique(named.flatMap((records) => records.assignmentIds));
  const assignments = byId(await findAssignments(db, { id: { in: assignmentIds } }));

  const revisedIds = changes.flatMap(({ entity, payload }) =>
    entity === 'revision' ? payload.assignmentId : [],
  );
  const holding = byId([
    ...(await db.routes.find({
      assignmentIds: { overlaps: assignmentIds },
      state: { not: 'completed' },
    })),
    // A correction reaches the mileage of a completed route too.
    ...(await db.routes.find({ assignmentIds: { overlaps: revisedIds }, state: 'completed' })),
  ]);
  const routeIds = unique(named.flatMap(({ routeId }) => routeId ?? []));
  const others = await db.routes.find({ id: { in: routeIds.filter((id) => !holding.has(id)) } });
  const routes = byId(await toRoutes(db, [...holding.values(), ...others]));

  const users = { in: submissions.map(({ user }) => user.id) };
  const unheldIds = submissions.flatMap((submission) =>
    submission.changes
      .map(recordsNamedBy)
      .flatMap((records) => records.assignmentIds.concat(records.routeId ?? []))
      .filter((id) => (assignments.get(id) ?? routes.get(id))?.advocateId !== submission.user.id),
  );
  const removals = await db.removals.find({ advocateId: users, id: { in: unheldIds } });
  const receiptIds = submissions.flatMap((submission) => submission.receiptIds);

  const outcomes = changes.filter((change) => change.entity === 'attempt');
  const attemptIds = [
    ...outcomes.map(({ id, payload }) => payload.id ?? id),
    ...changes.flatMap(({ payload }) => ('attemptId' in payload ? payload.attemptId : [])),
  ];
  return {
    assignments,
    routes,
    removals,
    receipts: await db.receipts.find({ userId: users, id: { in: receiptIds } }),
    wasFor: await pastStudents(db, [...assignments.values(), ...removals], outcomes),
    attempts: byId(await db.attempts.find({ id: { in: attemptIds } })),
    lateNotes: byId(await db.lateNotes.find({ id: { in: attemptIds } })),
    issued: [] as ReceiptRow[],
    changedLateNotes: new Map<string, LateNoteRow>(),
  };
}

/** Stores the difference. Returns the routes that changed, for `addRoadLegs`. */
export async function saveBatchRecords(
  writing: AnyWriting,
  before: WorkingSet,
  after: BatchRecords,
): Promise<string[]> {
  await writing.db.receipts.save(after.issued);
  await writing.db.lateNotes.save([...after.changedLateNotes.values()]);

  const updates = [...after.assignments.values()]
    .map((assignment) => ({ before: before.assignments.get(assignment.id), after: assignment }))
    .filter((update) => update.before !== update.after);
  await storeAssignments(writing, updates);

  await deleteRoutes(
    writing,
    [...before.routes.values()].filter(({ id }) => !after.routes.has(id)),
  );
  const routes = [...after.routes.values()].filter(
    (route) => before.routes.get(route.id) !== route,
  );
  const routeIds = await saveRoutes(writing, routes);

  // Last, since it reads back the rows above and reaches other advocates' work too.
  const students = updates
    .filter((update) => update.before?.student !== update.after.student)
    .map((update) => update.after.student);
  return unique([...routeIds, ...(await saveStudents(writing, [...byId(students).values()]))]);
}
