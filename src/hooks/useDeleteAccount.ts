import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RULES } from '../constants/rules.generated';
import { removeUserFavourites } from '../stores/favouritesStore';
import { clearRecentPoints } from '../stores/recentPointsStore';
import { chooseRiderStop } from '../stores/riderStopStore';
import { useSelectionStore } from '../stores/selectionStore';
import { showToast } from '../stores/toastStore';
import { useServices } from './useServices';
import { useEndSession } from './useSignOut';

/** Clears the device only after the server has disabled the account of the given user id. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { api } = useServices();
  const endSession = useEndSession();
  return useMutation({
    async mutationFn(userId) {
      await endSession(api.requestDeletion);
      removeUserFavourites(userId);
      clearRecentPoints();
      chooseRiderStop(null);
      useSelectionStore.setState({ routeId: null, directionId: null, recentRouteIds: [] });
    },
    // Toasts also reach a rider who has closed the confirmation while the request was in flight.
    onSuccess: () => showToast({ message: t('deletion.done', { days: RULES.deletionDays }) }),
    onError: () => showToast({ message: t('common.sendFailed'), tone: 'error' }),
  });
}
