import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapScene, MapVehicle } from '../../src/models/map';
import { isHorizontalBearing, toLngLat } from '../coordinates';
import { placeLabels } from './labelPlacement';
import { VehicleMarker } from './vehicleMarker';

const EDGE_MARGIN_PX = 6;

function getLabelPriority({ isSelected, isOwn, isDimmed }: MapVehicle): number {
  if (isSelected || isOwn) return 2;
  return isDimmed ? 0 : 1;
}

/** Returns the function that keeps one marker for each of the scene's vehicles. */
export function createVehicleMarkers(map: MapLibreMap): (scene: MapScene) => void {
  const markersById = new Map<string, VehicleMarker>();
  let scene: MapScene | undefined;

  function layOutLabels(): void {
    if (!scene || markersById.size === 0) return;
    const { insets, pins, rider } = scene;
    const markers = [...markersById.values()].sort(
      (first, second) => getLabelPriority(second.vehicle) - getLabelPriority(first.vehicle),
    );
    const points = markers.map(({ position, labelWidth, vehicle }) => {
      const { x, y } = map.project(toLngLat(position));
      return { x, y, labelWidth, isOnHorizontalLine: isHorizontalBearing(vehicle.bearing) };
    });
    const obstacles = [...pins, ...(rider ? [rider] : [])].map((point) =>
      map.project(toLngLat(point)),
    );
    const labelBoxes = placeLabels(points, obstacles, {
      left: insets.left + EDGE_MARGIN_PX,
      top: insets.top + EDGE_MARGIN_PX,
      right: innerWidth - insets.right - EDGE_MARGIN_PX,
      bottom: innerHeight - insets.bottom - EDGE_MARGIN_PX,
    });
    markers.forEach(({ label }, index) => {
      const box = labelBoxes[index];
      const { x, y } = points[index];
      label.style.visibility = box ? 'visible' : 'hidden';
      if (box) label.style.transform = `translate(${box.left - x}px, ${box.top - y}px)`;
    });
  }

  function updateMarkers({ vehicles, appearance }: MapScene): void {
    for (const [id, marker] of markersById) {
      if (vehicles.some((vehicle) => vehicle.id === id)) continue;
      marker.remove();
      markersById.delete(id);
    }
    for (const vehicle of vehicles) {
      const marker = markersById.get(vehicle.id) ?? new VehicleMarker(map, vehicle, layOutLabels);
      markersById.set(vehicle.id, marker);
      marker.update(vehicle, appearance);
    }
  }

  map.on('move', layOutLabels);
  // Labels have no width while the map is hidden.
  map.on('resize', () => scene && updateMarkers(scene));

  return (nextScene) => {
    if (nextScene.vehicles !== scene?.vehicles) updateMarkers(nextScene);
    scene = nextScene;
    layOutLabels();
  };
}
