import type { AxiosAdapter } from 'axios';

import { createFakeBilling } from './adapters/fakeBilling';
import { createFakeGoogleSignIn } from './adapters/fakeGoogleSignIn';
import { createFakeHaptics } from './adapters/fakeHaptics';
import { createFakeKeepAwake } from './adapters/fakeKeepAwake';
import { createFakeLocation } from './adapters/fakeLocation';
import { createFakeNetwork } from './adapters/fakeNetwork';
import { createFakeNotifier } from './adapters/fakeNotifier';
import { createFakePush } from './adapters/fakePush';
import { PlaceholderAd } from './adapters/PlaceholderAd';

interface FakeOptions {
  apiUrl: string;
  transport?: AxiosAdapter;
  isLocationRepeating?: boolean;
}

export type Fakes = ReturnType<typeof createFakes>;

/** Creates the stand-ins that the dev entry and the tests share. */
export function createFakes({ apiUrl, transport, isLocationRepeating = true }: FakeOptions) {
  return {
    AdSlot: PlaceholderAd,
    billing: createFakeBilling(),
    googleSignIn: createFakeGoogleSignIn(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    location: createFakeLocation({ isRepeating: isLocationRepeating }),
    network: createFakeNetwork(apiUrl, transport),
    notifier: createFakeNotifier(),
    push: createFakePush(),
  };
}
