import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../models/adapters';

export function createNativeNetwork(apiUrl: string | undefined): NetworkAdapter {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API');
  // NetInfo's own probe would contact a third-party host; the app probes its API instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    // `isConnected` is null while unknown, which is not offline.
    watchConnection: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
