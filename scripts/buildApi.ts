/** Writes the OpenAPI file and the app's types and rule constants; `--check` only compares them. */
import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import openapiTypescript, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { getServerExecutable, ROOT_DIRECTORY } from './paths';
import { runScript, ScriptError } from './runScript';

const HEADER = '// Generated from server/openapi.json by `npm run build:api`. Do not edit.\n\n';

async function formatTypeScript(source: string): Promise<string> {
  return format(HEADER + source, { ...(await resolveConfig(__filename)), parser: 'typescript' });
}

async function buildApi(): Promise<void> {
  const openapiText = execFileSync(getServerExecutable('python'), ['-m', 'ahi_viene.openapi'], {
    encoding: 'utf8',
  });
  const openapi = JSON.parse(openapiText);
  const contentByPath = {
    'server/openapi.json': openapiText,
    'src/models/api.generated.ts': await formatTypeScript(
      astToString(await openapiTypescript(openapi)),
    ),
    'src/constants/rules.generated.ts': await formatTypeScript(
      `export const RULES = ${JSON.stringify(openapi.info['x-rules'])} as const;`,
    ),
  };

  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) await writeFile(filePath, content);
    else if ((await readFile(filePath, 'utf8')) !== content) {
      throw new ScriptError(`${relativePath} is out of date. Run "npm run build:api".`);
    }
  }
}

runScript(buildApi);
