import type { TransitMode } from '../models/api';

/** Average speed along the shape, including dwell time at stops. */
export const TYPICAL_SPEED_MPS: Record<TransitMode, number> = {
  bus: 5,
  transmetro: 5.5,
  metro: 8.5,
};

/** Progress along the straight line: 1.3 m/s on streets that are about 30% longer. */
export const WALKING_SPEED_MPS = 1;
