import type { DirectionStop } from '../../models/catalogue';
import type { Arrival } from '../arrivals/arrivals';

export type TimelineItem =
  | { type: 'stop'; key: string; distanceAlongM: number; stop: DirectionStop }
  | { type: 'vehicle'; key: string; distanceAlongM: number; arrival: Arrival };

/** Returns the stops and vehicles in travel order. A vehicle at a stop follows that stop. */
export function createTimeline(
  stops: readonly DirectionStop[],
  arrivals: readonly Arrival[],
): TimelineItem[] {
  const stopItems = stops.map((stop): TimelineItem => ({
    type: 'stop',
    key: `stop:${stop.index}`,
    distanceAlongM: stop.distanceAlongM,
    stop,
  }));
  const vehicleItems = arrivals.map((arrival): TimelineItem => ({
    type: 'vehicle',
    key: `vehicle:${arrival.vehicle.id}`,
    distanceAlongM: arrival.vehicle.distanceAlongM,
    arrival,
  }));
  return [...stopItems, ...vehicleItems].sort(
    (first, second) => first.distanceAlongM - second.distanceAlongM,
  );
}
