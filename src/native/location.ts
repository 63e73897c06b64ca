import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type {
  BackgroundPositionHandler,
  LocationAdapter,
  LocationPermission,
  Position,
} from '../models/location';

const LOCATION_TASK_NAME = 'trip-location';
const WATCH_INTERVAL_MS = 2_000;
const BACKGROUND_INTERVAL_MS = 5_000;

let backgroundHandler: BackgroundPositionHandler | undefined;

// The system unregisters a task that fires while undefined, so the definition is at module scope.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  LOCATION_TASK_NAME,
  async ({ data, error }) => {
    await backgroundHandler?.(error ? [] : data.locations.map(convertLocation));
  },
);

/** iOS reports an unknown accuracy, heading or speed as a negative number. */
function dropNegative(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

function convertLocation({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: dropNegative(coords.accuracy),
    headingDeg: dropNegative(coords.heading),
    speedMps: dropNegative(coords.speed),
    timestampMs: timestamp,
  };
}

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return {
    status: response.status,
    isPrecise: response.granted && !isApproximate,
    canAskAgain: response.canAskAgain,
  };
}

export const nativeLocation: LocationAdapter = {
  getForegroundPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
  requestForegroundPermission: () =>
    Location.requestForegroundPermissionsAsync().then(convertPermission),
  getBackgroundPermission: () => Location.getBackgroundPermissionsAsync().then(convertPermission),
  requestBackgroundPermission: () =>
    Location.requestBackgroundPermissionsAsync().then(convertPermission),

  getCurrentPosition: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(convertLocation),

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: WATCH_INTERVAL_MS },
      (location) => listener(convertLocation(location)),
    );
    return () => subscription.remove();
  },

  setBackgroundHandler(handler) {
    backgroundHandler = handler;
  },

  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      // Android otherwise waits for 50 m of movement, so a stopped bus would send nothing.
      distanceInterval: 0,
      timeInterval: BACKGROUND_INTERVAL_MS,
      // The iOS implementation defaults to true, contrary to the type documentation.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopBackgroundUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },

  openSettings: () => Linking.openSettings(),
};
