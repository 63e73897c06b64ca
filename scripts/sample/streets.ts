import { findJunctions, ruler, slicePath } from './geometry';
import { parsePath, parsePosition, readTable, type Position } from './tables';

export interface Street {
  name: string;
  highway: string;
  path: Position[];
}

export type StreetIndex = Map<string, Street>;

const GRID_HALF_LENGTH_M = 2500;

export function getStreet(streets: StreetIndex, name: string): Street {
  const street = streets.get(name);
  if (!street) throw new Error(`Unknown street "${name}"`);
  return street;
}

/** Returns the junction of two streets; the one closest to `origin` when they meet repeatedly. */
export function getJunction(first: Street, second: Street, origin?: Position): Position {
  const junctions = findJunctions(first.path, second.path);
  if (origin) junctions.sort((a, b) => ruler.distance(origin, a) - ruler.distance(origin, b));
  const [junction] = junctions;
  if (!junction) throw new Error(`Streets "${first.name}" and "${second.name}" do not meet`);
  return junction;
}

/**
 * Avenues are listed as paths. A grid street is a straight line, given by a point and a bearing,
 * clipped between the streets named in its `from` and `to` columns.
 */
export function loadStreets(): StreetIndex {
  const avenues = readTable<'name' | 'highway' | 'path'>('avenues').map((row) => ({
    ...row,
    path: parsePath(row.path),
  }));
  const gridLines = readTable<'name' | 'highway' | 'lat' | 'lon' | 'bearing' | 'from' | 'to'>(
    'grid_streets',
  ).map((row) => ({
    ...row,
    path: [-GRID_HALF_LENGTH_M, GRID_HALF_LENGTH_M].map((distance) =>
      ruler.destination(parsePosition(row), distance, Number(row.bearing)),
    ),
  }));
  const unclipped = indexStreets([...avenues, ...gridLines]);
  const gridStreets = gridLines.map((line) => {
    const getEnd = (name: string) =>
      getJunction(line, getStreet(unclipped, name), parsePosition(line));
    return { ...line, path: slicePath(line.path, getEnd(line.from), getEnd(line.to)) };
  });
  return indexStreets([...avenues, ...gridStreets]);
}

function indexStreets(streets: Street[]): StreetIndex {
  return new Map(streets.map((street) => [street.name, street]));
}
