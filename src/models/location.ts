/** One measurement of the device's location. */
export interface Position {
  lat: number;
  lon: number;
  /** Radius of uncertainty; null when the device reports none. */
  accuracyM: number | null;
  /** Direction of travel, clockwise from north; null when unknown. */
  headingDeg: number | null;
  speedMps: number | null;
  /** Measurement time on the device clock. */
  timestampMs: number;
}

export interface LocationPermission {
  status: 'granted' | 'denied' | 'undetermined';
  /** False unless the permission is granted with precise, rather than approximate, accuracy. */
  isPrecise: boolean;
  /** False when the system shows no further prompt, so that only Settings can change `status`. */
  canAskAgain: boolean;
}

/** Text of the notification that Android shows while its foreground service runs. */
export interface ForegroundServiceNotice {
  title: string;
  body: string;
}

export type BackgroundPositionHandler = (positions: Position[]) => Promise<void>;

export interface LocationAdapter {
  getForegroundPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  getBackgroundPermission(): Promise<LocationPermission>;
  /** Opens Settings on Android 11 and later, and resolves when the user returns. */
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off. It may never settle: callers apply a timeout. */
  getCurrentPosition(): Promise<Position>;
  /** Delivers positions while the app is in the foreground. Resolves to the unsubscribe function. */
  watchPosition(listener: (position: Position) => void): Promise<() => void>;
  /** Sets the receiver of background updates. The entry file calls it before any view is mounted. */
  setBackgroundHandler(handler: BackgroundPositionHandler): void;
  /** Rejects on Android while the app is in the background. */
  startBackgroundUpdates(notice: ForegroundServiceNotice): Promise<void>;
  /** Does nothing when no updates are running. */
  stopBackgroundUpdates(): Promise<void>;
  openSettings(): Promise<void>;
}
