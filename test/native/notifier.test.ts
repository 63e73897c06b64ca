import * as KeepAwake from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { Vibration } from 'react-native';

import { nativeKeepAwake } from '../../src/native/keepAwake';
import { nativeNotifier } from '../../src/native/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe('nativeNotifier', () => {
  test('notifications are presented in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  test('the Android channel exists before the permission prompt', async () => {
    expect(await nativeNotifier.requestPermission('Trip alerts')).toBe(false);
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('a notification is delivered at once on that channel, with a vibration', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
    await nativeNotifier.requestPermission('Trip alerts');
    await nativeNotifier.show({ title: 'Title', body: 'Body', routeId: 'bus-39' });
    const [channelId] = Notifications.setNotificationChannelAsync.mock.calls[0];
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Title', body: 'Body', sound: true, data: { routeId: 'bus-39' } },
      trigger: { channelId },
    });
    expect(vibrate).toHaveBeenCalled();
  });
});

test('nativeKeepAwake releases the tag that it acquired', async () => {
  await nativeKeepAwake.activate();
  await nativeKeepAwake.deactivate();
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledWith(
    KeepAwake.activateKeepAwakeAsync.mock.calls[0][0],
  );
});
