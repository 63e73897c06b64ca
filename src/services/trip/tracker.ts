import type { ForegroundServiceNotice, LocationAdapter, Position } from '../../models/location';
import type { TrackingMode } from '../../models/trip';

interface TrackerOptions {
  location: LocationAdapter;
  /** Returns null when no trip is being shared. */
  getNotice: () => ForegroundServiceNotice | null;
  onPosition: (position: Position) => void;
  onModeChange: (mode: TrackingMode) => void;
}

/**
 * Returns a function that makes location updates match the trip and the permissions. It never
 * rejects, and calls run in sequence, so a Stop during a slow start still ends the updates.
 */
export function createTracker({ location, getNotice, onPosition, onModeChange }: TrackerOptions) {
  let stopWatching: (() => void) | undefined;
  let lastUpdate = Promise.resolve();

  async function applyMode(): Promise<TrackingMode> {
    stopWatching?.();
    stopWatching = undefined;
    const notice = getNotice();

    // `startBackgroundUpdates` would also succeed with the foreground permission alone.
    if (notice && (await location.getBackgroundPermission()).status === 'granted') {
      await location.startBackgroundUpdates(notice);
      return 'background';
    }
    await location.stopBackgroundUpdates();
    if (!notice) return 'off';
    stopWatching = await location.watchPosition(onPosition);
    return 'foreground';
  }

  /** An earlier registration may still run, which would share a trip that is shown as paused. */
  async function handleFailure(): Promise<TrackingMode> {
    await location.stopBackgroundUpdates().catch(() => undefined);
    return 'off';
  }

  return function updateTracking(): Promise<void> {
    lastUpdate = lastUpdate.then(applyMode).catch(handleFailure).then(onModeChange);
    return lastUpdate;
  };
}
