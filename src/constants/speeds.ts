import type { TransitMode } from '../models/api';
import { RULES } from './rules.generated';

/** Average speed along the shape, including dwell time at stops. */
export const TYPICAL_SPEED_MPS: Record<TransitMode, number> = RULES.typicalSpeedMps;

/** Progress along the straight line: 1.3 m/s on streets that are about 30% longer. */
export const WALKING_SPEED_MPS = 1;
