import type { StoreApi } from 'zustand';

import type { PositionRequest, Trip } from '../../models/api';
import type { TripState } from '../../models/trip';
import type { ApiClient } from '../api/client';
import { getErrorCode } from '../api/errors';
import { applyTrip, createSession, getElapsedSeconds } from './session';

export type TripApi = Pick<
  ApiClient,
  'startTrip' | 'getTrip' | 'sendTripPosition' | 'sendTripPositionMinimal' | 'stopTrip' | 'getUser'
>;

interface ServerSyncOptions {
  api: TripApi;
  store: StoreApi<TripState>;
  isAppActive: () => boolean;
  /** Called when the server reports a trip as finished; with null when it no longer knows it. */
  onFinish: (trip: Trip | null) => Promise<void>;
}

/** Resolves to null when the server does not know the trip. */
async function requestTrip<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) === 'trip_not_found') return null;
    throw error;
  }
}

/** Keeps the stored trip in step with the server. No function rejects: a later call retries. */
export function createServerSync({ api, store, isAppActive, onFinish }: ServerSyncOptions) {
  async function applyResponse(tripId: string, trip: Trip | null): Promise<void> {
    const { session } = store.getState();
    if (session?.trip.id !== tripId) return;
    if (trip?.state === 'active') {
      store.setState({ session: applyTrip(session, trip, Date.now()), isUploadFailing: false });
      return;
    }
    store.setState({ session: null, summary: trip && { trip, isPending: false } });
    await onFinish(trip);
  }

  async function sendStop(tripId: string, elapsedSeconds?: number): Promise<void> {
    try {
      const trip = await requestTrip(api.stopTrip(tripId, elapsedSeconds));
      store.setState(({ pendingStop, summary }) => ({
        pendingStop: pendingStop?.tripId === tripId ? null : pendingStop,
        summary: summary?.trip.id === tripId ? trip && { trip, isPending: false } : summary,
        isUploadFailing: false,
      }));
      await onFinish(trip);
    } catch {
      store.setState({ isUploadFailing: true });
    }
  }

  function getTripIds(): string {
    const { session, pendingStop } = store.getState();
    return [session?.trip.id, pendingStop?.tripId].join();
  }

  async function reconcile(): Promise<void> {
    const tripIds = getTripIds();
    const { activeTrip } = await api.getUser();
    // The response describes the past if the rider started or stopped a trip in the meantime.
    if (getTripIds() !== tripIds) return;

    const { session, pendingStop } = store.getState();
    if (session) {
      const { id } = session.trip;
      await applyResponse(
        id,
        id === activeTrip?.id ? activeTrip : await requestTrip(api.getTrip(id)),
      );
    } else if (activeTrip && activeTrip.id !== pendingStop?.tripId) {
      store.setState({ session: { ...createSession(activeTrip, Date.now()), isPaused: true } });
    }
  }

  return {
    reconcile: () => reconcile().catch(() => undefined),

    /** Resolves to whether the server received the position. */
    async sendPosition(request: PositionRequest): Promise<boolean> {
      const tripId = store.getState().session?.trip.id;
      if (tripId === undefined) return false;
      try {
        // With the screen off nobody reads the points, so only the end of the trip matters.
        const trip = await requestTrip(
          isAppActive()
            ? api.sendTripPosition(tripId, request)
            : api.sendTripPositionMinimal(tripId, request),
        );
        if (trip === undefined) store.setState({ isUploadFailing: false });
        else await applyResponse(tripId, trip);
        return true;
      } catch {
        store.setState({ isUploadFailing: true });
        return false;
      }
    },

    /** Stores the Stop before sending it, so that it survives a failure or the end of the process. */
    async stopTrip(hasSummary: boolean): Promise<void> {
      const { session } = store.getState();
      if (!session) return;
      const elapsedSeconds = getElapsedSeconds(session, Date.now());
      store.setState({
        session: null,
        pendingStop: { tripId: session.trip.id, elapsedSeconds },
        summary: hasSummary ? { trip: { ...session.trip, elapsedSeconds }, isPending: true } : null,
      });
      await sendStop(session.trip.id);
    },

    async sendPendingStop(): Promise<void> {
      const { pendingStop } = store.getState();
      if (pendingStop) await sendStop(pendingStop.tripId, pendingStop.elapsedSeconds);
    },
  };
}
