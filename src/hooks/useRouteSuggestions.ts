import { useMemo } from 'react';

import type { Route } from '../models/api';
import { findNearbyRoutes, NEARBY_RADIUS_M } from '../services/nearby/findNearbyRoutes';
import { useSelectionStore } from '../stores/selectionStore';
import { useCatalogue } from './useCatalogue';
import { useCoarsePosition } from './useCoarsePosition';
import { useFavourites } from './useFavourites';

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
  const position = useCoarsePosition();
  const favouriteIds = useFavourites().routes.map(({ id }) => id);
  const recentIds = useSelectionStore((state) => state.recentRouteIds);
  const distancesByRouteId = useMemo(() => {
    const nearbyRoutes = position ? findNearbyRoutes(index, position, NEARBY_RADIUS_M) : [];
    return new Map(nearbyRoutes.map(({ route, distanceM }) => [route.id, distanceM]));
  }, [index, position]);

  const nearbyIds = [...distancesByRouteId.keys()];
  const groups: [RouteSuggestion['group'], readonly string[]][] = [
    ['favourite', favouriteIds],
    ['recent', recentIds.slice(0, MAX_RECENT_COUNT)],
    ['liveNearby', nearbyIds.filter((id) => ageSecondsByRouteId.has(id)).slice(0, MAX_GROUP_SIZE)],
    ['nearby', nearbyIds.slice(0, MAX_GROUP_SIZE)],
    ['metro', index.network.routes.filter(({ mode }) => mode === 'metro').map(({ id }) => id)],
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
