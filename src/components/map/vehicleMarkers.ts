import type { TFunction } from 'i18next';

import type { Route } from '../../models/api';
import type { MapVehicle } from '../../models/map';
import type { Shape } from '../../models/shape';
import type { Arrival } from '../../services/arrivals/arrivals';
import { sliceShape } from '../../services/geometry/shape';
import { getRouteColor } from '../../utils/color';
import { formatObservation } from '../route/arrivalText';

/** Covers what a train travels between two positions, with one of them lost. */
const GLIDE_PATH_LENGTH_M = 800;

export function createVehicleMarker(
  t: TFunction,
  route: Route,
  shape: Shape,
  arrival: Arrival,
): MapVehicle {
  const { id, type, lat, lon, bearing, distanceAlongM, isPremium } = arrival.vehicle;
  return {
    id,
    type,
    lat,
    lon,
    bearing,
    isPremium,
    mode: route.mode,
    color: getRouteColor(route),
    label: formatObservation(t, arrival.vehicle, arrival.ageSeconds),
    isFaded: arrival.isFaded,
    isDimmed: arrival.status === 'passed',
    isOwn: false,
    isSelected: false,
    path: type === 'trip' ? getGlidePath(shape, distanceAlongM) : undefined,
  };
}

export function getGlidePath(shape: Shape, distanceAlongM: number): MapVehicle['path'] {
  return sliceShape(shape, Math.max(0, distanceAlongM - GLIDE_PATH_LENGTH_M), distanceAlongM);
}
