import { useState } from 'react';

import type { LatLon } from '../models/geo';
import { measureDistance } from '../services/geometry/distance';

/** A standing rider's position drifts by less than this. */
const MIN_DISPLACEMENT_M = 20;

/** Follows `position` in steps of `MIN_DISPLACEMENT_M`, and not at all while `isPaused`. */
export function useStablePosition(position: LatLon, isPaused: boolean): LatLon {
  const [stablePosition, setStablePosition] = useState(position);
  if (!isPaused && measureDistance(stablePosition, position) >= MIN_DISPLACEMENT_M) {
    setStablePosition(position);
  }
  return stablePosition;
}
