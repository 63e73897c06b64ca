import { flag } from 'ionicons/icons';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';

import type { MapPin, MapScene } from '../../src/models/map';
import { toLngLat } from '../coordinates';
import { createElement, setIcon } from './elements';

function createPinElement({ kind }: MapPin): HTMLElement {
  const shape = createElement('div', `pin-${kind}`);
  if (kind === 'exit') setIcon(shape.appendChild(createElement('span', 'icon')), flag);
  const element = createElement('div', 'marker pin', shape);
  element.setAttribute('aria-hidden', 'true');
  return element;
}

/** Returns the function that draws the scene's pins. */
export function createPinMarkers(map: MapLibreMap): (scene: MapScene) => void {
  let drawnPins: readonly MapPin[] = [];
  let markers: Marker[] = [];

  return ({ pins }) => {
    if (pins === drawnPins) return;
    drawnPins = pins;
    markers.forEach((marker) => marker.remove());
    markers = pins.map((pin) =>
      new Marker({ element: createPinElement(pin) }).setLngLat(toLngLat(pin)).addTo(map),
    );
  };
}
