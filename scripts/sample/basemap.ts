import { lineString, point, polygon } from '@turf/helpers';
import { polygonSmooth } from '@turf/polygon-smooth';
import type { Feature } from 'geojson';

import { roundPosition } from './geometry';
import type { StreetIndex } from './streets';
import { parsePath, parsePosition, readTable, type Position } from './tables';

/** Areas with these tags have natural outlines; the others follow straight streets. */
const SMOOTHED_TAGS = ['natural=wood', 'landuse=residential'];

function createProperties({ name, tag }: { name: string; tag: string }): Record<string, string> {
  return { ...Object.fromEntries([tag.split('=')]), ...(name && { name }) };
}

function smoothRing(ring: Position[]): Position[] {
  return polygonSmooth(polygon([ring]), { iterations: 2 })
    .features.flatMap(({ geometry }) => (geometry.type === 'Polygon' ? geometry.coordinates : []))
    .flat()
    .map(roundPosition);
}

function createArea(row: { name: string; tag: string; path: string }): Feature {
  const outline = parsePath(row.path);
  const ring = [...outline, ...outline.slice(0, 1)];
  return polygon(
    [SMOOTHED_TAGS.includes(row.tag) ? smoothRing(ring) : ring],
    createProperties(row),
  );
}

/** Returns the base map as features with OpenStreetMap tags. */
export function createBasemapFeatures(streets: StreetIndex): Feature[] {
  return [
    ...readTable<'name' | 'tag' | 'path'>('areas').map(createArea),
    ...readTable<'name' | 'waterway' | 'path'>('waterways').map(({ path, ...properties }) =>
      lineString(parsePath(path), properties),
    ),
    ...[...streets.values()].map(({ name, highway, path }) => lineString(path, { highway, name })),
    ...readTable<'name' | 'tag' | 'lat' | 'lon'>('labels').map((row) =>
      point(parsePosition(row), createProperties(row)),
    ),
  ];
}
