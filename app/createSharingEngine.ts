import type { QueryClient } from '@tanstack/react-query';

import { getIsAppActive } from '../src/hooks/useIsAppActive';
import { i18n } from '../src/i18n';
import type { Adapters } from '../src/models/adapters';
import type { ApiClient } from '../src/services/api/client';
import type { CatalogueIndex } from '../src/models/catalogue';
import { createTripEngine, type TripEngine } from '../src/services/trip/engine';
import { useSessionStore } from '../src/stores/sessionStore';
import { useTripStore } from '../src/stores/tripStore';

/** Binds the trip engine to the app's stores. The stores must already be loaded from storage. */
export function createSharingEngine(
  { location, notifier }: Pick<Adapters, 'location' | 'notifier'>,
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  getCatalogue: () => CatalogueIndex,
): TripEngine {
  const engine = createTripEngine({
    api,
    location,
    notifier,
    store: useTripStore,
    t: i18n.t,
    getCatalogue,
    isAppActive: getIsAppActive,
    onServerChange: () => void queryClient.invalidateQueries(),
  });
  useSessionStore.subscribe(({ user }, previous) => {
    if (previous.user && !user) void engine.discard();
  });
  return engine;
}
