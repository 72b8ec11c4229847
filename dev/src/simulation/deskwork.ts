// What the coordinator does at a desk, with a connection that never fails.
import { COORDINATOR_MOVES, isClosed, Refusal, type AssignmentEdit } from '@porchlight/domain';
import { findAssignments } from '@porchlight/server/assignments/load';
import {
  createAssignment,
  deleteAssignment,
  updateAssignment,
} from '@porchlight/server/assignments/service';
import type { AssignmentRow } from '@porchlight/server/assignments/rows';
import { scopeOf, type Caller } from '@porchlight/server/context';
import { decideLateNote } from '@porchlight/server/review/lateNotes';
import type { Device } from './device';
import type { Odds } from './dice';
import { count, someDueDate, type World } from './world';

type Action = (world: World, caller: Caller) => Promise<unknown>;

const editing =
  (
    event: string,
    edit: (world: World, row: AssignmentRow) => Omit<AssignmentEdit, 'version'>,
  ): Action =>
  async (world, caller) => {
    const id = world.dice.pick([...world.desk.keys()]);
    const row = id && (await world.db.assignments.first({ id }));
    if (!row) return;
    const changes = { version: row.version, ...edit(world, row) };
    const after = await updateAssignment(world.server.context, caller, row.id, changes);
    world.desk.set(after.id, { ...after, closed: isClosed(after) });
    count(world, event);
  };

const closeOrReopen = editing('closed or reopened', (_, { status }) => ({
  status: COORDINATOR_MOVES[status] ?? status,
  closeNote: 'The family has moved away.',
}));

const reassign = editing('reassigned', ({ advocates }, row) => ({
  advocateId: advocates.find(({ id }) => id !== row.advocateId)?.id,
}));

const changeStudent = editing('student changed', ({ dice, students }) => ({
  studentId: dice.pick(students)?.id,
}));

const changeDueDate = editing('due date changed', ({ dice }) => ({ dueDate: someDueDate(dice) }));

const remove: Action = async (world, caller) => {
  const id = world.dice.pick([...world.desk.keys()]);
  if (!id) return;
  await deleteAssignment(world.server.context, caller, id);
  world.desk.delete(id);
  count(world, 'deleted');
};

const assign: Action = async ({ server, dice, students, advocates, desk }, caller) => {
  const [student, advocate] = [dice.pick(students), dice.pick(advocates)];
  if (!student || !advocate) return;
  const made = await createAssignment(server.context, caller, {
    id: dice.id(),
    studentId: student.id,
    advocateId: advocate.id,
    type: dice.chance(0.5) ? 'home_visit' : 'phone_call',
    dueDate: someDueDate(dice),
    referralReason: 'Absent',
  });
  desk.set(made.id, { ...made, closed: false });
};

const fileLateNote: Action = async (world, caller) => {
  const [note] = await world.db.lateNotes.find({ state: 'waiting' }, { orderBy: ['id'], limit: 1 });
  if (!note) return;
  await decideLateNote(world.server.context, caller, note.id, { state: 'filed' });
  world.filedTexts.add(note.attempt.notes);
  count(world, 'late note filed');
};

const ACTIONS: Odds<Action> = [
  [5, closeOrReopen],
  [5, reassign],
  [2, remove],
  [1, changeStudent],
  [1, changeDueDate],
  [1, assign],
  [5, fileLateNote],
];

export async function doDeskwork(world: World): Promise<void> {
  const { coordinator: user, db, dice } = world;
  const district = await db.districts.first({});
  if (!district) throw new Error('The district is gone.');
  const caller = { user, district, scope: scopeOf(user), sessionId: '', lastSyncAt: null };
  try {
    await dice.weighted(ACTIONS)?.(world, caller);
  } catch (error) {
    // Such as deleting an assignment that has attempts.
    if (!(error instanceof Refusal)) throw error;
  }
}

/** The coordinator's device shows the list, and so keeps it for offline reading. */
export async function browse({ world, signedInClients }: Device): Promise<void> {
  const listed = await findAssignments(world.db, {});
  listed.sort((a, b) => a.id.localeCompare(b.id));
  for (const client of signedInClients) client.keepListed(structuredClone(listed));
}
