import { TYPICAL_SPEED_MPS } from '../../constants/speeds';
import type { TransitMode } from '../../models/api';

export interface ArrivalEstimate {
  /** The early end of the range, unrounded: the time by which to be at the stop. */
  earliestSeconds: number;
  /** The range to display, in whole minutes: 0 <= `minMinutes` < `maxMinutes`. */
  minMinutes: number;
  maxMinutes: number;
}

export interface EstimateInput {
  mode: TransitMode;
  distanceM: number;
  /** Mean speed over the last minutes, stops included; null for a report or a new trip. */
  recentSpeedMps: number | null;
  ageSeconds: number;
}

/** Traffic persists for minutes, but a few stops and red lights make the recent speed noisy. */
const RECENT_SPEED_WEIGHT = 0.45;

const EARLY_TRAVEL_FRACTION = 0.15;
const LATE_TRAVEL_FRACTION = 0.3;
const MARGIN_SECONDS = 10;
const MARGIN_PER_AGE_SECOND = 0.2;

/** Blending in the typical speed keeps the estimate finite for a vehicle at a standstill. */
function getSpeedMps(mode: TransitMode, recentSpeedMps: number | null): number {
  const typicalSpeedMps = TYPICAL_SPEED_MPS[mode];
  if (recentSpeedMps === null) return typicalSpeedMps;
  return typicalSpeedMps + (recentSpeedMps - typicalSpeedMps) * RECENT_SPEED_WEIGHT;
}

/** Returns null when even the late end of the range is in the past. */
export function estimateArrival(input: EstimateInput): ArrivalEstimate | null {
  const travelSeconds = input.distanceM / getSpeedMps(input.mode, input.recentSpeedMps);
  const remainingSeconds = travelSeconds - input.ageSeconds;
  const marginSeconds = MARGIN_SECONDS + input.ageSeconds * MARGIN_PER_AGE_SECOND;
  const earliestSeconds = Math.max(
    0,
    remainingSeconds - travelSeconds * EARLY_TRAVEL_FRACTION - marginSeconds,
  );
  const latestSeconds = remainingSeconds + travelSeconds * LATE_TRAVEL_FRACTION + marginSeconds;
  if (latestSeconds <= 0) return null;

  const minMinutes = Math.round(earliestSeconds / 60);
  return {
    earliestSeconds,
    minMinutes,
    maxMinutes: Math.max(minMinutes + 1, Math.round(latestSeconds / 60)),
  };
}
