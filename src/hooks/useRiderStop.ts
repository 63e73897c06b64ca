import type { Route, RouteDirection } from '../models/api';
import type { DirectionStop } from '../models/catalogue';
import { useLocationStore } from '../stores/locationStore';
import { useRiderStopStore } from '../stores/riderStopStore';
import { useCatalogue } from './useCatalogue';

/** Beyond this, the rider is not waiting at any stop of the route. */
const MAX_RIDER_STOP_DISTANCE_M = 5_000;

/** Returns the stop that the rider tapped, else the nearest one; null without a location nearby. */
export function useRiderStop(
  route: Route | undefined,
  direction: RouteDirection | undefined,
): DirectionStop | null {
  const index = useCatalogue();
  const chosenStop = useRiderStopStore((state) => state.chosenStop);
  const isChosen =
    chosenStop?.routeId === route?.id && chosenStop?.directionId === direction?.directionId;

  return useLocationStore(({ position }) => {
    if (!direction) return null;
    if (chosenStop && isChosen)
      return index.getDirectionStops(direction)[chosenStop.stopIndex] ?? null;
    if (!position) return null;
    const { stop, distanceM } = index.findNearestDirectionStop(direction, position);
    return distanceM <= MAX_RIDER_STOP_DISTANCE_M ? stop : null;
  });
}
