import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFavourites } from '../../hooks/useFavourites';
import { useSelectionStore } from '../../stores/selectionStore';
import { Card, Divider, SectionTitle } from '../common/Card';
import { RouteRow } from '../route/RouteRow';
import { FavouriteButton } from './FavouriteButton';

const MAX_ROUTE_COUNT = 3;

/** Offers a star for the routes that the rider viewed lately and has not saved. */
export function RecentRoutes() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const favouriteRoutes = useFavourites().routes;
  const routes = useSelectionStore((state) => state.recentRouteIds)
    .flatMap((routeId) => catalogue.getRoute(routeId) ?? [])
    .filter((route) => !favouriteRoutes.includes(route))
    .slice(0, MAX_ROUTE_COUNT);

  if (routes.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle title={t('favourites.recent')} />
      <Card>
        {routes.map((route, index) => (
          <View key={route.id}>
            {index > 0 && <Divider />}
            <View style={styles.row}>
              <View style={styles.route}>
                <RouteRow
                  route={route}
                  detail={t(`common.mode.${route.mode}`)}
                  onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
                />
              </View>
              <FavouriteButton routeId={route.id} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.inset },
  route: { flex: 1 },
});
