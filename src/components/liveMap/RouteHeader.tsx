import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { RouteSelection } from '../../hooks/useRouteView';
import { createStylesHook } from '../../hooks/useTheme';
import { findOppositeDirection } from '../../services/activity/direction';
import { parseCentavos } from '../../services/fares/calculateFare';
import { clearSelectedRoute, selectDirection } from '../../stores/selectionStore';
import { formatFare } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { RouteBadge } from '../route/RouteBadge';

export function RouteHeader({ route, direction: { directionId, headsign } }: RouteSelection) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const amount = useCatalogue().getFare(route.fareId)?.amountMXN;
  const fare = formatFare(t, amount ? parseCentavos(amount) : null);
  const opposite = findOppositeDirection(route, directionId);
  const towards = t('common.towards', { headsign });
  const openDetail = () => navigation.navigate('RouteDetail', { routeId: route.id, directionId });

  const directionChip = (
    <View style={[styles.chip, styles.directionChip]}>
      <Icon name={opposite ? 'swap-horizontal' : 'arrow-forward'} size={16} color="accent" />
      <AppText variant="detailStrong" color="accent" numberOfLines={1} style={styles.shrinking}>
        {towards}
      </AppText>
    </View>
  );

  return (
    <View>
      <View style={styles.titleRow}>
        <Touchable
          accessibilityHint={t('map.routeDetail')}
          onPress={openDetail}
          style={styles.title}
        >
          <RouteBadge route={route} />
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {route.name}
          </AppText>
        </Touchable>
        <FavouriteButton routeId={route.id} />
        <IconButton icon="close" label={t('map.closeRoute')} onPress={clearSelectedRoute} />
      </View>
      <View style={styles.chipRow}>
        {opposite ? (
          <Touchable
            aria-label={`${towards}. ${t('map.switchDirection')}`}
            onPress={() => selectDirection(opposite.directionId)}
            style={[styles.chipTarget, styles.shrinking]}
          >
            {directionChip}
          </Touchable>
        ) : (
          directionChip
        )}
        <Touchable
          aria-label={t('map.fare', { fare })}
          onPress={openDetail}
          style={styles.chipTarget}
        >
          <View style={styles.chip}>
            <Icon name="card-outline" size={16} />
            <AppText variant="detailStrong">{fare}</AppText>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexShrink: 1, lineHeight: 20 },
  chipRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  chipTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  directionChip: { flexShrink: 1, backgroundColor: colors.accentTint },
  shrinking: { flexShrink: 1 },
}));
