import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import { createStylesHook } from '../../hooks/useTheme';
import type { DirectionId, Route } from '../../models/api';
import type { DirectionStop } from '../../models/catalogue';
import { findConnections } from '../../services/routeDetail/connections';
import { chooseRiderStop } from '../../stores/riderStopStore';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RouteBadge } from '../route/RouteBadge';
import { TimelineTrack, type TrackPosition } from './TimelineTrack';

interface StopRowProps extends TrackPosition {
  route: Route;
  directionId: DirectionId;
  stop: DirectionStop;
  /** Present on the rider's stop only. */
  riderStopLabel?: string;
}

export const StopRow = memo(function StopRow({
  route,
  directionId,
  stop,
  riderStopLabel,
  isFirst,
  isLast,
}: StopRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lineColor = useRouteLineColor(route);
  const connections = findConnections(useCatalogue(), route, stop);
  const isRiderStop = riderStopLabel !== undefined;
  return (
    <Touchable
      accessibilityHint={isRiderStop ? undefined : t('routeDetail.chooseStopHint')}
      onPress={() => chooseRiderStop({ routeId: route.id, directionId, stopIndex: stop.index })}
      style={[styles.row, isRiderStop && styles.riderRow]}
    >
      <TimelineTrack color={lineColor} isFirst={isFirst} isLast={isLast}>
        <View style={isRiderStop ? styles.riderDot : styles.dot} />
      </TimelineTrack>
      <View style={styles.text}>
        <AppText
          variant={isRiderStop || isFirst || isLast ? 'bodyStrong' : 'body'}
          style={styles.name}
        >
          {stop.name}
        </AppText>
        {isRiderStop && (
          <AppText variant="detailStrong" color="accent">
            {riderStopLabel}
          </AppText>
        )}
      </View>
      {connections.length > 0 && (
        <View style={styles.connections}>
          {connections.map((connection) => (
            <RouteBadge key={connection.id} route={connection} size="small" />
          ))}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.inset,
    paddingRight: spacing.md,
  },
  riderRow: { backgroundColor: colors.accentTint },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  riderDot: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.onButton,
    backgroundColor: colors.rider,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  name: { fontSize: 15, lineHeight: 20 },
  connections: {
    maxWidth: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
}));
