import { z } from 'zod';

import type { LatLon } from '../models/geo';
import { measureDistance } from '../services/geometry/distance';
import { createPersistedStore } from './persistence';

const MAX_RECENT_POINTS = 6;
/** A new point replaces the stored ones within this distance. */
const SAME_POINT_DISTANCE_M = 150;

const recentPointsSchema = z.object({
  /** Points picked on the Plan tab, most recent first. */
  points: z.array(z.object({ lat: z.number(), lon: z.number() })),
});

export const useRecentPointsStore = createPersistedStore<z.infer<typeof recentPointsSchema>>(
  'recentPoints.v1',
  recentPointsSchema,
  { points: [] },
);

export function addRecentPoint({ lat, lon }: LatLon): void {
  const point = { lat, lon };
  useRecentPointsStore.setState(({ points }) => ({
    points: [
      point,
      ...points.filter((other) => measureDistance(other, point) > SAME_POINT_DISTANCE_M),
    ].slice(0, MAX_RECENT_POINTS),
  }));
}

export function clearRecentPoints(): void {
  useRecentPointsStore.setState({ points: [] });
}
