import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLatestActivity } from '../../hooks/useActivity';
import { useAdapters } from '../../hooks/useAdapters';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePausedValue } from '../../hooks/usePausedValue';
import { useLocationStatus } from '../../hooks/useRiderLocation';
import { useTouchActivity } from '../../hooks/useTouchActivity';
import type { TransitMode } from '../../models/api';
import type { NearbyRoute } from '../../models/catalogue';
import type { LatLon } from '../../models/geo';
import {
  findNearbyRoutes,
  NEARBY_RADIUS_M,
  NEARBY_WIDE_RADIUS_M,
} from '../../services/nearby/findNearbyRoutes';
import { formatInteger } from '../../utils/format';
import { Button } from '../common/Button';
import { CardRow, LIST_DRAW_DISTANCE } from '../common/CardRow';
import { Notice } from '../common/Notice';
import { TabScreen } from '../layout/TabScreen';
import { ActivityErrorNotice } from '../route/ActivityErrorNotice';
import { ModeFilter } from '../route/ModeFilter';
import { NearbyRow } from './NearbyRow';
import { NoNearbyRoutes } from './NoNearbyRoutes';

export function NearbyRoutes({ position }: { position: LatLon }) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const catalogue = useCatalogue();
  const activity = useLatestActivity();
  const isVisible = useIsScreenVisible();
  const isApproximate = useLocationStatus() === 'imprecise';
  const touch = useTouchActivity();
  const [mode, setMode] = useState<TransitMode | null>(null);
  const [radiusM, setRadiusM] = useState(NEARBY_RADIUS_M);

  // Rows keep their order while the rider touches the list.
  const origin = usePausedValue(position, touch.isActive || !isVisible);
  const allRoutes = useMemo(
    () => findNearbyRoutes(catalogue, origin, radiusM),
    [catalogue, origin, radiusM],
  );
  const routes = useMemo(
    () => allRoutes.filter(({ route }) => mode === null || route.mode === mode),
    [allRoutes, mode],
  );

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<NearbyRoute>) => (
      <CardRow isFirst={index === 0} isLast={index === routes.length - 1}>
        <NearbyRow nearbyRoute={item} activity={activity} isApproximate={isApproximate} />
      </CardRow>
    ),
    [activity, isApproximate, routes.length],
  );

  const isWide = radiusM === NEARBY_WIDE_RADIUS_M;
  const otherRadiusM = isWide ? NEARBY_RADIUS_M : NEARBY_WIDE_RADIUS_M;
  const toggleRadius = () => setRadiusM(otherRadiusM);
  const notices = (
    <View style={styles.notices}>
      {isApproximate && (
        <Notice
          icon="locate"
          message={t('nearby.imprecise')}
          action={{ label: t('common.openSettings'), onPress: location.openSettings }}
        />
      )}
      {routes.length > 0 && <ActivityErrorNotice status={activity.status} />}
    </View>
  );

  return (
    <TabScreen
      title={t('common.tabs.Nearby')}
      subtitle={
        allRoutes.length > 0
          ? t('nearby.summary', { count: routes.length, radius: formatInteger(radiusM) })
          : undefined
      }
    >
      {allRoutes.length > 0 && <ModeFilter value={mode} onChange={setMode} />}
      {routes.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
          {notices}
          <NoNearbyRoutes
            position={origin}
            radiusM={radiusM}
            mode={mode}
            hasOtherModes={allRoutes.length > 0}
            onWiden={toggleRadius}
            onClearFilter={() => setMode(null)}
          />
        </ScrollView>
      ) : (
        <FlashList
          key={mode}
          aria-label={t('nearby.list')}
          data={routes}
          renderItem={renderItem}
          drawDistance={LIST_DRAW_DISTANCE}
          keyExtractor={({ route }) => route.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={notices}
          ListFooterComponent={
            <Button
              variant="tinted"
              label={t(isWide ? 'nearby.narrow' : 'nearby.widen', {
                radius: formatInteger(otherRadiusM),
              })}
              onPress={toggleRadius}
              style={styles.radiusButton}
            />
          }
          {...touch.scrollViewHandlers}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  emptyContent: { flexGrow: 1 },
  notices: { gap: spacing.sm, paddingBottom: spacing.sm },
  radiusButton: { marginTop: spacing.inset },
});
