import { useCallback, useEffect } from 'react';

import type { Position } from '../models/location';
import { isPrecise, POSITION_TIMEOUT_MS } from '../services/location/precisePosition';
import { useLocationStore } from '../stores/locationStore';
import { useAdapters } from './useAdapters';
import { useIsAppActive } from './useIsAppActive';

export type LocationStatus =
  'undetermined' | 'denied' | 'locating' | 'unavailable' | 'imprecise' | 'ready';

export interface RiderLocation {
  status: LocationStatus;
  /** Present when `status` is `ready` or `imprecise`. */
  position: Position | null;
  /** Shows the system prompt, or opens Settings when the system shows no further prompt. */
  requestAccess: () => Promise<void>;
}

export function useLocationStatus(): LocationStatus {
  return useLocationStore(({ permission, position, isUnavailable }) => {
    if (!permission) return 'locating';
    if (permission.status !== 'granted') return permission.status;
    if (!position) return isUnavailable ? 'unavailable' : 'locating';
    return permission.isPrecise && isPrecise(position) ? 'ready' : 'imprecise';
  });
}

export function useRiderLocation(): RiderLocation {
  const { location } = useAdapters();
  const status = useLocationStatus();
  const position = useLocationStore((state) => state.position);

  const requestAccess = useCallback(async () => {
    const current = await location.getForegroundPermission();
    if (current.status === 'granted' || !current.canAskAgain) return location.openSettings();
    useLocationStore.setState({ permission: await location.requestForegroundPermission() });
  }, [location]);

  return { status, position, requestAccess };
}

/** Returns a function that reads the permission again, for use after a prompt shown elsewhere. */
export function useRefreshLocationPermission(): () => Promise<void> {
  const { location } = useAdapters();
  return useCallback(async () => {
    const permission = await location.getForegroundPermission();
    useLocationStore.setState(
      permission.status === 'granted' ? { permission } : { permission, position: null },
    );
  }, [location]);
}

/** Feeds the location store while the app is in the foreground. It never prompts. */
export function useLocationWatcher(): void {
  const { location } = useAdapters();
  const isAppActive = useIsAppActive();
  const isGranted = useLocationStore((state) => state.permission?.status === 'granted');
  const refreshPermission = useRefreshLocationPermission();

  useEffect(() => {
    if (isAppActive) void refreshPermission();
  }, [isAppActive, refreshPermission]);

  useEffect(() => {
    if (!isAppActive || !isGranted) return undefined;
    const markUnavailable = () => useLocationStore.setState({ isUnavailable: true });
    const timeout = setTimeout(markUnavailable, POSITION_TIMEOUT_MS);
    const subscription = location
      .watchPosition((position) => {
        clearTimeout(timeout);
        useLocationStore.setState({ position, isUnavailable: false });
      })
      .catch(markUnavailable);
    return () => {
      clearTimeout(timeout);
      void subscription.then((unsubscribe) => unsubscribe?.());
    };
  }, [isAppActive, isGranted, location]);
}
