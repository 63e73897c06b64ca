import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_ASSETS_DIRECTORY } from '../../scripts/paths';
import { openTileArchive } from '../support/tileArchive';

const bytes = readFileSync(path.join(GENERATED_ASSETS_DIRECTORY, 'basemap.pmtiles'));

test('the tile archive is at most 6 MB', () => {
  expect(bytes.length).toBeLessThanOrEqual(6_000_000);
});

test('no tile is over 60 kB', async () => {
  const { source, cache } = openTileArchive(bytes);
  const header = await cache.getHeader(source);
  const entries = await cache.getDirectory(
    source,
    header.rootDirectoryOffset,
    header.rootDirectoryLength,
    header,
  );

  expect(entries).toHaveLength(header.numTileEntries);
  expect(Math.max(...entries.map(({ length }) => length))).toBeLessThanOrEqual(60_000);
});
