import 'maplibre-gl/dist/maplibre-gl.css';
import './page.css';

import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import type { MapScene } from '../src/models/map';
import type { BasemapConfig } from './basemapSchema';
import { loadFonts } from './fonts';
import { addHostListener, postToHost } from './host';
import { createMapView, type MapView } from './mapView';
import { createHostTileSource } from './tileSource';

/** Defined by the asset build. */
declare const BASEMAP_CONFIG: BasemapConfig;

async function startPage(): Promise<void> {
  let scene: MapScene | undefined;
  let view: MapView | undefined;
  const firstScene = new Promise<void>((resolve) => {
    addHostListener((message) => {
      if (message.type !== 'scene') return;
      scene = { ...scene, ...message.changes } as MapScene;
      view?.render(scene);
      resolve();
    });
  });
  window.onerror = null;
  postToHost({ type: 'ready' });

  const archive = new PMTiles(createHostTileSource());
  const protocol = new Protocol();
  protocol.add(archive);
  addProtocol('pmtiles', protocol.tile);

  await Promise.all([firstScene, loadFonts(), archive.getHeader()]);
  // Throws when WebGL is unavailable.
  view = createMapView(BASEMAP_CONFIG, scene!);
}

startPage().catch(() => postToHost({ type: 'failed' }));
