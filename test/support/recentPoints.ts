import type { LatLon } from '../../src/models/geo';

/** Storage entries with which the Plan tab offers `points`, so that a test can choose them exactly. */
export function createRecentPointsStorage(...points: LatLon[]) {
  return { 'recentPoints.v1': JSON.stringify({ points }) };
}
