import { lineString } from '@turf/helpers';
import { lineIntersect } from '@turf/line-intersect';
import CheapRuler from 'cheap-ruler';

import type { Position } from './tables';

const CITY_LATITUDE = 25.68;
/** A path that ends this close to another one forms a T junction with it. */
const JUNCTION_TOLERANCE_M = 40;

export const ruler = new CheapRuler(CITY_LATITUDE, 'meters');

export function roundPosition([lon = 0, lat = 0]: number[]): Position {
  return [Number(lon.toFixed(5)), Number(lat.toFixed(5))];
}

export function measureOffset(path: Position[], position: Position): number {
  return ruler.distance(position, ruler.pointOnLine(path, position).point);
}

export function measureAlong(path: Position[], position: Position): number {
  const { index, point } = ruler.pointOnLine(path, position);
  return ruler.lineDistance([...path.slice(0, index + 1), point]);
}

function getEndpoints(path: Position[]): Position[] {
  return path.filter((_, index) => index === 0 || index === path.length - 1);
}

/** Returns the points at which two paths cross or form a T junction. */
export function findJunctions(first: Position[], second: Position[]): Position[] {
  const crossings = lineIntersect(lineString(first), lineString(second)).features;
  return [
    ...crossings.map((crossing) => roundPosition(crossing.geometry.coordinates)),
    ...getEndpoints(first).filter((end) => measureOffset(second, end) <= JUNCTION_TOLERANCE_M),
    ...getEndpoints(second).filter((end) => measureOffset(first, end) <= JUNCTION_TOLERANCE_M),
  ];
}

/** Returns the part of `path` between two points, ordered from `start` to `end`. */
export function slicePath(path: Position[], start: Position, end: Position): Position[] {
  const slice = ruler.lineSlice(start, end, path).map(roundPosition);
  return measureAlong(path, start) <= measureAlong(path, end) ? slice : slice.reverse();
}
