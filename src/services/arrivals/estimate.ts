import { TYPICAL_SPEED_MPS } from '../../constants/speeds';
import type { TransitMode } from '../../models/api';

export interface ArrivalEstimate {
  /** Most likely time to arrival; zero once it is overdue. */
  expectedSeconds: number;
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

/** Road traffic persists for minutes; a train's recent speed mostly reflects its last station. */
const RECENT_SPEED_WEIGHT: Record<TransitMode, number> = { bus: 0.7, transmetro: 0.7, metro: 0.3 };

const EARLY_TRAVEL_FRACTION = 0.15;
const LATE_TRAVEL_FRACTION = 0.25;
const MARGIN_SECONDS = 15;
const MARGIN_PER_AGE_SECOND = 0.2;

/** Blending in the typical speed keeps the estimate finite for a vehicle at a standstill. */
function getSpeedMps(mode: TransitMode, recentSpeedMps: number | null): number {
  const typicalSpeedMps = TYPICAL_SPEED_MPS[mode];
  if (recentSpeedMps === null) return typicalSpeedMps;
  return typicalSpeedMps + (recentSpeedMps - typicalSpeedMps) * RECENT_SPEED_WEIGHT[mode];
}

/** Returns null when even the late end of the range is in the past. */
export function estimateArrival(input: EstimateInput): ArrivalEstimate | null {
  const travelSeconds = input.distanceM / getSpeedMps(input.mode, input.recentSpeedMps);
  const remainingSeconds = travelSeconds - input.ageSeconds;
  const marginSeconds = MARGIN_SECONDS + input.ageSeconds * MARGIN_PER_AGE_SECOND;
  const earliestSeconds = remainingSeconds - travelSeconds * EARLY_TRAVEL_FRACTION - marginSeconds;
  const latestSeconds = remainingSeconds + travelSeconds * LATE_TRAVEL_FRACTION + marginSeconds;
  if (latestSeconds <= 0) return null;

  const minMinutes = Math.max(0, Math.round(earliestSeconds / 60));
  return {
    expectedSeconds: Math.max(0, remainingSeconds),
    minMinutes,
    maxMinutes: Math.max(minMinutes + 1, Math.round(latestSeconds / 60)),
  };
}
