import { View } from 'react-native';

import { MODE_ICONS } from '../../constants/icons';
import { radii, shadows } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { Route } from '../../models/api';
import { getRouteColor, getTextColorOn } from '../../utils/color';
import { Icon } from '../common/Icon';

const MAX_DOT_COUNT = 9;

interface RideDiagramProps {
  route: Route;
  /** Stops between the vehicle and the end of the diagram. */
  intermediateStopCount: number;
  hasExitStop: boolean;
}

/** A decorative strip: the vehicle, the stops ahead, and a flag where the rider gets off. */
export function RideDiagram({ route, intermediateStopCount, hasExitStop }: RideDiagramProps) {
  const styles = useStyles();
  const color = getRouteColor(route);
  const dotCount = Math.min(intermediateStopCount, MAX_DOT_COUNT);
  return (
    <View aria-hidden style={styles.diagram}>
      <View style={[styles.line, { backgroundColor: color }]} />
      <View style={[styles.marker, styles.vehicle, { backgroundColor: color }]}>
        <Icon name={MODE_ICONS[route.mode]} size={14} hexColor={getTextColorOn(color)} />
      </View>
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, { borderColor: color }]} />
      ))}
      {hasExitStop ? (
        <View style={[styles.marker, styles.flag]}>
          <Icon name="flag" size={14} color="onInverse" />
        </View>
      ) : (
        <View style={[styles.terminal, { borderColor: color }]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 32,
    paddingLeft: 22,
  },
  line: { position: 'absolute', left: 2, right: 8, height: 5, borderRadius: radii.pill },
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  vehicle: shadows.low,
  flag: { backgroundColor: colors.inverse },
  dot: {
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.onButton,
  },
  terminal: {
    width: 17,
    height: 17,
    borderRadius: radii.pill,
    borderWidth: 4,
    backgroundColor: colors.onButton,
  },
}));
