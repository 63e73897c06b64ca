import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { DirectionId } from '../models/api';
import { selectRoute } from '../stores/selectionStore';

/** Returns a function that selects a route and shows it on the Map tab. */
export function useOpenRouteOnMap(): (routeId: string, directionId?: DirectionId) => void {
  const navigation = useNavigation();
  return useCallback(
    (routeId, directionId) => {
      selectRoute(routeId, directionId);
      navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
    },
    [navigation],
  );
}
