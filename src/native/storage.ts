import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, TokenStore } from '../models/storage';

const TOKEN_KEY = 'session-token';

export function createNativeStorage(): KeyValueStorage {
  return createMMKV();
}

export const nativeTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  async write(token) {
    // Overwriting a keychain item keeps its old accessibility.
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    // The background location task reads the token while the phone is locked.
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  remove: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
