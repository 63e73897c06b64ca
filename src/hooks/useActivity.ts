import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { FeedReport, Vehicle } from '../models/api';
import { getAgeSeconds, isExpired } from '../services/activity/age';
import { useIsOffline } from './useIsOffline';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useNow } from './useNow';
import { useServices } from './useServices';

const ROUTE_POLL_INTERVAL_MS = 10_000;
const LATEST_POLL_INTERVAL_MS = 20_000;
const ACTIVITY_QUERY_KEY = 'activity';

export type ActivityStatus = 'loading' | 'ready' | 'offline' | 'error';

export interface RouteActivityState {
  status: ActivityStatus;
  /** Unexpired vehicles of both directions. They stay, and expire, while offline. */
  vehicles: Vehicle[];
  reports: FeedReport[];
  serverNowMs: number;
  refetch: () => void;
}

export interface LatestActivityState {
  status: ActivityStatus;
  /** Age of each route's latest report or trip position. A route without one is absent. */
  ageSecondsByRouteId: ReadonlyMap<string, number>;
}

/** Derives the status, and the server's present time from the device time elapsed since a poll. */
function useActivityClock(query: UseQueryResult<{ serverTime: string }>, isVisible: boolean) {
  const isOffline = useIsOffline();
  const deviceNowMs = useNow(ROUTE_POLL_INTERVAL_MS, isVisible);
  const elapsedMs = Math.max(0, deviceNowMs - query.dataUpdatedAt);
  const serverNowMs = query.data ? Date.parse(query.data.serverTime) + elapsedMs : deviceNowMs;

  let status: ActivityStatus = query.data ? 'ready' : 'loading';
  if (isOffline) status = 'offline';
  else if (query.isError) status = 'error';
  return { status, serverNowMs };
}

/** Polls a route's vehicles while the screen is visible, or while `shouldAlwaysPoll`. */
export function useRouteActivity(
  routeId: string | null,
  shouldAlwaysPoll = false,
): RouteActivityState {
  const { api } = useServices();
  const isPolling = useIsScreenVisible() || shouldAlwaysPoll;
  const query = useQuery({
    queryKey: [ACTIVITY_QUERY_KEY, 'route', routeId],
    queryFn: routeId === null ? skipToken : () => api.getRouteActivity(routeId),
    enabled: isPolling && routeId !== null,
    refetchInterval: ROUTE_POLL_INTERVAL_MS,
  });
  const { status, serverNowMs } = useActivityClock(query, isPolling && routeId !== null);
  const { data, refetch } = query;

  return useMemo(
    () => ({
      status,
      vehicles:
        data?.vehicles.filter((vehicle) => !isExpired(vehicle.observedAt, serverNowMs)) ?? [],
      reports: data?.reports.filter((report) => !isExpired(report.createdAt, serverNowMs)) ?? [],
      serverNowMs,
      refetch: () => void refetch(),
    }),
    [data, refetch, serverNowMs, status],
  );
}

/** Polls the latest observation of every route while the screen is visible. */
export function useLatestActivity(): LatestActivityState {
  const { api } = useServices();
  const isVisible = useIsScreenVisible();
  const query = useQuery({
    queryKey: [ACTIVITY_QUERY_KEY, 'latest'],
    queryFn: api.getLatestActivity,
    enabled: isVisible,
    refetchInterval: LATEST_POLL_INTERVAL_MS,
  });
  const { status, serverNowMs } = useActivityClock(query, isVisible);
  const routes = query.data?.routes;

  return useMemo(
    () => ({
      status,
      ageSecondsByRouteId: new Map(
        routes
          ?.filter(({ observedAt }) => !isExpired(observedAt, serverNowMs))
          .map(({ routeId, observedAt }) => [routeId, getAgeSeconds(observedAt, serverNowMs)]),
      ),
    }),
    [routes, serverNowMs, status],
  );
}

/** Returns a function that polls again at once, for use after the rider's own contribution. */
export function useRefreshActivity(): () => Promise<void> {
  const { queryClient } = useServices();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [ACTIVITY_QUERY_KEY] }),
    [queryClient],
  );
}
