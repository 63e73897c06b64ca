import type { Route } from '../../models/api';
import type { FavouriteChange, SavedRoute, UserFavourites } from '../../models/favourites';

export const EMPTY_FAVOURITES: UserFavourites = {
  savedRoutes: [],
  pendingChanges: [],
  hasSynced: false,
};

export function getRouteLabel({ code, name }: Route): string {
  return code === '' ? name : `${code} · ${name}`;
}

function omitRoute<Item extends { routeId: string }>(items: Item[], routeId: string): Item[] {
  return items.filter((item) => item.routeId !== routeId);
}

function enqueueChange(favourites: UserFavourites, change: FavouriteChange): FavouriteChange[] {
  return [...omitRoute(favourites.pendingChanges, change.routeId), change];
}

/** Inserts `savedRoute` at `index`, by default last, and queues the change for the server. */
export function addSavedRoute(
  favourites: UserFavourites,
  savedRoute: SavedRoute,
  index = Infinity,
): UserFavourites {
  const { routeId } = savedRoute;
  const savedRoutes = omitRoute(favourites.savedRoutes, routeId);
  savedRoutes.splice(index, 0, savedRoute);
  return {
    ...favourites,
    savedRoutes,
    pendingChanges: enqueueChange(favourites, { routeId, isFavourite: true }),
  };
}

export function removeSavedRoute(favourites: UserFavourites, routeId: string): UserFavourites {
  return {
    ...favourites,
    savedRoutes: omitRoute(favourites.savedRoutes, routeId),
    pendingChanges: enqueueChange(favourites, { routeId, isFavourite: false }),
  };
}

/** Compares by identity, so that a newer change of the same route stays queued. */
export function dequeueChange(favourites: UserFavourites, change: FavouriteChange): UserFavourites {
  return {
    ...favourites,
    pendingChanges: favourites.pendingChanges.filter((queued) => queued !== change),
  };
}

/** Adopts the server's routes, overridden by the pending changes, and keeps the device's order. */
export function mergeServerRoutes(
  favourites: UserFavourites,
  serverRoutes: SavedRoute[],
): UserFavourites {
  const routeIds = new Set(serverRoutes.map(({ routeId }) => routeId));
  for (const { routeId, isFavourite } of favourites.pendingChanges) {
    if (isFavourite) routeIds.add(routeId);
    else routeIds.delete(routeId);
  }
  const labels = new Map<string, string | null>();
  for (const { routeId, label } of [...favourites.savedRoutes, ...serverRoutes]) {
    if (routeIds.has(routeId)) labels.set(routeId, label ?? labels.get(routeId) ?? null);
  }
  const savedRoutes = Array.from(labels, ([routeId, label]) => ({ routeId, label }));
  return { ...favourites, savedRoutes, hasSynced: true };
}
