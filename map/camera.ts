import {
  LngLatBounds,
  Point,
  type LngLatLike,
  type Map as MapLibreMap,
  type MapOptions,
} from 'maplibre-gl';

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
const FIT_MARGIN_PX = { x: 60, y: 44 };
const MIN_FIT_SIZE_PX = 48;
const MOVE_DURATION_MS = 600;
/** Smaller moves are skipped, so that the jitter of a location does not keep the map redrawing. */
const MIN_PAN_PX = 8;
const MIN_ZOOM_CHANGE = 0.05;

interface CameraView {
  center: LngLatLike;
  zoom: number;
}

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
function getFreeAreaOffset({ top, right, bottom, left }: MapInsets): Point {
  return new Point((left - right) / 2, (top - bottom) / 2);
}

/** Moves the camera as the scene asks, and reports the rider's own moves. */
export function createCameraController(map: MapLibreMap, config: BasemapConfig): CameraController {
  const container = map.getContainer();
  const panBounds = getPanBounds(config);
  const cityView: CameraView = { center: config.center, zoom: CITY_ZOOM };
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
  function resolveView(camera: MapCamera, insets: MapInsets): CameraView {
    const points = (camera.type === 'fit' ? camera.points : [camera.center])
      .map(toLngLat)
      .filter((point) => panBounds.contains(point));
    if (points.length === 0) return cityView;
    if (camera.type === 'center') return { center: points[0], zoom: camera.zoom };
    const { x, y } = getFitPadding(insets);
    const bounds = points.reduce((result, point) => result.extend(point), new LngLatBounds());
    const padding = { top: y, right: x, bottom: y, left: x };
    return { ...cityView, ...map.cameraForBounds(bounds, { padding, maxZoom: camera.maxZoom }) };
  }

  function getFreeAreaCenter(insets: MapInsets): Point {
    return map.project(map.getCenter()).add(getFreeAreaOffset(insets));
  }

  function isShowing({ center, zoom }: CameraView, insets: MapInsets): boolean {
    return (
      !map.isMoving() &&
      Math.abs(zoom - map.getZoom()) < MIN_ZOOM_CHANGE &&
      map.project(center).dist(getFreeAreaCenter(insets)) < MIN_PAN_PX
    );
  }

  function moveCamera(view: CameraView, insets: MapInsets, duration: number): void {
    map.easeTo({ ...view, offset: getFreeAreaOffset(insets), duration });
  }

  function postCameraIdle(): void {
    if (!scene) return;
    const center = toLatLon(map.unproject(getFreeAreaCenter(scene.insets)));
    postToHost({ type: 'cameraIdle', center, zoom: map.getZoom() });
  }

  function render(nextScene: MapScene): void {
    const previousScene = scene;
    scene = nextScene;
    const { camera, insets, appearance } = scene;
    if (!previousScene)
      return moveCamera(camera ? resolveView(camera, insets) : cityView, insets, 0);
    if (camera === previousScene.camera && insets === previousScene.insets) return;

    if (camera && camera !== previousScene.camera) isMovedByUser = false;
    // Behind a fully open panel there is nothing to frame.
    const isCovered = container.clientHeight - insets.top - insets.bottom < MIN_FIT_SIZE_PX;
    const view = camera && !isMovedByUser && !isCovered && resolveView(camera, insets);
    if (view && !isShowing(view, insets)) {
      moveCamera(view, insets, appearance.isMotionReduced ? 0 : MOVE_DURATION_MS);
    } else if (insets !== previousScene.insets) {
      // The free area's centre has moved over a still map.
      postCameraIdle();
    }
  }

  function resize(): void {
    // A hidden tab has no size; its map keeps the last one.
    if (container.clientWidth === 0 || container.clientHeight === 0) return;
    map.resize();
    if (scene?.camera && !isMovedByUser) {
      moveCamera(resolveView(scene.camera, scene.insets), scene.insets, 0);
    }
  }

  map.on('movestart', ({ originalEvent }) => {
    if (!originalEvent) return;
    isMovedByUser = true;
    postToHost({ type: 'userMove' });
  });
  map.on('moveend', postCameraIdle);

  return { render, resize };
}
