import type { Trip } from './api';

/** The rider's position along the shape of the trip's direction. */
export interface TripProgress {
  distanceAlongM: number;
  measuredAtMs: number;
  /** `distanceAlongM` and time of the last significant movement. */
  movedToM: number;
  movedAtMs: number;
}

/** Why the app asks whether the rider got off. */
export type GotOffPrompt = 'exit_stop' | 'terminal' | 'stationary';

/** The rider's active trip. Instants are on the device clock. */
export interface TripSession {
  /** The server's latest response. */
  trip: Trip;
  /** True for a trip found active on the server, until the rider resumes it on this device. */
  isPaused: boolean;
  startedAtMs: number;
  /** When the system last delivered a position of any accuracy. */
  lastCallbackAtMs: number;
  /** Measurement time of the last position that was accurate enough to locate the rider. */
  lastAccurateAtMs: number;
  /** When positions resumed after a long gap. */
  resumedAtMs: number | null;
  progress: TripProgress | null;
  exitStopIndex: number | null;
  isExitAlertShown: boolean;
  isTerminalPromptShown: boolean;
  prompt: GotOffPrompt | null;
}

/** A Stop that the server has not confirmed. */
interface PendingStop {
  tripId: string;
  elapsedSeconds: number;
}

export interface TripSummary {
  trip: Trip;
  /** True until the server confirms the Stop; `trip` then holds the device's own figures. */
  isPending: boolean;
}

export type TrackingMode = 'starting' | 'background' | 'foreground' | 'off';

export interface TripState {
  session: TripSession | null;
  pendingStop: PendingStop | null;
  summary: TripSummary | null;
  hasSeenIntro: boolean;
  trackingMode: TrackingMode;
  isUploadFailing: boolean;
}

export type SharingStatus =
  | 'sharing'
  | 'starting'
  | 'foreground_only'
  | 'paused'
  | 'offline'
  | 'off_route'
  | 'interrupted'
  | 'weak_signal';
