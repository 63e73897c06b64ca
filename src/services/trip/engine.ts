import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand';

import { RULES } from '../../constants/rules.generated';
import type { Trip } from '../../models/api';
import type { LocationAdapter, Position } from '../../models/location';
import type { LocalNotification, LocalNotifier } from '../../models/notifications';
import type { TripState } from '../../models/trip';
import type { CatalogueIndex } from '../../models/catalogue';
import { getTripAlert } from './alerts';
import { createServerSync, type TripApi } from './serverSync';
import { applyPosition, createSession, getElapsedSeconds } from './session';
import { createTracker } from './tracker';
import { findTripRoute, type TripTarget } from './tripRoute';
import { createUploader, isStale } from './uploader';

interface TripEngineOptions {
  api: TripApi;
  location: LocationAdapter;
  notifier: LocalNotifier;
  store: StoreApi<TripState>;
  t: TFunction;
  getCatalogue: () => CatalogueIndex;
  isAppActive: () => boolean;
  /** Called when the server has started or finished a trip, which changes markers and points. */
  onServerChange: () => void;
}

export type TripEngine = ReturnType<typeof createTripEngine>;

/**
 * Runs the rider's shared trip, with or without a mounted view, and takes over the background
 * location handler. Only `start` rejects.
 */
export function createTripEngine(options: TripEngineOptions) {
  const { api, location, notifier, store, t, getCatalogue, isAppActive, onServerChange } = options;
  const server = createServerSync({ api, store, isAppActive, onFinish: handleFinish });
  const uploader = createUploader(server.sendPosition);
  const updateTracking = createTracker({
    location,
    getNotice: () =>
      getSharedSession() && { title: t('trip.service.title'), body: t('trip.service.body') },
    onPosition: (position) => void handlePositions([position]),
    onModeChange: (trackingMode) => store.setState({ trackingMode }),
  });

  function getSharedSession() {
    const { session } = store.getState();
    return session?.isPaused ? null : session;
  }

  /** A notification that the system refuses must not interrupt sharing. */
  async function notify(notification: LocalNotification | null): Promise<void> {
    if (notification) await notifier.show(notification).catch(() => undefined);
  }

  async function handleFinish(trip: Trip | null): Promise<void> {
    onServerChange();
    await updateTracking();
    if (trip?.endReason && trip.endReason !== 'stopped') {
      const body = t(`trip.summary.reason.${trip.endReason}`);
      await notify({ title: t('trip.summary.expiredTitle'), body });
    }
  }

  async function recordPosition(position: Position): Promise<void> {
    const previous = getSharedSession();
    if (!previous) return;
    const tripRoute = findTripRoute(getCatalogue(), previous.trip);
    const session = applyPosition(previous, position, tripRoute, Date.now());
    store.setState({ session });
    if (tripRoute) await notify(getTripAlert(t, previous, session, tripRoute));
  }

  async function handlePositions(positions: Position[]): Promise<void> {
    const session = getSharedSession();
    // The system's registration outlives the process, and so can outlive the trip.
    if (!session) return updateTracking();
    if (getElapsedSeconds(session, Date.now()) >= RULES.tripMaxSeconds) return stop();

    const [newest] = [...positions].sort((first, second) => second.timestampMs - first.timestampMs);
    if (!newest || isStale(newest)) return;
    await Promise.all([recordPosition(newest), uploader.enqueue(newest)]);
  }

  /** Replaces this device's trip, if any. Rejects with the API's error, such as `off_route`. */
  async function start(target: TripTarget, position: Position): Promise<void> {
    await server.sendPendingStop();
    if (store.getState().session) await stop({ hasSummary: false });
    const { routeId, directionId } = target;
    const trip = await api.startTrip({
      routeId,
      directionId,
      lat: position.lat,
      lon: position.lon,
    });
    uploader.reset(position.timestampMs);
    store.setState({
      session: createSession(trip, Date.now()),
      summary: null,
      trackingMode: 'starting',
      isUploadFailing: false,
    });
    onServerChange();
    await Promise.all([recordPosition(position), updateTracking()]);
  }

  /** Ends location updates at once. If the request fails, `synchronize` sends it again. */
  async function stop({ hasSummary = true } = {}): Promise<void> {
    uploader.reset();
    // `stopTrip` clears the session synchronously, before tracking reads it.
    await Promise.all([server.stopTrip(hasSummary), updateTracking()]);
  }

  location.setBackgroundHandler(handlePositions);

  return {
    start,
    stop,
    updateTracking,

    /** Shares the active trip from this device. */
    async resume(): Promise<void> {
      const { session } = store.getState();
      if (!session) return;
      const resumed = session.isPaused ? createSession(session.trip, Date.now()) : session;
      store.setState({
        session: { ...resumed, startedAtMs: session.startedAtMs },
        trackingMode: 'starting',
      });
      await updateTracking();
    },

    /** Sends what is queued, then compares the device's trip with the signed-in user's. */
    async synchronize(): Promise<void> {
      await server.sendPendingStop();
      await uploader.flush();
      await server.reconcile();
    },

    /** Forgets the trip when its user's session ends. A pending Stop waits for the next sign-in. */
    async discard(): Promise<void> {
      uploader.reset();
      store.setState({ session: null, summary: null, hasSeenIntro: false });
      await updateTracking();
    },
  };
}
