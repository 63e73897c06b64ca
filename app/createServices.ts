import { QueryClient } from '@tanstack/react-query';

import { applyLanguagePreference } from '../src/hooks/useLanguageSync';
import type { Services } from '../src/hooks/useServices';
import type { Adapters } from '../src/models/adapters';
import { createApiClient } from '../src/services/api/client';
import { loadCatalogue } from '../src/services/catalogue/cache';
import { getLoadedCatalogue, setCatalogue } from '../src/stores/catalogueStore';
import { setApiReachable } from '../src/stores/connectivityStore';
import { attachStorage } from '../src/stores/persistence';
import { expireSession, useSessionStore } from '../src/stores/sessionStore';
import { createSharingEngine } from './createSharingEngine';

/**
 * Loads the device's state and connects it to the API. The entry file calls this once, outside
 * React, because the background location task runs with no view mounted.
 */
export function createServices(adapters: Adapters): Services {
  const { device, network, readBundledCatalogue, storage, tokenStore } = adapters;
  attachStorage(storage);
  applyLanguagePreference(device);
  setCatalogue(loadCatalogue(storage, readBundledCatalogue));

  const api = createApiClient({
    baseUrl: network.apiUrl,
    transport: network.transport,
    // The iOS keychain outlives a reinstall, so a token counts only beside its stored user.
    getToken: async () => (useSessionStore.getState().user ? tokenStore.read() : null),
    onUnauthorized: expireSession,
    onReachabilityChange: setApiReachable,
  });

  // Requests decide whether the app is offline, so queries never wait for a connection or retry.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const getCatalogue = () => getLoadedCatalogue().index;
  const tripEngine = createSharingEngine(adapters, { api, queryClient }, getCatalogue);

  return { api, queryClient, tripEngine };
}
