import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getLoadedCatalogue } from '../stores/catalogueStore';
import { useSessionStore } from '../stores/sessionStore';
import { useAdapters } from './useAdapters';
import { useOpenRouteOnMap } from './useOpenRoute';
import { useServices } from './useServices';

/** Sends the device's token once per launch or sign-in, and again on resume after a failure. */
export function usePushRegistration(): void {
  const { api, queryClient } = useServices();
  const { push } = useAdapters();
  const userId = useSessionStore((state) => state.user?.id);

  useQuery({
    queryKey: ['pushToken', userId],
    enabled: userId !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    notifyOnChangeProps: [],
    queryFn: async ({ queryKey }) => {
      const token = await push.getDeviceToken();
      if (token) {
        push.register(token, () => void queryClient.invalidateQueries({ queryKey }));
        await api.registerPushToken(token);
      }
      return token;
    },
  });

  // Best effort: the server already drops the token with its session.
  useEffect(() => {
    if (userId === undefined) push.unregister().catch(() => undefined);
  }, [push, userId]);
}

/** Opens the route that a tapped message names, if the catalogue has it. */
export function usePushMessages(): void {
  const { push } = useAdapters();
  const openRouteOnMap = useOpenRouteOnMap();
  useEffect(
    () =>
      push.onMessage(({ routeId }) => {
        if (routeId !== null && getLoadedCatalogue().index.getRoute(routeId))
          openRouteOnMap(routeId);
      }),
    [openRouteOnMap, push],
  );
}
