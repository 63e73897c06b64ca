import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import { createStylesHook } from '../../hooks/useTheme';
import type { Route } from '../../models/api';
import { Icon } from '../common/Icon';
import { VehicleIcon } from '../route/VehicleIcon';

const MAX_DOT_COUNT = 9;
const MARKER_SIZE = 30;

interface RideDiagramProps {
  route: Route;
  /** Stops between the vehicle and the end of the diagram. */
  intermediateStopCount: number;
  hasExitStop: boolean;
}

/** A decorative strip: the vehicle, the stops ahead, and a flag where the rider gets off. */
export function RideDiagram({ route, intermediateStopCount, hasExitStop }: RideDiagramProps) {
  const styles = useStyles();
  const color = useRouteLineColor(route);
  const dotCount = Math.min(intermediateStopCount, MAX_DOT_COUNT);
  return (
    <View aria-hidden style={styles.diagram}>
      <View style={[styles.line, { backgroundColor: color }]} />
      <VehicleIcon route={route} type="trip" size={MARKER_SIZE} />
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, { borderColor: color }]} />
      ))}
      {hasExitStop ? (
        <View style={styles.flag}>
          <Icon name="flag" size={14} color="onInverse" />
        </View>
      ) : (
        <View
          style={[
            styles.terminal,
            { borderColor: color },
            dotCount < intermediateStopCount && styles.hidden,
          ]}
        />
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
  flag: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    backgroundColor: colors.inverse,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  hidden: { opacity: 0 },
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
