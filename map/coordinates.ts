import type { LngLat } from 'maplibre-gl';

import type { LatLon } from '../src/models/geo';
import {
  getLongitudeScale,
  measureAngle,
  METRES_PER_DEGREE,
} from '../src/services/geometry/distance';

const WORLD_SIZE_PX = 512;
const MAX_HORIZONTAL_ANGLE = 35;

export function toLngLat({ lat, lon }: LatLon): [number, number] {
  return [lon, lat];
}

export function toLatLon({ lat, lng }: LngLat): LatLon {
  return { lat, lon: lng };
}

/** Returns whether a line with this bearing runs across the screen rather than up it. */
export function isHorizontalBearing(bearing: number): boolean {
  return measureAngle(bearing % 180, 90) < MAX_HORIZONTAL_ANGLE;
}

export function getMetresPerPixel(lat: number, zoom: number): number {
  return (360 * METRES_PER_DEGREE * getLongitudeScale(lat)) / (WORLD_SIZE_PX * 2 ** zoom);
}
