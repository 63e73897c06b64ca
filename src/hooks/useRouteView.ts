import { useEffect, useMemo } from 'react';

import type { Route, RouteDirection } from '../models/api';
import type { DirectionStop } from '../models/catalogue';
import type { Shape } from '../models/shape';
import { listArrivals, type Arrival } from '../services/arrivals/arrivals';
import { suggestRouteDirection } from '../services/activity/direction';
import { useLocationStore } from '../stores/locationStore';
import { selectDirection, useSelectionStore } from '../stores/selectionStore';
import { useRouteActivity, type RouteActivityState } from './useActivity';
import { useCatalogue } from './useCatalogue';
import { useRiderStop } from './useRiderStop';

export interface RouteSelection {
  route: Route;
  direction: RouteDirection;
}

/** Everything that the Map shows about one direction of a route. */
export interface RouteView extends RouteSelection {
  shape: Shape;
  stops: DirectionStop[];
  riderStop: DirectionStop | null;
  activity: RouteActivityState;
  arrivals: Arrival[];
}

/** Returns the selected route, or null when there is none or the catalogue has retired it. */
export function useRouteSelection(): RouteSelection | null {
  const index = useCatalogue();
  const routeId = useSelectionStore((state) => state.routeId);
  const directionId = useSelectionStore((state) => state.directionId);
  const route = routeId === null ? undefined : index.getRoute(routeId);

  // The closest direction is fixed at the first position, so that it does not flip as GPS drifts.
  const suggestedId = useLocationStore(({ position }) =>
    route && position && directionId === null
      ? suggestRouteDirection(index, route, position, 0)
      : null,
  );
  useEffect(() => {
    if (suggestedId !== null) selectDirection(suggestedId);
  }, [suggestedId]);

  const direction = route?.directions.find(
    (item) => item.directionId === (directionId ?? suggestedId),
  );
  return route ? { route, direction: direction ?? route.directions[0] } : null;
}

export function useRouteView(
  selection: RouteSelection | null,
  shouldAlwaysPoll: boolean,
): RouteView | null {
  const { route, direction } = selection ?? {};
  const index = useCatalogue();
  const activity = useRouteActivity(route?.id ?? null, shouldAlwaysPoll);
  const riderStop = useRiderStop(route, direction);

  return useMemo(() => {
    if (!route || !direction) return null;
    const arrivals = listArrivals({
      direction,
      mode: route.mode,
      riderStopIndex: riderStop?.index ?? null,
      vehicles: activity.vehicles,
      serverTimeMs: activity.serverNowMs,
    });
    const shape = index.getShape(direction);
    const stops = index.getDirectionStops(direction);
    return { route, direction, shape, stops, riderStop, activity, arrivals };
  }, [activity, direction, index, riderStop, route]);
}
