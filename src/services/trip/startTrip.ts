import { RULES } from '../../constants/rules.generated';
import type { LocationAdapter } from '../../models/location';
import { getErrorCode } from '../api/errors';
import { projectOntoShape } from '../geometry/projection';
import { readPrecisePosition, type PositionFailure } from '../location/precisePosition';
import type { TripEngine } from './engine';
import type { TripRoute } from './tripRoute';

export type StartFailure = PositionFailure | 'off_route' | 'trip_already_active' | 'send_failed';

/**
 * Starts a trip from a fresh position, in place of any trip on this device. The distance is
 * checked first, so that the current trip is not stopped for one that the server would refuse.
 * Resolves to null on success.
 */
export async function startTripHere(
  engine: TripEngine,
  location: LocationAdapter,
  { route, direction, shape }: TripRoute,
): Promise<StartFailure | null> {
  const result = await readPrecisePosition(location);
  if ('failure' in result) return result.failure;
  const { position } = result;
  if (projectOntoShape(shape, position).offsetM > RULES.tripMaxDistanceM) return 'off_route';

  try {
    await engine.start({ routeId: route.id, directionId: direction.directionId }, position);
    return null;
  } catch (error) {
    const code = getErrorCode(error);
    return code === 'off_route' || code === 'trip_already_active' ? code : 'send_failed';
  }
}
