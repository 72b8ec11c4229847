// Stamps commit in order, so every record stamped up to the counter that the request started with
// is visible. A cursor never passes that counter; anything newer that is sent comes again.
import { compareText, type FeedPage, type FeedRequest } from '@porchlight/domain';
import { withDetails } from '../assignments/load';
import type { Caller, Context } from '../context';
import { toDistrict, type DistrictRow } from '../districts/rows';
import { toRoutes } from '../routes/records';
import type { Db } from '../store/types';
import { decodeFeedCursor, encodeFeedCursor, LAST_ID, type Cursor } from './cursor';

// A year's caseload in one round trip, and small enough for a weak signal.
const PAGE_SIZE = 1200;
const MAX_ROUTES_IN_PAGE = 100;

type Position = Pick<Cursor, 'stamp' | 'id'>;

const comparePositions = (a: Position, b: Position) => a.stamp - b.stamp || compareText(a.id, b.id);

async function isKnown(db: Db, district: DistrictRow, { token, counter }: Cursor) {
  return token === district.token || Boolean(await db.cursorTokens.first({ id: token, counter }));
}

async function recordsAfter(db: Db, caller: Caller, from: Position | null) {
  const ordering = {
    orderBy: ['stamp', 'id'] as ('stamp' | 'id')[],
    after: from ? [from.stamp, from.id] : undefined,
  };
  // A coordinator sees the whole district, which a record leaves only by being deleted.
  const departed = caller.scope.advocateId ? {} : { departure: 'deleted' as const };
  const [assignments, routes, removals] = await Promise.all([
    db.assignments.find({}, { ...ordering, limit: PAGE_SIZE }),
    db.routes.find({}, { ...ordering, limit: MAX_ROUTES_IN_PAGE }),
    from ? db.removals.find(departed, { ...ordering, limit: PAGE_SIZE }) : [],
  ]);
  // The page ends where the first of the three lists was cut short.
  const [end] = [
    assignments[PAGE_SIZE - 1],
    routes[MAX_ROUTES_IN_PAGE - 1],
    removals[PAGE_SIZE - 1],
  ]
    .filter((row) => row !== undefined)
    .sort(comparePositions);
  const inPage = (row: Position) => !end || comparePositions(row, end) <= 0;
  const removed = (kind: string) =>
    removals.filter((row) => row.kind === kind && inPage(row)).map(({ id }) => id);
  return {
    end,
    assignments: await withDetails(db, assignments.filter(inPage)),
    routes: await toRoutes(db, routes.filter(inPage)),
    removed: { assignments: removed('assignments'), routes: removed('routes') },
  };
}

export async function readFeed(
  context: Context,
  caller: Caller,
  { since, records = true }: FeedRequest,
): Promise<FeedPage> {
  const { user, district } = caller;
  const { counter, token } = district;
  const db = context.store.scoped(caller.scope);
  const offered = since ? decodeFeedCursor(since) : null;
  const from = offered && (await isKnown(db, district, offered)) ? offered : null;

  const isCurrent = from?.id === LAST_ID && from.stamp >= counter;
  const { end, ...changed } =
    records && !isCurrent
      ? await recordsAfter(db, caller, from)
      : { end: undefined, assignments: [], routes: [], removed: { assignments: [], routes: [] } };
  const { stamp, id } = end && end.stamp <= counter ? end : { stamp: counter, id: LAST_ID };
  return {
    cursor: encodeFeedCursor({ counter, token, stamp, id }),
    more: end !== undefined,
    reset: Boolean(since) && !from,
    ...changed,
    user,
    ...((!from || district.stamp > from.counter) && { district: toDistrict(district) }),
  };
}
