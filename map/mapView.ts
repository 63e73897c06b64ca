import { Map as MapLibreMap, type GeoJSONSource, type MapMouseEvent } from 'maplibre-gl';

import { MIN_TOUCH_SIZE } from '../src/constants/theme';
import type { MapScene, MapStop } from '../src/models/map';
import type { BasemapConfig } from './basemapSchema';
import { createCameraController, getCameraLimits } from './camera';
import { toLatLon, toLngLat } from './coordinates';
import { postToHost } from './host';
import { createPinMarkers } from './markers/pinMarkers';
import { createRiderMarker } from './markers/riderMarker';
import { createVehicleMarkers } from './markers/vehicleMarkers';
import { createStyleImage } from './style/images';
import { getPalette } from './style/palette';
import { SCENE_SOURCES } from './style/sceneSources';
import { createStyle } from './style/style';
import { STOP_LAYER_ID } from './style/transitLayers';

/** Denser screens cost fill rate with no visible gain. */
const MAX_PIXEL_RATIO = 2.5;

export interface MapView {
  render(scene: MapScene): void;
}

/** Returns the closest visible stop within a touch target of the press. */
function findPressedStop(
  { target: map, point }: MapMouseEvent,
  stops: readonly MapStop[],
): MapStop | undefined {
  const radius = MIN_TOUCH_SIZE / 2;
  const visibleIds = map
    .queryRenderedFeatures(
      [
        [point.x - radius, point.y - radius],
        [point.x + radius, point.y + radius],
      ],
      { layers: [STOP_LAYER_ID] },
    )
    .map((feature) => feature.properties.id);
  const measureOffset = (stop: MapStop): number => map.project(toLngLat(stop)).dist(point);
  return stops
    .filter((stop) => visibleIds.includes(stop.id))
    .sort((first, second) => measureOffset(first) - measureOffset(second))[0];
}

function styleDocument({ appearance, insets }: MapScene): void {
  const root = document.documentElement;
  const palette = getPalette(appearance.isDark);
  root.lang = appearance.language;
  root.classList.toggle('reduced-motion', appearance.isMotionReduced);
  for (const name of ['land', 'label', 'surface', 'text', 'rider'] as const) {
    root.style.setProperty(`--${name}`, palette[name]);
  }
  root.style.setProperty('--font-scale', String(appearance.fontScale));
  root.style.setProperty('--inset-left', `${insets.left}px`);
  root.style.setProperty('--inset-bottom', `${insets.bottom}px`);
}

function createMap(config: BasemapConfig, scene: MapScene): MapLibreMap {
  const map = new MapLibreMap({
    container: 'map',
    style: createStyle(config, scene),
    ...getCameraLimits(config),
    pixelRatio: Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
    locale: { 'Map.Title': scene.appearance.title },
    attributionControl: false,
    validateStyle: false,
    renderWorldCopies: false,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    trackResize: false,
  });
  // North stays up, so that a marker's bearing is its angle on the screen.
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('styleimagemissing', ({ id }) => map.addImage(id, ...createStyleImage(id)));

  const attribution = document.createElement('div');
  attribution.className = 'attribution';
  attribution.textContent = config.attribution;
  document.body.append(attribution);
  return map;
}

/** Creates the map and returns the function that keeps it equal to the app's scene. */
export function createMapView(config: BasemapConfig, initialScene: MapScene): MapView {
  const map = createMap(config, initialScene);
  const camera = createCameraController(map, config);
  const renderers = [
    styleDocument,
    camera.render,
    createRiderMarker(map),
    createPinMarkers(map),
    createVehicleMarkers(map),
  ];
  let scene = initialScene;
  let styledScene = initialScene;
  let isStyleReady = false;

  function updateStyle(): void {
    if (!isStyleReady) return;
    if (scene.appearance.isDark !== styledScene.appearance.isDark) {
      map.setStyle(createStyle(config, scene));
    } else {
      for (const { id, sceneKeys, getData } of SCENE_SOURCES) {
        if (sceneKeys.every((key) => scene[key] === styledScene[key])) continue;
        const data = getData(scene);
        // New data redraws the whole map, which a marker's small move does not need.
        if (JSON.stringify(data) !== JSON.stringify(getData(styledScene))) {
          map.getSource<GeoJSONSource>(id)?.setData(data);
        }
      }
    }
    styledScene = scene;
  }

  function render(nextScene: MapScene): void {
    scene = nextScene;
    renderers.forEach((renderScene) => renderScene(scene));
    updateStyle();
  }

  // A restored WebGL context loads the style again.
  map.on('webglcontextlost', () => (isStyleReady = false));
  map.on('style.load', () => {
    isStyleReady = true;
    updateStyle();
  });
  map.on('load', () => postToHost({ type: 'loaded' }));
  map.on('idle', () => document.body.setAttribute('aria-busy', 'false'));
  map.on('render', () => document.body.setAttribute('aria-busy', 'true'));
  map.on('click', (event) => {
    const stop = findPressedStop(event, scene.stops);
    postToHost(
      stop
        ? { type: 'stopPress', id: stop.id }
        : { type: 'mapPress', point: toLatLon(event.lngLat) },
    );
  });
  // MapLibre's own observer skips its first callback, which can be the first real layout.
  new ResizeObserver(camera.resize).observe(map.getContainer());

  render(initialScene);
  return { render };
}
