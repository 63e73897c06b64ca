import type { Fare, TransitMode } from '../../models/api';
import type { CatalogueIndex } from '../../models/catalogue';

/** Returns the modes whose fares `fare.transferFreeFrom` names; empty when it names none. */
export function findFreeTransferModes(index: CatalogueIndex, fare: Fare): TransitMode[] {
  const routes = index.network.routes.filter(
    ({ fareId }) => fareId !== null && fare.transferFreeFrom.includes(fareId),
  );
  return Array.from(new Set(routes.map(({ mode }) => mode)));
}
