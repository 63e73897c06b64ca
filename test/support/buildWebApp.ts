import type { FullConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildAssets } from '../../scripts/assets/buildAssets';
import { ROOT_DIRECTORY } from '../../scripts/paths';

const BUILDS_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

/** Playwright's global setup: exports the dev entry for the browser, with one city's assets. */
export default async function buildWebApp({ metadata }: FullConfig) {
  mkdirSync(BUILDS_DIRECTORY, { recursive: true });
  const outputDirectory = mkdtempSync(path.join(BUILDS_DIRECTORY, 'web-'));
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  await buildAssets({
    cityDirectory: metadata.cityDirectory,
    outputDirectory: path.join(outputDirectory, 'city'),
  });
  process.env.WEB_APP_DIRECTORY = outputDirectory;
  return () => rmSync(outputDirectory, { recursive: true });
}
