import type { Fare, Network, Route, RouteDirection, Stop } from './api';
import type { LatLon } from './geo';
import type { Shape } from './shape';

/** One visit of a direction to a stop. A loop visits the same stop `id` twice. */
export interface DirectionStop extends Stop {
  /** Position in the direction's `stopIds`. */
  index: number;
  distanceAlongM: number;
}

export interface StopMatch<StopType extends Stop = Stop> {
  stop: StopType;
  /** Straight-line distance from the queried point. */
  distanceM: number;
}

export interface NearbyRoute {
  route: Route;
  /** The direction whose shape passes closest. */
  direction: RouteDirection;
  /** Distance to the closest segment of `direction`. */
  distanceM: number;
  nearestStop: DirectionStop;
}

/** Read access to a catalogue. Derived data is built on first use and keeps its identity. */
export interface CatalogueIndex {
  network: Network;
  getRoute(routeId: string): Route | undefined;
  getStop(stopId: string): Stop | undefined;
  getFare(fareId: string | null): Fare | undefined;
  getShape(direction: RouteDirection): Shape;
  getDirectionStops(direction: RouteDirection): DirectionStop[];
  findNearestDirectionStop(direction: RouteDirection, point: LatLon): StopMatch<DirectionStop>;
  /** Returns the nearest stop at any distance, or undefined when the network has no stops. */
  findNearestStop(point: LatLon): StopMatch | undefined;
}
