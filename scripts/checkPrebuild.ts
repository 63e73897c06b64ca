import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { ROOT_DIRECTORY } from './paths';
import { createTemporaryDirectory, runExpo } from './release/runExpo';
import { runScript } from './runScript';

const PROJECT_PATHS = [
  'app.json',
  'app.config.ts',
  'package.json',
  'assets/images',
  'assets/locales',
];

/** Libraries add network state and notification permissions when Gradle merges the manifests. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory),
  );
  const permissions = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert(AndroidConfig.Scheme.hasScheme('ahiviene', manifest), 'Android lacks the URL scheme.');
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:usesCleartextTraffic'], undefined);
}

function checkIosProject(projectDirectory: string): void {
  const sourceDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const readSourceFile = (filePath: string): string =>
    readFileSync(path.join(sourceDirectory, filePath), 'utf8');
  const infoPlist = plist.parse(readSourceFile('Info.plist'));

  assert(infoPlist.UIBackgroundModes.includes('location'), 'iOS lacks background location.');
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  // Google redirects to the bundle identifier.
  for (const scheme of ['ahiviene', 'mx.ahiviene.app']) {
    assert(IOSConfig.Scheme.hasScheme(scheme, infoPlist), `iOS lacks the URL scheme ${scheme}.`);
  }
  // expo-dev-client removes its local network key from release builds.
  const permissionKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  for (const language of ['es', 'en']) {
    const strings = readSourceFile(`Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of permissionKeys) {
      assert(strings.includes(key), `assets/locales/${language}.json lacks ${key}.`);
    }
  }
}

runScript(async () => {
  const projectDirectory = createTemporaryDirectory();
  for (const projectPath of PROJECT_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, projectPath), path.join(projectDirectory, projectPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);

  await checkAndroidProject(projectDirectory);
  checkIosProject(projectDirectory);
  console.log('The Android and iOS projects have the expected permissions and schemes.');
});
