import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ScriptError } from '../runScript';

export function runExpo(args: string[], cwd: string, env: Record<string, string> = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, CI: '1', ...env },
    stdio: 'inherit',
  });
  if (status !== 0) throw new ScriptError(`"expo ${args[0]}" exited with status ${status}.`);
}

/** Returns a new directory that is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'ahi-viene-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
