import { bus, diamond, enter, eye, subway } from 'ionicons/icons';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';

import type { LatLon } from '../../src/models/geo';
import type { MapAppearance, MapVehicle } from '../../src/models/map';
import type { ShapePoint } from '../../src/models/shape';
import { projectOntoShape } from '../../src/services/geometry/projection';
import { getPositionAt } from '../../src/services/geometry/shape';
import { getTextColorOn } from '../../src/utils/color';
import { toLngLat } from '../coordinates';
import { postToHost } from '../host';
import { createElement, setIcon } from './elements';

const GLIDE_DURATION_MS = 3000;
/** The rider's own position arrives every second or two, so a longer glide would fall behind. */
const OWN_GLIDE_DURATION_MS = 900;

function getIconUrl({ type, mode }: MapVehicle): string {
  if (type === 'saw_pass') return eye;
  if (type === 'boarded') return enter;
  return mode === 'metro' ? subway : bus;
}

/** One vehicle on the map: a disc with an icon, a direction arrow and a label pill. */
export class VehicleMarker {
  /** Where the marker is drawn, which lags behind the vehicle during a glide. */
  position: LatLon;
  readonly label = createElement('span', 'vehicle-label');
  labelWidth = 0;

  private readonly icon = createElement('span', 'icon');
  private readonly arrow = createElement('span', 'vehicle-arrow');
  private readonly button = createElement('button', 'vehicle-button');
  private readonly marker: Marker;
  private glideFrameId = 0;

  constructor(
    map: MapLibreMap,
    public vehicle: MapVehicle,
    private readonly onMove: () => void,
  ) {
    const premiumIcon = createElement('span', 'icon');
    setIcon(premiumIcon, diamond);
    this.button.append(
      createElement('span', 'vehicle-halo'),
      createElement(
        'span',
        'vehicle-body',
        this.arrow,
        createElement('span', 'vehicle-disc', this.icon),
      ),
      createElement('span', 'vehicle-premium', premiumIcon),
      this.label,
    );
    this.button.addEventListener('click', (event) => {
      event.stopPropagation();
      postToHost({ type: 'vehiclePress', id: vehicle.id });
    });
    this.position = vehicle;
    const element = createElement('div', 'marker vehicle', this.button);
    // MapLibre makes an element with no role a button named "Map marker".
    element.setAttribute('role', 'group');
    element.setAttribute('aria-label', '');
    this.marker = new Marker({ element, subpixelPositioning: true })
      .setLngLat(toLngLat(vehicle))
      .addTo(map);
    this.moveTo(vehicle);
  }

  update(vehicle: MapVehicle, { isMotionReduced }: MapAppearance): void {
    const hasMoved = vehicle.lat !== this.vehicle.lat || vehicle.lon !== this.vehicle.lon;
    const hasTurned = vehicle.bearing !== this.vehicle.bearing;
    this.vehicle = vehicle;

    const { classList, style } = this.marker.getElement();
    classList.toggle('is-faded', vehicle.isFaded);
    classList.toggle('is-dimmed', vehicle.isDimmed);
    classList.toggle('is-own', vehicle.isOwn);
    classList.toggle('is-premium', vehicle.isPremium);
    classList.toggle('is-selected', vehicle.isSelected);
    style.setProperty('--color', vehicle.color);
    style.setProperty('--icon-color', getTextColorOn(vehicle.color));
    setIcon(this.icon, getIconUrl(vehicle));
    this.button.setAttribute('aria-label', vehicle.label);
    this.label.textContent = vehicle.label;
    this.labelWidth = this.label.offsetWidth;

    if (!hasMoved && !hasTurned) return;
    cancelAnimationFrame(this.glideFrameId);
    if (vehicle.path && vehicle.path.length > 1 && !isMotionReduced) this.glide(vehicle.path);
    else this.moveTo(vehicle);
  }

  remove(): void {
    cancelAnimationFrame(this.glideFrameId);
    this.marker.remove();
  }

  private moveTo(position: LatLon & { bearing: number }): void {
    this.position = position;
    this.marker.setLngLat(toLngLat(position));
    this.arrow.style.transform = `rotate(${position.bearing}deg)`;
  }

  private glide(path: ShapePoint[]): void {
    const endM = path[path.length - 1].distanceAlongM;
    const shape = { points: path, lengthM: endM };
    const startM = projectOntoShape(shape, this.position).distanceAlongM;
    const durationMs = this.vehicle.isOwn ? OWN_GLIDE_DURATION_MS : GLIDE_DURATION_MS;
    const startTimeMs = performance.now();
    const drawFrame = (): void => {
      const progress = (performance.now() - startTimeMs) / durationMs;
      if (progress < 1) {
        const easedProgress = (1 - Math.cos(progress * Math.PI)) / 2;
        this.moveTo(getPositionAt(shape, startM + (endM - startM) * easedProgress));
        this.glideFrameId = requestAnimationFrame(drawFrame);
      } else {
        this.moveTo(this.vehicle);
      }
      this.onMove();
    };
    this.glideFrameId = requestAnimationFrame(drawFrame);
  }
}
