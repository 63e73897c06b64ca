import type { AxiosAdapter } from 'axios';

import type { AdSlot } from './ads';
import type { BillingAdapter } from './billing';
import type { GoogleSignInAdapter } from './googleSignIn';
import type { KeepAwakeAdapter } from './keepAwake';
import type { LocationAdapter } from './location';
import type { MapHost } from './map';
import type { LocalNotifier } from './notifications';
import type { PushService } from './push';
import type { KeyValueStorage, TokenStore } from './storage';

export interface NetworkAdapter {
  apiUrl: string;
  /** Replaces axios's default transport. */
  transport?: AxiosAdapter;
  /** Reports whether the device has any connection. Returns the unsubscribe function. */
  watchConnection(listener: (isConnected: boolean) => void): () => void;
}

/** Touch feedback. A device without a vibrator ignores the calls. */
export interface HapticsAdapter {
  notifySuccess(): void;
  notifyError(): void;
  notifySelection(): void;
}

export interface DeviceAdapter {
  /** ISO 639-1 codes of the user's languages, in order of preference. */
  getLanguageCodes(): string[];
  createUuid(): string;
  openUrl(url: string): Promise<void>;
}

/** Every device and vendor dependency of the app. */
export interface Adapters {
  AdSlot: AdSlot;
  billing: BillingAdapter;
  device: DeviceAdapter;
  googleSignIn: GoogleSignInAdapter;
  haptics: HapticsAdapter;
  keepAwake: KeepAwakeAdapter;
  location: LocationAdapter;
  mapHost: MapHost;
  network: NetworkAdapter;
  notifier: LocalNotifier;
  push: PushService;
  /** Returns the bundled body of `GET /catalogue`. */
  readBundledCatalogue(): unknown;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}
