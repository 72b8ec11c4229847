// Pages that are read from the server. Keys start with the resource: ['students', …].
import type { Page } from '@porchlight/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useClient } from './useClient';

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
  const pages = query.data?.pages;
  return {
    items: useMemo(
      () => pages?.flatMap((page): Reply['items'] => page.items) as Reply['items'] | undefined,
      [pages],
    ),
    firstPage: pages?.[0],
    error: query.error,
    /** The rows are still those of the previous key. */
    isStale: query.isPlaceholderData,
    hasMore: query.hasNextPage,
    refetch: () => query.refetch(),
    loadMore: () => void (query.hasNextPage && !query.isFetching && query.fetchNextPage()),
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
