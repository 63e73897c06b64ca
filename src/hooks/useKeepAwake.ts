import { useEffect } from 'react';

import { useProximityAlertStore } from '../stores/proximityAlertStore';
import { useTripStore } from '../stores/tripStore';
import { useAdapters } from './useAdapters';
import { useIsAppActive } from './useIsAppActive';

/** Keeps the screen on while the rider shares a trip or waits for an arrival alert. */
export function useKeepAwake(): void {
  const { keepAwake } = useAdapters();
  const isSharing = useTripStore((state) => state.session?.isPaused === false);
  const isAlertOn = useProximityAlertStore((state) => state.target !== null);
  const shouldStayAwake = useIsAppActive() && (isSharing || isAlertOn);

  useEffect(() => {
    if (!shouldStayAwake) return undefined;
    // Android rejects both calls while it has no activity, when there is no screen to keep awake.
    keepAwake.activate().catch(() => undefined);
    return () => void keepAwake.deactivate().catch(() => undefined);
  }, [keepAwake, shouldStayAwake]);
}
