import type { RouteDirection, TransitMode, Vehicle } from '../../models/api';
import { getAgeSeconds, isExpired, isFaded } from '../activity/age';
import { estimateArrival, type ArrivalEstimate } from './estimate';
import { findClosestStopIndex, findNextStopIndex } from './stopIndexes';

interface ArrivalQuery {
  direction: Pick<RouteDirection, 'directionId' | 'stopDistancesM'>;
  mode: TransitMode;
  /** Null when the rider has neither a location nor a chosen stop. */
  riderStopIndex: number | null;
  vehicles: readonly Vehicle[];
  /** The present instant on the server's clock. */
  serverTimeMs: number;
}

interface Observation {
  vehicle: Vehicle;
  ageSeconds: number;
  isFaded: boolean;
  nearestStopIndex: number;
}

interface Approach {
  /** 1 when the rider's stop is the vehicle's next stop. */
  stopsAway: number;
  distanceM: number;
}

export type IncomingArrival = Observation &
  Approach & { status: 'incoming'; estimate: ArrivalEstimate };

export type Arrival =
  | IncomingArrival
  | (Observation & Approach & { status: 'may_have_passed' })
  | (Observation & { status: 'passed'; distanceM: number })
  | (Observation & { status: 'no_rider_stop' });

/** A report this close before a stop was made at it, about a vehicle that is leaving. */
const AT_STOP_REPORT_DISTANCE_M = 30;

const STATUS_ORDER: Arrival['status'][] = ['incoming', 'may_have_passed', 'passed'];

function createArrival(vehicle: Vehicle, query: ArrivalQuery): Arrival {
  const { riderStopIndex, mode } = query;
  const { stopDistancesM } = query.direction;
  const ageSeconds = getAgeSeconds(vehicle.observedAt, query.serverTimeMs);
  const observation: Observation = {
    vehicle,
    ageSeconds,
    isFaded: isFaded(ageSeconds),
    nearestStopIndex: findClosestStopIndex(stopDistancesM, vehicle.distanceAlongM),
  };
  if (riderStopIndex === null) return { ...observation, status: 'no_rider_stop' };

  const distanceM = (stopDistancesM[riderStopIndex] ?? 0) - vehicle.distanceAlongM;
  const passedWithinM = vehicle.type === 'trip' ? 0 : AT_STOP_REPORT_DISTANCE_M;
  if (distanceM <= passedWithinM)
    return { ...observation, status: 'passed', distanceM: Math.abs(distanceM) };

  const stopsAway = riderStopIndex - findNextStopIndex(stopDistancesM, vehicle.distanceAlongM) + 1;
  const approach = { ...observation, stopsAway, distanceM };
  const estimate = estimateArrival({
    mode,
    distanceM,
    recentSpeedMps: vehicle.speedMps,
    ageSeconds,
  });
  return estimate
    ? { ...approach, status: 'incoming', estimate }
    : { ...approach, status: 'may_have_passed' };
}

function getSortValue(arrival: Arrival): number {
  if (arrival.status === 'incoming') return arrival.estimate.earliestSeconds;
  return arrival.status === 'no_rider_stop' ? arrival.vehicle.distanceAlongM : arrival.distanceM;
}

/**
 * Describes the unexpired vehicles of `query.direction` in display order: incoming ones soonest
 * first, then those that may have passed, then those that have. Without a rider's stop the order
 * is that of the route.
 */
export function listArrivals(query: ArrivalQuery): Arrival[] {
  return query.vehicles
    .filter((vehicle) => vehicle.directionId === query.direction.directionId)
    .filter((vehicle) => !isExpired(vehicle.observedAt, query.serverTimeMs))
    .map((vehicle) => createArrival(vehicle, query))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
        getSortValue(first) - getSortValue(second),
    );
}
