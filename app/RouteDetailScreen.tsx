import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../src/components/common/Button';
import { EmptyState } from '../src/components/common/EmptyState';
import { StackScreen } from '../src/components/layout/StackScreen';
import { RouteBar } from '../src/components/routeDetail/RouteHeader';
import { RouteTimeline } from '../src/components/routeDetail/RouteTimeline';
import { spacing } from '../src/constants/theme';
import { useCatalogue } from '../src/hooks/useCatalogue';
import { useOpenRouteOnMap } from '../src/hooks/useOpenRoute';
import { createStylesHook } from '../src/hooks/useTheme';
import type { RootStackParamList } from '../src/models/navigation';

const TITLE_SCROLL_OFFSET = 40;

export function RouteDetailScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'RouteDetail'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openRouteOnMap = useOpenRouteOnMap();
  const route = useCatalogue().getRoute(params.routeId);
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);

  // A catalogue update can retire the route while this screen is open.
  if (!route) {
    return (
      <StackScreen>
        <EmptyState
          icon="ban"
          title={t('map.unknownRoute')}
          action={{
            label: t('nearby.searchRoute'),
            onPress: () => navigation.replace('RouteSearch'),
          }}
        />
      </StackScreen>
    );
  }

  const direction =
    route.directions.find(({ directionId }) => directionId === params.directionId) ??
    route.directions[0];
  return (
    <View style={styles.screen}>
      <RouteBar route={route} hasTitle={isTitleScrolledOut} />
      <RouteTimeline
        route={route}
        direction={direction}
        onDirectionChange={(directionId) => navigation.setParams({ directionId })}
        onScroll={({ nativeEvent }) =>
          setIsTitleScrolledOut(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.inset) }]}>
        <Button
          icon="map"
          label={t('routeDetail.seeOnMap')}
          onPress={() => openRouteOnMap(route.id, direction.directionId)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.inset,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
