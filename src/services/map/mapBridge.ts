import { fromByteArray } from 'base64-js';

import type { HostMessage, MapEvent, PageMessage } from '../../../map/messages';
import type { MapCamera, MapHost, MapHostHandle, MapScene } from '../../models/map';

export interface MapBridge {
  /** Sets the page's host, or null once it is unmounted. A new page starts with `ready`. */
  attachHost(handle: MapHostHandle | null): void;
  setScene(scene: MapScene): void;
  /** Answers a message from the page, or returns it when it is an event for the screen. */
  receiveMessage(message: string): MapEvent | undefined;
}

function getChanges(previous: MapScene, next: MapScene): Partial<MapScene> {
  return Object.fromEntries(
    Object.entries(next).filter(([key, value]) => {
      const previousValue = previous[key as keyof MapScene];
      return value !== previousValue && JSON.stringify(value) !== JSON.stringify(previousValue);
    }),
  );
}

/** Keeps the map page equal to the latest scene, also after the page has been loaded again. */
export function createMapBridge(readTileRange: MapHost['readTileRange']): MapBridge {
  let host: MapHostHandle | null = null;
  let scene: MapScene | undefined;
  let sentScene: MapScene | undefined;
  let isPageReady = false;
  let isMovedByUser = false;
  let lastView: MapCamera | null = null;

  function postMessage(message: HostMessage): void {
    host?.postMessage(JSON.stringify(message));
  }

  function sendScene(): void {
    if (!isPageReady || !scene) return;
    const camera = isMovedByUser || !scene.camera ? lastView : scene.camera;
    const changes = sentScene ? getChanges(sentScene, scene) : { ...scene, camera };
    sentScene = scene;
    if (Object.keys(changes).length > 0) postMessage({ type: 'scene', changes });
  }

  async function sendTileRange(requestId: number, offset: number, length: number): Promise<void> {
    const requestingHost = host;
    const base64 = await readTileRange(offset, length).then(fromByteArray, () => null);
    // A new page numbers its requests from zero again.
    if (host === requestingHost) postMessage({ type: 'tileRange', requestId, base64 });
  }

  return {
    attachHost(handle) {
      host = handle;
      isPageReady = false;
    },

    setScene(nextScene) {
      if (scene && getChanges(scene, { ...scene, camera: nextScene.camera }).camera) {
        isMovedByUser = false;
      }
      scene = nextScene;
      sendScene();
    },

    receiveMessage(text) {
      const message: PageMessage = JSON.parse(text);
      if (message.type === 'ready') {
        isPageReady = true;
        sentScene = undefined;
        sendScene();
        return undefined;
      }
      if (message.type === 'readTileRange') {
        void sendTileRange(message.requestId, message.offset, message.length);
        return undefined;
      }
      if (message.type === 'userMove') isMovedByUser = true;
      if (message.type === 'cameraIdle') {
        lastView = { type: 'center', center: message.center, zoom: message.zoom };
      }
      return message;
    },
  };
}
