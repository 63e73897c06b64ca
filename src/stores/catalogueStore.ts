import type { CatalogueIndex } from '../models/catalogue';
import type { CompleteCatalogue } from '../services/catalogue/cache';
import { createCatalogueIndex } from '../services/catalogue/catalogueIndex';
import { createMemoryStore } from './persistence';

interface LoadedCatalogue {
  catalogue: CompleteCatalogue;
  index: CatalogueIndex;
}

export const useCatalogueStore = createMemoryStore<{ loaded: LoadedCatalogue | null }>({
  loaded: null,
});

export function setCatalogue(catalogue: CompleteCatalogue): void {
  useCatalogueStore.setState({ loaded: { catalogue, index: createCatalogueIndex(catalogue) } });
}

export function getLoadedCatalogue(): LoadedCatalogue {
  const { loaded } = useCatalogueStore.getState();
  if (!loaded) throw new Error('The catalogue is read before createServices has loaded it');
  return loaded;
}
