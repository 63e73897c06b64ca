import { Marker, type Map as MapLibreMap } from 'maplibre-gl';

import type { MapRider, MapScene } from '../../src/models/map';
import { getMetresPerPixel, toLngLat } from '../coordinates';
import { createElement } from './elements';

const MIN_HALO_RADIUS_PX = 20;
const MAX_HALO_RADIUS_PX = 400;

/** Returns the function that draws the rider's dot, in a halo as wide as its accuracy. */
export function createRiderMarker(map: MapLibreMap): (scene: MapScene) => void {
  const halo = createElement('div', 'rider-halo');
  const element = createElement('div', 'marker rider', halo, createElement('div', 'rider-dot'));
  element.setAttribute('aria-hidden', 'true');
  const marker = new Marker({ element, subpixelPositioning: true });
  let rider: MapRider | null = null;

  function resizeHalo(): void {
    if (!rider) return;
    const accuracyPx = (rider.accuracyM ?? 0) / getMetresPerPixel(rider.lat, map.getZoom());
    const radiusPx = Math.min(Math.max(accuracyPx, MIN_HALO_RADIUS_PX), MAX_HALO_RADIUS_PX);
    halo.style.setProperty('--size', `${2 * radiusPx}px`);
  }
  map.on('zoom', resizeHalo);

  return (scene) => {
    rider = scene.rider;
    if (!rider) {
      marker.remove();
      return;
    }
    marker.setLngLat(toLngLat(rider));
    if (!element.isConnected) marker.addTo(map);
    resizeHalo();
  };
}
