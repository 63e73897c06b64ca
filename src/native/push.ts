import * as Notifications from 'expo-notifications';

import type { PushMessage, PushService, PushToken } from '../models/push';

function convertToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}

function convertResponse({ notification }: Notifications.NotificationResponse): PushMessage {
  const routeId = notification.request.content.data?.routeId;
  return { routeId: typeof routeId === 'string' ? routeId : null };
}

let tokenSubscription: Notifications.EventSubscription | null = null;

export const nativePush: PushService = {
  // Android rejects without a google-services.json, and iOS without the push entitlement.
  getDeviceToken: () => Notifications.getDevicePushTokenAsync().then(convertToken, () => null),

  register({ token }, onTokenChange) {
    tokenSubscription?.remove();
    tokenSubscription = Notifications.addPushTokenListener((deviceToken) => {
      // The listener also fires each time the current token is read.
      if (deviceToken.data !== token) onTokenChange();
    });
  },

  async unregister() {
    if (!tokenSubscription) return;
    tokenSubscription.remove();
    tokenSubscription = null;
    await Notifications.unregisterForNotificationsAsync();
  },

  onMessage(listener) {
    function deliverResponse(response: Notifications.NotificationResponse): void {
      // An uncleared response would be delivered again to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener(convertResponse(response));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
    return () => subscription.remove();
  },
};
