import type { DirectionId, Route, RouteDirection } from '../../models/api';
import type { Position } from '../../models/location';
import type { CatalogueIndex } from '../../models/catalogue';
import { suggestDirection } from '../geometry/suggestDirection';

export function suggestRouteDirection(
  index: CatalogueIndex,
  route: Route,
  position: Position,
  viewedDirectionId: DirectionId,
): DirectionId {
  const shapes = route.directions.map((direction) => ({
    directionId: direction.directionId,
    shape: index.getShape(direction),
  }));
  return suggestDirection(shapes, { ...position, heading: position.headingDeg }, viewedDirectionId);
}

/** Returns undefined for a one-way route. */
export function findOppositeDirection(
  route: Route,
  directionId: DirectionId,
): RouteDirection | undefined {
  return route.directions.find((direction) => direction.directionId !== directionId);
}
