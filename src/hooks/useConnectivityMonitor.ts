import { useEffect } from 'react';

import { setApiReachable, useConnectivityStore } from '../stores/connectivityStore';
import { useAdapters } from './useAdapters';
import { useIsAppActive } from './useIsAppActive';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';

const PROBE_INTERVAL_MS = 5_000;

/** Goes offline with the device, probes the API while offline, and refetches on recovery. */
export function useConnectivityMonitor(): void {
  const { network } = useAdapters();
  const { api, queryClient } = useServices();
  const isOffline = useIsOffline();
  const isAppActive = useIsAppActive();

  useEffect(
    () =>
      network.watchConnection((isConnected) => {
        if (!isConnected) setApiReachable(false);
        else if (useConnectivityStore.getState().isOffline) void api.probeHealth();
      }),
    [api, network],
  );

  useEffect(() => {
    if (!isOffline || !isAppActive) return undefined;
    const interval = setInterval(api.probeHealth, PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [api, isOffline, isAppActive]);

  useEffect(
    () =>
      useConnectivityStore.subscribe((state) => {
        if (!state.isOffline) void queryClient.invalidateQueries({}, { cancelRefetch: false });
      }),
    [queryClient],
  );
}
