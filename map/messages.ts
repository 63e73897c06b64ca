import type { LatLon } from '../src/models/geo';
import type { MapScene } from '../src/models/map';

/** From the app to the page. The first `scene` after `ready` has every property. */
export type HostMessage =
  | { type: 'scene'; changes: Partial<MapScene> }
  /** `base64` is null when the archive could not be read. */
  | { type: 'tileRange'; requestId: number; base64: string | null };

/** What the page reports about the map. */
export type MapEvent =
  | { type: 'loaded' }
  | { type: 'failed' }
  | { type: 'stopPress'; id: string }
  | { type: 'vehiclePress'; id: string }
  | { type: 'mapPress'; point: LatLon }
  | { type: 'userMove' }
  | { type: 'cameraIdle'; center: LatLon; zoom: number };

/** From the page to the app. */
export type PageMessage =
  | MapEvent
  | { type: 'ready' }
  | { type: 'readTileRange'; requestId: number; offset: number; length: number };
