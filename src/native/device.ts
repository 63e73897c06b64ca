import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

import type { DeviceAdapter } from '../models/adapters';

export const nativeDevice: DeviceAdapter = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  createUuid: randomUUID,
  async openUrl(url) {
    await openURL(url);
  },
};
