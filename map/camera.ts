import { LngLatBounds, type Map as MapLibreMap, type MapOptions } from 'maplibre-gl';

import type { MapCamera, MapInsets, MapScene } from '../src/models/map';
import type { BasemapConfig } from './basemapSchema';
import { toLatLon, toLngLat } from './coordinates';
import { postToHost } from './host';

const MIN_ZOOM = 9;
const MAX_ZOOM = 18;
const CITY_ZOOM = 12;
/** How far the map can be panned beyond the city, so that its edge can clear the panels. */
const PAN_MARGIN_DEGREES = 0.5;
/** Room around fitted points for their markers. */
const FIT_MARGIN_PX = { x: 80, y: 44 };
const MIN_FIT_SIZE_PX = 48;
const MOVE_DURATION_MS = 600;

interface CameraController {
  render(scene: MapScene): void;
  resize(): void;
}

function getPanBounds({ bounds: [west, south, east, north] }: BasemapConfig): LngLatBounds {
  return new LngLatBounds(
    [west - PAN_MARGIN_DEGREES, south - PAN_MARGIN_DEGREES],
    [east + PAN_MARGIN_DEGREES, north + PAN_MARGIN_DEGREES],
  );
}

export function getCameraLimits(config: BasemapConfig): Partial<MapOptions> {
  return { minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM, maxBounds: getPanBounds(config) };
}

/** Returns the pixel offset from the map's centre to that of the area that `insets` leave free. */
function getFreeAreaOffset({ top, right, bottom, left }: MapInsets): [number, number] {
  return [(left - right) / 2, (top - bottom) / 2];
}

/** Moves the camera as the scene asks, and reports the rider's own moves. */
export function createCameraController(map: MapLibreMap, config: BasemapConfig): CameraController {
  const container = map.getContainer();
  const panBounds = getPanBounds(config);
  const cityView = { center: config.center, zoom: CITY_ZOOM };
  let scene: MapScene | undefined;
  let isMovedByUser = false;

  function getFitPadding({ top, right, bottom, left }: MapInsets): { x: number; y: number } {
    const getPadding = (size: number, coveredSize: number, margin: number): number =>
      (size - Math.max(size - coveredSize - 2 * margin, MIN_FIT_SIZE_PX)) / 2;
    return {
      x: getPadding(container.clientWidth, left + right, FIT_MARGIN_PX.x),
      y: getPadding(container.clientHeight, top + bottom, FIT_MARGIN_PX.y),
    };
  }

  /** Points far from the city, such as a rider who is abroad, are left out. */
  function resolveView(camera: MapCamera, insets: MapInsets): Parameters<typeof map.easeTo>[0] {
    const points = (camera.type === 'fit' ? camera.points : [camera.center])
      .map(toLngLat)
      .filter((point) => panBounds.contains(point));
    if (points.length === 0) return cityView;
    if (camera.type === 'center') return { center: points[0], zoom: camera.zoom };
    const { x, y } = getFitPadding(insets);
    const bounds = points.reduce((result, point) => result.extend(point), new LngLatBounds());
    const padding = { top: y, right: x, bottom: y, left: x };
    return map.cameraForBounds(bounds, { padding, maxZoom: camera.maxZoom }) ?? cityView;
  }

  function moveCamera(camera: MapCamera | null, insets: MapInsets, isAnimated: boolean): void {
    map.easeTo({
      ...(camera ? resolveView(camera, insets) : cityView),
      offset: getFreeAreaOffset(insets),
      duration: isAnimated ? MOVE_DURATION_MS : 0,
    });
  }

  function render(nextScene: MapScene): void {
    const previousScene = scene;
    scene = nextScene;
    const { camera, insets, appearance } = scene;
    if (!previousScene) return moveCamera(camera, insets, false);
    if (camera !== previousScene.camera && camera) isMovedByUser = false;
    const hasChanged = camera !== previousScene.camera || insets !== previousScene.insets;
    if (camera && hasChanged && !isMovedByUser) {
      moveCamera(camera, insets, !appearance.isMotionReduced);
    }
  }

  function resize(): void {
    // A hidden tab has no size; its map keeps the last one.
    if (container.clientWidth === 0 || container.clientHeight === 0) return;
    map.resize();
    if (scene?.camera && !isMovedByUser) moveCamera(scene.camera, scene.insets, false);
  }

  map.on('movestart', ({ originalEvent }) => {
    if (!originalEvent) return;
    isMovedByUser = true;
    postToHost({ type: 'userMove' });
  });
  map.on('moveend', () => {
    if (!scene) return;
    const [offsetX, offsetY] = getFreeAreaOffset(scene.insets);
    const { x, y } = map.project(map.getCenter());
    const center = toLatLon(map.unproject([x + offsetX, y + offsetY]));
    postToHost({ type: 'cameraIdle', center, zoom: map.getZoom() });
  });

  return { render, resize };
}
