import type { Coordinates, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapScene } from '../../src/models/map';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type BasemapConfig } from '../basemapSchema';
import { TILE_ARCHIVE_KEY } from '../tileSource';
import { BASEMAP_SOURCE_ID } from './expressions';
import {
  createEdgeLayers,
  createGroundLayers,
  OUTSIDE_SOURCE_ID,
  RELIEF_SOURCE_ID,
} from './groundLayers';
import { createLineLabelLayers, createPlaceLabelLayers } from './labelLayers';
import { getPalette } from './palette';
import { createRoadLayers } from './roadLayers';
import { SCENE_SOURCES } from './sceneSources';
import { createTransitLabelLayers, createTransitLayers } from './transitLayers';

const WORLD_BOUNDS: BasemapConfig['bounds'] = [-180, -85, 180, 85];

/** Clockwise from the north-west. */
function getCorners([west, south, east, north]: BasemapConfig['bounds']): Coordinates {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

function createSources(
  { bounds, hillshadeUrl }: BasemapConfig,
  scene: MapScene,
): Record<string, SourceSpecification> {
  const sources: Record<string, SourceSpecification> = {
    [BASEMAP_SOURCE_ID]: {
      type: 'vector',
      tiles: [`pmtiles://${TILE_ARCHIVE_KEY}/{z}/{x}/{y}`],
      minzoom: MIN_TILE_ZOOM,
      maxzoom: MAX_TILE_ZOOM,
      bounds,
    },
    [OUTSIDE_SOURCE_ID]: {
      type: 'geojson',
      data: {
        type: 'Polygon',
        coordinates: [WORLD_BOUNDS, bounds].map(getCorners).map((ring) => [...ring, ring[0]]),
      },
    },
  };
  if (hillshadeUrl) {
    sources[RELIEF_SOURCE_ID] = {
      type: 'image',
      url: hillshadeUrl,
      coordinates: getCorners(bounds),
    };
  }
  for (const { id, getData } of SCENE_SOURCES) {
    sources[id] = { type: 'geojson', data: getData(scene) };
  }
  return sources;
}

/** The style names no `glyphs`, so MapLibre draws labels with the page's own fonts. */
export function createStyle(config: BasemapConfig, scene: MapScene): StyleSpecification {
  const palette = getPalette(scene.appearance.isDark);
  return {
    version: 8,
    transition: { duration: 0 },
    sources: createSources(config, scene),
    layers: [
      ...createGroundLayers(palette, config.hillshadeUrl !== null),
      ...createRoadLayers(palette),
      ...createEdgeLayers(palette),
      ...createTransitLayers(palette),
      ...createLineLabelLayers(palette),
      ...createPlaceLabelLayers(palette),
      ...createTransitLabelLayers(palette),
    ],
  };
}
