import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../paths';

const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/ahi-viene');

interface CachedBuild {
  fileName: string;
  /** Files and directories that determine the output. A path may be absent. */
  inputPaths: string[];
  build(): Promise<Buffer>;
}

async function listFiles(inputPath: string): Promise<string[]> {
  if (!existsSync(inputPath)) return [];
  if ((await stat(inputPath)).isFile()) return [inputPath];
  const entries = await readdir(inputPath, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && !entry.parentPath.includes('__pycache__'))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

async function hashInputs(inputPaths: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const filePath of (await Promise.all(inputPaths.map(listFiles))).flat()) {
    hash.update(path.basename(filePath)).update(await readFile(filePath));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Replaces the file atomically. Equal content is left alone, so that Metro does not reload. */
export async function writeFileIfChanged(filePath: string, content: Buffer): Promise<void> {
  if (existsSync(filePath) && content.equals(await readFile(filePath))) return;
  await mkdir(path.dirname(filePath), { recursive: true });
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}

/** Returns the output of `build`, which runs only for inputs that it has not built before. */
export async function getCachedBuild({
  fileName,
  inputPaths,
  build,
}: CachedBuild): Promise<Buffer> {
  const cachePath = path.join(CACHE_DIRECTORY, `${await hashInputs(inputPaths)}-${fileName}`);
  if (existsSync(cachePath)) return readFile(cachePath);
  const content = await build();
  await writeFileIfChanged(cachePath, content);
  console.log(`Built ${fileName} (${Math.round(content.length / 1000)} kB)`);
  return content;
}
