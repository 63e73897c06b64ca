import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Route } from '../models/api';
import type { SavedRoute, UserFavourites } from '../models/favourites';
import { addSavedRoute, getRouteLabel, removeSavedRoute } from '../services/favourites/favourites';
import {
  getUserFavourites,
  updateUserFavourites,
  useFavouritesStore,
} from '../stores/favouritesStore';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { useAdapters } from './useAdapters';
import { useCatalogue } from './useCatalogue';
import { useRequireSignIn } from './useSignIn';

interface Favourites {
  /** The signed-in user's routes in display order; empty for a guest. */
  routes: Route[];
  /** Saved routes that the catalogue no longer has. */
  retiredRoutes: SavedRoute[];
}

interface FavouriteActions {
  /** Leads a guest through sign-in first. */
  addFavourite: (routeId: string) => void;
  /** Offers to undo the removal, unless the route is retired. */
  removeFavourite: (routeId: string) => void;
}

export function useUserFavourites(): UserFavourites {
  const userId = useSessionStore((state) => state.user?.id);
  return useFavouritesStore((state) => getUserFavourites(userId, state));
}

export function useFavourites(): Favourites {
  const catalogue = useCatalogue();
  const { savedRoutes } = useUserFavourites();
  return useMemo(
    () => ({
      routes: savedRoutes.flatMap(({ routeId }) => catalogue.getRoute(routeId) ?? []),
      retiredRoutes: savedRoutes.filter(({ routeId }) => !catalogue.getRoute(routeId)),
    }),
    [catalogue, savedRoutes],
  );
}

/** The actions change the device's list at once; `useFavouritesSync` sends the changes. */
export function useFavouriteActions(): FavouriteActions {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const catalogue = useCatalogue();
  const requireSignIn = useRequireSignIn();

  return useMemo(() => {
    function saveRoute(userId: string, route: Route, index?: number): void {
      const savedRoute = { routeId: route.id, label: getRouteLabel(route) };
      updateUserFavourites(userId, (favourites) => addSavedRoute(favourites, savedRoute, index));
      haptics.notifySelection();
    }

    return {
      addFavourite: (routeId) =>
        requireSignIn(() => {
          const { user } = useSessionStore.getState();
          const route = catalogue.getRoute(routeId);
          if (user && route) saveRoute(user.id, route);
        }),

      removeFavourite(routeId) {
        const { user } = useSessionStore.getState();
        if (!user) return;
        const route = catalogue.getRoute(routeId);
        const index = getUserFavourites(user.id).savedRoutes.findIndex(
          (saved) => saved.routeId === routeId,
        );
        updateUserFavourites(user.id, (favourites) => removeSavedRoute(favourites, routeId));
        haptics.notifySelection();
        if (!route) return;
        showToast({
          message: t('favourites.removed', { route: getRouteLabel(route) }),
          action: { label: t('favourites.undo'), onPress: () => saveRoute(user.id, route, index) },
        });
      },
    };
  }, [catalogue, haptics, requireSignIn, t]);
}
