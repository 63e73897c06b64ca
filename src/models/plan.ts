import type { Route, RouteDirection } from './api';
import type { DirectionStop } from './catalogue';
import type { TripFare } from './fare';
import type { LatLon } from './geo';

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

export interface PlanWalk {
  distanceM: number;
  durationSeconds: number;
}

export interface Plan {
  /** Set when the two points are close enough to suggest walking first. */
  walk: PlanWalk | null;
  options: PlanOption[];
}

export type MaxTransfers = 1 | 2;

export type EndpointKind = 'origin' | 'destination';

export interface Endpoint extends LatLon {
  /** True for the rider's position at the time of planning, false for a picked point. */
  isRiderLocation: boolean;
}

export type Endpoints = Record<EndpointKind, Endpoint | null>;
