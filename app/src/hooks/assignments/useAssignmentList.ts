// An advocate's list is worked out on the device. A coordinator's comes from the server, and
// without signal from the assignments last listed.
import { byId, searchAmong, sortAssignments, summarizeWork } from '@porchlight/domain';
import type {
  AssignmentDetail,
  AssignmentView,
  StatusCounts,
  WorkSummary,
} from '@porchlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useClient, useOnline, useQueue, useSession, useWork } from '../useClient';
import { usePagedQuery, type Paging } from '../useServerData';
import { useSteady } from '../useSteady';
import { useToday } from '../useToday';

export interface AssignmentList extends Paging {
  /** Undefined until there is something to show; `error` then says why, unless it is loading. */
  items?: AssignmentDetail[];
  counts?: StatusCounts;
  summary?: WorkSummary;
  /** Only what the device kept could be searched. */
  isPartial?: boolean;
  refresh: () => Promise<unknown>;
}

function useYearsLoaded({ year, overdue, followUpDue }: AssignmentView) {
  const client = useClient();
  const { district, isCoordinator } = useSession();
  // Work that is overdue or due a follow-up is on the device whatever its year.
  const years = overdue || followUpDue ? [] : year ? [year] : district.years;
  return useQuery({
    queryKey: ['loadedYears', years],
    queryFn: () => Promise.all(years.map((one) => client.loadYear(one))),
    enabled: useWork((work) => work.ready) && !isCoordinator,
    gcTime: 0,
  });
}

function useDeviceList(view: AssignmentView): AssignmentList {
  const client = useClient();
  const today = useToday();
  const ready = useWork((work) => work.ready);
  const held = useWork((work) => work.assignments);
  const failure = useQueue((queue) => (ready ? null : queue.failure));
  const years = useYearsLoaded(view);
  const { sort, descending, q, status, ...others } = view;
  const sorted = useMemo(
    () => sortAssignments(held.values(), { sort, descending }),
    [held, sort, descending],
  );
  const summary = useMemo(() => summarizeWork(sorted, today), [sorted, today]);
  const filters = useSteady(others);
  const search = useMemo(() => searchAmong(sorted, filters, today), [sorted, filters, today]);
  const found = useMemo(() => search(q, status), [search, q, status]);
  const error = failure ?? years.error;
  const isKnown = ready && (found.items.length > 0 || !(years.isLoading || error));
  return {
    ...(isKnown && found),
    summary: ready ? summary : undefined,
    error,
    refresh: () => Promise.all([client.syncNow(), years.error && years.refetch()]),
  };
}

function useServerList(view: AssignmentView, enabled: boolean) {
  const client = useClient();
  const { assignments } = client.services;
  const {
    items: paged,
    firstPage,
    isStale,
    error,
    refetch,
    hasMore,
    loadMore,
  } = usePagedQuery(
    ['assignments', 'list', view],
    (cursor) => assignments.list({ ...view, cursor }),
    enabled,
  );
  const summary = useQuery({
    queryKey: ['assignments', 'summary'],
    queryFn: assignments.summary,
    enabled,
  });
  // A record that changes between two pages can be on both.
  const items = useMemo(() => paged && [...byId(paged).values()], [paged]);
  useEffect(() => {
    if (items?.length && !isStale) client.keepListed(items);
  }, [client, items, isStale]);
  const list: AssignmentList = {
    items,
    counts: firstPage?.counts,
    summary: summary.data,
    error,
    refresh: () => Promise.all([refetch(), summary.refetch(), client.syncNow()]),
    hasMore,
    loadMore,
  };
  return { list, hasAnswer: items !== undefined && !isStale };
}

// Even a disabled query is set up anew whenever its key changes.
const UNASKED: AssignmentView = { sort: 'status', descending: false };

export function useAssignmentList(view: AssignmentView): AssignmentList {
  const { isCoordinator } = useSession();
  const online = useOnline();
  const device = useDeviceList(view);
  const server = useServerList(isCoordinator ? view : UNASKED, isCoordinator && online);
  if (!isCoordinator) return device;
  if (online) return server.list;
  if (server.hasAnswer) return { ...server.list, error: null };
  return { ...device, summary: server.list.summary, isPartial: true };
}
