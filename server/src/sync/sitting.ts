// A district's writes take turns, so requests that arrive while one is under way are heard
// together in the next: one transaction, one set of reads and one of writes, however many they are.
import type { Change, ChangeContext, User } from '@porchlight/domain';
import { Mutex } from 'async-mutex';
import type { Context } from '../context';
import type { DistrictRow } from '../districts/rows';
import { write, type AnyWriting } from '../writing/write';
import { loadBatchRecords, saveBatchRecords, type BatchRecords } from './batchRecords';
import { closeHearing, openHearing, type Hearing } from './hearing';

const MOST_IN_A_SITTING = 32;

export interface Petition<Result = unknown> {
  user: User;
  changes: Change[];
  /** The changes whose receipts it needs. */
  receiptIds: string[];
  locate: ChangeContext['locate'];
  /** If it throws, none of its work is kept, and the others' is. */
  decide: (hearing: Hearing) => Result;
}

interface Aftermath {
  /** As the sitting left it. */
  district: DistrictRow;
  /** The routes that it changed, for `addRoadLegs`. */
  routeIds: string[];
}

/** Its decision is a function that answers the caller, once the sitting has committed. */
interface Waiting extends Petition<(aftermath: Aftermath) => void> {
  reject: (error: unknown) => void;
}

interface Docket {
  waiting: Waiting[];
  turn: Mutex;
}

const dockets = new WeakMap<Context, Map<string, Docket>>();

function docketFor(context: Context, districtId: string) {
  const byDistrict = dockets.get(context) ?? new Map<string, Docket>();
  const docket = byDistrict.get(districtId) ?? { waiting: [], turn: new Mutex() };
  dockets.set(context, byDistrict.set(districtId, docket));
  return docket;
}

function takeTurn(writing: AnyWriting, records: BatchRecords, petition: Waiting) {
  const hearing = openHearing(writing, records, petition);
  try {
    const answer = petition.decide(hearing);
    closeHearing(writing, records, hearing);
    return answer;
  } catch (error) {
    return () => petition.reject(error);
  }
}

async function sit(context: Context, districtId: string, petitions: Waiting[]): Promise<void> {
  const answers = await write(context, { user: null, scope: { districtId } }, async (writing) => {
    const records = await loadBatchRecords(writing.db, petitions);
    const before = { assignments: new Map(records.assignments), routes: new Map(records.routes) };
    const turns = petitions.map((petition) => ({
      userId: petition.user.id,
      answer: takeTurn(writing, records, petition),
    }));
    const changed = await saveBatchRecords(writing, before, records);
    // Nobody waits on the router for a route that is another petitioner's.
    const petitionerOf = (routeId: string) =>
      turns.find(({ userId }) => userId === records.routes.get(routeId)?.advocateId)?.userId;
    return turns.map(({ userId, answer }) => {
      const routeIds = changed.filter((id) => (petitionerOf(id) ?? userId) === userId);
      return () => answer({ district: writing.district, routeIds });
    });
  });
  for (const answer of answers) answer();
}

export function hear<Result>(
  context: Context,
  petition: Petition<Result>,
): Promise<Aftermath & { result: Result }> {
  const { districtId } = petition.user;
  const { waiting, turn } = docketFor(context, districtId);
  return new Promise((resolve, reject) => {
    function decide(hearing: Hearing) {
      const result = petition.decide(hearing);
      return (aftermath: Aftermath) => resolve({ ...aftermath, result });
    }
    waiting.push({ ...petition, decide, reject });
    void turn.runExclusive(async () => {
      const petitions = waiting.splice(0, MOST_IN_A_SITTING);
      if (petitions.length === 0) return;
      await sit(context, districtId, petitions).catch((error: unknown) => {
        for (const unheard of petitions) unheard.reject(error);
      });
    });
  });
}
