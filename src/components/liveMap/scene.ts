import type { TFunction } from 'i18next';

import type { ActiveTrip } from '../../hooks/useActiveTrip';
import type { RouteView } from '../../hooks/useRouteView';
import type { Route } from '../../models/api';
import type { CatalogueIndex, DirectionStop } from '../../models/catalogue';
import type { MapScene, MapStop, MapVehicle } from '../../models/map';
import type { Shape } from '../../models/shape';
import { sliceShape } from '../../services/geometry/shape';
import { searchRoutes } from '../../services/search/searchRoutes';
import { getRouteColor } from '../../utils/color';
import { createVehicleMarker, getGlidePath } from '../map/vehicleMarkers';

export type RouteLayers = Pick<MapScene, 'lines' | 'stops'>;

function createMapStops(
  route: Route,
  stops: DirectionStop[],
  selectedStop: DirectionStop | null,
): MapStop[] {
  const color = getRouteColor(route);
  return stops.map(({ id, name, lat, lon, index }) => ({
    id,
    name,
    lat,
    lon,
    color,
    isSelected: index === selectedStop?.index,
  }));
}

/** The rail lines and their stations, which orient the rider while no route is selected. */
export function createNetworkLayers(index: CatalogueIndex): RouteLayers {
  const railRoutes = searchRoutes(index, '', 'metro');
  return {
    lines: railRoutes.map((route) => ({
      id: route.id,
      kind: 'network',
      color: getRouteColor(route),
      points: index.getShape(route.directions[0]).points,
    })),
    stops: railRoutes.flatMap((route) =>
      createMapStops(route, index.getDirectionStops(route.directions[0]), null),
    ),
  };
}

/** One direction of a route, lighter after `markedStop`. */
export function createRouteLayers(
  route: Route,
  shape: Shape,
  stops: DirectionStop[],
  markedStop: DirectionStop | null,
): RouteLayers {
  const color = getRouteColor(route);
  const splitM = markedStop?.distanceAlongM ?? shape.lengthM;
  return {
    lines: [
      { id: 'after', kind: 'muted', color, points: sliceShape(shape, splitM, shape.lengthM) },
      { id: 'before', kind: 'route', color, points: sliceShape(shape, 0, splitM) },
    ],
    stops: createMapStops(route, stops, markedStop),
  };
}

export function createVehicleMarkers(
  t: TFunction,
  view: RouteView,
  selectedVehicleId: string | null,
): MapVehicle[] {
  return view.arrivals.map((arrival) => ({
    ...createVehicleMarker(t, view.route, view.shape, arrival),
    isSelected: arrival.vehicle.id === selectedVehicleId,
  }));
}

/** Draws the rider's own vehicle from the phone's position, which is fresher than the server's. */
export function addOwnMarker(
  t: TFunction,
  markers: MapVehicle[],
  { route, shape, position, session }: ActiveTrip,
): MapVehicle[] {
  if (!position) return markers;
  const id = session.trip.vehicleId;
  const ownMarker: MapVehicle = {
    id,
    type: 'trip',
    mode: route.mode,
    color: getRouteColor(route),
    lat: position.lat,
    lon: position.lon,
    bearing: position.bearing,
    label: t(`map.ownVehicle.${route.mode}`),
    isFaded: false,
    isDimmed: false,
    isOwn: true,
    isPremium: markers.some((marker) => marker.id === id && marker.isPremium),
    isSelected: false,
    path: getGlidePath(shape, position.distanceAlongM),
  };
  const otherMarkers = markers.filter((marker) => marker.id !== id);
  return [...otherMarkers.map((marker) => ({ ...marker, isDimmed: true })), ownMarker];
}
