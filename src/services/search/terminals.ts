import type { Route } from '../../models/api';
import type { CatalogueIndex } from '../../models/catalogue';

export interface Terminal {
  stopName: string;
  /** The headsign towards this terminal; null when there is none or `stopName` contains it. */
  headsign: string | null;
}

/** Returns the first and the last stop of the route's first direction. */
export function getTerminals(index: CatalogueIndex, route: Route): Terminal[] {
  const [outbound] = route.directions;
  const ends = [
    { stopId: outbound.stopIds[0], headsign: route.directions[1]?.headsign },
    { stopId: outbound.stopIds[outbound.stopIds.length - 1], headsign: outbound.headsign },
  ];
  return ends.map(({ stopId, headsign }) => {
    const stopName = index.getStop(stopId)?.name ?? '';
    return { stopName, headsign: headsign && !stopName.includes(headsign) ? headsign : null };
  });
}
