import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';

import { nativeDevice } from '../../src/native/device';
import { nativeHaptics } from '../../src/native/haptics';
import { createNativeNetwork } from '../../src/native/network';
import { createNativeStorage, nativeTokenStore } from '../../src/native/storage';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  deleteItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: null }, { languageCode: 'es' }],
}));

beforeEach(() => jest.clearAllMocks());

test('MMKV returns undefined for a removed key', () => {
  const storage = createNativeStorage();
  storage.set('key', 'value');
  expect(storage.getString('key')).toBe('value');
  storage.remove('key');
  expect(storage.getString('key')).toBeUndefined();
});

test('the token replaces its keychain item with one that a locked phone can read', async () => {
  await nativeTokenStore.write('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: 'after-first-unlock',
  });
  const [deleteOrder] = SecureStore.deleteItemAsync.mock.invocationCallOrder;
  expect(deleteOrder).toBeLessThan(SecureStore.setItemAsync.mock.invocationCallOrder[0]);
});

test('NetInfo never probes a third-party host', () => {
  createNativeNetwork('https://api.example.com');
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [null, true],
  [true, true],
  [false, false],
])('NetInfo’s isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNativeNetwork('https://api.example.com').watchConnection(listener);
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});

test('a missing API address is named in the error', () => {
  expect(() => createNativeNetwork(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

test('a success haptic tolerates a device without a vibrator', () => {
  Haptics.notificationAsync.mockRejectedValue(new Error('unavailable'));
  nativeHaptics.notifySuccess();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test('a locale without a language is skipped', () => {
  expect(nativeDevice.getLanguageCodes()).toEqual(['es']);
});
