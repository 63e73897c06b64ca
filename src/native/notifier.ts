import * as Notifications from 'expo-notifications';
import { Vibration } from 'react-native';

import type { LocalNotifier } from '../models/notifications';

const CHANNEL_ID = 'trip-alerts';
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

// Without a handler, a notification that arrives in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const nativeNotifier: LocalNotifier = {
  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      vibrationPattern: VIBRATION_PATTERN_MS,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show({ title, body, routeId }) {
    // The channel vibrates only when notifications are allowed; this call needs no permission.
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { routeId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
