import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { findTripRoute, type TripTarget } from '../../services/trip/tripRoute';
import { AppText } from '../common/AppText';
import { Pill, type Tone } from '../common/Pill';
import { RouteBadge } from '../route/RouteBadge';

interface TripRouteLineProps {
  target: TripTarget;
  pill?: { label: string; tone: Tone };
}

/** Names the route and direction of a trip. */
export function TripRouteLine({ target, pill }: TripRouteLineProps) {
  const { t } = useTranslation();
  const tripRoute = findTripRoute(useCatalogue(), target);
  if (!tripRoute) return null;
  return (
    <View style={styles.row}>
      <RouteBadge route={tripRoute.route} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {tripRoute.route.name}
        </AppText>
        <AppText variant="detail" color="textSecondary" numberOfLines={1}>
          {t('common.towards', { headsign: tripRoute.direction.headsign })}
        </AppText>
      </View>
      {pill && <Pill {...pill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.inset },
  text: { flex: 1 },
});
