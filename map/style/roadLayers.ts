import type { LayerSpecification } from 'maplibre-gl';

import type { TileLayerKinds } from '../basemapSchema';
import { interpolateByZoom, selectTileFeatures, type ZoomStops } from './expressions';
import type { Palette } from './palette';

const WIDTH_ZOOMS = [10, 12, 14, 18];

interface RoadStyle {
  kind: TileLayerKinds['road'];
  color: 'street' | 'avenue' | 'motorway';
  /** Width in pixels at each of `WIDTH_ZOOMS`. */
  widths: number[];
  casingMinZoom: number;
}

/** From bottom to top. */
const ROAD_STYLES: RoadStyle[] = [
  { kind: 'service', color: 'street', widths: [0, 0, 0.8, 9], casingMinZoom: 15 },
  { kind: 'street', color: 'street', widths: [0, 0.5, 2, 18], casingMinZoom: 14 },
  { kind: 'link', color: 'avenue', widths: [0, 0.4, 1.6, 13], casingMinZoom: 13 },
  { kind: 'tertiary', color: 'avenue', widths: [0.3, 1, 3.2, 22], casingMinZoom: 12 },
  { kind: 'secondary', color: 'avenue', widths: [0.6, 1.5, 4, 25], casingMinZoom: 11 },
  { kind: 'primary', color: 'avenue', widths: [0.9, 2, 5, 28], casingMinZoom: 10 },
  { kind: 'motorway', color: 'motorway', widths: [1.2, 2.2, 5, 28], casingMinZoom: 9 },
];

/** Added to a road's width at each of `WIDTH_ZOOMS`. */
const CASING_WIDTHS = [0.6, 0.8, 1.2, 2];

function createRoadLayer({ kind, color, widths }: RoadStyle, palette: Palette): LayerSpecification {
  const stops: ZoomStops = WIDTH_ZOOMS.map((zoom, index) => [zoom, widths[index]]);
  return {
    id: `road-${kind}`,
    type: 'line',
    ...selectTileFeatures('road', kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': palette[color], 'line-width': interpolateByZoom(stops) },
  };
}

function createCasingLayer(road: RoadStyle, palette: Palette): LayerSpecification {
  const stops: ZoomStops = WIDTH_ZOOMS.map((zoom, index) => [
    zoom,
    road.widths[index] + CASING_WIDTHS[index],
  ]);
  return {
    id: `road-${road.kind}-casing`,
    type: 'line',
    ...selectTileFeatures('road', road.kind),
    minzoom: road.casingMinZoom,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': palette[`${road.color}Casing`],
      'line-width': interpolateByZoom(stops),
    },
  };
}

export function createRoadLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: 'road-path',
      type: 'line',
      ...selectTileFeatures('road', 'path'),
      minzoom: 15,
      paint: { 'line-color': palette.path, 'line-width': 1.2, 'line-dasharray': [2, 1.5] },
    },
    ...ROAD_STYLES.map((road) => createCasingLayer(road, palette)),
    ...ROAD_STYLES.map((road) => createRoadLayer(road, palette)),
  ];
}
