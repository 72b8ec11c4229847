import { isDeepStrictEqual } from 'node:util';
import type { WorkState } from '@porchlight/app/client';
import { byId, isClosed } from '@porchlight/domain';
import { findAssignments } from '@porchlight/server/assignments/load';
import { findRoutes } from '@porchlight/server/routes/records';
import type { Device } from './device';
import { count, type Entry, type World } from './world';

const FIELD_WITH_TEXT = { outcome: 'notes', correction: 'reason', proposal: 'address' };

const arrivalsOf = ({ device, text }: Entry) =>
  [...device.world.arrivals.values()].filter((arrival) => arrival.text === text);

/** Once saved, an outcome never leaves the screen, even for a moment, unless it came too late. */
export function checkNothingVanished(device: Device, work: WorkState): void {
  for (const entry of device.world.entries) {
    if (entry.device !== device || entry.kind !== 'outcome' || entry.answer !== 'saved') continue;
    const shown = work.assignments.get(entry.assignmentId);
    if (!shown || isClosed(shown) || shown.studentId !== entry.studentId) continue;
    if (shown.attempts.some(({ notes }) => notes === entry.text)) continue;
    if (arrivalsOf(entry).some(({ late }) => late)) continue;
    device.world.problems.push(`An outcome vanished from ${device.name}.`);
  }
}

async function readServer({ db }: World) {
  const assignments = await findAssignments(db, {});
  const history = assignments.flatMap(({ attempts }) => attempts);
  const setAside = (await db.lateNotes.find({ state: 'waiting' })).map(({ attempt }) => attempt);
  const proposals = (await db.students.find({})).flatMap((student) => student.proposals);
  const revisions = [...history, ...setAside].flatMap((attempt) => attempt.revisions);
  return {
    assignments,
    routes: await findRoutes(db, {}),
    texts: {
      outcome: history.map(({ notes }) => notes),
      lateNote: setAside.map(({ notes }) => notes),
      voidedLateNote: setAside.filter(({ voided }) => voided).map(({ notes }) => notes),
      correction: revisions.map(({ reason }) => reason),
      proposal: proposals.map(({ address }) => address),
    },
  };
}

type ServerState = Awaited<ReturnType<typeof readServer>>;

const refusedOn = ({ clients: [client] }: Device) => client?.stores.queue.getState().refused ?? [];

function* faultsOfEntry(entry: Entry, { texts }: ServerState) {
  const { kind, text, device, answer } = entry;
  const copiesIn = (place: keyof typeof texts) => texts[place].filter((one) => one === text).length;
  const stored = copiesIn(kind);
  const waiting = refusedOn(device).filter(
    ({ change }) => Reflect.get(change.payload, FIELD_WITH_TEXT[kind]) === text,
  ).length;
  // A late note that its author has voided needs their attention no longer.
  const refused = waiting || copiesIn('voidedLateNote');
  // A filed late note stays in Needs attention until its author clears it.
  const copies = device.world.filedTexts.has(text) ? stored : stored + refused;
  if (copies > 1) yield `exists ${copies} times`;
  if (answer === 'saved' && copies === 0) yield 'was lost';
  if (answer === 'failed' && copies > 0) yield 'was kept after the screen said that it failed';
  if (kind !== 'outcome') return;

  const isDue = device.world.filedTexts.has(text) || arrivalsOf(entry).some(({ late }) => !late);
  if (isDue && stored === 0) yield 'was refused although it arrived in time';
  if (!isDue && stored > 0) yield 'was accepted although it arrived too late';
  const lateNotes = copiesIn('lateNote');
  if (lateNotes > 0) count(device.world, 'late note waiting');
  const expected = refused > 0 && !isDue ? 1 : 0;
  if (device.user.role === 'advocate' && lateNotes !== expected)
    yield `left ${lateNotes} late notes`;
}

function* faultsOfDevice(device: Device, server: ServerState, isOnlyDevice: boolean) {
  const { id, role } = device.user;
  const own = <Item extends { id: string; advocateId: string }>(records: Item[]) =>
    byId(records.filter(({ advocateId }) => advocateId === id));
  const assignments = role === 'advocate' ? own(server.assignments) : byId(server.assignments);
  for (const { stores } of device.clients) {
    const [work, queue] = [stores.work.getState(), stores.queue.getState()];
    if (!work.ready || queue.failure) yield `cannot sync: ${queue.failure?.stack}`;
    if (queue.pending.length > 0) yield 'still has a queue';
    if (!isDeepStrictEqual(work.assignments, assignments)) yield 'differs on assignments';
    if (!isDeepStrictEqual(work.routes, own(server.routes))) yield 'differs on routes';
  }
  const hasConflict = refusedOn(device).some(({ error }) => error.code === 'version_conflict');
  if (hasConflict) count(device.world, 'route conflict');
  if (hasConflict && isOnlyDevice) yield 'conflicted with its own route edits';
}

export async function checkAtRest(world: World, devices: Device[]): Promise<void> {
  const server = await readServer(world);
  for (const entry of world.entries) {
    for (const fault of faultsOfEntry(entry, server)) {
      world.problems.push(`One ${entry.kind} from ${entry.device.name} ${fault}.`);
    }
  }
  for (const device of devices) {
    const isOnlyDevice = devices.filter(({ user }) => user === device.user).length === 1;
    for (const fault of faultsOfDevice(device, server, isOnlyDevice)) {
      world.problems.push(`${device.name} ${fault}.`);
    }
  }
}
