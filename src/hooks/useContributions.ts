import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Contribution } from '../models/api';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';
import { useUser } from './useUser';

export interface ContributionsState {
  /** Newest first. Loaded pages stay available when a later request fails. */
  items: Contribution[];
  status: 'loading' | 'ready' | 'offline' | 'error';
  loadMore: () => void;
  retry: () => void;
}

export function useContributions(): ContributionsState {
  const { api } = useServices();
  const userId = useUser()?.id;
  const isOffline = useIsOffline();
  const query = useInfiniteQuery({
    queryKey: ['user', userId, 'contributions'],
    queryFn: ({ pageParam }) => api.getContributions(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: userId !== undefined,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  let status: ContributionsState['status'] = 'ready';
  if (query.isPending || query.isFetchingNextPage) status = 'loading';
  else if (query.isError) status = isOffline ? 'offline' : 'error';

  return {
    items,
    status,
    loadMore: () => {
      if (query.hasNextPage && status === 'ready') void query.fetchNextPage();
    },
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
