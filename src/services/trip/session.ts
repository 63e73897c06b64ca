import { RULES } from '../../constants/rules.generated';
import type { Trip } from '../../models/api';
import type { Position } from '../../models/location';
import type { GotOffPrompt, TripProgress, TripSession } from '../../models/trip';
import { advanceProgress } from './progress';
import type { TripRoute } from './tripRoute';

const MAX_ACCURACY_M = 150;
const INTERRUPTION_MS = 120_000;
/** Shorter than the 10 minutes after which the server hides a trip that makes no progress. */
const STATIONARY_MS = 8 * 60_000;
const AT_STOP_DISTANCE_M = 50;
const MIN_EXIT_ALERT_DISTANCE_M = 400;
const MAX_EXIT_ALERT_DISTANCE_M = 1_500;
/** `Trip.elapsedSeconds` is rounded and arrives late; smaller differences would jitter the timer. */
const CLOCK_TOLERANCE_MS = 5_000;

const NO_PROGRESS = {
  progress: null,
  exitStopIndex: null,
  isExitAlertShown: false,
  isTerminalPromptShown: false,
  prompt: null,
} satisfies Partial<TripSession>;

export function createSession(trip: Trip, nowMs: number): TripSession {
  return {
    trip,
    isPaused: false,
    startedAtMs: nowMs - trip.elapsedSeconds * 1000,
    lastCallbackAtMs: nowMs,
    lastAccurateAtMs: nowMs,
    resumedAtMs: null,
    ...NO_PROGRESS,
  };
}

export function getElapsedSeconds(session: TripSession, nowMs: number): number {
  const elapsedSeconds = Math.floor((nowMs - session.startedAtMs) / 1000);
  return Math.min(RULES.tripMaxSeconds, Math.max(0, elapsedSeconds));
}

/** Applies a server response. A change of direction discards the progress along the other one. */
export function applyTrip(session: TripSession, trip: Trip, nowMs: number): TripSession {
  const startedAtMs = nowMs - trip.elapsedSeconds * 1000;
  const isClockOff = Math.abs(startedAtMs - session.startedAtMs) > CLOCK_TOLERANCE_MS;
  return {
    ...session,
    ...(trip.directionId === session.trip.directionId ? {} : NO_PROGRESS),
    trip,
    startedAtMs: isClockOff ? startedAtMs : session.startedAtMs,
  };
}

/** The alert is due on reaching the stop before the exit stop, within fixed bounds of distance. */
function getExitAlertPointM(stopDistancesM: readonly number[], exitStopIndex: number): number {
  const exitM = stopDistancesM[exitStopIndex];
  const gapM = exitM - stopDistancesM[Math.max(0, exitStopIndex - 1)] + AT_STOP_DISTANCE_M;
  return exitM - Math.min(MAX_EXIT_ALERT_DISTANCE_M, Math.max(MIN_EXIT_ALERT_DISTANCE_M, gapM));
}

function getPrompt(
  session: TripSession,
  progress: TripProgress,
  stopDistancesM: readonly number[],
): GotOffPrompt | null {
  const hasReached = (stopIndex: number) =>
    progress.distanceAlongM >= stopDistancesM[stopIndex] - AT_STOP_DISTANCE_M;

  if (session.exitStopIndex !== null && hasReached(session.exitStopIndex)) return 'exit_stop';
  if (!session.isTerminalPromptShown && hasReached(stopDistancesM.length - 1)) return 'terminal';
  return session.lastAccurateAtMs - progress.movedAtMs >= STATIONARY_MS ? 'stationary' : null;
}

/** Records a delivered position. `tripRoute` is undefined when the route has left the catalogue. */
export function applyPosition(
  previous: TripSession,
  position: Position,
  tripRoute: TripRoute | undefined,
  nowMs: number,
): TripSession {
  const wasInterrupted = nowMs - previous.lastCallbackAtMs >= INTERRUPTION_MS;
  const session = {
    ...previous,
    lastCallbackAtMs: nowMs,
    resumedAtMs: wasInterrupted ? nowMs : previous.resumedAtMs,
  };
  if ((position.accuracyM ?? 0) > MAX_ACCURACY_M) return session;
  session.lastAccurateAtMs = position.timestampMs;
  if (!tripRoute) return session;

  const { stopDistancesM } = tripRoute.direction;
  const progress = advanceProgress(tripRoute.shape, position, session.progress);
  const isExitNear =
    session.exitStopIndex !== null &&
    progress.distanceAlongM >= getExitAlertPointM(stopDistancesM, session.exitStopIndex);
  return {
    ...session,
    progress,
    isExitAlertShown: session.isExitAlertShown || isExitNear,
    prompt: getPrompt(session, progress, stopDistancesM),
  };
}

/** Records the answer "still on board", so that the same prompt is not raised again at once. */
export function dismissPrompt(session: TripSession, stopCount: number, nowMs: number): TripSession {
  const { prompt, progress, exitStopIndex } = session;
  const isAtExitStop = prompt === 'exit_stop';
  const isAtTerminal = prompt === 'terminal' || (isAtExitStop && exitStopIndex === stopCount - 1);
  return {
    ...session,
    prompt: null,
    progress: progress && { ...progress, movedAtMs: nowMs },
    exitStopIndex: isAtExitStop ? null : exitStopIndex,
    isTerminalPromptShown: session.isTerminalPromptShown || isAtTerminal,
  };
}
