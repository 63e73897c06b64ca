import { useCallback, useEffect } from 'react';

import { useSessionStore } from '../stores/sessionStore';
import { useAdapters } from './useAdapters';
import { useIsAppActive } from './useIsAppActive';
import { useIsOffline } from './useIsOffline';
import { useRefreshLocationPermission } from './useRiderLocation';
import { useServices } from './useServices';

/** Restores the trip at launch, in the foreground and on reconnection. */
export function useTripLifecycle(): void {
  const { tripEngine } = useServices();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const userId = useSessionStore((state) => state.user?.id);

  useEffect(() => {
    if (isAppActive) void tripEngine.updateTracking();
  }, [isAppActive, tripEngine]);

  useEffect(() => {
    if (isAppActive && !isOffline && userId !== undefined) void tripEngine.synchronize();
  }, [isAppActive, isOffline, tripEngine, userId]);
}

/** Each action prompts for its permission, or opens Settings when the system no longer does. */
export function useTrackingActions(): {
  resume: () => Promise<void>;
  allowBackground: () => Promise<void>;
} {
  const { location } = useAdapters();
  const { tripEngine } = useServices();
  const refreshPermission = useRefreshLocationPermission();

  const resume = useCallback(async () => {
    const { status } = await location.requestForegroundPermission();
    await Promise.all([tripEngine.resume(), refreshPermission()]);
    if (status !== 'granted') await location.openSettings();
  }, [location, refreshPermission, tripEngine]);

  const allowBackground = useCallback(async () => {
    if (!(await location.getBackgroundPermission()).canAskAgain) return location.openSettings();
    await location.requestBackgroundPermission();
    await tripEngine.updateTracking();
  }, [location, tripEngine]);

  return { resume, allowBackground };
}
