import type { Route } from '../models/api';
import { searchRoutes } from '../services/search/searchRoutes';
import { useSelectionStore } from '../stores/selectionStore';
import { useCatalogue } from './useCatalogue';
import { useFavourites } from './useFavourites';
import { useRouteDistances } from './useRouteDistances';

const MAX_RECENT_COUNT = 3;
const MAX_GROUP_SIZE = 8;

export interface RouteSuggestion {
  route: Route;
  group: 'favourite' | 'recent' | 'liveNearby' | 'nearby' | 'metro';
  /** Null when the route does not pass near the rider. */
  distanceM: number | null;
}

/** Lists the routes that the rider most likely wants, each under the first group that has it. */
export function useRouteSuggestions(
  ageSecondsByRouteId: ReadonlyMap<string, number>,
): RouteSuggestion[] {
  const index = useCatalogue();
  const favouriteIds = useFavourites().routes.map(({ id }) => id);
  const recentIds = useSelectionStore((state) => state.recentRouteIds);
  const distancesByRouteId = useRouteDistances();

  const nearbyIds = [...distancesByRouteId.keys()];
  const groups: [RouteSuggestion['group'], readonly string[]][] = [
    ['favourite', favouriteIds],
    ['recent', recentIds.slice(0, MAX_RECENT_COUNT)],
    ['liveNearby', nearbyIds.filter((id) => ageSecondsByRouteId.has(id)).slice(0, MAX_GROUP_SIZE)],
    ['nearby', nearbyIds.slice(0, MAX_GROUP_SIZE)],
    ['metro', searchRoutes(index, '', 'metro').map(({ id }) => id)],
  ];

  const suggestions = new Map<string, RouteSuggestion>();
  for (const [group, routeIds] of groups) {
    for (const routeId of routeIds) {
      const route = index.getRoute(routeId);
      if (!route || suggestions.has(routeId)) continue;
      suggestions.set(routeId, {
        route,
        group,
        distanceM: distancesByRouteId.get(routeId) ?? null,
      });
    }
  }
  return [...suggestions.values()];
}
