import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import type { BasemapConfig } from '../../map/basemapSchema';
import { ROOT_DIRECTORY } from '../paths';
import type { BasemapMetadata } from './basemapFiles';

/** No source names a host, so the page cannot make a network request. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' blob:",
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data:',
  'connect-src data:',
].join('; ');

/** Reports a WebView that is too old to run the bundle. The page removes it once it has started. */
const STARTUP_ERROR_HANDLER = `onerror = function () { ReactNativeWebView.postMessage('{"type":"failed"}') }`;

/** Returns one HTML document with the page's code, styles, fonts and relief image inline. */
export async function buildMapPage(
  { attribution, bounds, center }: BasemapMetadata,
  hillshadePath: string | null,
): Promise<Buffer> {
  const hillshadeUrl =
    hillshadePath && `data:image/png;base64,${await readFile(hillshadePath, 'base64')}`;
  const config: BasemapConfig = { attribution, bounds, center, hillshadeUrl };
  const { outputFiles } = await build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'map/main.ts')],
    outdir: 'inline',
    write: false,
    bundle: true,
    minify: true,
    target: ['chrome100', 'safari16'],
    loader: { '.woff2': 'dataurl' },
    define: { BASEMAP_CONFIG: JSON.stringify(config) },
  });
  const getOutput = (extension: string): string | undefined =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text;

  return Buffer.from(`<!doctype html>
<html lang="es">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<title>Ahí Viene</title>
<style>${getOutput('.css')}</style>
</head>
<body>
<div id="map"></div>
<script>${STARTUP_ERROR_HANDLER}</script>
<script>${getOutput('.js')}</script>
</body>
</html>
`);
}
