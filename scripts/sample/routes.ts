import { measureAlong, slicePath } from './geometry';
import { createJunctionStop, createStreetStops, hasClearance, type Stop } from './stops';
import { getJunction, getStreet, type Street, type StreetIndex } from './streets';
import { parsePosition, readTable, type Position } from './tables';

interface Pattern {
  path: Position[];
  stops: Stop[];
}

export interface SampleRoute {
  id: string;
  agencyId: string;
  code: string;
  name: string;
  color: string;
  directions: (Pattern & { headsign: string })[];
}

type RouteColumn =
  | 'id'
  | 'agency_id'
  | 'code'
  | 'name'
  | 'color'
  | `${'outbound' | 'inbound'}_${'headsign' | 'streets'}`;

const MIN_ROUTE_STOP_SPACING_M = 150;

/** A row of stations.csv without a name is a bend of the track. */
function createStationPattern(routeId: string): Pattern {
  const points = readTable<'route_id' | 'name' | 'lat' | 'lon'>('stations')
    .filter((row) => row.route_id === routeId)
    .map((row) => ({ name: row.name, position: parsePosition(row) }));
  return {
    path: points.map((point) => point.position),
    stops: points.filter((point) => point.name),
  };
}

function getLegStops(street: Street, start: Position, end: Position, streets: StreetIndex): Stop[] {
  const startM = measureAlong(street.path, start);
  const endM = measureAlong(street.path, end);
  const stops = createStreetStops(street, streets).filter((stop) => {
    const distanceM = measureAlong(street.path, stop.position);
    return distanceM >= Math.min(startM, endM) && distanceM <= Math.max(startM, endM);
  });
  return startM <= endM ? stops : stops.reverse();
}

/** The first and last of `streetNames` are not travelled: they mark the terminal junctions. */
function createStreetPattern(streetNames: string, streets: StreetIndex): Pattern {
  const [firstStreet, ...rest] = streetNames.split(';').map((name) => getStreet(streets, name));
  const path: Position[] = [];
  const stops: Stop[] = [];
  rest.forEach((street, index) => {
    const nextStreet = rest[index + 1];
    if (!firstStreet || !nextStreet) return;
    const start = path.at(-1) ?? getJunction(street, firstStreet);
    const end = getJunction(street, nextStreet, start);
    path.push(...slicePath(street.path, start, end));
    if (index === 0) stops.push(createJunctionStop(street, firstStreet, start));
    const terminals =
      index === rest.length - 2 ? [createJunctionStop(street, nextStreet, end)] : [];
    for (const stop of getLegStops(street, start, end, streets)) {
      if (hasClearance([...stops, ...terminals], stop, MIN_ROUTE_STOP_SPACING_M)) stops.push(stop);
    }
    stops.push(...terminals);
  });
  return { path: path.filter((point, index) => `${point}` !== `${path[index - 1]}`), stops };
}

export function loadRoutes(streets: StreetIndex): SampleRoute[] {
  return readTable<RouteColumn>('routes').map((row) => {
    const outbound = row.outbound_streets
      ? createStreetPattern(row.outbound_streets, streets)
      : createStationPattern(row.id);
    const inbound = row.inbound_streets
      ? createStreetPattern(row.inbound_streets, streets)
      : { path: [...outbound.path].reverse(), stops: [...outbound.stops].reverse() };
    return {
      id: row.id,
      agencyId: row.agency_id,
      code: row.code,
      name: row.name,
      color: row.color,
      directions: [
        { ...outbound, headsign: row.outbound_headsign },
        { ...inbound, headsign: row.inbound_headsign },
      ],
    };
  });
}
