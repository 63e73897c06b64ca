import { randomUUID } from 'node:crypto';

import { RULES } from '../../src/constants/rules.generated';
import type { Crowding, DirectionId, ReportType } from '../../src/models/api';
import type { CatalogueIndex } from '../../src/models/catalogue';
import type { LatLon } from '../../src/models/geo';
import { projectOntoShape } from '../../src/services/geometry/projection';
import { getPositionAt } from '../../src/services/geometry/shape';
import type { DevServer } from './devServer';

interface RoutePoint extends LatLon {
  routeId: string;
  directionId: DirectionId;
}

/** Returns the point of a route that is `stopsAway` stops before the stop nearest to `rider`. */
export function locateBeforeRider(
  index: CatalogueIndex,
  routeId: string,
  rider: LatLon,
  stopsAway: number,
  directionId: DirectionId = 0,
): RoutePoint {
  const direction = index.getRoute(routeId).directions[directionId];
  const nextStopIndex = index.findNearestDirectionStop(direction, rider).stop.index - stopsAway + 1;
  const [previousM, nextM] = direction.stopDistancesM.slice(nextStopIndex - 1);
  const { lat, lon } = getPositionAt(index.getShape(direction), (previousM + nextM) / 2);
  return { routeId, directionId, lat, lon };
}

/** Sends a report as a new rider. */
export async function reportAt(
  server: DevServer,
  point: RoutePoint,
  type: ReportType = 'saw_pass',
  crowding: Crowding = null,
) {
  const { api } = await server.registerRider();
  await api.createReport({ id: randomUUID(), ...point, type, crowding });
}

/** Starts a shared trip as a new rider. */
export async function shareTripAt(server: DevServer, point: RoutePoint) {
  const { api } = await server.registerRider();
  return { api, trip: await api.startTrip(point) };
}

/** Finds a stop of a direction 0 that is beyond the report distance from its direction 1. */
export function findOneWayStop(index: CatalogueIndex) {
  for (const { id, directions } of index.network.routes.filter(
    (route) => route.directions.length === 2,
  )) {
    const stop = index
      .getDirectionStops(directions[0])
      .find(
        (point) =>
          projectOntoShape(index.getShape(directions[1]), point).offsetM >
          RULES.reportMaxDistanceM + 10,
      );
    if (stop) return { routeId: id, position: { lat: stop.lat, lon: stop.lon }, directions };
  }
  throw new Error('No route has a one-way stretch');
}
