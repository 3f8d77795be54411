import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useSyncStore } from '../context/syncStore';
import { fetchOrRecall, queryClient } from '../services/queries';

// A failed refetch leaves the last answer on screen.
const stateOf = ({ data, isLoading, error, refetch }) => ({ loading: isLoading, error: data ? null : error, refetch });

export function useServerQuery(path, { params, enabled = true } = {}) {
  const query = useQuery(
    { queryKey: [path, params], queryFn: () => fetchOrRecall(path, params), enabled },
    queryClient,
  );
  return { data: query.data, ...stateOf(query) };
}

export function useServerList(path, { params, enabled = true } = {}) {
  const query = useInfiniteQuery(
    {
      queryKey: [path, params, 'pages'],
      queryFn: ({ pageParam }) => fetchOrRecall(path, { ...params, cursor: pageParam }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      enabled,
    },
    queryClient,
  );
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return {
    items,
    ...stateOf(query),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
}

/** A record from the device or, when it is out of play, from the server. */
export function useRecord(table, id, path = `/${table}/${id}`) {
  const held = useSyncStore((state) => state.engine.records.get(table, id));
  const fetched = useServerQuery(path, { enabled: Boolean(id) && !held });
  useEffect(() => {
    if (fetched.data) useSyncStore.getState().engine.remember(table, fetched.data);
  }, [table, fetched.data]);
  return held ? { data: held, loading: false, error: null, refetch: fetched.refetch } : fetched;
}
