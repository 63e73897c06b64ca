import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import type { MapLineKind } from '../../src/models/map';
import { interpolateByZoom, matchKinds, type ZoomStops } from './expressions';
import { MARKER_AREA_IMAGE_ID } from './images';
import { getTextPaint } from './labelLayers';
import type { Palette } from './palette';

export const STOP_LAYER_ID = 'stop';

const WIDTH_ZOOMS = [10, 14, 17];
const CASING_WIDTH_PX = 3;
const IS_SELECTED: ExpressionSpecification = ['get', 'isSelected'];
const IS_DOT_VISIBLE: ExpressionSpecification = ['>=', ['zoom'], ['get', 'dotZoom']];
const AREA_LAYOUT = { 'icon-allow-overlap': true, 'icon-padding': 0 };

function createLineLayers(
  kind: MapLineKind,
  widths: number[],
  palette: Palette,
): LayerSpecification[] {
  const createLayer = (
    id: string,
    color: string | ExpressionSpecification,
    extraWidth: number,
  ): LayerSpecification => ({
    id,
    type: 'line',
    source: 'lines',
    filter: matchKinds(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(
        WIDTH_ZOOMS.map((zoom, index) => [zoom, widths[index] + extraWidth]),
        1,
      ),
    },
  });
  return [
    createLayer(`line-${kind}-casing`, palette.routeCasing, CASING_WIDTH_PX),
    createLayer(`line-${kind}`, ['get', 'color'], 0),
  ];
}

function getStopSize(sizes: number[], selectedSize: number): ExpressionSpecification {
  const stops: ZoomStops = WIDTH_ZOOMS.map((zoom, index) => [
    zoom,
    ['case', IS_SELECTED, selectedSize, sizes[index]],
  ]);
  return interpolateByZoom(stops, 1);
}

/** Returns the positions to try for a stop's name, `offset` ems from the stop. */
function getLabelAnchors(offset: number): ExpressionSpecification {
  const step = offset * 0.9;
  const diagonal = [
    ...['bottom-left', [step, -step], 'top-left', [step, step]],
    ...['bottom-right', [-step, -step], 'top-right', [-step, step]],
  ];
  return [
    'match',
    ['get', 'labelPlacement'],
    'side',
    ['literal', ['left', [offset, 0], 'right', [-offset, 0]]],
    'stacked',
    ['literal', ['top', [0, offset], 'bottom', [0, -offset], ...diagonal]],
    ['literal', diagonal],
  ];
}

/** Route lines, walking legs and stop dots. */
export function createTransitLayers(palette: Palette): LayerSpecification[] {
  return [
    ...createLineLayers('network', [2.2, 4.5, 6.5], palette),
    ...createLineLayers('muted', [3, 5, 7], palette),
    ...createLineLayers('route', [3.8, 6, 8], palette),
    {
      id: 'line-walk',
      type: 'line',
      source: 'lines',
      filter: matchKinds('walk'),
      layout: { 'line-cap': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': 4.5, 'line-dasharray': [0, 1.8] },
    },
    {
      id: STOP_LAYER_ID,
      type: 'circle',
      source: 'stops',
      filter: IS_DOT_VISIBLE,
      layout: { 'circle-sort-key': ['to-number', IS_SELECTED] },
      paint: {
        'circle-color': palette.stop,
        'circle-radius': getStopSize([1.8, 3.2, 5.5], 5.5),
        'circle-stroke-color': ['get', 'color'],
        'circle-stroke-width': getStopSize([1.2, 2, 3], 4),
      },
    },
  ];
}

/** Stop names, and the areas of lines, stops and markers, which the base map's labels avoid. */
export function createTransitLabelLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: 'line-area',
      type: 'symbol',
      source: 'lines',
      layout: {
        ...AREA_LAYOUT,
        'symbol-placement': 'line',
        'symbol-spacing': 10,
        'icon-image': MARKER_AREA_IMAGE_ID,
        'icon-size': 0.25,
        'icon-rotation-alignment': 'viewport',
      },
    },
    {
      id: 'label-stop',
      type: 'symbol',
      source: 'stops',
      filter: ['>=', ['zoom'], ['get', 'labelZoom']],
      layout: {
        'symbol-sort-key': ['case', IS_SELECTED, 0, 1],
        'text-field': ['get', 'name'],
        'text-font': ['Inter SemiBold'],
        'text-size': ['case', IS_SELECTED, 12, 11],
        'text-max-width': 10,
        'text-variable-anchor-offset': [
          'case',
          IS_SELECTED,
          getLabelAnchors(1.7),
          getLabelAnchors(1),
        ],
        'text-justify': 'auto',
      },
      paint: getTextPaint(palette.strongLabel, palette),
    },
    {
      id: 'stop-area',
      type: 'symbol',
      source: 'stops',
      filter: IS_DOT_VISIBLE,
      layout: { ...AREA_LAYOUT, 'icon-image': MARKER_AREA_IMAGE_ID, 'icon-size': 0.3 },
    },
    {
      id: 'marker-area',
      type: 'symbol',
      source: 'markers',
      layout: { ...AREA_LAYOUT, 'icon-image': ['get', 'imageId'] },
    },
  ];
}
