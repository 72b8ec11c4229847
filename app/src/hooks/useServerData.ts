// Pages that are read from the server. Keys start with the resource: ['students', …].
import type { Page } from '@porchlight/domain';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useClient } from './useClient';

export interface Paging {
  hasMore?: boolean;
  error: unknown;
  loadMore?: () => void;
}

/** A list that grows as it is scrolled, and keeps its rows while a new filter loads. */
export function usePagedQuery<Reply extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Reply>,
  enabled = true,
) {
  const query = useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
  const pages = data?.pages;

  // A list says only once that its end is near, so that is kept until the page can be fetched.
  const end = pages && hashKey([queryKey, pages.length]);
  const [reachedEnd, setReachedEnd] = useState<string>();
  const canFetch = enabled && hasNextPage && !isFetching;
  const isDue = canFetch && !error && reachedEnd === end;
  useEffect(() => {
    if (isDue) void fetchNextPage({ cancelRefetch: false });
  }, [isDue, end, fetchNextPage]);

  return {
    items: useMemo(
      () => pages?.flatMap((page): Reply['items'] => page.items) as Reply['items'] | undefined,
      [pages],
    ),
    firstPage: pages?.[0],
    error,
    /** The rows are still those of the previous key. */
    isStale: query.isPlaceholderData,
    hasMore: hasNextPage,
    refetch: () => query.refetch(),
    loadMore() {
      setReachedEnd(end);
      if (canFetch && error) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Call after a direct write to the server, so that every page on show reflects it. */
export function useRefreshServerData(): () => void {
  const queryClient = useQueryClient();
  const client = useClient();
  return () => {
    void queryClient.invalidateQueries();
    void client.syncNow();
  };
}
