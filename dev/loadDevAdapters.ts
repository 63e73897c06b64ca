import { Platform } from 'react-native';

import type { Adapters } from '../src/models/adapters';
import { nativeDevice } from '../src/native/device';
import { browserStorage, createFakeTokenStore } from './adapters/fakeStorage';
import { createIframeMapHost } from './adapters/iframeMapHost';
import type { Fakes } from './createFakes';

const CITY_ASSETS_URL = '/city';

async function loadBrowserAdapters(fakes: Fakes): Promise<Adapters> {
  const catalogue: unknown = await (await fetch(`${CITY_ASSETS_URL}/catalogue.json`)).json();
  return {
    ...fakes,
    device: nativeDevice,
    mapHost: createIframeMapHost(CITY_ASSETS_URL),
    readBundledCatalogue: () => catalogue,
    storage: browserStorage,
    tokenStore: createFakeTokenStore(browserStorage),
  };
}

/** A phone keeps its own storage, map, haptics and notifications; vendors and location are fakes. */
async function loadPhoneAdapters(fakes: Fakes): Promise<Adapters> {
  // Importing MMKV throws where its native module is absent.
  const { createNativeAdapters } = await import('../src/native/adapters');
  const { AdSlot, billing, googleSignIn, location, network, push } = fakes;
  return { ...createNativeAdapters(), AdSlot, billing, googleSignIn, location, network, push };
}

export const loadDevAdapters = Platform.OS === 'web' ? loadBrowserAdapters : loadPhoneAdapters;
