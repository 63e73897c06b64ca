import { z } from 'zod';

import type { DirectionId } from '../models/api';
import { createPersistedStore } from './persistence';

const MAX_RECENT_ROUTES = 8;

const selectionSchema = z.object({
  /** The route on the Map. */
  routeId: z.string().nullable(),
  /** Null until the rider chooses one; the Map then shows the direction that passes closest. */
  directionId: z.literal([0, 1]).nullable(),
  /** Most recent first. */
  recentRouteIds: z.array(z.string()),
});

export const useSelectionStore = createPersistedStore<z.infer<typeof selectionSchema>>(
  'selection.v1',
  selectionSchema,
  { routeId: null, directionId: null, recentRouteIds: [] },
);

export function selectRoute(routeId: string, directionId: DirectionId | null = null): void {
  useSelectionStore.setState(({ recentRouteIds }) => ({
    routeId,
    directionId,
    recentRouteIds: [...new Set([routeId, ...recentRouteIds])].slice(0, MAX_RECENT_ROUTES),
  }));
}

export function selectDirection(directionId: DirectionId): void {
  useSelectionStore.setState({ directionId });
}

export function clearSelectedRoute(): void {
  useSelectionStore.setState({ routeId: null, directionId: null });
}
