// Queued changes and single calls take the same path. A queued change gets a verdict of its own
// and a receipt; a single call succeeds or fails whole.
import { hash, randomUUID } from 'node:crypto';
import {
  CLOCK_TOLERANCE_MS,
  recordsNamedBy,
  Refusal,
  UUID_PATTERN,
  validateChange,
} from '@porchlight/domain';
import type {
  BatchRequest,
  Change,
  ChangeContext,
  ChangeEntity,
  ChangeResult,
  NewChange,
} from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { submit } from './groupCommit';
import { judge } from './judge';
import type { ReceiptRow } from './rows';
import type { Turn } from './turn';

type Verdict = Pick<ReceiptRow, 'status' | 'error' | 'routeId' | 'version'>;

const SUCCESS: Partial<Record<ChangeEntity, number>> = {
  attempt: 201,
  revision: 201,
  proposal: 201,
  route: 201,
  routeDeletion: 204,
};

function orRefusal<Result>(attempt: () => Result): Result | Refusal {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** A client may name its changes as it likes. Receipts, and what a change creates, need a UUID. */
function asUuid(id: string, userId: string): string {
  if (UUID_PATTERN.test(id)) return id.toLowerCase();
  return hash('sha256', userId + id).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  );
}

export async function applyNow(context: Context, caller: Caller, asked: NewChange[]) {
  const changes = asked.map((change) => ({ ...change, id: randomUUID() }));
  function decide(turn: Turn) {
    const refusal = orRefusal(() => changes.forEach((change) => judge(turn, change)));
    // Throwing here rolls back, and a late note must outlast the refusal that made it.
    if (refusal && turn.changedLateNotes.size === 0) throw refusal;
    return refusal;
  }
  const { result } = await submit(context, { user: caller.user, changes, receiptIds: [], decide });
  if (result) throw result;
}

function verdictOn(turn: Turn, change: Change | Refusal): Verdict {
  if (change instanceof Refusal)
    return { status: change.status, error: change.body, routeId: null, version: null };
  const { work } = turn;
  const { routeId } = recordsNamedBy(change);
  const route = () => (routeId ? work.routes.get(routeId) : undefined);
  const before = route();
  // Adding stops never conflicts, but a later edit must not use it to overwrite a list that its
  // device has never seen.
  const isBlind =
    change.entity === 'addedStops' && before && !work.isCurrent(change.payload, before);
  const refusal = orRefusal(() => judge(turn, change));
  if (refusal instanceof Refusal) return verdictOn(turn, refusal);
  const version = isBlind ? null : (route()?.version ?? null);
  return { status: SUCCESS[change.entity] ?? 200, error: null, routeId, version };
}

export async function applyQueued(
  context: Context,
  caller: Caller,
  { changes, sentAt }: BatchRequest,
) {
  if (changes.length === 0) return { results: [], district: caller.district, assignmentIds: [] };
  const checked = changes.map((raw) => {
    const id = asUuid(raw.id, caller.user.id);
    return { id, sentId: raw.id, change: orRefusal(() => validateChange({ ...raw, id })) };
  });
  const valid = checked.flatMap(({ change }) => (change instanceof Refusal ? [] : change));
  const earlierIds = valid.flatMap(({ payload }) => ('after' in payload && payload.after) || []);
  const owner = { districtId: caller.district.id, userId: caller.user.id };

  const receiptIds = [...checked.map(({ id }) => id), ...earlierIds];

  function decide(turn: Turn): ChangeResult[] {
    const { now } = turn.work;
    const { receipts } = turn.records;
    Object.assign(turn.work, {
      queued: true,
      clockIsOff: !(Math.abs(Date.parse(sentAt ?? now) - Date.parse(now)) <= CLOCK_TOLERANCE_MS),
      isCurrent({ version, after }, route) {
        const basis = after ? receipts.get(after) : { routeId: route.id, version };
        return basis?.routeId === route.id && basis.version === route.version;
      },
    } satisfies Partial<ChangeContext>);

    return checked.map(({ id, sentId, change }) => {
      const receipt = receipts.get(id) ?? { ...owner, id, ...verdictOn(turn, change) };
      if (!receipts.has(id)) turn.issued.push(receipt);
      receipts.set(id, receipt);
      return { id: sentId, status: receipt.status, ...(receipt.error && { error: receipt.error }) };
    });
  }
  const { result, district } = await submit(context, {
    user: caller.user,
    changes: valid,
    receiptIds,
    decide,
  });
  return {
    results: result,
    district,
    assignmentIds: valid.flatMap((change) => recordsNamedBy(change).assignmentIds),
  };
}
