import type { NetworkCondition } from '../../dev/adapters/fakeNetwork';
import type { PermissionAnswer } from '../../dev/adapters/fakeLocation';
import type { DirectionId } from '../../src/models/api';
import type { Position } from '../../src/models/location';
import type { Rider } from './devServer';

/** The state of the phone at launch, for screen tests and browser tests alike. */
export interface LaunchOptions {
  /** Signed in as this rider; a guest otherwise. */
  rider?: Rider;
  routeId?: string;
  directionId?: DirectionId;
  position?: Partial<Position>;
  permission?: PermissionAnswer | 'undetermined';
  network?: NetworkCondition;
  /** Further entries of device storage. */
  storage?: Record<string, string>;
}

export async function createStorageEntries({
  rider,
  routeId,
  directionId,
  storage,
}: LaunchOptions) {
  const entries: Record<string, string> = { ...storage };
  if (rider) {
    entries.token = rider.token;
    entries['session.v1'] = JSON.stringify({ user: await rider.api.getUser() });
  }
  if (routeId) {
    const selection = { routeId, directionId: directionId ?? null, recentRouteIds: [routeId] };
    entries['selection.v1'] = JSON.stringify(selection);
  }
  return entries;
}
