import type { LatLon } from '../../models/geo';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the length of a degree of longitude at `lat`, in degrees of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the equirectangular distance in metres, at the mid-latitude of the two points. */
export function measureDistance(from: LatLon, to: LatLon): number {
  const east = (to.lon - from.lon) * getLongitudeScale((from.lat + to.lat) / 2);
  const north = to.lat - from.lat;
  return Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
}

/** Returns degrees clockwise from north, in [0, 360). */
export function measureBearing(from: LatLon, to: LatLon): number {
  const east = (to.lon - from.lon) * getLongitudeScale((from.lat + to.lat) / 2);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the smaller angle between two bearings, in [0, 180]. */
export function measureAngle(firstBearing: number, secondBearing: number): number {
  const difference = Math.abs(firstBearing - secondBearing) % 360;
  return Math.min(difference, 360 - difference);
}

/** Returns [west, south, east, north] of a box that contains the circle around `center`. */
export function getSearchBox(center: LatLon, radiusM: number): [number, number, number, number] {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lonRadius = latRadius / getLongitudeScale(Math.min(90, Math.abs(center.lat) + latRadius));
  return [
    center.lon - lonRadius,
    center.lat - latRadius,
    center.lon + lonRadius,
    center.lat + latRadius,
  ];
}

/** Returns the first of the non-empty `candidates` that is closest to `point`. */
export function findClosestPoint<Point extends LatLon>(
  candidates: readonly Point[],
  point: LatLon,
): Point {
  const { lat, lon } = point;
  const longitudeScale = getLongitudeScale(lat);
  let closest = candidates[0];
  let closestSquare = Infinity;
  for (const candidate of candidates) {
    const east = (candidate.lon - lon) * longitudeScale;
    const north = candidate.lat - lat;
    const square = east * east + north * north;
    if (square < closestSquare) {
      closest = candidate;
      closestSquare = square;
    }
  }
  return closest;
}
