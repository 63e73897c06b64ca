import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import type { LatestActivityState } from '../../hooks/useActivity';
import { useFavouriteActions } from '../../hooks/useFavourites';
import { createStylesHook } from '../../hooks/useTheme';
import type { Route } from '../../models/api';
import type { SavedRoute } from '../../models/favourites';
import { getRouteLabel } from '../../services/favourites/favourites';
import { formatDistance } from '../../utils/format';
import { AppText } from '../common/AppText';
import { cardRowLayout } from '../common/CardRow';
import { Icon } from '../common/Icon';
import { ActivityAge } from '../route/ActivityAge';
import { RouteRow } from '../route/RouteRow';
import { RemovableRow } from './RemovableRow';

interface FavouriteRowProps {
  route: Route;
  /** Undefined when the route does not pass near the rider. */
  distanceM: number | undefined;
  activity: LatestActivityState;
  isEditing: boolean;
}

export function FavouriteRow({ route, distanceM, activity, isEditing }: FavouriteRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeFavourite } = useFavouriteActions();
  const isSwipingRef = useRef(false);
  const removeRoute = () => removeFavourite(route.id);
  const mode = t(`common.mode.${route.mode}`);

  function openRouteDetail(): void {
    // The release that ends a swipe is not a tap.
    if (!isSwipingRef.current) navigation.navigate('RouteDetail', { routeId: route.id });
  }

  return (
    <RemovableRow
      onSwipingChange={(isSwiping) => {
        isSwipingRef.current = isSwiping;
      }}
      label={getRouteLabel(route)}
      hasRemoveButton={isEditing}
      onRemove={removeRoute}
    >
      <RouteRow
        route={route}
        detail={
          distanceM === undefined
            ? mode
            : `${mode} · ${t('map.distanceAway', { distance: formatDistance(distanceM) })}`
        }
        status={isEditing ? undefined : <ActivityAge routeId={route.id} activity={activity} />}
        accessibilityActions={[{ name: 'remove', label: t('favourites.remove') }]}
        onAccessibilityAction={removeRoute}
        onPress={openRouteDetail}
      />
    </RemovableRow>
  );
}

export function RetiredFavouriteRow({ savedRoute }: { savedRoute: SavedRoute }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { removeFavourite } = useFavouriteActions();
  const label = savedRoute.label ?? t('favourites.unknownRoute');
  return (
    <RemovableRow
      label={label}
      hasRemoveButton
      onRemove={() => removeFavourite(savedRoute.routeId)}
    >
      <View accessible style={styles.retiredRow}>
        <View style={styles.retiredBadge}>
          <Icon name="ban" size={16} color="textSecondary" />
        </View>
        <View style={styles.retiredText}>
          <AppText variant="detailStrong" color="textSecondary" numberOfLines={2}>
            {label}
          </AppText>
          <AppText variant="detail" color="warning">
            {t('favourites.retired')}
          </AppText>
        </View>
      </View>
    </RemovableRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  retiredRow: cardRowLayout,
  retiredBadge: {
    width: 44,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.fill,
  },
  retiredText: { flex: 1 },
}));
