// Stamps commit in order, so every record stamped up to the counter that the request started with
// is visible. A cursor never passes that counter; anything newer that is sent comes again.
import {
  academicYearRange,
  compareText,
  type FeedPage,
  type FeedRequest,
} from '@porchlight/domain';
import { withDetails } from '../assignments/load';
import type { Caller, Context } from '../context';
import { toDistrict, type DistrictRow } from '../districts/rows';
import { toRoutes } from '../routes/records';
import type { Db } from '../store/types';
import { decodeFeedCursor, encodeFeedCursor, LAST_ID, type Cursor } from './cursor';
import type { RemovalRow } from './rows';

// A year's caseload in one round trip, and small enough for a weak signal.
export const PAGE_SIZE = 1200;
export const MAX_ROUTES_IN_PAGE = 200;

type Position = Pick<Cursor, 'stamp' | 'id'>;
type News = Pick<FeedPage, 'assignments' | 'routes' | 'removed' | 'erased'> & { end?: Position };

const NO_NEWS: News = { assignments: [], routes: [], removed: { assignments: [], routes: [] } };

const comparePositions = (a: Position, b: Position) => a.stamp - b.stamp || compareText(a.id, b.id);

/** Null unless the cursor comes from this database's own history. */
export async function knownCursor(db: Db, district: DistrictRow, since = '') {
  const cursor = decodeFeedCursor(since);
  if (!cursor || cursor.token === district.token) return cursor;
  return (await db.cursorTokens.first({ id: cursor.token })) ? cursor : null;
}

function rowsAfter(db: Db, caller: Caller, from: Position | null, request: FeedRequest) {
  const { records = true, year } = request;
  const ordering = {
    orderBy: ['stamp', 'id'] as ('stamp' | 'id')[],
    after: from ? [from.stamp, from.id] : undefined,
    limit: PAGE_SIZE,
  };
  const days = year && academicYearRange(year);
  const dated = days ? { date: { gte: days.from, lte: days.to } } : {};
  // A coordinator sees the whole district, which a record leaves only by being deleted.
  const departed = caller.scope.advocateId ? {} : { departure: 'deleted' as const };
  return Promise.all([
    records ? db.assignments.find(year ? { academicYear: year } : {}, ordering) : [],
    records ? db.routes.find(dated, { ...ordering, limit: MAX_ROUTES_IN_PAGE }) : [],
    from ? db.removals.find(departed, ordering) : [],
  ]);
}

function departures(removals: RemovalRow[]): Pick<News, 'removed' | 'erased'> {
  const idsWhere = (test: (row: RemovalRow) => boolean) =>
    removals.filter(test).map(({ id }) => id);
  const erased = idsWhere(({ kind, studentId }) => kind === 'assignments' && !studentId);
  return {
    removed: {
      assignments: idsWhere(({ kind }) => kind === 'assignments'),
      routes: idsWhere(({ kind }) => kind === 'routes'),
    },
    ...(erased.length > 0 && { erased }),
  };
}

async function newsAfter(
  db: Db,
  caller: Caller,
  from: Position | null,
  request: FeedRequest,
): Promise<News> {
  const [assignments, routes, removals] = await rowsAfter(db, caller, from, request);
  // The page ends where the first of the three lists was cut short.
  const [end] = [
    assignments[PAGE_SIZE - 1],
    routes[MAX_ROUTES_IN_PAGE - 1],
    removals[PAGE_SIZE - 1],
  ]
    .filter((row) => row !== undefined)
    .sort(comparePositions);
  const inPage = (row: Position) => !end || comparePositions(row, end) <= 0;
  return {
    end,
    assignments: await withDetails(db, assignments.filter(inPage)),
    routes: await toRoutes(db, routes.filter(inPage)),
    ...departures(removals.filter(inPage)),
  };
}

export async function readFeed(
  context: Context,
  caller: Caller,
  request: FeedRequest,
): Promise<FeedPage> {
  const { since } = request;
  const { user, district } = caller;
  const { counter, token } = district;
  const db = context.store.scoped(caller.scope);
  const from = await knownCursor(db, district, since);

  const isCurrent = from?.id === LAST_ID && from.stamp >= counter;
  const { end, ...news } = isCurrent ? NO_NEWS : await newsAfter(db, caller, from, request);
  const { stamp, id } = end && end.stamp <= counter ? end : { stamp: counter, id: LAST_ID };
  return {
    cursor: encodeFeedCursor({ counter, token, stamp, id }),
    more: end !== undefined,
    reset: Boolean(since) && !from,
    ...news,
    user,
    ...((!from || district.stamp > from.counter) && { district: toDistrict(district) }),
  };
}
