import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useMapPage } from '../../hooks/useMapPage';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { LatLon } from '../../models/geo';
import type { MapInsets, MapScene } from '../../models/map';
import { createMapBridge } from '../../services/map/mapBridge';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const MAX_LABEL_FONT_SCALE = 1.2;
const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

interface TransitMapProps extends Partial<Omit<MapScene, 'appearance'>> {
  onStopPress?: (stopId: string) => void;
  onVehiclePress?: (vehicleId: string) => void;
  onMapPress?: (point: LatLon) => void;
  /** The rider began to pan or zoom. The map then ignores `camera` until it changes. */
  onUserMove?: () => void;
  /** `center` is the centre of the area that `insets` leave free. */
  onCameraIdle?: (center: LatLon) => void;
}

/** The city map with routes, stops and vehicles. It fills its parent, behind its siblings. */
export function TransitMap({
  lines = [],
  stops = [],
  vehicles = [],
  pins = [],
  rider = null,
  camera = null,
  insets = NO_INSETS,
  onStopPress,
  onVehiclePress,
  onMapPress,
  onUserMove,
  onCameraIdle,
}: TransitMapProps) {
  const { t, i18n } = useTranslation();
  const { mapHost } = useAdapters();
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const styles = useStyles();
  const page = useMapPage();
  const [{ attachHost, setScene, receiveMessage }] = useState(() =>
    createMapBridge(mapHost.readTileRange),
  );

  // The bridge sends only the properties whose value has changed.
  useEffect(() => {
    const title = t('transitMap.title');
    const appearance = { isDark, isMotionReduced, fontScale, language: i18n.language, title };
    setScene({ appearance, insets, lines, stops, vehicles, pins, rider, camera });
  });

  function handleMessage(message: string): void {
    const event = receiveMessage(message);
    switch (event?.type) {
      case 'loaded':
      case 'failed':
        return page.setStatus(event.type);
      case 'stopPress':
        return onStopPress?.(event.id);
      case 'vehiclePress':
        return onVehiclePress?.(event.id);
      case 'mapPress':
        return onMapPress?.(event.point);
      case 'userMove':
        return onUserMove?.();
      case 'cameraIdle':
        return onCameraIdle?.(event.center);
    }
  }

  return (
    <View style={styles.container}>
      {page.status !== 'failed' && (
        <mapHost.View
          key={page.key}
          ref={attachHost}
          onMessage={handleMessage}
          onTerminate={page.handleTerminate}
        />
      )}
      {page.status !== 'loaded' && (
        <View style={[styles.status, insets]}>
          {page.status === 'loading' ? (
            <ActivityIndicator aria-label={t('transitMap.loading')} color={colors.textSecondary} />
          ) : (
            <>
              <AppText role="heading" variant="subheading" style={styles.text}>
                {t('transitMap.failedTitle')}
              </AppText>
              <AppText variant="detail" color="textSecondary" style={styles.text}>
                {t('transitMap.failedMessage')}
              </AppText>
              <Button label={t('common.retry')} onPress={page.retry} />
            </>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  status: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl + spacing.md,
  },
  text: { textAlign: 'center' },
}));
