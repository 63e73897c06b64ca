import { toByteArray } from 'base64-js';
import type { RangeResponse, Source } from 'pmtiles';

import { addHostListener, postToHost } from './host';

const READ_TIMEOUT_MS = 20_000;

export const TILE_ARCHIVE_KEY = 'basemap';

/** Reads the archive through the app, since a WebView cannot fetch `file:` URLs. */
export function createHostTileSource(): Source {
  const pendingReads = new Map<number, (base64: string | null) => void>();
  let nextRequestId = 0;

  addHostListener((message) => {
    if (message.type === 'tileRange') pendingReads.get(message.requestId)?.(message.base64);
  });

  function getBytes(offset: number, length: number): Promise<RangeResponse> {
    const requestId = nextRequestId++;
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(() => settleRead(null), READ_TIMEOUT_MS);
      function settleRead(base64: string | null): void {
        clearTimeout(timeoutId);
        pendingReads.delete(requestId);
        if (base64 === null) reject(new Error(`Reading ${length} bytes at ${offset} failed.`));
        else resolve({ data: toByteArray(base64).buffer as ArrayBuffer });
      }
      pendingReads.set(requestId, settleRead);
      postToHost({ type: 'readTileRange', requestId, offset, length });
    });
  }

  return { getKey: () => TILE_ARCHIVE_KEY, getBytes };
}
