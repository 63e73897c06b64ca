import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import concurrently from 'concurrently';

import { buildAssets } from './assets/buildAssets';
import {
  GENERATED_ASSETS_DIRECTORY,
  getServerExecutable,
  resolveCityDirectory,
  ROOT_DIRECTORY,
} from './paths';
import { runScript, ScriptError } from './runScript';

const LOOPBACK_HOST = '127.0.0.1';
/** Expo serves dev/public to the browser preview. */
const PREVIEW_ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/public/city');

/** Returns the port that `variableName` sets, once it has proved free on `host`. */
async function getFreePort(
  host: string,
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const value = process.env[variableName] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new ScriptError(`${variableName} must be a port from 1 to 65535, got "${value}".`);
  }
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new ScriptError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`
        : `Cannot listen on ${host}:${port} (${code}). Check DEV_SERVER_HOST and ${variableName}.`,
    );
  });
  await once(server.close(), 'close');
  return port;
}

runScript(async () => {
  const host = process.env.DEV_SERVER_HOST || LOOPBACK_HOST;
  const apiPort = await getFreePort(host, 'DEV_SERVER_PORT', 8000);
  const expoPort = await getFreePort(host, 'DEV_EXPO_PORT', 8081);
  getServerExecutable('python');

  const cityDirectory = resolveCityDirectory();
  console.log(`City data: ${cityDirectory}`);
  await buildAssets({ cityDirectory, outputDirectory: GENERATED_ASSETS_DIRECTORY });
  await buildAssets({ cityDirectory, outputDirectory: PREVIEW_ASSETS_DIRECTORY });

  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const { result } = concurrently(
    [
      { name: 'server', command: `tsx scripts/devServer.ts --port ${apiPort}` },
      {
        name: 'expo',
        command: `expo start dev --dev-client --web ${hostOption} --port ${expoPort}`,
        env: {
          EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
          REACT_NATIVE_PACKAGER_HOSTNAME: host,
        },
      },
    ],
    // Raw output leaves the terminal to Expo, for its QR code and keyboard commands.
    {
      cwd: ROOT_DIRECTORY,
      raw: true,
      killOthersOn: ['success', 'failure'],
      successCondition: 'first',
    },
  );
  // The process that failed has printed its own message.
  await result.catch(() => (process.exitCode = 1));
});
