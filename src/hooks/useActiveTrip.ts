import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DirectionStop } from '../models/catalogue';
import type { ShapePosition } from '../models/shape';
import type { TripSession } from '../models/trip';
import { findNextStopIndex } from '../services/arrivals/stopIndexes';
import { getPositionAt } from '../services/geometry/shape';
import { findTripRoute, type TripRoute } from '../services/trip/tripRoute';
import { showToast } from '../stores/toastStore';
import { setExitStop, useTripStore } from '../stores/tripStore';
import { useAdapters } from './useAdapters';
import { useCatalogue } from './useCatalogue';

export interface ActiveTrip extends TripRoute {
  session: TripSession;
  /** The rider on the shape; null until the first accurate position. */
  position: ShapePosition | null;
  /** Null past the last stop. */
  nextStop: DirectionStop | null;
  exitStop: DirectionStop | null;
}

/** Returns the trip that this device is sharing, or null. */
export function useActiveTrip(): ActiveTrip | null {
  const catalogue = useCatalogue();
  const session = useTripStore((state) => state.session);

  return useMemo(() => {
    const tripRoute = session && findTripRoute(catalogue, session.trip);
    if (!tripRoute || session.isPaused) return null;
    const { direction, shape, stops } = tripRoute;
    const { progress, exitStopIndex } = session;
    const nextIndex = findNextStopIndex(direction.stopDistancesM, progress?.distanceAlongM ?? 0);
    return {
      ...tripRoute,
      session,
      position: progress && getPositionAt(shape, progress.distanceAlongM),
      nextStop: stops[nextIndex] ?? null,
      exitStop: exitStopIndex === null ? null : (stops[exitStopIndex] ?? null),
    };
  }, [catalogue, session]);
}

/** Returns a function that sets the exit stop and asks for permission to notify the rider. */
export function useChooseExitStop(): (stopIndex: number) => Promise<void> {
  const { t } = useTranslation();
  const { haptics, location, notifier } = useAdapters();
  return useCallback(
    async (stopIndex) => {
      setExitStop(stopIndex);
      haptics.notifySelection();
      if (await notifier.requestPermission(t('trip.channelName'))) return;
      showToast({
        message: t('trip.exitStop.notificationsOff'),
        action: { label: t('common.openSettings'), onPress: location.openSettings },
      });
    },
    [haptics, location, notifier, t],
  );
}
