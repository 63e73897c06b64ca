import type { Route, Stop } from '../../models/api';
import type { CatalogueIndex } from '../../models/catalogue';
import { memoizeByObject } from '../../utils/memoize';
import { measureDistance } from '../geometry/distance';

const CONNECTION_RADIUS_M = 150;

/** Metro lines and the Transmetro routes that their code alone identifies, such as Ecovía. */
const getTrunkRoutes = memoizeByObject((routes: Route[]) =>
  routes.filter(
    (route) =>
      route.mode !== 'bus' && routes.every((other) => other === route || other.code !== route.code),
  ),
);

/** Returns the other trunk routes that stop beside `stop`. Dozens of buses may share one stop. */
export function findConnections(index: CatalogueIndex, route: Route, stop: Stop): Route[] {
  return getTrunkRoutes(index.network.routes).filter(
    (trunkRoute) =>
      trunkRoute !== route &&
      index
        .getDirectionStops(trunkRoute.directions[0])
        .some((station) => measureDistance(station, stop) <= CONNECTION_RADIUS_M),
  );
}
