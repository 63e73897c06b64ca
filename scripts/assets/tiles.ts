import { gzipSync } from 'node:zlib';

import type { Feature } from 'geojson';
import geojsonvt from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../map/basemapSchema';
import type { BasemapMetadata } from './basemapFiles';
import { writePmtiles, type EncodedTile } from './pmtilesWriter';
import { classifyFeatures, type TileFeature } from './tileFeatures';

const TILE_SIZE_PX = 512;
const BUFFER_PX = 8;
const LINE_FEATURE_TYPE = 2;

/** Grid units per pixel. The last level is magnified, so it needs more precision. */
function getUnitsPerPixel(zoom: number): number {
  return zoom === MAX_TILE_ZOOM ? 8 : 2;
}

function getTileColumn(lon: number, zoom: number): number {
  return Math.floor(((lon + 180) / 360) * 2 ** zoom);
}

function getTileRow(lat: number, zoom: number): number {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return Math.floor(((1 - mercatorY / Math.PI) / 2) * 2 ** zoom);
}

function toGeoJsonFeature(feature: TileFeature, zoom: number): Feature {
  const { layer, kind, name, rank, geometry } = feature;
  return {
    type: 'Feature',
    geometry,
    properties: {
      layer,
      kind,
      ...(name && zoom >= feature.nameMinZoom && { name }),
      ...(layer === 'label' && { rank }),
    },
  };
}

/** Splits a tile by layer. Unnamed lines of one kind become one feature, which encodes smaller. */
function groupByLayer(tile: geojsonvt.Tile): Record<string, geojsonvt.Tile> {
  const layers: Record<string, geojsonvt.Tile> = {};
  const mergedLines = new Map<string, geojsonvt.Feature>();
  for (const sourceFeature of tile.features) {
    const { layer, ...tags } = sourceFeature.tags ?? {};
    const feature = { ...sourceFeature, tags };
    if (feature.type === LINE_FEATURE_TYPE && !tags.name) {
      const mergedLine = mergedLines.get(tags.kind);
      if (mergedLine) {
        mergedLine.geometry.push(...feature.geometry);
        continue;
      }
      mergedLines.set(tags.kind, feature);
    }
    (layers[layer] ??= { ...tile, features: [] }).features.push(feature);
  }
  return layers;
}

function encodeZoomLevel(
  features: TileFeature[],
  zoom: number,
  [west, south, east, north]: BasemapMetadata['bounds'],
): EncodedTile[] {
  const unitsPerPixel = getUnitsPerPixel(zoom);
  const extent = TILE_SIZE_PX * unitsPerPixel;
  const index = geojsonvt(
    {
      type: 'FeatureCollection',
      features: features
        .filter((feature) => feature.minZoom <= zoom)
        .map((feature) => toGeoJsonFeature(feature, zoom)),
    },
    // geojson-vt does not simplify at its maxZoom, so that is set beyond the level in use.
    { extent, buffer: BUFFER_PX * unitsPerPixel, tolerance: 1, maxZoom: zoom + 1, indexMaxZoom: 0 },
  );
  const tiles: EncodedTile[] = [];
  for (let x = getTileColumn(west, zoom); x <= getTileColumn(east, zoom); x++) {
    for (let y = getTileRow(north, zoom); y <= getTileRow(south, zoom); y++) {
      const tile = index.getTile(zoom, x, y);
      if (!tile?.features.length) continue;
      // vt-pbf takes tiles, although its type declarations name whole indexes.
      const layers = groupByLayer(tile) as unknown as Parameters<typeof fromGeojsonVt>[0];
      const bytes = fromGeojsonVt(layers, { version: 2, extent });
      tiles.push({ zoom, x, y, data: gzipSync(bytes, { level: 9 }) });
    }
  }
  return tiles;
}

/** Returns a PMTiles archive of the vector tiles within `metadata.bounds`. */
export function buildTileArchive(sourceFeatures: Feature[], metadata: BasemapMetadata): Buffer {
  const features = classifyFeatures(sourceFeatures);
  const tiles: EncodedTile[] = [];
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    tiles.push(...encodeZoomLevel(features, zoom, metadata.bounds));
  }
  return writePmtiles(tiles, metadata);
}
