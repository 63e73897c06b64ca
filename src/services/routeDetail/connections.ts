import type { Route, Stop } from '../../models/api';
import type { CatalogueIndex } from '../../models/catalogue';

const CONNECTION_RADIUS_M = 150;

/**
 * Returns the trunk routes that stop beside `stop`, one per code, Metro first: Metro lines for
 * every route, and Transmetro too for a Metro line. Buses are left out, since dozens share a stop.
 */
export function findConnections(index: CatalogueIndex, route: Route, stop: Stop): Route[] {
  const routes = index
    .findRoutesStoppingNear(stop, CONNECTION_RADIUS_M)
    .filter(({ id }) => id !== route.id);
  const modes = route.mode === 'metro' ? ['metro', 'transmetro'] : ['metro'];
  return modes
    .flatMap((mode) => routes.filter((other) => other.mode === mode))
    .filter(
      (other, position, others) => others.findIndex(({ code }) => code === other.code) === position,
    );
}
