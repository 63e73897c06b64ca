import type { Adapters } from '../models/adapters';
import { createNativeBilling } from './billing';
import { nativeDevice } from './device';
import { nativeGoogleSignIn } from './googleSignIn';
import { nativeHaptics } from './haptics';
import { nativeKeepAwake } from './keepAwake';
import { nativeLocation } from './location';
import { nativeMapHost } from './mapHost';
import { createNativeNetwork } from './network';
import { nativeNotifier } from './notifier';
import { nativePush } from './push';
import { createNativeStorage, nativeTokenStore } from './storage';

export function createNativeAdapters(): Omit<Adapters, 'AdSlot'> {
  return {
    billing: createNativeBilling(),
    device: nativeDevice,
    googleSignIn: nativeGoogleSignIn,
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
    location: nativeLocation,
    mapHost: nativeMapHost,
    network: createNativeNetwork(process.env.EXPO_PUBLIC_API_URL),
    notifier: nativeNotifier,
    push: nativePush,
    readBundledCatalogue: () => require('../../assets/generated/catalogue.json'),
    storage: createNativeStorage(),
    tokenStore: nativeTokenStore,
  };
}
