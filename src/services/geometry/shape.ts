import { decode } from '@googlemaps/polyline-codec';

import type { Shape, ShapePoint, ShapePosition } from '../../models/shape';
import { measureBearing, measureDistance } from './distance';

/** Decodes a polyline of precision 5 and measures the distance along it at each point. */
export function decodeShape(polyline: string): Shape {
  const points: ShapePoint[] = [];
  let previous: ShapePoint | undefined;
  for (const coordinates of decode(polyline)) {
    const point = { lat: coordinates[0], lon: coordinates[1], distanceAlongM: 0 };
    if (previous) {
      point.distanceAlongM = previous.distanceAlongM + measureDistance(previous, point);
      // A repeated point would make a segment with no bearing.
      if (point.distanceAlongM === previous.distanceAlongM) continue;
    }
    points.push(point);
    previous = point;
  }
  if (points.length === 1) points.push(points[0]);
  return { points, lengthM: previous?.distanceAlongM ?? 0 };
}

/** Returns the index of the start point of the segment that contains `distanceAlongM`. */
function findSegmentIndex({ points }: Shape, distanceAlongM: number): number {
  let low = 0;
  let high = points.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (points[middle].distanceAlongM <= distanceAlongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the position at `fraction`, in [0, 1], of the segment from `start` to `end`. */
export function interpolateSegment(
  start: ShapePoint,
  end: ShapePoint,
  fraction: number,
): ShapePosition {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
    distanceAlongM: start.distanceAlongM + (end.distanceAlongM - start.distanceAlongM) * fraction,
    bearing: measureBearing(start, end),
  };
}

/** Returns the point and bearing at `distanceAlongM`, clamped to the ends of the shape. */
export function getPositionAt(shape: Shape, distanceAlongM: number): ShapePosition {
  const segmentIndex = findSegmentIndex(shape, distanceAlongM);
  const start = shape.points[segmentIndex];
  const end = shape.points[segmentIndex + 1];
  const lengthM = end.distanceAlongM - start.distanceAlongM;
  const fraction = lengthM > 0 ? (distanceAlongM - start.distanceAlongM) / lengthM : 0;
  return interpolateSegment(start, end, Math.min(1, Math.max(0, fraction)));
}

/** Returns the points from `fromM` to `toM`, with interpolated ends. */
export function sliceShape(shape: Shape, fromM: number, toM: number): ShapePoint[] {
  const first = getPositionAt(shape, fromM);
  const last = getPositionAt(shape, toM);
  const innerPoints = shape.points.filter(
    ({ distanceAlongM }) =>
      distanceAlongM > first.distanceAlongM && distanceAlongM < last.distanceAlongM,
  );
  return [first, ...innerPoints, last];
}
