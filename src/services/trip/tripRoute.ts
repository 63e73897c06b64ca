import type { DirectionId, Route, RouteDirection } from '../../models/api';
import type { DirectionStop, CatalogueIndex } from '../../models/catalogue';
import type { Shape } from '../../models/shape';

export interface TripTarget {
  routeId: string;
  directionId: DirectionId;
}

export interface TripRoute {
  route: Route;
  direction: RouteDirection;
  shape: Shape;
  stops: DirectionStop[];
}

/** Returns undefined when a catalogue update has retired the route or its direction. */
export function findTripRoute(
  catalogue: CatalogueIndex,
  { routeId, directionId }: TripTarget,
): TripRoute | undefined {
  const route = catalogue.getRoute(routeId);
  const direction = route?.directions.find((candidate) => candidate.directionId === directionId);
  if (!route || !direction) return undefined;
  const shape = catalogue.getShape(direction);
  return { route, direction, shape, stops: catalogue.getDirectionStops(direction) };
}
