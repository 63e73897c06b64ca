import { existsSync } from 'node:fs';
import path from 'node:path';

import { ScriptError } from './runScript';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const GENERATED_ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/generated');
export const SAMPLE_CITY_DIRECTORY = path.join(ROOT_DIRECTORY, 'data/sample');

const SHARED_CITY_DIRECTORY = path.resolve(ROOT_DIRECTORY, '../shared/data/monterrey');
const REQUIRED_CITY_FILES = ['catalogue.toml', 'basemap.geojson', 'basemap.json'];

/** Returns the absolute `CITY_DATA_DIR`, else the shared Monterrey data, else the sample. */
export function resolveCityDirectory(): string {
  const configuredDirectory = process.env.CITY_DATA_DIR;
  if (!configuredDirectory) {
    return existsSync(SHARED_CITY_DIRECTORY) ? SHARED_CITY_DIRECTORY : SAMPLE_CITY_DIRECTORY;
  }
  const cityDirectory = path.resolve(ROOT_DIRECTORY, configuredDirectory);
  const missingFiles = REQUIRED_CITY_FILES.filter(
    (fileName) => !existsSync(path.join(cityDirectory, fileName)),
  );
  if (missingFiles.length > 0) {
    throw new ScriptError(`CITY_DATA_DIR "${cityDirectory}" lacks ${missingFiles.join(', ')}.`);
  }
  return cityDirectory;
}

/** Returns the path of an executable in the server's virtual environment. */
export function getServerExecutable(name: 'python' | 'ahi-viene'): string {
  const executablePath = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!existsSync(executablePath)) {
    throw new ScriptError(`The server's packages are missing. Run "poetry -P server install".`);
  }
  return executablePath;
}
