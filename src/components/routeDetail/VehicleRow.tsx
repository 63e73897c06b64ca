import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVehicleIcon } from '../../constants/icons';
import { radii, spacing } from '../../constants/theme';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import { createStylesHook } from '../../hooks/useTheme';
import type { Route } from '../../models/api';
import type { Arrival } from '../../services/arrivals/arrivals';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { formatObservation } from '../route/arrivalText';
import { TimelineTrack, type TrackPosition } from './TimelineTrack';

interface VehicleRowProps extends TrackPosition {
  route: Route;
  arrival: Arrival;
}

export function VehicleRow({ route, arrival, isFirst, isLast }: VehicleRowProps) {
  const { vehicle, ageSeconds, isFaded } = arrival;
  const { t } = useTranslation();
  const styles = useStyles();
  const lineColor = useRouteLineColor(route);
  const isDimmed = isFaded || arrival.status === 'passed';
  return (
    <View accessible style={styles.row}>
      <TimelineTrack color={lineColor} isFirst={isFirst} isLast={isLast}>
        <View style={[styles.marker, isDimmed && styles.dimmedMarker]}>
          <Icon name={getVehicleIcon(vehicle.type, route.mode)} size={15} color="onInverse" />
        </View>
      </TimelineTrack>
      <View style={styles.pills}>
        <Pill
          tone={isDimmed ? 'neutral' : 'live'}
          icon="radio"
          label={formatObservation(t, vehicle, ageSeconds)}
        />
        {vehicle.crowding && (
          <Pill
            tone={vehicle.crowding === 'low' ? 'neutral' : 'warning'}
            icon="people"
            label={t(`common.crowding.${vehicle.crowding}`)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 32,
    paddingLeft: spacing.inset,
    paddingRight: spacing.md,
  },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.surface,
    backgroundColor: colors.inverse,
  },
  dimmedMarker: { backgroundColor: colors.textSecondary },
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
}));
