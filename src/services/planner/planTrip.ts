import { TYPICAL_SPEED_MPS, WALKING_SPEED_MPS } from '../../constants/speeds';
import type { TripFare } from '../../models/fare';
import type { LatLon } from '../../models/geo';
import type { MaxTransfers, Plan, PlanLeg, PlanOption } from '../../models/plan';
import type { CatalogueIndex } from '../../models/catalogue';
import { calculateTripFare } from '../fares/calculateFare';
import { measureDistance } from '../geometry/distance';
import { memoizeByObject } from '../../utils/memoize';
import {
  type Candidate,
  findCandidates,
  listRides,
  listRoutes,
  MAX_WALK_M,
  type Ride,
} from './findCandidates';

const MAX_OPTION_COUNT = 5;

function measureTotalWalk(candidate: Candidate): number {
  return listRides(candidate).reduce((sum, { walkM }) => sum + walkM, candidate.finalWalkM);
}

/** Orders by whole minutes, then by fare with unknown fares last, then by exact time. */
function rankCandidates(
  candidates: Candidate[],
  getFare: (candidate: Candidate) => TripFare,
): Candidate[] {
  const getCentavos = (candidate: Candidate) =>
    getFare(candidate).totalCentavos ?? Number.MAX_SAFE_INTEGER;
  return candidates.sort(
    (first, second) =>
      Math.round(first.seconds / 60) - Math.round(second.seconds / 60) ||
      getCentavos(first) - getCentavos(second) ||
      first.seconds - second.seconds,
  );
}

/**
 * Keeps the best candidate of each sequence of route codes, and adds other branches of the same
 * codes only to fill the list. The result keeps the ranking order.
 */
function selectVariedCandidates(rankedCandidates: Candidate[]): Candidate[] {
  const selected = new Set<Candidate>();
  const codeSequences = new Set<string>();
  for (const candidate of rankedCandidates) {
    if (selected.size === MAX_OPTION_COUNT) break;
    const codeSequence = JSON.stringify(listRoutes(candidate).map(({ mode, code }) => mode + code));
    if (!codeSequences.has(codeSequence)) selected.add(candidate);
    codeSequences.add(codeSequence);
  }
  for (const candidate of rankedCandidates) {
    if (selected.size === MAX_OPTION_COUNT) break;
    selected.add(candidate);
  }
  return rankedCandidates.filter((candidate) => selected.has(candidate));
}

function createLeg(index: CatalogueIndex, { walkM, board, alight }: Ride): PlanLeg {
  const { route, direction } = board.pattern;
  const stops = index.getDirectionStops(direction);
  return {
    route,
    direction,
    walkM,
    boardStop: stops[board.index],
    alightStop: stops[alight.index],
    rideSeconds: (alight.distanceAlongM - board.distanceAlongM) / TYPICAL_SPEED_MPS[route.mode],
  };
}

/**
 * Returns up to five options from `origin` to `destination`, fastest first. Walking is
 * suggested under `MAX_WALK_M`, and up to twice that distance when no option is faster.
 */
export function planTrip(
  index: CatalogueIndex,
  origin: LatLon,
  destination: LatLon,
  maxTransfers: MaxTransfers = 1,
): Plan {
  const distanceM = measureDistance(origin, destination);
  const isShortTrip = distanceM < MAX_WALK_M;

  // Beside the suggested walk, an option that saves no walking is of no use.
  const candidates = findCandidates(index.network, origin, destination, maxTransfers).filter(
    (candidate) => !isShortTrip || measureTotalWalk(candidate) < distanceM,
  );
  const getFare = memoizeByObject((candidate: Candidate) =>
    calculateTripFare(listRoutes(candidate).map(({ fareId }) => index.getFare(fareId))),
  );

  const options = selectVariedCandidates(rankCandidates(candidates, getFare)).map(
    (candidate): PlanOption => ({
      id: JSON.stringify(listRoutes(candidate).map(({ id }) => id)),
      legs: listRides(candidate).map((ride) => createLeg(index, ride)),
      finalWalkM: candidate.finalWalkM,
      durationSeconds: candidate.seconds,
      fare: getFare(candidate),
    }),
  );

  const walk = { distanceM, durationSeconds: distanceM / WALKING_SPEED_MPS };
  const isWalkFastest =
    distanceM <= 2 * MAX_WALK_M &&
    options.every(({ durationSeconds }) => durationSeconds >= walk.durationSeconds);
  return { walk: isShortTrip || isWalkFastest ? walk : null, options };
}
