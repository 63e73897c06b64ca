import type { SymbolLayerSpecification } from 'maplibre-gl';

import type { TileLayerKinds } from '../basemapSchema';
import { interpolateByZoom, selectTileFeatures } from './expressions';
import { PEAK_IMAGE_ID } from './images';
import type { Palette } from './palette';

type SymbolLayout = SymbolLayerSpecification['layout'];

export function getTextPaint(color: string, palette: Palette): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.4 };
}

/** Street and river names, which follow their lines. A later layer wins a collision. */
export function createLineLabelLayers(palette: Palette): SymbolLayerSpecification[] {
  const layout: SymbolLayout = {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-field': ['get', 'name'],
    'text-font': ['Inter Medium'],
    'text-letter-spacing': 0.02,
    'text-max-angle': 30,
    'text-padding': 6,
    'text-size': interpolateByZoom([
      [13, 10],
      [18, 14],
    ]),
  };
  const createRoadLabelLayer = (
    minzoom: number,
    ...kinds: TileLayerKinds['road'][]
  ): SymbolLayerSpecification => ({
    id: `label-${kinds[0]}`,
    type: 'symbol',
    ...selectTileFeatures('road', ...kinds),
    minzoom,
    layout,
    paint: getTextPaint(palette.label, palette),
  });
  return [
    createRoadLabelLayer(14.6, 'street', 'service'),
    createRoadLabelLayer(14, 'tertiary'),
    createRoadLabelLayer(12.6, 'motorway', 'primary', 'secondary'),
    {
      id: 'label-waterway',
      type: 'symbol',
      ...selectTileFeatures('waterway', 'river', 'stream'),
      minzoom: 12,
      layout: { ...layout, 'text-font': ['Inter Medium Italic'], 'symbol-spacing': 480 },
      paint: getTextPaint(palette.waterLabel, palette),
    },
  ];
}

/** Names of places. A later layer wins a collision. */
export function createPlaceLabelLayers(palette: Palette): SymbolLayerSpecification[] {
  const createLayer = (
    kind: TileLayerKinds['label'],
    [minzoom, maxzoom]: [number, number],
    color: string,
    layout: SymbolLayout,
  ): SymbolLayerSpecification => ({
    id: `label-${kind}`,
    type: 'symbol',
    ...selectTileFeatures('label', kind),
    minzoom,
    maxzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Inter Medium'],
      'text-size': 11,
      'text-max-width': 8,
      'text-padding': 8,
      ...layout,
    },
    paint: { ...getTextPaint(color, palette), 'icon-color': color },
  });
  const districtLayout: SymbolLayout = {
    'text-font': ['Inter SemiBold'],
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.08,
    'text-size': 9.5,
    'text-padding': 26,
  };
  // A name that a marker covers moves beside it.
  const prominentLayout: SymbolLayout = {
    'text-font': ['Inter SemiBold'],
    'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
    'text-radial-offset': 0.9,
    'text-justify': 'auto',
    'text-padding': 3,
  };
  return [
    createLayer('facility', [15.5, 24], palette.label, { 'text-padding': 20 }),
    createLayer('neighbourhood', [13, 16.5], palette.label, districtLayout),
    createLayer('park', [13, 24], palette.parkLabel, {}),
    createLayer('district', [11, 15.5], palette.label, districtLayout),
    createLayer('peak', [9.5, 24], palette.parkLabel, {
      'icon-image': PEAK_IMAGE_ID,
      'text-font': ['Inter Medium Italic'],
      'text-anchor': 'top',
      'text-offset': [0, 0.6],
    }),
    createLayer('landmark', [11, 24], palette.strongLabel, {
      ...prominentLayout,
      'text-size': 11.5,
    }),
    createLayer('town', [9, 14], palette.strongLabel, { 'text-size': 12 }),
    createLayer('city', [9, 13], palette.strongLabel, {
      ...prominentLayout,
      'text-size': interpolateByZoom([
        [9, 11.5],
        [12, 15],
      ]),
    }),
  ];
}
