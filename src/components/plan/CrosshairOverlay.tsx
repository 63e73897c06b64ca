import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, shadows, spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { createStylesHook } from '../../hooks/useTheme';
import type { LatLon } from '../../models/geo';
import type { MapInsets } from '../../models/map';
import { AppText } from '../common/AppText';
import { describePoint } from './planText';

const RING_SIZE = 30;
const TICK_LENGTH = 12;
const TICK_WIDTH = 3;
const TICK_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

interface CrosshairOverlayProps {
  /** Null while the map moves. */
  point: LatLon | null;
  insets: MapInsets;
}

/** Marks the centre of the area that `insets` leave free, and names the nearest stop. */
export function CrosshairOverlay({ point, insets }: CrosshairOverlayProps) {
  const { t } = useTranslation();
  const index = useCatalogue();
  const styles = useStyles();
  const description = point && describePoint(t, index, point);

  return (
    <View style={[styles.area, insets]}>
      <View style={styles.labelArea}>
        {description && (
          <View accessible aria-live="polite" style={styles.label}>
            <AppText variant="detailStrong" numberOfLines={2} style={styles.text}>
              {description.title}
            </AppText>
            <AppText
              variant="caption"
              color={description.hasStopNearby ? 'textSecondary' : 'warning'}
              style={styles.text}
            >
              {description.detail}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.ring}>
        {TICK_ROTATIONS.map((rotate) => (
          <View
            key={rotate}
            style={[styles.tick, { transform: [{ rotate }, { translateY: -RING_SIZE / 2 }] }]}
          />
        ))}
        <View style={styles.dot} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  labelArea: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: '50%',
    alignItems: 'center',
    paddingBottom: RING_SIZE,
  },
  label: {
    paddingHorizontal: spacing.inset,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    ...shadows.medium,
  },
  text: { textAlign: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: TICK_WIDTH,
    borderColor: colors.text,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    height: TICK_LENGTH,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.dangerButton },
}));
