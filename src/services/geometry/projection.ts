import type { LatLon } from '../../models/geo';
import type { Shape, ShapeProjection, ShapeRange } from '../../models/shape';
import { getLongitudeScale, METRES_PER_DEGREE } from './distance';
import { interpolateSegment, sliceShape } from './shape';

interface SegmentMatch {
  /** Index of the segment's start point. */
  segmentIndex: number;
  /** Position of the closest point on the segment, in [0, 1]. */
  fraction: number;
  offsetM: number;
}

/**
 * Returns the segment closest to `point` among those that join `points[firstIndex]` to
 * `points[lastIndex]`. The distance is equirectangular at the latitude of `point`.
 */
export function findClosestSegment(
  points: readonly LatLon[],
  point: LatLon,
  firstIndex = 0,
  lastIndex = points.length - 1,
): SegmentMatch {
  const { lat, lon } = point;
  const longitudeScale = getLongitudeScale(lat);
  let closestIndex = firstIndex;
  let closestFraction = 0;
  let closestSquare = Infinity;
  let startX = (points[firstIndex].lon - lon) * longitudeScale;
  let startY = points[firstIndex].lat - lat;

  for (let index = firstIndex; index < lastIndex; index++) {
    const end = points[index + 1];
    const endX = (end.lon - lon) * longitudeScale;
    const endY = end.lat - lat;
    const deltaX = endX - startX;
    const deltaY = endY - startY;
    const dotProduct = -(startX * deltaX + startY * deltaY);
    const lengthSquare = deltaX * deltaX + deltaY * deltaY;
    let fraction = 0;
    if (dotProduct > 0) fraction = dotProduct < lengthSquare ? dotProduct / lengthSquare : 1;
    const x = startX + deltaX * fraction;
    const y = startY + deltaY * fraction;
    const square = x * x + y * y;
    if (square < closestSquare) {
      closestIndex = index;
      closestFraction = fraction;
      closestSquare = square;
    }
    startX = endX;
    startY = endY;
  }

  return {
    segmentIndex: closestIndex,
    fraction: closestFraction,
    offsetM: Math.sqrt(closestSquare) * METRES_PER_DEGREE,
  };
}

/**
 * Returns the position on `shape` closest to `point`. Pass a `range` that starts at the previous
 * position to match by continuity where the shape uses a street twice.
 */
export function projectOntoShape(shape: Shape, point: LatLon, range?: ShapeRange): ShapeProjection {
  const points = range ? sliceShape(shape, range.fromM, range.toM) : shape.points;
  const { segmentIndex, fraction, offsetM } = findClosestSegment(points, point);
  return {
    ...interpolateSegment(points[segmentIndex], points[segmentIndex + 1], fraction),
    offsetM,
  };
}
