import { encode } from '@googlemaps/polyline-codec';

import type { LatLon } from '../../src/models/geo';
import type {
  BackgroundPositionHandler,
  LocationAdapter,
  LocationPermission,
  Position,
} from '../../src/models/location';
import { decodeShape, getPositionAt } from '../../src/services/geometry/shape';

const UPDATE_INTERVAL_MS = 1_000;

export type PermissionAnswer = 'granted' | 'approximate' | 'denied' | 'blocked';
type PermissionState = PermissionAnswer | 'undetermined';
type PermissionScope = 'foreground' | 'background';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: { status: 'granted', isPrecise: true, canAskAgain: true },
  approximate: { status: 'granted', isPrecise: false, canAskAgain: true },
  denied: { status: 'denied', isPrecise: false, canAskAgain: true },
  blocked: { status: 'denied', isPrecise: false, canAskAgain: false },
  undetermined: { status: 'undetermined', isPrecise: false, canAskAgain: true },
};

export interface FakeLocation extends LocationAdapter {
  /** Changes the given fields, ends any ride and delivers the position to all receivers. */
  setPosition(position: Partial<Omit<Position, 'timestampMs'>>): Promise<void>;
  /** Sets the present state of a permission, and the answer to the next request for it. */
  setPermission(scope: PermissionScope, state: PermissionState, answer?: PermissionAnswer): void;
  /** Without a signal, `getCurrentPosition` never settles and no position is delivered. */
  setSignal(hasSignal: boolean): void;
  /** While locked, `startBackgroundUpdates` rejects, as it does on Android. */
  setLocked(isLocked: boolean): void;
  /** Moves along `points` at `speedMps`, with one position a second, and stays at the last. */
  ride(points: readonly LatLon[], speedMps: number): void;
  /** Delivers a batch to the background handler, as the system does after deferring updates. */
  deliverBackgroundPositions(positions: Position[]): Promise<void>;
  isBackgroundRunning(): boolean;
  getSettingsOpenCount(): number;
}

/**
 * With `isRepeating`, receivers get the current position every second, as they do from a phone.
 * Pass false in tests that deliver each position themselves.
 */
export function createFakeLocation({ isRepeating = true } = {}): FakeLocation {
  let current: Omit<Position, 'timestampMs'> = {
    lat: 25.6745,
    lon: -100.315,
    accuracyM: 10,
    headingDeg: null,
    speedMps: null,
  };
  const states: Record<PermissionScope, PermissionState> = {
    foreground: 'granted',
    background: 'undetermined',
  };
  const answers: Record<PermissionScope, PermissionAnswer> = {
    foreground: 'granted',
    background: 'granted',
  };
  const listeners = new Set<(position: Position) => void>();
  let backgroundHandler: BackgroundPositionHandler | undefined;
  let getRidePosition: (() => Partial<Position>) | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let hasSignal = true;
  let isLocked = false;
  let isBackgroundRunning = false;
  let settingsOpenCount = 0;

  function measurePosition(): Position {
    current = { ...current, ...getRidePosition?.() };
    return { ...current, timestampMs: Date.now() };
  }

  async function deliverPosition(): Promise<void> {
    if (!hasSignal) return;
    const position = measurePosition();
    listeners.forEach((listener) => listener(position));
    if (isBackgroundRunning) await backgroundHandler?.([position]);
  }

  function updateTimer(): void {
    clearInterval(timer);
    if (isRepeating && (listeners.size > 0 || isBackgroundRunning)) {
      timer = setInterval(deliverPosition, UPDATE_INTERVAL_MS);
    }
  }

  async function requestPermission(scope: PermissionScope): Promise<LocationPermission> {
    if (states[scope] !== 'granted' && states[scope] !== 'blocked') states[scope] = answers[scope];
    return PERMISSIONS[states[scope]];
  }

  function assertPermission(): void {
    if (PERMISSIONS[states.foreground].status !== 'granted') {
      throw new Error(`Foreground location permission is ${states.foreground}`);
    }
  }

  return {
    getForegroundPermission: async () => PERMISSIONS[states.foreground],
    requestForegroundPermission: () => requestPermission('foreground'),
    getBackgroundPermission: async () => PERMISSIONS[states.background],
    requestBackgroundPermission: () => requestPermission('background'),

    async getCurrentPosition() {
      assertPermission();
      return hasSignal ? measurePosition() : new Promise(() => {});
    },

    async watchPosition(listener) {
      assertPermission();
      listeners.add(listener);
      updateTimer();
      if (hasSignal) listener(measurePosition());
      return () => {
        listeners.delete(listener);
        updateTimer();
      };
    },

    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },

    async startBackgroundUpdates() {
      assertPermission();
      if (isLocked) throw new Error('Foreground service cannot start from the background');
      isBackgroundRunning = true;
      updateTimer();
    },

    async stopBackgroundUpdates() {
      isBackgroundRunning = false;
      updateTimer();
    },

    async openSettings() {
      settingsOpenCount += 1;
    },

    setPosition(position) {
      current = { ...measurePosition(), headingDeg: null, speedMps: null, ...position };
      getRidePosition = undefined;
      return deliverPosition();
    },

    setPermission(scope, state, answer = state === 'undetermined' ? 'granted' : state) {
      states[scope] = state;
      answers[scope] = answer;
    },

    setSignal(value) {
      hasSignal = value;
    },

    setLocked(value) {
      isLocked = value;
    },

    ride(points, speedMps) {
      const shape = decodeShape(encode(points.map(({ lat, lon }) => [lat, lon])));
      const startedAtMs = Date.now();
      getRidePosition = () => {
        const distanceM = (speedMps * (Date.now() - startedAtMs)) / 1000;
        const { lat, lon, bearing } = getPositionAt(shape, distanceM);
        return {
          lat,
          lon,
          headingDeg: bearing,
          speedMps: distanceM < shape.lengthM ? speedMps : 0,
        };
      };
    },

    async deliverBackgroundPositions(positions) {
      await backgroundHandler?.(positions);
    },

    isBackgroundRunning: () => isBackgroundRunning,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
