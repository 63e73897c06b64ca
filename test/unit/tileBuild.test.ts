import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readBasemapMetadata } from '../../scripts/assets/basemapFiles';
import { classifyFeatures } from '../../scripts/assets/tileFeatures';
import { buildTileArchive } from '../../scripts/assets/tiles';
import { openTileArchive } from '../support/tileArchive';

const METADATA = {
  attribution: '© Test',
  bounds: [-100.4, 25.6, -100.2, 25.8],
  center: [-100.3, 25.7],
};
const CORNERS = [
  [-100.315, 25.674],
  [-100.314, 25.674],
  [-100.314, 25.675],
  [-100.315, 25.674],
];
const LINE = { type: 'LineString', coordinates: CORNERS.slice(0, 3) };
const POLYGON = { type: 'Polygon', coordinates: [CORNERS] };
const POINT = { type: 'Point', coordinates: CORNERS[0] };

const createFeature = (geometry, properties) => ({ type: 'Feature', geometry, properties });

describe('the tile archive', () => {
  const street = createFeature(LINE, { highway: 'residential', name: 'Calle Aramberri' });
  const archive = openTileArchive(buildTileArchive([street], METADATA));
  const readTileText = async (zoom, x, y) =>
    Buffer.from((await archive.getZxy(zoom, x, y)).data).toString();

  test("the header has the city's bounds and zoom levels", async () => {
    expect(await archive.getHeader()).toMatchObject({
      minLon: -100.4,
      minLat: 25.6,
      maxLon: -100.2,
      maxLat: 25.8,
      minZoom: 8,
      maxZoom: 14,
    });
  });

  test('a street has its short name at zoom 14', async () => {
    const text = await readTileText(14, 3626, 6982);

    expect(text).toContain('Aramberri');
    expect(text).not.toContain('Calle');
  });

  test('a street has no name at zoom 12', async () => {
    const text = await readTileText(12, 906, 1745);

    expect(text).toContain('street');
    expect(text).not.toContain('Aramberri');
  });
});

describe('classifyFeatures', () => {
  test('features with unknown tags, no tags or no geometry are dropped', () => {
    const features = [
      createFeature(LINE, { power: 'line' }),
      createFeature(LINE, null),
      createFeature(null, { highway: 'primary' }),
    ];

    expect(classifyFeatures(features)).toEqual([]);
  });

  test('a named park gets an area and a label', () => {
    const features = classifyFeatures([
      createFeature(POLYGON, { leisure: 'park', name: 'Alameda' }),
    ]);

    expect(features).toMatchObject([
      { layer: 'area' },
      { layer: 'label', name: 'Alameda', geometry: { type: 'Point' } },
    ]);
  });

  test('a park that also has a named point is labelled once, at the point', () => {
    const tags = { leisure: 'park', name: 'Alameda' };
    const features = classifyFeatures([createFeature(POLYGON, tags), createFeature(POINT, tags)]);

    expect(features.filter(({ layer }) => layer === 'label')).toMatchObject([{ geometry: POINT }]);
  });
});

describe('basemap.json', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'basemap-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function readMetadata(text) {
    const filePath = path.join(directory, 'basemap.json');
    writeFileSync(filePath, text);
    return readBasemapMetadata(filePath);
  }

  test('a byte-order mark is accepted', async () => {
    expect(await readMetadata(`\uFEFF${JSON.stringify(METADATA)}`)).toEqual(METADATA);
  });

  test('bounds with the latitude first are refused, naming the file and field', async () => {
    const text = JSON.stringify({ ...METADATA, bounds: [25.6, -100.4, 25.8, -100.2] });

    await expect(readMetadata(text)).rejects.toThrow(/basemap\.json.*bounds/s);
  });
});
