import { useMemo } from 'react';

import { findNearbyRoutes } from '../services/nearby/findNearbyRoutes';
import { useCatalogue } from './useCatalogue';
import { useCoarsePosition } from './useCoarsePosition';

/** Returns the distance in metres of each route near the rider, by route id, closest first. */
export function useRouteDistances(): ReadonlyMap<string, number> {
  const catalogue = useCatalogue();
  const position = useCoarsePosition();
  return useMemo(() => {
    const nearbyRoutes = position ? findNearbyRoutes(catalogue, position) : [];
    return new Map(nearbyRoutes.map(({ route, distanceM }) => [route.id, distanceM]));
  }, [catalogue, position]);
}
