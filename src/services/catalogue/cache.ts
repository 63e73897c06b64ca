import { z } from 'zod';

import type { Catalogue, Fare, Network } from '../../models/api';
import type { KeyValueStorage } from '../../models/storage';

const STORAGE_KEY = 'catalogue.v1';

/** A catalogue with both of its sections. */
export interface CompleteCatalogue {
  revision: string;
  network: Network;
  fares: Fare[];
}

// Only the outline is checked: validating every stop would take longer than the rest of a launch.
const outlineSchema = z.object({
  revision: z.string(),
  network: z.object({
    source: z.object({}),
    stops: z.custom(Array.isArray),
    routes: z.custom(Array.isArray),
  }),
  fares: z.custom(Array.isArray),
});

function parseCatalogue(value: unknown): CompleteCatalogue {
  outlineSchema.parse(value);
  return value as CompleteCatalogue;
}

/** Returns the cached catalogue, or the bundled snapshot when the cache is absent or corrupt. */
export function loadCatalogue(
  storage: KeyValueStorage,
  readBundledCatalogue: () => unknown,
): CompleteCatalogue {
  try {
    return parseCatalogue(JSON.parse(storage.getString(STORAGE_KEY) ?? 'null'));
  } catch {
    return parseCatalogue(readBundledCatalogue());
  }
}

/** Replaces the sections that `update` contains, saves the result in one write and returns it. */
export function applyCatalogueUpdate(
  storage: KeyValueStorage,
  current: CompleteCatalogue,
  update: Catalogue,
): CompleteCatalogue {
  const catalogue = parseCatalogue({
    revision: update.revision,
    network: update.network ?? current.network,
    fares: update.fares ?? current.fares,
  });
  storage.set(STORAGE_KEY, JSON.stringify(catalogue));
  return catalogue;
}
