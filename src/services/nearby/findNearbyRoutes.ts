import type { Route } from '../../models/api';
import type { CatalogueIndex, NearbyRoute } from '../../models/catalogue';
import type { LatLon } from '../../models/geo';
import {
  findClosestPoint,
  getLongitudeScale,
  getSearchBox,
  METRES_PER_DEGREE,
} from '../geometry/distance';
import { findClosestSegment } from '../geometry/projection';
import { getSegmentIndex, type SegmentRun } from './segmentIndex';

export const NEARBY_RADIUS_M = 800;
export const NEARBY_WIDE_RADIUS_M = 1500;

interface RunCandidate {
  run: SegmentRun;
  /** Distance to the run's bounding box: no segment of the run is closer. */
  lowerBoundM: number;
}

function findCandidatesByRoute(
  index: CatalogueIndex,
  point: LatLon,
  radiusM: number,
): Map<Route, RunCandidate[]> {
  const { lat, lon } = point;
  const longitudeScale = getLongitudeScale(lat);
  const { runs, spatialIndex } = getSegmentIndex(index);
  const candidatesByRoute = new Map<Route, RunCandidate[]>();

  for (const runIndex of spatialIndex.search(...getSearchBox(point, radiusM))) {
    const run = runs[runIndex];
    const east = Math.max(run.west - lon, 0, lon - run.east) * longitudeScale;
    const north = Math.max(run.south - lat, 0, lat - run.north);
    const lowerBoundM = Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
    if (lowerBoundM > radiusM) continue;
    const candidates = candidatesByRoute.get(run.route);
    if (candidates) candidates.push({ run, lowerBoundM });
    else candidatesByRoute.set(run.route, [{ run, lowerBoundM }]);
  }
  return candidatesByRoute;
}

function findClosestRun(
  candidates: RunCandidate[],
  point: LatLon,
): { run: SegmentRun; distanceM: number } {
  candidates.sort((first, second) => first.lowerBoundM - second.lowerBoundM);
  let closest = { run: candidates[0].run, distanceM: Infinity };
  for (const { run, lowerBoundM } of candidates) {
    if (lowerBoundM >= closest.distanceM) break;
    const { offsetM } = findClosestSegment(run.points, point, run.firstIndex, run.lastIndex);
    if (offsetM < closest.distanceM) closest = { run, distanceM: offsetM };
  }
  return closest;
}

/** Returns the routes with a segment at most `radiusM` from `point`, closest first. */
export function findNearbyRoutes(
  index: CatalogueIndex,
  point: LatLon,
  radiusM: number = NEARBY_RADIUS_M,
): NearbyRoute[] {
  if (index.network.routes.length === 0) return [];

  const nearbyRoutes: NearbyRoute[] = [];
  findCandidatesByRoute(index, point, radiusM).forEach((candidates, route) => {
    const { run, distanceM } = findClosestRun(candidates, point);
    if (distanceM > radiusM) return;
    const nearestStop = findClosestPoint(index.getDirectionStops(run.direction), point);
    nearbyRoutes.push({ route, direction: run.direction, distanceM, nearestStop });
  });
  return nearbyRoutes.sort(
    (first, second) =>
      first.distanceM - second.distanceM || (first.route.id < second.route.id ? -1 : 1),
  );
}
