import { useQuery } from '@tanstack/react-query';

import type { CatalogueIndex } from '../models/catalogue';
import { applyCatalogueUpdate } from '../services/catalogue/cache';
import { getLoadedCatalogue, setCatalogue, useCatalogueStore } from '../stores/catalogueStore';
import { useAdapters } from './useAdapters';
import { useServices } from './useServices';

const CATALOGUE_STALE_TIME_MS = 60 * 60 * 1000;

/** Returns the catalogue on the device. There always is one, also on a first launch offline. */
export function useCatalogue(): CatalogueIndex {
  return useCatalogueStore(() => getLoadedCatalogue().index);
}

/** Downloads the changed sections at launch, on reconnection, and hourly on return to the app. */
export function useCatalogueSync(): void {
  const { api } = useServices();
  const { storage } = useAdapters();
  useQuery({
    queryKey: ['catalogue'],
    staleTime: CATALOGUE_STALE_TIME_MS,
    notifyOnChangeProps: [],
    queryFn: async () => {
      const { catalogue } = getLoadedCatalogue();
      const update = await api.getCatalogue(catalogue.revision);
      if (update.revision !== catalogue.revision) {
        setCatalogue(applyCatalogueUpdate(storage, catalogue, update));
      }
      return update.revision;
    },
  });
}
