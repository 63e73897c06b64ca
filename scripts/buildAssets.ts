import { parseArgs } from 'node:util';

import { buildAssets } from './assets/buildAssets';
import { GENERATED_ASSETS_DIRECTORY, resolveCityDirectory } from './paths';
import { runScript } from './runScript';

runScript(async () => {
  const { values } = parseArgs({
    options: { output: { type: 'string', default: GENERATED_ASSETS_DIRECTORY } },
  });
  const cityDirectory = resolveCityDirectory();
  console.log(`City data: ${cityDirectory}`);
  await buildAssets({ cityDirectory, outputDirectory: values.output });
});
