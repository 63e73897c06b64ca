import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { createBasemapFeatures } from './basemap';
import { createGtfsTables } from './gtfs';
import { loadRoutes } from './routes';
import { loadStreets } from './streets';

const OUTPUT_DIRECTORY = join(__dirname, '../../data/sample');

const streets = loadStreets();
const routes = loadRoutes(streets);

for (const [fileName, rows] of Object.entries(createGtfsTables(routes))) {
  writeFileSync(join(OUTPUT_DIRECTORY, 'gtfs', fileName), stringify(rows, { header: true }));
}

// One feature per line keeps diffs readable.
const featureLines = createBasemapFeatures(streets).map((feature) => JSON.stringify(feature));
writeFileSync(
  join(OUTPUT_DIRECTORY, 'basemap.geojson'),
  `{"type":"FeatureCollection","features":[\n${featureLines.join(',\n')}\n]}\n`,
);

console.log(`Wrote ${routes.length} routes and ${streets.size} streets to data/sample`);
