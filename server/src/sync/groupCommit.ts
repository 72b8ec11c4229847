// A district has one write under way at a time, so the requests that arrive meanwhile are committed
// together in the next: one transaction, one set of reads and one of writes, however many they are.
import { unique, type Change, type ChangeContext, type User } from '@porchlight/domain';
import { Mutex } from 'async-mutex';
import type { Context } from '../context';
import type { DistrictRow } from '../districts/rows';
import { write, type AnyWriting } from '../writing/write';
import { loadBatchRecords, saveBatchRecords, type BatchRecords } from './batchRecords';
import { closeTurn, openTurn, type Turn } from './turn';

const MOST_IN_A_GROUP = 32;

export interface Submission<Result = unknown> {
  user: User;
  changes: Change[];
  /** The changes whose receipts it needs. */
  receiptIds: string[];
  /** If it throws, none of its work is kept, and the others' is. */
  decide: (turn: Turn) => Result;
}

interface Aftermath {
  /** As the group left it. */
  district: DistrictRow;
  /** The routes that it changed, for `addRoadLegs`. */
  routeIds: string[];
}

/** Its decision is a function that answers the caller, once the group has committed. */
interface Waiting extends Submission<(aftermath: Aftermath) => void> {
  locate: ChangeContext['locate'];
  reject: (error: unknown) => void;
}

interface Queue {
  waiting: Waiting[];
  lock: Mutex;
}

const queues = new WeakMap<Context, Map<string, Queue>>();

function queueFor(context: Context, districtId: string) {
  const byDistrict = queues.get(context) ?? new Map<string, Queue>();
  const queue = byDistrict.get(districtId) ?? { waiting: [], lock: new Mutex() };
  queues.set(context, byDistrict.set(districtId, queue));
  return queue;
}

function takeTurn(writing: AnyWriting, records: BatchRecords, submission: Waiting) {
  const turn = openTurn(writing, records, submission);
  try {
    const answer = submission.decide(turn);
    closeTurn(writing, records, turn);
    return answer;
  } catch (error) {
    return () => submission.reject(error);
  }
}

async function commit(context: Context, districtId: string, submissions: Waiting[]): Promise<void> {
  const answers = await write(context, { user: null, scope: { districtId } }, async (writing) => {
    const records = await loadBatchRecords(writing.db, submissions);
    const before = { assignments: new Map(records.assignments), routes: new Map(records.routes) };
    const decided = submissions.map((submission) => ({
      userId: submission.user.id,
      answer: takeTurn(writing, records, submission),
    }));
    const changed = await saveBatchRecords(writing, before, records);
    // Nobody waits on the router for a route that is another submitter's.
    const submitterOf = (routeId: string) =>
      decided.find(({ userId }) => userId === records.routes.get(routeId)?.advocateId)?.userId;
    return decided.map(({ userId, answer }) => {
      const routeIds = changed.filter((id) => (submitterOf(id) ?? userId) === userId);
      return () => answer({ district: writing.district, routeIds });
    });
  });
  for (const answer of answers) answer();
}

async function locateStops(context: Context, districtId: string, changes: Change[]) {
  const stops = changes.flatMap(({ payload }) => ('stops' in payload ? payload.stops : []));
  const addresses = unique(stops.flatMap(({ address }) => address || []));
  const points = addresses.length > 0 ? await context.geo.locate(districtId, addresses) : [];
  return (address: string) => points[addresses.indexOf(address)] ?? null;
}

/** Geocoding comes before the transaction and routing after it, so that neither holds it up. */
export async function submit<Result>(context: Context, submission: Submission<Result>) {
  const { districtId } = submission.user;
  const locate = await locateStops(context, districtId, submission.changes);
  const { waiting, lock } = queueFor(context, districtId);
  const committed = await new Promise<Aftermath & { result: Result }>((resolve, reject) => {
    function decide(turn: Turn) {
      const result = submission.decide(turn);
      return (aftermath: Aftermath) => resolve({ ...aftermath, result });
    }
    waiting.push({ ...submission, locate, decide, reject });
    void lock.runExclusive(async () => {
      const submissions = waiting.splice(0, MOST_IN_A_GROUP);
      if (submissions.length === 0) return;
      await commit(context, districtId, submissions).catch((error: unknown) => {
        for (const failed of submissions) failed.reject(error);
      });
    });
  });
  await context.geo.addRoadLegs(districtId, committed.routeIds);
  return committed;
}
