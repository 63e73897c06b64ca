import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { startTripHere, type StartFailure } from '../services/trip/startTrip';
import { findTripRoute, type TripTarget } from '../services/trip/tripRoute';
import { getLoadedCatalogue } from '../stores/catalogueStore';
import { selectRoute } from '../stores/selectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { setConflictingTarget, useSharingFlowStore } from '../stores/sharingFlowStore';
import { showToast } from '../stores/toastStore';
import { useTripStore } from '../stores/tripStore';
import { useAdapters } from './useAdapters';
import { useRefreshLocationPermission } from './useRiderLocation';
import { useServices } from './useServices';
import { useRequireSignIn } from './useSignIn';
import { useTrackingActions } from './useTripTracking';

function useShowStartFailure(): (failure: StartFailure) => void {
  const { t } = useTranslation();
  const { haptics, location } = useAdapters();
  return useCallback(
    (failure) => {
      haptics.notifyError();
      if (failure === 'send_failed' || failure === 'trip_already_active') {
        return showToast({ tone: 'error', message: t('common.sendFailed') });
      }
      const action = { label: t('common.openSettings'), onPress: location.openSettings };
      showToast({
        tone: 'error',
        message: t(`trip.failure.${failure}`),
        action: failure === 'denied' || failure === 'imprecise' ? action : undefined,
      });
    },
    [haptics, location, t],
  );
}

/** Returns a function that starts a trip with no further question, and reports any failure. */
export function useStartTrip(): (target: TripTarget) => Promise<void> {
  const { haptics, location } = useAdapters();
  const { tripEngine } = useServices();
  const refreshPermission = useRefreshLocationPermission();
  const showFailure = useShowStartFailure();

  return useCallback(
    async (target) => {
      const tripRoute = findTripRoute(getLoadedCatalogue().index, target);
      if (!tripRoute || useSharingFlowStore.getState().isStarting) return;
      useSharingFlowStore.setState({ isStarting: true });
      const failure = await startTripHere(tripEngine, location, tripRoute).finally(() =>
        useSharingFlowStore.setState({ isStarting: false }),
      );
      void refreshPermission();

      if (failure === null) {
        selectRoute(target.routeId, target.directionId);
        return haptics.notifySuccess();
      }
      if (failure === 'trip_already_active') {
        await tripEngine.synchronize();
        if (useTripStore.getState().session) return setConflictingTarget(target);
      }
      // A rejected session has already opened the sign-in screen.
      if (useSessionStore.getState().user) showFailure(failure);
    },
    [haptics, location, refreshPermission, showFailure, tripEngine],
  );
}

/** "Share my trip": leads through sign-in, the first-time explanation and an active trip. */
export function useStartSharing(): {
  startSharing: (target: TripTarget) => void;
  isStarting: boolean;
} {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const startTrip = useStartTrip();
  const { resume } = useTrackingActions();
  const isStarting = useSharingFlowStore((state) => state.isStarting);

  const startSharing = useCallback(
    ({ routeId, directionId }: TripTarget) =>
      requireSignIn(() => {
        const { session, hasSeenIntro } = useTripStore.getState();
        const { trip } = session ?? {};
        if (trip?.routeId === routeId && trip.directionId === directionId) void resume();
        else if (trip) setConflictingTarget({ routeId, directionId });
        else if (hasSeenIntro) void startTrip({ routeId, directionId });
        else navigation.navigate('ShareIntro', { routeId, directionId });
      }),
    [navigation, requireSignIn, resume, startTrip],
  );
  return { startSharing, isStarting };
}
