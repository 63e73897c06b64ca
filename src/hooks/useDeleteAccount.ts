import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { removeUserFavourites } from '../stores/favouritesStore';
import { chooseRiderStop } from '../stores/riderStopStore';
import { useSelectionStore } from '../stores/selectionStore';
import { useServices } from './useServices';
import { useClearSession } from './useSignOut';

/** Clears the device only after the server has disabled the account of the given user id. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  const clearSession = useClearSession();
  return useMutation({
    async mutationFn(userId) {
      await api.requestDeletion();
      await clearSession();
      removeUserFavourites(userId);
      chooseRiderStop(null);
      useSelectionStore.setState({ routeId: null, directionId: null, recentRouteIds: [] });
    },
  });
}
