import type { TFunction } from 'i18next';

import type { TransitMode, Vehicle } from '../../models/api';
import type { ArrivalEstimate } from '../../services/arrivals/estimate';
import { formatAge } from '../../utils/format';

/** A trip reads as live while its positions keep arriving. */
const MAX_LIVE_AGE_SECONDS = 60;

export function isLive(vehicle: Vehicle, ageSeconds: number): boolean {
  return vehicle.type === 'trip' && ageSeconds < MAX_LIVE_AGE_SECONDS;
}

/** "3–5 min". */
export function formatEstimate({ minMinutes, maxMinutes }: ArrivalEstimate): string {
  return `${minMinutes}–${maxMinutes} min`;
}

/** "4 stops away", or stations for the Metro. */
export function formatStopsAway(t: TFunction, mode: TransitMode, count: number): string {
  return t(mode === 'metro' ? 'map.stationsAway' : 'map.stopsAway', { count });
}

/** "Live", or the kind of observation with its age: "Seen · 3 min ago". */
export function formatObservation(t: TFunction, vehicle: Vehicle, ageSeconds: number): string {
  if (isLive(vehicle, ageSeconds)) return t('map.live');
  return `${t(`map.observation.${vehicle.type}`)} · ${formatAge(t, ageSeconds)}`;
}
