import path from 'node:path';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../paths';
import { readBasemapFeatures, readBasemapMetadata } from './basemapFiles';
import { getCachedBuild, writeFileIfChanged } from './buildCache';
import { buildCatalogueSnapshot } from './catalogueSnapshot';
import { buildMapPage } from './mapPage';
import { buildTileArchive } from './tiles';

const PAGE_SOURCE_PATHS = ['map', 'src/constants', 'src/services/geometry', 'src/utils'];

interface BuildAssetsOptions {
  cityDirectory: string;
  outputDirectory: string;
}

/** Writes the map page, the tile archive and the catalogue snapshot of a city. */
export async function buildAssets({
  cityDirectory,
  outputDirectory,
}: BuildAssetsOptions): Promise<void> {
  const resolveCityPath = (fileName: string): string => path.join(cityDirectory, fileName);
  const metadataPath = resolveCityPath('basemap.json');
  const featuresPath = resolveCityPath('basemap.geojson');
  const metadata = await readBasemapMetadata(metadataPath);
  const hillshadePath = metadata.hillshade ? resolveCityPath(metadata.hillshade) : null;
  const mapInputPaths = [
    __dirname,
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    path.join(ROOT_DIRECTORY, 'map/basemapSchema.ts'),
    metadataPath,
  ];

  const assets = [
    {
      fileName: 'catalogue.json',
      inputPaths: [
        path.join(SERVER_DIRECTORY, 'src'),
        ...['catalogue.toml', 'gtfs.zip', 'gtfs'].map(resolveCityPath),
      ],
      build: () => buildCatalogueSnapshot(cityDirectory),
    },
    {
      fileName: 'map.html',
      inputPaths: [
        ...mapInputPaths,
        ...PAGE_SOURCE_PATHS.map((sourcePath) => path.join(ROOT_DIRECTORY, sourcePath)),
        ...(hillshadePath ? [hillshadePath] : []),
      ],
      build: () => buildMapPage(metadata, hillshadePath),
    },
    {
      fileName: 'basemap.pmtiles',
      inputPaths: [...mapInputPaths, featuresPath],
      build: async () => buildTileArchive(await readBasemapFeatures(featuresPath), metadata),
    },
  ];

  await Promise.all(
    assets.map(async (asset) =>
      writeFileIfChanged(path.join(outputDirectory, asset.fileName), await getCachedBuild(asset)),
    ),
  );
  // app.config.ts compares this stamp with CITY_DATA_DIR in a release build.
  await writeFileIfChanged(
    path.join(outputDirectory, 'city-directory.txt'),
    Buffer.from(cityDirectory),
  );
}
