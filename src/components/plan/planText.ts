import type { TFunction } from 'i18next';

import type { Stop } from '../../models/api';
import type { CatalogueIndex } from '../../models/catalogue';
import type { LatLon } from '../../models/geo';
import type { Endpoint, PlanOption } from '../../models/plan';
import { MAX_WALK_M } from '../../services/planner/findCandidates';
import { formatDistance } from '../../utils/format';

/** The catalogue names a stop with no name of its own after a landmark, with this prefix. */
const APPROXIMATE_STOP_PREFIX = /^Cerca de /;

/** About two lines of an option card. */
const MAX_STOP_NAMES_LENGTH = 84;

/** A shorter walk is within the error of a stop's position, and is not a step. */
export const MIN_SHOWN_WALK_M = 5;

interface PointDescription {
  title: string;
  detail: string;
  hasStopNearby: boolean;
}

/** Names a point after the nearest stop, since the app has no geocoder. */
export function describePoint(
  t: TFunction,
  index: CatalogueIndex,
  point: LatLon,
): PointDescription {
  const match = index.findNearestStop(point);
  if (!match || match.distanceM > MAX_WALK_M) {
    const detail = t('plan.noStopNearby', { distance: formatDistance(MAX_WALK_M) });
    return { title: t('plan.mapPoint'), detail, hasStopNearby: false };
  }
  return {
    title: t('plan.nearStop', { stop: match.stop.name.replace(APPROXIMATE_STOP_PREFIX, '') }),
    detail: t('plan.stopDistance', { distance: formatDistance(match.distanceM) }),
    hasStopNearby: true,
  };
}

/** "Board at Alameda", or "Board near Alameda" for a stop that is named after a landmark. */
export function formatStopAction(t: TFunction, action: 'board' | 'alight', { name }: Stop): string {
  const stop = name.replace(APPROXIMATE_STOP_PREFIX, '');
  return t(stop === name ? `plan.${action}At` : `plan.${action}Near`, { stop });
}

export function getEndpointLabel(t: TFunction, index: CatalogueIndex, endpoint: Endpoint): string {
  return endpoint.isRiderLocation ? t('plan.myLocation') : describePoint(t, index, endpoint).title;
}

/** "38 min" or "1 h 5 min", and never less than one minute. */
export function formatTravelTime(t: TFunction, seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('plan.minutes', { minutes });
  return minutes === 0 ? t('plan.hours', { hours }) : t('plan.hoursAndMinutes', { hours, minutes });
}

export function formatTransferCount(t: TFunction, { legs }: PlanOption): string {
  return legs.length === 1 ? t('plan.direct') : t('plan.transfers', { count: legs.length - 1 });
}

/** Lists each boarding stop, then the last stop. Long names are cut, so that none is left out. */
export function formatStopNames({ legs }: PlanOption): string {
  const stops = [...legs.map(({ boardStop }) => boardStop), legs[legs.length - 1].alightStop];
  const names = stops.map(({ name }) => name);
  const isTooLong = names.join('').length > MAX_STOP_NAMES_LENGTH;
  const maxNameLength = isTooLong ? Math.floor(MAX_STOP_NAMES_LENGTH / names.length) : Infinity;
  return names
    .map((name) =>
      name.length > maxNameLength ? `${name.slice(0, maxNameLength - 1).trimEnd()}…` : name,
    )
    .join(' → ');
}
