import { TYPICAL_SPEED_MPS } from '../../constants/speeds';
import type { StopPattern, StopVisit } from '../catalogue/stopGraph';

/** A visit where a ride may start or end, with the time that the rest of the trip takes. */
export interface RideEndpoint {
  visit: StopVisit;
  seconds: number;
}

/**
 * Pairs each visit of `pattern` with its fastest endpoint, in one pass. `endpoints` is sparse and
 * indexed like `pattern.visits`. With `step` 1 an endpoint precedes the visit, and with -1 it
 * follows it. An endpoint is never paired with another visit to its own stop. `onPair` receives
 * the endpoint's seconds plus those of the ride.
 */
export function sweepPattern<Endpoint extends RideEndpoint>(
  pattern: StopPattern,
  endpoints: (Endpoint | undefined)[],
  step: 1 | -1,
  onPair: (visit: StopVisit, endpoint: Endpoint, seconds: number) => void,
): void {
  const { visits } = pattern;
  const secondsPerMetre = step / TYPICAL_SPEED_MPS[pattern.route.mode];
  // A cost is an endpoint's seconds referred to the start of the shape, so that costs compare.
  let best: Endpoint | undefined;
  let bestCost = Infinity;
  // The fastest endpoint at a stop other than that of `best`.
  let fallback: Endpoint | undefined;
  let fallbackCost = Infinity;

  const visitCount = visits.length;
  for (let index = step > 0 ? 0 : visitCount - 1; index >= 0 && index < visitCount; index += step) {
    const visit = visits[index];
    const shapeSeconds = visit.distanceAlongM * secondsPerMetre;
    const isBestElsewhere = best?.visit.node !== visit.node;
    if (best && isBestElsewhere) onPair(visit, best, bestCost + shapeSeconds);
    else if (fallback) onPair(visit, fallback, fallbackCost + shapeSeconds);

    const endpoint = endpoints[index];
    if (!endpoint) continue;
    const cost = endpoint.seconds - shapeSeconds;
    if (cost < bestCost) {
      if (isBestElsewhere) {
        fallback = best;
        fallbackCost = bestCost;
      }
      best = endpoint;
      bestCost = cost;
    } else if (isBestElsewhere && cost < fallbackCost) {
      fallback = endpoint;
      fallbackCost = cost;
    }
  }
}
