import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FavouriteList } from '../src/components/favourites/FavouriteList';
import { NoFavourites } from '../src/components/favourites/NoFavourites';
import { RecentRoutes } from '../src/components/favourites/RecentRoutes';
import { TabScreen } from '../src/components/layout/TabScreen';
import { spacing } from '../src/constants/theme';
import { useUserFavourites } from '../src/hooks/useFavourites';
import { useFavouritesSync } from '../src/hooks/useFavouritesSync';

export function FavouritesScreen() {
  const { t } = useTranslation();
  const favouritesSync = useFavouritesSync();
  const count = useUserFavourites().savedRoutes.length;
  return (
    <TabScreen
      title={t('common.tabs.Favourites')}
      subtitle={count > 0 ? t('favourites.count', { count }) : undefined}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {count > 0 ? <FavouriteList {...favouritesSync} /> : <NoFavourites {...favouritesSync} />}
        <RecentRoutes />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.inset, padding: spacing.md, paddingTop: spacing.sm },
});
