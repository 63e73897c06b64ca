import * as Notifications from 'expo-notifications';

import { nativePush } from '../../src/native/push';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const TOKEN = { token: 'token-1', platform: 'android' };

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.addPushTokenListener.mockReturnValue({ remove: jest.fn() });
});

test('the token is the native device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'token-1' });

  expect(await nativePush.getDeviceToken()).toEqual(TOKEN);
});

test('a build without push credentials has no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase app'));

  expect(await nativePush.getDeviceToken()).toBeNull();
});

test('only a different token is reported as a change', () => {
  const onTokenChange = jest.fn();
  nativePush.register(TOKEN, onTokenChange);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  emitToken({ type: 'android', data: 'token-1' });
  emitToken({ type: 'android', data: 'token-2' });

  expect(onTokenChange).toHaveBeenCalledTimes(1);
});

test('unregistering invalidates the registered token once', async () => {
  nativePush.register(TOKEN, jest.fn());

  await nativePush.unregister();
  await nativePush.unregister();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('the message that launched the app is delivered and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ routeId: 'L1' }));
  const listener = jest.fn();

  nativePush.onMessage(listener);

  expect(listener).toHaveBeenCalledWith({ routeId: 'L1' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([undefined, {}, { routeId: 7 }])('a message with data %j names no route', (data) => {
  const listener = jest.fn();
  nativePush.onMessage(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(data));

  expect(listener).toHaveBeenCalledWith({ routeId: null });
});
