import { PMTiles } from 'pmtiles';

/** Opens an archive with the reader that the map page uses. */
export function openTileArchive(bytes: Buffer) {
  return new PMTiles({
    getKey: () => 'test',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
}
