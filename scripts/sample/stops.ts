import { findJunctions, measureAlong, roundPosition, ruler } from './geometry';
import type { Street, StreetIndex } from './streets';
import { parsePosition, readTable, type Position } from './tables';

export interface Stop {
  name: string;
  position: Position;
}

const MIN_STOP_SPACING_M = 250;
const DISTRICT_STOP_SPACING_M = 450;
const HIGHWAY_RANKS = ['trunk', 'primary', 'secondary', 'tertiary', 'residential', 'pedestrian'];

const districts = readTable<'name' | 'tag' | 'lat' | 'lon'>('labels')
  .filter((label) => label.tag === 'place=suburb')
  .map((label) => ({ name: label.name, position: parsePosition(label) }));

export function createJunctionStop(street: Street, crossStreet: Street, position: Position): Stop {
  return { name: `${street.name} / ${crossStreet.name}`, position };
}

function createDistrictStop(street: Street, position: Position): Stop {
  const nearest = districts.reduce((best, district) =>
    ruler.distance(position, district.position) < ruler.distance(position, best.position)
      ? district
      : best,
  );
  return { name: `${street.name} / Col. ${nearest.name}`, position };
}

export function hasClearance(stops: Stop[], stop: Stop, spacingM = MIN_STOP_SPACING_M): boolean {
  return stops.every((other) => ruler.distance(other.position, stop.position) >= spacingM);
}

/**
 * Returns the stops of `street` in path order: its junctions, major streets first, then stops
 * named after the nearest district wherever junctions are far apart.
 */
export function createStreetStops(street: Street, streets: StreetIndex): Stop[] {
  const stops: Stop[] = [];
  const crossStreets = [...streets.values()]
    .filter((other) => other !== street)
    .sort((a, b) => HIGHWAY_RANKS.indexOf(a.highway) - HIGHWAY_RANKS.indexOf(b.highway));
  for (const crossStreet of crossStreets) {
    for (const junction of findJunctions(street.path, crossStreet.path)) {
      const stop = createJunctionStop(street, crossStreet, junction);
      if (hasClearance(stops, stop)) stops.push(stop);
    }
  }
  const lengthM = ruler.lineDistance(street.path);
  for (let distanceM = 0; distanceM < lengthM; distanceM += DISTRICT_STOP_SPACING_M / 3) {
    const stop = createDistrictStop(street, roundPosition(ruler.along(street.path, distanceM)));
    if (!hasClearance(stops, stop, DISTRICT_STOP_SPACING_M)) continue;
    const duplicateCount = stops.filter((other) => other.name.startsWith(stop.name)).length;
    stops.push(duplicateCount ? { ...stop, name: `${stop.name} ${duplicateCount + 1}` } : stop);
  }
  return stops.sort(
    (a, b) => measureAlong(street.path, a.position) - measureAlong(street.path, b.position),
  );
}
