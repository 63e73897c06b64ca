import type { LayerSpecification } from 'maplibre-gl';

import type { TileLayerKinds } from '../basemapSchema';
import { interpolateByZoom, selectTileFeatures } from './expressions';
import type { Palette } from './palette';

export const RELIEF_SOURCE_ID = 'relief';
export const OUTSIDE_SOURCE_ID = 'outside';

function createAreaLayer(kind: TileLayerKinds['area'], palette: Palette): LayerSpecification {
  return {
    id: `area-${kind}`,
    type: 'fill',
    ...selectTileFeatures('area', kind),
    paint: { 'fill-color': palette[kind] },
  };
}

function createReliefLayer(palette: Palette): LayerSpecification {
  return {
    id: 'relief',
    type: 'raster',
    source: RELIEF_SOURCE_ID,
    maxzoom: 15,
    paint: {
      'raster-fade-duration': 0,
      // The image is too coarse for street level.
      'raster-opacity': interpolateByZoom(
        [
          [11, palette.reliefOpacity],
          [13, palette.reliefOpacity / 2],
          [15, 0],
        ],
        1,
      ),
    },
  };
}

/** Land, land use, relief and water, from bottom to top. */
export function createGroundLayers(palette: Palette, hasRelief: boolean): LayerSpecification[] {
  const landUses = ['urban', 'industrial', 'wood', 'campus', 'hospital', 'grass', 'park'] as const;
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    ...landUses.map((kind) => createAreaLayer(kind, palette)),
    ...(hasRelief ? [createReliefLayer(palette)] : []),
    {
      id: 'waterway',
      type: 'line',
      ...selectTileFeatures('waterway', 'river', 'stream'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': palette.water,
        'line-width': interpolateByZoom([
          [9, ['match', ['get', 'kind'], 'river', 1.2, 0.2]],
          [14, ['match', ['get', 'kind'], 'river', 7, 1.5]],
          [18, ['match', ['get', 'kind'], 'river', 40, 7]],
        ]),
      },
    },
    createAreaLayer('water', palette),
  ];
}

/** Fades the base map into plain land at the city's bounds, where its data ends abruptly. */
export function createEdgeLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: 'outside',
      type: 'fill',
      source: OUTSIDE_SOURCE_ID,
      paint: { 'fill-color': palette.land },
    },
    {
      id: 'outside-edge',
      type: 'line',
      source: OUTSIDE_SOURCE_ID,
      paint: { 'line-color': palette.land, 'line-width': 100, 'line-blur': 48 },
    },
  ];
}
