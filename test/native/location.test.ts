import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { createServices } from '../../app/createServices';
import { createFakeNotifier } from '../../dev/adapters/fakeNotifier';
import { createFakeTokenStore, createMemoryStorage } from '../../dev/adapters/fakeStorage';
import { nativeLocation } from '../../src/native/location';
import { findTripRoute } from '../../src/services/trip/tripRoute';
import { getLoadedCatalogue } from '../../src/stores/catalogueStore';
import { setExitStop } from '../../src/stores/tripStore';
import { nodeTransport, startDevServer, type DevServer } from '../support/devServer';
import { createStorageEntries } from '../support/launchOptions';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => true),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/src/Location.types'),
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  ActivityType: jest.requireActual('expo-location/src/Location.types').LocationActivityType,
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

// Importing the adapter defines the task, as the system requires of a headless launch.
const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];

function createLocation({ lat, lon }, ageSeconds = 0, coords = {}) {
  return {
    coords: { latitude: lat, longitude: lon, accuracy: 8, heading: 90, speed: 6, ...coords },
    timestamp: Date.now() - ageSeconds * 1000,
  };
}

beforeEach(() => jest.clearAllMocks());

describe('nativeLocation', () => {
  test.each([
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
  ])('a permission granted with %j has isPrecise %s', async (details, isPrecise) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      status: 'granted',
      granted: true,
      canAskAgain: true,
      ...details,
    });
    expect(await nativeLocation.getForegroundPermission()).toEqual({
      status: 'granted',
      isPrecise,
      canAskAgain: true,
    });
  });

  test('the negative heading and speed of iOS are unknown values', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(
      createLocation({ lat: 25, lon: -100 }, 0, { heading: -1, speed: -1 }),
    );
    expect(await nativeLocation.getCurrentPosition()).toMatchObject({
      lat: 25,
      accuracyM: 8,
      headingDeg: null,
      speedMps: null,
    });
  });

  test('unsubscribing removes the watcher', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const unsubscribe = await nativeLocation.watchPosition(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalled();
  });

  test('background updates use a foreground service and continue at a standstill', async () => {
    await nativeLocation.startBackgroundUpdates({ title: 'Title', body: 'Body' });
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        accuracy: Location.Accuracy.High,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
      }),
    );
  });

  test('an unregistered task is not stopped, since the library would reject', async () => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(false);
    await nativeLocation.stopBackgroundUpdates();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('the background task, with no screen mounted', () => {
  const target = { routeId: 'bus-39', directionId: 0 } as const;
  let server: DevServer;
  let catalogue;

  beforeAll(async () => {
    AppState.currentState = 'background';
    server = await startDevServer();
    catalogue = await server.guestApi.getCatalogue('');
  });
  beforeEach(() => server.reset());
  afterAll(() => server.stop());

  function launchProcess(storageEntries: Map<string, string>) {
    const storage = createMemoryStorage(storageEntries);
    const adapters = {
      device: { getLanguageCodes: () => ['en'] },
      location: nativeLocation,
      network: { apiUrl: server.url, transport: nodeTransport },
      notifier: createFakeNotifier(),
      readBundledCatalogue: () => catalogue,
      storage,
      tokenStore: createFakeTokenStore(storage),
    };
    return { ...adapters, ...createServices(adapters) };
  }

  /** Starts a trip in one process, and returns a second one that has only its storage. */
  async function relaunchDuringTrip(exitStopIndex: number | null = null) {
    const rider = await server.registerRider();
    const storageEntries = new Map(Object.entries(await createStorageEntries({ rider })));
    const { tripEngine } = launchProcess(storageEntries);
    const { stops } = findTripRoute(getLoadedCatalogue().index, target);
    await tripEngine.start(target, { ...stops[2], accuracyM: 8, timestampMs: Date.now() });
    setExitStop(exitStopIndex);
    await server.advanceClock(120);
    return { ...launchProcess(storageEntries), rider, stops };
  }

  test('moves the vehicle to the newest location before it resolves', async () => {
    const { stops } = await relaunchDuringTrip();
    await runTask({
      data: { locations: [createLocation(stops[3]), createLocation(stops[2], 90)] },
      error: null,
    });
    await server.advanceClock(3);
    const { vehicles } = await server.guestApi.getRouteActivity(target.routeId);
    expect(vehicles).toHaveLength(1);
    expect(vehicles[0].distanceAlongM).toBeCloseTo(stops[3].distanceAlongM, -2);
  });

  test('raises the exit stop alert', async () => {
    const { stops, notifier } = await relaunchDuringTrip(4);
    await runTask({ data: { locations: [createLocation(stops[3])] }, error: null });
    expect(notifier.shown).toMatchObject([{ body: `You are almost at ${stops[4].name}.` }]);
  });

  test('stops the updates once the server has expired the trip', async () => {
    const { stops } = await relaunchDuringTrip();
    await server.advanceClock(3 * 3600);
    await runTask({ data: { locations: [createLocation(stops[3])] }, error: null });
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  test('stops the updates when no trip is stored', async () => {
    launchProcess(new Map());
    await runTask({ data: { locations: [createLocation({ lat: 25, lon: -100 })] }, error: null });
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  test('keeps the trip after a location error', async () => {
    await relaunchDuringTrip();
    await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('keeps the trip when the keychain cannot be read', async () => {
    const { stops, tokenStore } = await relaunchDuringTrip();
    jest.spyOn(tokenStore, 'read').mockRejectedValue(new Error('User interaction is not allowed'));
    await runTask({ data: { locations: [createLocation(stops[3])] }, error: null });
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
