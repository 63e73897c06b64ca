import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabParamList } from '../models/navigation';
import { selectRoute, useSelectionStore } from '../stores/selectionStore';
import { showToast } from '../stores/toastStore';
import { useCatalogue } from './useCatalogue';
import { useFavourites } from './useFavourites';

/** Selects the route of a deep link, or at launch the first favourite when none was restored. */
export function useInitialRoute(): void {
  const { t } = useTranslation();
  const index = useCatalogue();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Map'>>();
  const linkedRouteId = useRoute<RouteProp<TabParamList, 'Map'>>().params?.routeId;
  const firstFavourite = useFavourites().routes.at(0);

  const restoreFavourite = useEffectEvent(() => {
    const { routeId } = useSelectionStore.getState();
    const isRestored = routeId !== null && index.getRoute(routeId) !== undefined;
    if (!isRestored && firstFavourite) selectRoute(firstFavourite.id);
  });
  useEffect(() => restoreFavourite(), []);

  useEffect(() => {
    if (linkedRouteId === undefined) return;
    if (index.getRoute(linkedRouteId)) selectRoute(linkedRouteId);
    else showToast({ tone: 'error', message: t('map.unknownRoute') });
    navigation.setParams({ routeId: undefined });
  }, [index, linkedRouteId, navigation, t]);
}
