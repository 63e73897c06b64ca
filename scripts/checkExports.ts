import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildAssets } from './assets/buildAssets';
import { GENERATED_ASSETS_DIRECTORY, resolveCityDirectory, ROOT_DIRECTORY } from './paths';
import { createTemporaryDirectory, runExpo } from './release/runExpo';
import { runScript } from './runScript';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;

/** Returns the bundle's modules, as paths that start at the repository root with a slash. */
function readBundleSources(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

function readAssetExtensions(exportDirectory: string, platform: string): string[] {
  const metadata = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  return metadata.fileMetadata[platform].assets.map(({ ext }: { ext: string }) => ext);
}

runScript(async () => {
  const cityDirectory = resolveCityDirectory();
  await buildAssets({ cityDirectory, outputDirectory: GENERATED_ASSETS_DIRECTORY });
  const exportDirectory = createTemporaryDirectory();
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(
    [
      'export',
      ...platformOptions,
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      exportDirectory,
    ],
    ROOT_DIRECTORY,
    { CITY_DATA_DIR: cityDirectory, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  );

  for (const platform of PLATFORMS) {
    const sources = readBundleSources(exportDirectory, platform);
    assert(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts.`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert.deepEqual(developmentSources, [], `The ${platform} bundle has ${developmentSources}.`);
    const extensions = readAssetExtensions(exportDirectory, platform);
    for (const extension of ['html', 'pmtiles']) {
      assert(extensions.includes(extension), `The ${platform} export has no .${extension} asset.`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
  }
});
