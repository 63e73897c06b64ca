import { execFile, type ExecFileException } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getServerExecutable, SERVER_DIRECTORY } from '../paths';
import { ScriptError } from '../runScript';

async function runServerCommand(args: string[], databasePath: string): Promise<string> {
  const { stdout } = await promisify(execFile)(getServerExecutable('ahi-viene'), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: `sqlite:///${databasePath}` },
    maxBuffer: Infinity,
  }).catch((error: ExecFileException) => {
    throw new ScriptError(error.message.trim());
  });
  return stdout;
}

/** Returns the body of `GET /catalogue`, made by the server's importer on a temporary database. */
export async function buildCatalogueSnapshot(cityDirectory: string): Promise<Buffer> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'ahi-viene-catalogue-'));
  const databasePath = path.join(temporaryDirectory, 'catalogue.db');
  try {
    await runServerCommand(['migrate'], databasePath);
    await runServerCommand(['import-catalogue', cityDirectory], databasePath);
    return Buffer.from(await runServerCommand(['export-catalogue'], databasePath));
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
