import { useMemo } from 'react';

import type { Route, TransitMode } from '../models/api';
import { searchRoutes } from '../services/search/searchRoutes';
import { useSelectionStore } from '../stores/selectionStore';
import { useCatalogue } from './useCatalogue';

const MAX_RECENT_ROUTES = 4;

type SearchSection = 'recent' | 'all' | 'results';

export type SearchItem =
  | { type: 'title'; key: string; section: SearchSection; routeCount: number }
  | { type: 'route'; key: string; route: Route; isFirst: boolean; isLast: boolean };

function createSection(section: SearchSection, routes: Route[]): SearchItem[] {
  if (routes.length === 0) return [];
  // Keys by position let the list update its mounted rows in place at each keystroke.
  const getKey = (index: number) => (section === 'recent' ? `recent:${index}` : `route:${index}`);
  return [
    { type: 'title', key: getKey(-1), section, routeCount: routes.length },
    ...routes.map((route, index): SearchItem => ({
      type: 'route',
      key: getKey(index),
      route,
      isFirst: index === 0,
      isLast: index === routes.length - 1,
    })),
  ];
}

/** Returns the matches of `query`; before any typing, the recent routes and then all routes. */
export function useSearchItems(query: string, mode: TransitMode | null): SearchItem[] {
  const catalogue = useCatalogue();
  const recentRouteIds = useSelectionStore((state) => state.recentRouteIds);
  return useMemo(() => {
    const routes = searchRoutes(catalogue, query, mode);
    if (query.trim() !== '') return createSection('results', routes);
    const recentRoutes = recentRouteIds
      .flatMap((routeId) => routes.find((route) => route.id === routeId) ?? [])
      .slice(0, MAX_RECENT_ROUTES);
    return [...createSection('recent', recentRoutes), ...createSection('all', routes)];
  }, [catalogue, mode, query, recentRouteIds]);
}
