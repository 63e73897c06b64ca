import type { ExpressionSpecification } from 'maplibre-gl';

import type { TileLayerKinds, TileLayerName } from '../basemapSchema';

export type ZoomStops = [zoom: number, value: number | ExpressionSpecification][];

export const BASEMAP_SOURCE_ID = 'basemap';

export function interpolateByZoom(stops: ZoomStops, base = 1.4): ExpressionSpecification {
  return ['interpolate', ['exponential', base], ['zoom'], ...stops.flat()];
}

export function matchKinds(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

/** Returns the layer properties that select some kinds of feature from a tile layer. */
export function selectTileFeatures<Layer extends TileLayerName>(
  layer: Layer,
  ...kinds: TileLayerKinds[Layer][]
): { source: string; 'source-layer': Layer; filter: ExpressionSpecification } {
  return { source: BASEMAP_SOURCE_ID, 'source-layer': layer, filter: matchKinds(...kinds) };
}
