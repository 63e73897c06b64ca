import type { Route, RouteDirection } from './api';
import type { DirectionStop } from './catalogue';
import type { TripFare } from './fare';

export interface PlanLeg {
  route: Route;
  direction: RouteDirection;
  /** Straight-line distance to `boardStop`, from the origin or the previous leg's `alightStop`. */
  walkM: number;
  boardStop: DirectionStop;
  alightStop: DirectionStop;
  rideSeconds: number;
}

export interface PlanOption {
  /** Unique within a plan, since a plan has one option for each route sequence. */
  id: string;
  legs: PlanLeg[];
  /** Straight-line distance from the last stop to the destination. */
  finalWalkM: number;
  /** Estimated from walking and riding distance. It excludes waiting. */
  durationSeconds: number;
  fare: TripFare;
}

export interface Plan {
  /** Set when the two points are close enough to suggest walking first. */
  walk: { distanceM: number; durationSeconds: number } | null;
  options: PlanOption[];
}

export type MaxTransfers = 1 | 2;
