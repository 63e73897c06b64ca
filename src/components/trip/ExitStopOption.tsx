import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import { createStylesHook } from '../../hooks/useTheme';
import type { Route } from '../../models/api';
import { formatDistance } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TimelineTrack } from '../routeDetail/TimelineTrack';

interface ExitStopOptionProps {
  name: string;
  route: Route;
  distanceM: number;
  isLast: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** One stop ahead of the rider, on a vertical line in the route's colour. */
export function ExitStopOption({
  name,
  route,
  distanceM,
  isLast,
  isSelected,
  onPress,
}: ExitStopOptionProps) {
  const styles = useStyles();
  const color = useRouteLineColor(route);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <TimelineTrack color={color} isFirst={false} isLast={isLast}>
        {isSelected ? (
          <View style={styles.flag}>
            <Icon name="flag" size={14} color="onInverse" />
          </View>
        ) : (
          <View style={[styles.dot, { borderColor: color }]} />
        )}
      </TimelineTrack>
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="detail" color={isSelected ? 'accent' : 'textSecondary'}>
        {formatDistance(distanceM)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inset,
    minHeight: 52,
    paddingLeft: spacing.inset,
    paddingRight: spacing.md,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 3,
    backgroundColor: colors.onButton,
  },
  flag: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
  name: { flex: 1, paddingVertical: spacing.sm },
}));
