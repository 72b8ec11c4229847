import { isOpen, unique } from '@porchlight/domain';
import type { AssignmentDetail, FeedPage, Instant } from '@porchlight/domain';
import type { Cache, CacheUpdate } from './cache';
import type { Kind } from './shelves';

// At a full load nothing says what the user has seen, so untouched work this young counts as new.
const NEW_FOR_MS = 3 * 24 * 60 * 60_000;

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

function without(ids: Iterable<string>, unwanted: string[]): string[] {
  const dropped = new Set(unwanted);
  return [...ids].filter((id) => !dropped.has(id));
}

/** Two pages as one. Where both name a record, the later has the last word. */
export function joinPages(earlier: FeedPage | undefined, later: FeedPage): FeedPage {
  if (!earlier || later.reset) return later;
  const isUntouched = (kind: Kind) => {
    const named = new Set([...idsOf(later[kind]), ...later.removed[kind]]);
    return ({ id }: { id: string }) => !named.has(id);
  };
  const removed = (kind: Kind) =>
    without([...earlier.removed[kind], ...later.removed[kind]], idsOf(later[kind]));
  return {
    ...earlier,
    ...later,
    reset: earlier.reset,
    assignments: [...earlier.assignments.filter(isUntouched('assignments')), ...later.assignments],
    routes: [...earlier.routes.filter(isUntouched('routes')), ...later.routes],
    removed: { assignments: removed('assignments'), routes: removed('routes') },
    erased: [...(earlier.erased ?? []), ...(later.erased ?? [])],
  };
}

/** What the feed means for the cache. A full load also removes whatever it does not name. */
export function cacheUpdateFor(
  { records, head }: Cache,
  feed: FeedPage,
  { isFullLoad, now }: { isFullLoad: boolean; now: Instant },
): CacheUpdate {
  const { assignments, routes, cursor, user, district = head.district } = feed;
  const gone = (kind: Kind) =>
    isFullLoad ? without(records[kind].keys(), idsOf(feed[kind])) : feed.removed[kind];
  const removed = { assignments: gone('assignments'), routes: gone('routes') };

  const looksNew = ({ attempts, createdAt }: AssignmentDetail) =>
    attempts.length === 0 && Date.parse(now) - Date.parse(createdAt) < NEW_FOR_MS;
  const arrived = assignments.filter(
    (one) => !records.assignments.has(one.id) && (!isFullLoad || looksNew(one)),
  );
  const unopenedIds = without(unique([...head.unopenedIds, ...idsOf(arrived)]), [
    ...removed.assignments,
    ...idsOf(assignments.filter((one) => !isOpen(one))),
  ]);
  return {
    assignments,
    routes,
    removed,
    isFullLoad,
    head: { cursor, user, district, unopenedIds, reachedAt: now },
  };
}
