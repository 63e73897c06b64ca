import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/paths';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => BROWSER_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export function createPlaywrightConfig(cityDirectory: string) {
  return defineConfig({
    metadata: { cityDirectory },
    globalSetup: require.resolve('./buildWebApp'),
    outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    reporter: 'list',
    timeout: 160_000,
    expect: { timeout: 60_000 },
    use: {
      actionTimeout: 60_000,
      launchOptions: { executablePath: findChromium() },
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/Monterrey',
      screenshot: 'only-on-failure',
    },
  });
}
