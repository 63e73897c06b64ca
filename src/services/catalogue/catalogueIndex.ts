import type { Fare, Network, Route, RouteDirection, Stop } from '../../models/api';
import type { CatalogueIndex, DirectionStop, StopMatch } from '../../models/catalogue';
import type { LatLon } from '../../models/geo';
import { memoizeByObject } from '../../utils/memoize';
import { findClosestPoint, measureDistance } from '../geometry/distance';
import { decodeShape } from '../geometry/shape';
import { findNodesWithin, getStopGraph } from './stopGraph';

/** Most points of the city have a stop within this radius, which avoids a scan of all stops. */
const NEAREST_STOP_RADIUS_M = 500;

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

function matchNearestStop<StopType extends Stop>(
  stops: StopType[],
  point: LatLon,
): StopMatch<StopType> {
  const stop = findClosestPoint(stops, point);
  return { stop, distanceM: measureDistance(point, stop) };
}

const getRoutesById = memoizeByObject(indexById<Route>);
const getStopsById = memoizeByObject(indexById<Stop>);
const getShape = memoizeByObject((direction: RouteDirection) => decodeShape(direction.polyline));

export function createCatalogueIndex({
  network,
  fares,
}: {
  network: Network;
  fares: Fare[];
}): CatalogueIndex {
  const faresById = indexById(fares);

  const getDirectionStops = memoizeByObject((direction: RouteDirection) => {
    const stopsById = getStopsById(network.stops);
    return direction.stopIds.map((id, index): DirectionStop => {
      const stop = stopsById.get(id);
      if (!stop) throw new Error(`Direction to ${direction.headsign} refers to unknown stop ${id}`);
      const { name, lat, lon } = stop;
      return { id, name, lat, lon, index, distanceAlongM: direction.stopDistancesM[index] };
    });
  });

  return {
    network,
    getRoute: (routeId) => getRoutesById(network.routes).get(routeId),
    getStop: (stopId) => getStopsById(network.stops).get(stopId),
    getFare: (fareId) => (fareId === null ? undefined : faresById.get(fareId)),
    getShape,
    getDirectionStops,

    findNearestDirectionStop: (direction, point) =>
      matchNearestStop(getDirectionStops(direction), point),

    findNearestStop(point) {
      const matches = findNodesWithin(getStopGraph(network), point, NEAREST_STOP_RADIUS_M);
      const stops = matches.length > 0 ? matches.map(({ node }) => node.stop) : network.stops;
      return stops.length > 0 ? matchNearestStop(stops, point) : undefined;
    },
  };
}
