import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import { createStylesHook } from '../../hooks/useTheme';
import type { Route } from '../../models/api';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { VehicleIcon } from '../route/VehicleIcon';

const WAITING_RIDER_ICONS = ['person', 'people', 'person'] as const;
const HALO_SIZE = 84;

/** What other riders see: an anonymous vehicle that approaches their stops. */
export function ShareIllustration({ route }: { route: Route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useRouteLineColor(route);
  return (
    <View aria-hidden style={styles.scene}>
      <View style={[styles.line, { backgroundColor: color }]} />
      <View style={styles.column}>
        <View style={[styles.halo, { backgroundColor: color }]} />
        <View style={styles.vehicle}>
          <VehicleIcon route={route} type="trip" size={54} />
        </View>
        <View style={styles.label}>
          <Pill icon="radio" tone="live" label={t('trip.intro.markerLabel')} />
        </View>
      </View>
      {WAITING_RIDER_ICONS.map((icon, index) => (
        <View key={index} style={styles.column}>
          <View style={styles.rider}>
            <Icon name={icon} size={18} color="accent" />
          </View>
          <View style={[styles.stop, { borderColor: color }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scene: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    height: 148,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  line: { position: 'absolute', left: 0, right: 0, top: 82, height: 8 },
  column: { alignItems: 'center', justifyContent: 'center' },
  halo: { width: HALO_SIZE, height: HALO_SIZE, borderRadius: radii.pill, opacity: 0.18 },
  vehicle: { position: 'absolute' },
  label: { position: 'absolute', bottom: HALO_SIZE + spacing.xs, width: 120, alignItems: 'center' },
  rider: {
    position: 'absolute',
    bottom: 26,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  stop: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 4,
    backgroundColor: colors.onButton,
  },
}));
