import type { Arrival } from '../arrivals/arrivals';
import { findNextStopIndex } from '../arrivals/stopIndexes';

const MIN_STOP_COUNT = 6;
const MAX_STOP_COUNT = 18;

/** Fractions run from 0, the diagram's first stop, to 1, the rider's stop. */
export interface ApproachLayout {
  stopFractions: number[];
  vehicles: { arrival: Arrival; fraction: number }[];
}

/** Returns a position in stops: 2.5 is halfway between the stops with index 2 and 3. */
function getStopPosition(stopDistancesM: readonly number[], distanceAlongM: number): number {
  const nextIndex = findNextStopIndex(stopDistancesM, distanceAlongM);
  if (nextIndex === 0) return 0;
  const gapM = stopDistancesM[nextIndex] - stopDistancesM[nextIndex - 1];
  return nextIndex - (stopDistancesM[nextIndex] - distanceAlongM) / gapM;
}

/**
 * Spaces the stops before the rider's evenly, reaching back to the second incoming vehicle when
 * it fits. A first vehicle that is farther than the diagram reaches is drawn at its start.
 */
export function layOutApproach(
  stopDistancesM: readonly number[],
  riderStopIndex: number,
  arrivals: readonly Arrival[],
): ApproachLayout {
  const incoming = arrivals.filter((arrival) => arrival.status === 'incoming');
  const reaches = incoming.slice(0, 2).map(({ stopsAway }) => stopsAway);
  const reach = Math.max(
    MIN_STOP_COUNT,
    reaches[0] ?? 0,
    ...reaches.filter((count) => count <= MAX_STOP_COUNT),
  );
  const stopCount = Math.min(reach, MAX_STOP_COUNT, riderStopIndex);
  const firstIndex = riderStopIndex - stopCount;

  return {
    stopFractions: Array.from({ length: stopCount }, (_, offset) => offset / stopCount),
    vehicles: incoming
      .map((arrival) => {
        const position = getStopPosition(stopDistancesM, arrival.vehicle.distanceAlongM);
        return { arrival, fraction: (position - firstIndex) / Math.max(1, stopCount) };
      })
      .filter(({ fraction }, order) => fraction >= 0 || order === 0)
      .map(({ arrival, fraction }) => ({ arrival, fraction: Math.max(0, fraction) })),
  };
}
