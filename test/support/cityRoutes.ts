import type { CatalogueIndex } from '../../src/models/catalogue';

export const DOWNTOWN = { lat: 25.6745, lon: -100.315 };

/** Finds bus 39 "Camino Real Tec", which has a different id in each city directory. */
export function findBus39(index: CatalogueIndex) {
  return index.network.routes.find(
    ({ code, name }) => code === '39' && /Camino Real.*Tec/.test(name),
  );
}

export function findMetroLine1(index: CatalogueIndex) {
  return index.network.routes.find(({ code, mode }) => code === 'L1' && mode === 'metro');
}
