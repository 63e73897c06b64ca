import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getServerExecutable, resolveCityDirectory, SERVER_DIRECTORY } from './paths';
import { runScript } from './runScript';

runScript(async () => {
  const server = spawn(getServerExecutable('python'), ['-m', 'dev', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, CITY_DATA_DIR: resolveCityDirectory() },
    stdio: 'inherit',
  });
  // SIGTERM is forwarded in both cases: a second SIGINT would skip the server's clean shutdown.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill('SIGTERM'));
  const [exitCode] = await once(server, 'exit');
  process.exitCode = exitCode ?? 0;
});
