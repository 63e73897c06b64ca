import type { Route, RouteDirection, Stop } from './api';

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
