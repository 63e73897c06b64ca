import { gzipSync } from 'node:zlib';

import { Compression, TileType, zxyToTileId } from 'pmtiles';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../map/basemapSchema';
import { ScriptError } from '../runScript';
import type { BasemapMetadata } from './basemapFiles';

const HEADER_LENGTH = 127;
/** Readers fetch the header and the root directory in one request of this length. */
const MAX_PREFIX_LENGTH = 16_384;
const COORDINATE_SCALE = 1e7;

export interface EncodedTile {
  zoom: number;
  x: number;
  y: number;
  /** A gzipped Mapbox vector tile. */
  data: Buffer;
}

function encodeVarint(value: number): number[] {
  return value < 0x80
    ? [value]
    : [(value % 0x80) | 0x80, ...encodeVarint(Math.floor(value / 0x80))];
}

function encodeDirectory(entries: { tileId: number; data: Buffer }[]): Buffer {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    // Run lengths: no tile is repeated.
    ...entries.map(() => 1),
    ...entries.map(({ data }) => data.length),
    // Offsets are stored plus one, and 0 means "directly after the previous tile".
    ...entries.map((_, index) => (index === 0 ? 1 : 0)),
  ];
  return gzipSync(Uint8Array.from(values.flatMap(encodeVarint)));
}

/** Writes a PMTiles version 3 archive with a single directory. */
export function writePmtiles(
  tiles: EncodedTile[],
  { attribution, bounds, center }: BasemapMetadata,
): Buffer {
  const entries = tiles
    .map(({ zoom, x, y, data }) => ({ tileId: zxyToTileId(zoom, x, y), data }))
    .sort((first, second) => first.tileId - second.tileId);
  const directory = encodeDirectory(entries);
  if (HEADER_LENGTH + directory.length > MAX_PREFIX_LENGTH) {
    throw new ScriptError(`${tiles.length} tiles are too many: reduce "bounds" in basemap.json.`);
  }
  const metadata = gzipSync(JSON.stringify({ attribution }));
  const tileData = Buffer.concat(entries.map(({ data }) => data));
  const metadataOffset = HEADER_LENGTH + directory.length;
  const tileDataOffset = metadataOffset + metadata.length;

  const header = Buffer.alloc(HEADER_LENGTH);
  let offset = header.write('PMTiles\x03');
  const writeUint64s = (...values: number[]): void =>
    values.forEach((value) => (offset = header.writeBigUInt64LE(BigInt(value), offset)));
  const writeBytes = (...values: number[]): void =>
    values.forEach((value) => (offset = header.writeUInt8(value, offset)));
  const writeDegrees = (...values: number[]): void =>
    values.forEach(
      (value) => (offset = header.writeInt32LE(Math.round(value * COORDINATE_SCALE), offset)),
    );

  writeUint64s(HEADER_LENGTH, directory.length);
  writeUint64s(metadataOffset, metadata.length);
  writeUint64s(tileDataOffset, 0); // Leaf directories.
  writeUint64s(tileDataOffset, tileData.length);
  writeUint64s(tiles.length, tiles.length, tiles.length); // Addressed tiles, entries, contents.
  writeBytes(1); // Clustered.
  writeBytes(Compression.Gzip, Compression.Gzip, TileType.Mvt, MIN_TILE_ZOOM, MAX_TILE_ZOOM);
  writeDegrees(...bounds);
  writeBytes(MAX_TILE_ZOOM); // Zoom of the centre.
  writeDegrees(...center);

  return Buffer.concat([header, directory, metadata, tileData]);
}
