import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import type { LatLon } from '../../src/models/geo';
import type { MapScene, MapStop } from '../../src/models/map';
import { measureDistance } from '../../src/services/geometry/distance';
import { getMetresPerPixel, isHorizontalBearing, toLngLat } from '../coordinates';
import {
  MARKER_AREA_IMAGE_ID,
  SIDE_PILL_AREA_IMAGE_ID,
  STACKED_PILL_AREA_IMAGE_ID,
} from './images';
import { getLineColor, getMutedLineColor, getPalette } from './palette';
import { getStopLabel, getStopLabelPlacement } from './stopLabels';

/** Stops get a dot, and later a name, from the zoom at which they are typically this far apart. */
const STOP_DOT_SPACING_PX = 11;
const STOP_LABEL_SPACING_PX = 64;
const MAX_STOP_LABEL_ZOOM = 16;
const SELECTED_STOP_LABEL_ZOOM = 12;

interface SceneSource {
  id: 'lines' | 'stops' | 'markers';
  /** The scene's properties that `getData` depends on, besides the theme. */
  sceneKeys: (keyof MapScene)[];
  getData(scene: MapScene): FeatureCollection;
}

function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function createPoint(point: LatLon, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: toLngLat(point) }, properties };
}

/** Returns the median distance between consecutive stops, in pixels at zoom 0. */
function measureStopSpacing(stops: readonly MapStop[]): number {
  const spacings = stops
    .slice(1)
    .map((stop, index) => measureDistance(stops[index], stop) / getMetresPerPixel(stop.lat, 0))
    .sort((first, second) => first - second);
  return spacings[Math.floor(spacings.length / 2)] || 1;
}

function getLineData({ lines, appearance }: MapScene): FeatureCollection {
  const palette = getPalette(appearance.isDark);
  return createCollection(
    lines.map(({ kind, color, points }) => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: points.map(toLngLat) },
      properties: {
        kind,
        color: (kind === 'muted' ? getMutedLineColor : getLineColor)(color, palette),
      },
    })),
  );
}

function getStopData({ stops, appearance }: MapScene): FeatureCollection {
  const palette = getPalette(appearance.isDark);
  const spacingPx = measureStopSpacing(stops);
  const dotZoom = Math.round(Math.log2(STOP_DOT_SPACING_PX / spacingPx));
  const labelZoom = Math.min(Math.log2(STOP_LABEL_SPACING_PX / spacingPx), MAX_STOP_LABEL_ZOOM);
  return createCollection(
    stops.map((stop, index) =>
      createPoint(stop, {
        id: stop.id,
        name: getStopLabel(stops, index),
        labelPlacement: getStopLabelPlacement(stops, index),
        color: getLineColor(stop.color, palette),
        isSelected: stop.isSelected,
        dotZoom: stop.isSelected ? 0 : Math.min(dotZoom, MAX_STOP_LABEL_ZOOM),
        labelZoom: stop.isSelected ? SELECTED_STOP_LABEL_ZOOM : Math.round(labelZoom),
      }),
    ),
  );
}

/** The position is rounded to about 10 m, so that the data changes less often than a location. */
function createMarkerArea({ lat, lon }: LatLon, imageId: string): Feature {
  return createPoint({ lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) }, { imageId });
}

function getMarkerData({ vehicles, pins, rider }: MapScene): FeatureCollection {
  return createCollection([
    ...vehicles.map((vehicle) =>
      createMarkerArea(
        vehicle,
        isHorizontalBearing(vehicle.bearing) ? STACKED_PILL_AREA_IMAGE_ID : SIDE_PILL_AREA_IMAGE_ID,
      ),
    ),
    ...[...pins, ...(rider ? [rider] : [])].map((point) =>
      createMarkerArea(point, MARKER_AREA_IMAGE_ID),
    ),
  ]);
}

export const SCENE_SOURCES: SceneSource[] = [
  { id: 'lines', sceneKeys: ['lines'], getData: getLineData },
  { id: 'stops', sceneKeys: ['stops'], getData: getStopData },
  { id: 'markers', sceneKeys: ['vehicles', 'pins', 'rider'], getData: getMarkerData },
];
