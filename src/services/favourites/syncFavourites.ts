import type { Route } from '../../models/api';
import type { FavouriteChange, UserFavourites } from '../../models/favourites';
import type { ApiClient } from '../api/client';
import { getErrorCode } from '../api/errors';
import { dequeueChange, getRouteLabel, mergeServerRoutes } from './favourites';

interface FavouritesSyncContext {
  api: Pick<ApiClient, 'addFavourite' | 'getFavourites' | 'removeFavourite'>;
  getRoute: (routeId: string) => Route | undefined;
  /** False once the user has signed out, after which requests would carry another token. */
  isSignedIn: () => boolean;
  getFavourites: () => UserFavourites;
  updateFavourites: (update: (favourites: UserFavourites) => UserFavourites) => void;
}

async function sendChange(
  { api }: FavouritesSyncContext,
  { routeId, isFavourite }: FavouriteChange,
): Promise<void> {
  try {
    await (isFavourite ? api.addFavourite(routeId) : api.removeFavourite(routeId));
  } catch (error) {
    // The route was retired while the change was queued, so no retry can succeed.
    if (getErrorCode(error) !== 'route_not_found') throw error;
  }
}

/**
 * Sends one user's queued changes in order, then reads the server's list, until the queue is
 * empty. It rejects at the first failure and leaves the unsent changes queued.
 */
export async function syncFavourites(context: FavouritesSyncContext): Promise<void> {
  const { api, getRoute, isSignedIn, getFavourites, updateFavourites } = context;
  while (isSignedIn()) {
    const [change] = getFavourites().pendingChanges;
    if (change) {
      await sendChange(context, change);
      updateFavourites((favourites) => dequeueChange(favourites, change));
      continue;
    }
    const serverRoutes = (await api.getFavourites()).routes.map(({ routeId }) => {
      const route = getRoute(routeId);
      return { routeId, label: route ? getRouteLabel(route) : null };
    });
    if (isSignedIn()) updateFavourites((favourites) => mergeServerRoutes(favourites, serverRoutes));
    if (getFavourites().pendingChanges.length === 0) return;
  }
}
