import { RULES } from '../../constants/rules.generated';
import type { Position } from '../../models/location';
import type { Shape, ShapeProjection } from '../../models/shape';
import type { TripProgress } from '../../models/trip';
import { projectOntoShape } from '../geometry/projection';

/** A position farther than this from the shape does not move the rider along it. */
const MAX_OFFSET_M = RULES.markerMaxOffsetM;
const MAX_SPEED_MPS = 30;
const MIN_MOVEMENT_M = 100;
/** Two matches are separate passes along one street when they are this far apart on the shape. */
const MIN_PASS_SEPARATION_M = 200;
const EQUAL_OFFSET_TOLERANCE_M = 20;

/** Where the shape passes `position` twice, as at the terminal of a loop, takes the first pass. */
function matchEarliestPass(shape: Shape, position: Position): ShapeProjection {
  const closest = projectOntoShape(shape, position);
  const toM = closest.distanceAlongM - MIN_PASS_SEPARATION_M;
  if (toM <= 0) return closest;
  const earlier = projectOntoShape(shape, position, { fromM: 0, toM });
  return earlier.offsetM <= closest.offsetM + EQUAL_OFFSET_TOLERANCE_M ? earlier : closest;
}

function matchAhead(shape: Shape, position: Position, previous: TripProgress) {
  const fromM = previous.distanceAlongM;
  const elapsedSeconds = Math.max(0, position.timestampMs - previous.measuredAtMs) / 1000;
  const reachableM = fromM + MAX_OFFSET_M + elapsedSeconds * MAX_SPEED_MPS;
  return [reachableM, shape.lengthM]
    .map((toM) => projectOntoShape(shape, position, { fromM, toM }))
    .find(({ offsetM }) => offsetM <= MAX_OFFSET_M);
}

/** Matches `position` to `shape` by continuity. Returns `previous` for a position off the shape. */
export function advanceProgress(
  shape: Shape,
  position: Position,
  previous: TripProgress | null,
): TripProgress {
  const { distanceAlongM, offsetM } =
    (previous && matchAhead(shape, position, previous)) ?? matchEarliestPass(shape, position);
  if (previous && offsetM > MAX_OFFSET_M) return previous;

  const measurement = { distanceAlongM, measuredAtMs: position.timestampMs };
  if (previous && Math.abs(distanceAlongM - previous.movedToM) < MIN_MOVEMENT_M) {
    return { ...previous, ...measurement };
  }
  return { ...measurement, movedToM: distanceAlongM, movedAtMs: position.timestampMs };
}
