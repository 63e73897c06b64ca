import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext } from 'expo/config';

import spanishLocale from './assets/locales/es.json';

function assertHttpsApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(`A release build requires an https:// EXPO_PUBLIC_API_URL, got "${apiUrl}".`);
  }
}

/** Keeps the sample city, or another city's leftover assets, out of a release. */
function assertCityAssets(projectRoot: string): void {
  const cityDirectory = process.env.CITY_DATA_DIR;
  if (!cityDirectory) {
    throw new Error('A release build requires CITY_DATA_DIR, the city data directory to bundle.');
  }
  const stampPath = path.join(projectRoot, 'assets/generated/city-directory.txt');
  const builtDirectory = existsSync(stampPath) ? readFileSync(stampPath, 'utf8') : null;
  if (builtDirectory !== path.resolve(projectRoot, cityDirectory)) {
    throw new Error(
      `assets/generated was not built from CITY_DATA_DIR "${cityDirectory}". Run "npm run build:assets".`,
    );
  }
}

/** Completes app.json, and checks the settings of a release build. */
export default function getAppConfig({
  config,
  projectRoot,
}: ConfigContext): ConfigContext['config'] {
  if (process.env.NODE_ENV === 'production') {
    assertHttpsApiUrl();
    assertCityAssets(projectRoot);
  }
  return {
    ...config,
    // iOS shows the Spanish permission texts in a language that the app does not have.
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...spanishLocale.ios } },
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  };
}
