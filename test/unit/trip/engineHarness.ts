import { createFakeLocation } from '../../../dev/adapters/fakeLocation';
import { createFakeNotifier } from '../../../dev/adapters/fakeNotifier';
import { createMemoryStorage } from '../../../dev/adapters/fakeStorage';
import { i18n } from '../../../src/i18n';
import { createTripEngine } from '../../../src/services/trip/engine';
import { getSharingStatus } from '../../../src/services/trip/status';
import { attachStorage } from '../../../src/stores/persistence';
import { useTripStore } from '../../../src/stores/tripStore';
import { createIndex, createPoint } from '../../fixtures/catalogue';
import { createPosition, createTrip } from '../../fixtures/trip';

export const TARGET = { routeId: 'A', directionId: 0 } as const;

const catalogue = createIndex([
  {
    id: 'A',
    stops: [
      [0, 0],
      [1000, 0],
      [2000, 0, 'Alameda'],
      [3000, 0],
      [4000, 0],
    ],
    returnStops: 'reversed',
  },
]);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T14:00:00Z') }));
afterEach(() => jest.useRealTimers());

export function advanceSeconds(seconds: number) {
  jest.advanceTimersByTime(seconds * 1000);
}

/** Starts a process with no view. Pass the `storageEntries` of an earlier one to relaunch. */
export function launchEngine(storageEntries = new Map<string, string>()) {
  attachStorage(createMemoryStorage(storageEntries));
  const launchedAtMs = Date.now();
  const getActiveTrip = async () =>
    createTrip({ elapsedSeconds: Math.floor((Date.now() - launchedAtMs) / 1000) });
  const api = {
    startTrip: jest.fn(getActiveTrip),
    sendTripPosition: jest.fn(getActiveTrip),
    sendTripPositionMinimal: jest.fn(async () => undefined),
    getTrip: jest.fn(getActiveTrip),
    getUser: jest.fn(async () => ({ activeTrip: await getActiveTrip() })),
    stopTrip: jest.fn(async () => createTrip({ state: 'ended', endReason: 'stopped' })),
  };
  const location = createFakeLocation({ isRepeating: false });
  location.setPermission('background', 'granted');
  const notifier = createFakeNotifier();
  const appState = { isActive: true };
  const engine = createTripEngine({
    api,
    location,
    notifier,
    store: useTripStore,
    t: i18n.getFixedT('en'),
    getCatalogue: () => catalogue,
    isAppActive: () => appState.isActive,
    onServerChange: () => {},
  });

  return {
    api,
    appState,
    engine,
    location,
    notifier,
    storageEntries,
    getState: useTripStore.getState,
    getStatus() {
      const state = useTripStore.getState();
      return getSharingStatus(state.session, state, Date.now());
    },
    /** Delivers one position, `seconds` after the previous event. */
    async moveTo(east: number, seconds = 15, accuracyM = 10) {
      advanceSeconds(seconds);
      await location.setPosition({ ...createPoint(east, 0), accuracyM });
    },
  };
}

export async function launchSharingEngine() {
  const harness = launchEngine();
  await harness.engine.start(TARGET, createPosition(0));
  return harness;
}
