import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { syncFavourites } from '../services/favourites/syncFavourites';
import { getLoadedCatalogue } from '../stores/catalogueStore';
import {
  getUserFavourites,
  pruneFavourites,
  updateUserFavourites,
} from '../stores/favouritesStore';
import { useSessionStore } from '../stores/sessionStore';
import { useUserFavourites } from './useFavourites';
import { useServices } from './useServices';

const RETRY_INTERVAL_MS = 30_000;

export interface FavouritesSync {
  hasFailed: boolean;
  /** Joins a synchronisation in progress, which keeps the requests in order. */
  sync: () => Promise<unknown>;
}

/** Synchronises at sign-in, on return to the foreground, on reconnection and after each change. */
export function useFavouritesSync(): FavouritesSync {
  const { api } = useServices();
  const userId = useSessionStore((state) => state.user?.id);
  const { pendingChanges } = useUserFavourites();

  const { isError, refetch } = useQuery({
    queryKey: ['favourites', userId],
    enabled: userId !== undefined,
    refetchInterval: pendingChanges.length > 0 && RETRY_INTERVAL_MS,
    queryFn: async () => {
      if (userId === undefined) return null;
      await syncFavourites({
        api,
        getRoute: (routeId) => getLoadedCatalogue().index.getRoute(routeId),
        isSignedIn: () => useSessionStore.getState().user?.id === userId,
        getFavourites: () => getUserFavourites(userId),
        updateFavourites: (update) => updateUserFavourites(userId, update),
      });
      return null;
    },
  });

  useEffect(() => pruneFavourites(userId), [userId]);

  useEffect(() => {
    if (pendingChanges.length > 0) void refetch({ cancelRefetch: false });
  }, [pendingChanges, refetch]);

  return { hasFailed: isError, sync: () => refetch({ cancelRefetch: false }) };
}
