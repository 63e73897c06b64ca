import type { DirectionId } from '../../models/api';
import type { LatLon } from '../../models/geo';
import type { Shape } from '../../models/shape';
import { measureAngle } from './distance';
import { projectOntoShape } from './projection';

/** Two directions whose distances to the rider differ by at most this are equally close. */
const AMBIGUOUS_OFFSET_M = 30;
/** Below this speed the heading is that of a pedestrian, or noise. */
const MOVING_SPEED_MPS = 2.5;

interface DirectionShape {
  directionId: DirectionId;
  shape: Shape;
}

interface RiderMotion extends LatLon {
  heading?: number | null;
  speedMps?: number | null;
}

/**
 * Returns the direction whose shape is closest to the rider. Between equally close directions it
 * uses the heading when the rider is moving, and `viewedDirectionId` otherwise.
 */
export function suggestDirection(
  directions: readonly DirectionShape[],
  rider: RiderMotion,
  viewedDirectionId: DirectionId,
): DirectionId {
  const [closest, other] = directions
    .map(({ directionId, shape }) => ({ directionId, ...projectOntoShape(shape, rider) }))
    .sort((first, second) => first.offsetM - second.offsetM);
  if (directions.length === 1 || other.offsetM - closest.offsetM > AMBIGUOUS_OFFSET_M) {
    return closest.directionId;
  }

  const { heading, speedMps } = rider;
  if (typeof heading !== 'number' || (speedMps ?? 0) < MOVING_SPEED_MPS) return viewedDirectionId;
  const isOtherAligned =
    measureAngle(heading, other.bearing) < measureAngle(heading, closest.bearing);
  return isOtherAligned ? other.directionId : closest.directionId;
}
