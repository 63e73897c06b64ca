import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { getServerExecutable, SAMPLE_CITY_DIRECTORY, SERVER_DIRECTORY } from '../../scripts/paths';
import { createApiClient } from '../../src/services/api/client';
import { createRequestSender } from '../../src/services/api/http';

// The React Native presets resolve axios to its browser build, which cannot reach a server.
export const nodeTransport = require('axios/dist/node/axios.cjs').getAdapter('http');

export const PASSWORD = 'correct-horse-42';

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
export type Rider = Awaited<ReturnType<DevServer['registerRider']>>;

/** Starts the real API on in-memory SQLite and a free loopback port. */
export async function startDevServer(cityDirectory = SAMPLE_CITY_DIRECTORY) {
  const serverProcess = spawn(
    getServerExecutable('python'),
    ['-m', 'dev', '--port', '0', '--in-memory', '--no-simulator'],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, CITY_DATA_DIR: cityDirectory } },
  );
  const url = await new Promise<string>((resolve, reject) => {
    let errorOutput = '';
    serverProcess.stderr.on('data', (chunk) => (errorOutput += chunk));
    serverProcess.on('exit', () => reject(new Error(`The dev server exited:\n${errorOutput}`)));
    createInterface(serverProcess.stdout).on('line', (line) => {
      const match = /Dev server listening on (\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });

  const createOptions = (token: string | null) => ({
    baseUrl: url,
    transport: nodeTransport,
    getToken: async () => token,
  });
  const send = createRequestSender(createOptions(null));
  const guestApi = createApiClient(createOptions(null));

  return {
    url,
    guestApi,
    advanceClock: (advanceSeconds: number) =>
      send({ method: 'POST', url: '/dev/clock', data: { advanceSeconds } }),
    reset: () => send({ method: 'POST', url: '/dev/reset' }),

    async registerRider(displayName = 'Regina') {
      const email = `rider-${randomUUID().slice(0, 8)}@example.com`;
      const { token, user } = await guestApi.register({ email, password: PASSWORD, displayName });
      return { email, token, user, api: createApiClient(createOptions(token)) };
    },

    async stop() {
      serverProcess.kill('SIGKILL');
      await once(serverProcess, 'close');
    },
  };
}
