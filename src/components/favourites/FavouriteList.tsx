import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLatestActivity } from '../../hooks/useActivity';
import { useFavourites, useUserFavourites } from '../../hooks/useFavourites';
import type { FavouritesSync } from '../../hooks/useFavouritesSync';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRouteDistances } from '../../hooks/useRouteDistances';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Notice } from '../common/Notice';
import { ActivityErrorNotice } from '../route/ActivityErrorNotice';
import { FavouriteRow, RetiredFavouriteRow } from './FavouriteRows';

export function FavouriteList({ hasFailed, sync }: FavouritesSync) {
  const { t } = useTranslation();
  const { routes, retiredRoutes } = useFavourites();
  const hasPendingChanges = useUserFavourites().pendingChanges.length > 0;
  const activity = useLatestActivity();
  const distancesByRouteId = useRouteDistances();
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const hasSyncError = hasFailed && !isOffline;

  return (
    <>
      {isOffline && hasPendingChanges && (
        <Notice tone="accent" icon="cloud-upload" message={t('favourites.changesQueued')} />
      )}
      {hasSyncError ? (
        <Notice
          message={t('favourites.syncFailed')}
          action={{ label: t('common.retry'), onPress: sync }}
        />
      ) : (
        <ActivityErrorNotice status={activity.status} />
      )}
      <Card role="group" aria-label={t('favourites.list')}>
        {routes.map((route, index) => (
          <View key={route.id}>
            {index > 0 && <Divider />}
            <FavouriteRow
              route={route}
              distanceM={distancesByRouteId.get(route.id)}
              activity={activity}
              isEditing={isEditing}
            />
          </View>
        ))}
        {retiredRoutes.map((savedRoute, index) => (
          <View key={savedRoute.routeId}>
            {routes.length + index > 0 && <Divider />}
            <RetiredFavouriteRow savedRoute={savedRoute} />
          </View>
        ))}
      </Card>
      {routes.length > 0 && (
        <View style={styles.footer}>
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t('favourites.swipeHint')}
          </AppText>
          <Button
            size="small"
            variant={isEditing ? 'primary' : 'tinted'}
            label={t(isEditing ? 'favourites.done' : 'favourites.edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.xs },
  hint: { flex: 1 },
});
