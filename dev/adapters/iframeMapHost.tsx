import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { MapHost, MapHostProps } from '../../src/models/map';

/** Stands in for the object that react-native-webview gives a page. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") }</script>';

async function fetchAsset(url: string): Promise<Response> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}.`);
  return response;
}

/** Runs the real map page in an iframe, with the built assets served under `assetBaseUrl`. */
export function createIframeMapHost(assetBaseUrl: string): MapHost {
  let tileArchive: Promise<ArrayBuffer> | undefined;

  async function readTileRange(offset: number, length: number): Promise<Uint8Array> {
    tileArchive ??= fetchAsset(`${assetBaseUrl}/basemap.pmtiles`).then((response) =>
      response.arrayBuffer(),
    );
    return new Uint8Array((await tileArchive).slice(offset, offset + length));
  }

  function MapIframe({ ref, onMessage, onTerminate }: MapHostProps) {
    const iframeRef = useRef<HTMLIFrameElement>(null);
    const [html, setHtml] = useState<string>();
    const handleFetchError = useEffectEvent(onTerminate);
    const handleMessage = useEffectEvent(({ source, data }: MessageEvent) => {
      if (source === iframeRef.current?.contentWindow) onMessage(data);
    });

    useImperativeHandle(
      ref,
      () => ({
        postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
      }),
      [],
    );

    useEffect(() => {
      const listener = (event: MessageEvent): void => handleMessage(event);
      window.addEventListener('message', listener);
      fetchAsset(`${assetBaseUrl}/map.html`)
        .then((response) => response.text())
        .then(setHtml, () => handleFetchError());
      return () => window.removeEventListener('message', listener);
    }, []);

    if (html === undefined) return null;
    return (
      <iframe
        ref={iframeRef}
        title="Map"
        srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
        style={{ width: '100%', height: '100%', border: 0, colorScheme: 'light' }}
      />
    );
  }

  return { View: MapIframe, readTileRange };
}
