import { z } from 'zod';

import type { TripSession, TripState, TripSummary } from '../models/trip';
import { dismissPrompt } from '../services/trip/session';
import { createPersistedStore } from './persistence';

const INITIAL_STATE: TripState = {
  session: null,
  pendingStop: null,
  summary: null,
  hasSeenIntro: false,
  trackingMode: 'starting',
  isUploadFailing: false,
};

const tripHolderSchema = z.object({ trip: z.object({ id: z.string(), routeId: z.string() }) });
const hasTrip = (value: unknown) => tripHolderSchema.safeParse(value).success;

/** The fields that the schema omits describe the running process, and restart with it. */
const storedStateSchema = z
  .object({
    session: z.custom<TripSession>(hasTrip).nullable(),
    pendingStop: z.object({ tripId: z.string(), elapsedSeconds: z.number() }).nullable(),
    summary: z.custom<TripSummary>(hasTrip).nullable(),
    hasSeenIntro: z.boolean(),
  })
  .transform((stored) => ({ ...INITIAL_STATE, ...stored }));

export const useTripStore = createPersistedStore<TripState>(
  'trip.v1',
  storedStateSchema,
  INITIAL_STATE,
);

function updateSession(update: (session: TripSession) => TripSession): void {
  useTripStore.setState(({ session }) => ({ session: session && update(session) }));
}

export function setExitStop(exitStopIndex: number | null): void {
  updateSession((session) => ({ ...session, exitStopIndex, isExitAlertShown: false }));
}

export function confirmStillOnBoard(stopCount: number): void {
  updateSession((session) => dismissPrompt(session, stopCount, Date.now()));
}

export function dismissTripSummary(): void {
  useTripStore.setState({ summary: null });
}

export function markIntroSeen(): void {
  useTripStore.setState({ hasSeenIntro: true });
}
