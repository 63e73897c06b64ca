import type { RouteView } from '../../hooks/useRouteView';
import type { LatLon } from '../../models/geo';
import type { MapCamera, MapLine } from '../../models/map';
import type { CatalogueIndex } from '../../models/catalogue';
import { sliceShape } from '../../services/geometry/shape';

const CITY_ZOOM = 12.6;
const STREET_ZOOM = 15.2;
/** A rider farther than this from every stop is outside the mapped city. */
const MAX_CITY_DISTANCE_M = 5_000;
/** The stretch of route before the rider's stop that is framed while nothing is coming. */
const APPROACH_LENGTH_M = 900;

/** Fits the bounding box of `points`, as two corners, which keeps the message small. */
function createFitCamera(points: readonly LatLon[]): MapCamera | null {
  if (points.length === 0) return null;
  const lats = points.map((point) => point.lat);
  const lons = points.map((point) => point.lon);
  const corners = [Math.min, Math.max].map((pick) => ({ lat: pick(...lats), lon: pick(...lons) }));
  return { type: 'fit', points: corners, maxZoom: STREET_ZOOM };
}

export function getNetworkCamera(
  index: CatalogueIndex,
  lines: readonly MapLine[],
  rider: LatLon | null,
): MapCamera | null {
  const isInCity =
    rider && (index.findNearestStop(rider)?.distanceM ?? Infinity) <= MAX_CITY_DISTANCE_M;
  if (!isInCity) return createFitCamera(lines.flatMap((line) => line.points));
  return { type: 'center', center: { lat: rider.lat, lon: rider.lon }, zoom: CITY_ZOOM };
}

/** Frames the rider, their stop and the line back to the next incoming vehicle. */
export function getRouteCamera(
  { shape, riderStop, arrivals }: RouteView,
  rider: LatLon | null,
): MapCamera | null {
  if (!riderStop) return createFitCamera(shape.points);
  const fromM =
    arrivals.find((arrival) => arrival.status === 'incoming')?.vehicle.distanceAlongM ??
    Math.max(0, riderStop.distanceAlongM - APPROACH_LENGTH_M);
  const approach = sliceShape(shape, fromM, riderStop.distanceAlongM);
  return createFitCamera([...approach, riderStop, ...(rider ? [rider] : [])]);
}

export function getRidingCamera({ lat, lon }: LatLon): MapCamera {
  return { type: 'center', center: { lat, lon }, zoom: STREET_ZOOM };
}
