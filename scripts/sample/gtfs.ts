import type { SampleRoute } from './routes';
import type { Stop } from './stops';

type GtfsTable = Record<string, string | number>[];

const ROUTE_TYPE_METRO = 1;
const ROUTE_TYPE_BUS = 3;

/** Routes share a stop when they stop at the same position; the first name is kept. */
function indexStops(stops: Stop[]): Map<string, Stop & { id: string }> {
  const stopsByPosition = new Map<string, Stop & { id: string }>();
  for (const stop of stops) {
    const key = `${stop.position}`;
    if (!stopsByPosition.has(key)) {
      stopsByPosition.set(key, { ...stop, id: `s${stopsByPosition.size + 1}` });
    }
  }
  return stopsByPosition;
}

/** Returns the generated GTFS tables by file name. The sample has no timetable. */
export function createGtfsTables(routes: SampleRoute[]): Record<string, GtfsTable> {
  const trips = routes.flatMap((route) =>
    route.directions.map((direction, directionId) => ({
      ...direction,
      id: `${route.id}:${directionId}`,
      routeId: route.id,
      directionId,
    })),
  );
  const stopsByPosition = indexStops(trips.flatMap((trip) => trip.stops));
  return {
    'routes.txt': routes.map((route) => ({
      route_id: route.id,
      agency_id: route.agencyId,
      route_short_name: route.code,
      route_long_name: route.name,
      route_type: route.agencyId === 'metrorrey' ? ROUTE_TYPE_METRO : ROUTE_TYPE_BUS,
      route_color: route.color,
    })),
    'trips.txt': trips.map((trip) => ({
      route_id: trip.routeId,
      service_id: 'daily',
      trip_id: trip.id,
      trip_headsign: trip.headsign,
      direction_id: trip.directionId,
      shape_id: trip.id,
    })),
    'stops.txt': [...stopsByPosition.values()].map(({ id, name, position: [lon, lat] }) => ({
      stop_id: id,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lon,
    })),
    'stop_times.txt': trips.flatMap((trip) =>
      trip.stops.map((stop, index) => ({
        trip_id: trip.id,
        arrival_time: '',
        departure_time: '',
        stop_id: stopsByPosition.get(`${stop.position}`)?.id ?? '',
        stop_sequence: index,
      })),
    ),
    'shapes.txt': trips.flatMap((trip) =>
      trip.path.map(([lon, lat], index) => ({
        shape_id: trip.id,
        shape_pt_lat: lat,
        shape_pt_lon: lon,
        shape_pt_sequence: index,
      })),
    ),
  };
}
