import { useState } from 'react';

import type { LatLon } from '../models/geo';
import { measureDistance } from '../services/geometry/distance';
import { useLocationStore } from '../stores/locationStore';

const MIN_MOVE_M = 40;

/** Returns the rider's position, updated only after a real move, so that GPS noise moves nothing. */
export function useCoarsePosition(): LatLon | null {
  const [anchor, setAnchor] = useState<LatLon | null>(null);
  const position = useLocationStore((state) =>
    anchor && state.position && measureDistance(anchor, state.position) < MIN_MOVE_M
      ? anchor
      : state.position,
  );
  if (position !== anchor) setAnchor(position);
  return position;
}
