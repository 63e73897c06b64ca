/** The contract between the asset build and the map page. */

export const MIN_TILE_ZOOM = 8;
/** Higher zoom levels are drawn from these tiles. */
export const MAX_TILE_ZOOM = 14;

/** The layers of a tile, each with the values of its features' `kind` property. */
export interface TileLayerKinds {
  area: 'urban' | 'industrial' | 'campus' | 'hospital' | 'grass' | 'wood' | 'park' | 'water';
  waterway: 'river' | 'stream';
  road: 'motorway' | 'primary' | 'secondary' | 'tertiary' | 'link' | 'street' | 'service' | 'path';
  label: 'city' | 'town' | 'district' | 'neighbourhood' | 'landmark' | 'peak' | 'park' | 'facility';
}

export type TileLayerName = keyof TileLayerKinds;

/** The city's settings, which the build embeds in the page. */
export interface BasemapConfig {
  attribution: string;
  bounds: [west: number, south: number, east: number, north: number];
  center: [lon: number, lat: number];
  /** `data:` URL of a Web Mercator relief image whose corners are `bounds`. */
  hillshadeUrl: string | null;
}
