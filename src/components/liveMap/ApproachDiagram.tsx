import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { opacity, radii } from '../../constants/theme';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import type { RouteView } from '../../hooks/useRouteView';
import { createStylesHook } from '../../hooks/useTheme';
import type { DirectionStop } from '../../models/catalogue';
import { layOutApproach } from '../../services/activity/approachLayout';
import { VehicleIcon } from '../route/VehicleIcon';

const MARKER_SIZE = 28;
const MOVE_DURATION_MS = 900;

function DiagramVehicle({
  fraction,
  isFaded,
  children,
}: {
  fraction: number;
  isFaded: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const percent = useSharedValue(fraction * 100);
  useEffect(
    () => percent.set(withTiming(fraction * 100, { duration: MOVE_DURATION_MS })),
    [fraction, percent],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    left: `${percent.get()}%`,
    opacity: withTiming(isFaded ? opacity.disabled : 1),
  }));
  return <Animated.View style={[styles.slot, animatedStyle]}>{children}</Animated.View>;
}

/** The stops that lead to the rider's, with the incoming vehicles. The text around it says the same. */
export function ApproachDiagram({
  view,
  riderStop,
}: {
  view: RouteView;
  riderStop: DirectionStop;
}) {
  const styles = useStyles();
  const color = useRouteLineColor(view.route);
  const { stopFractions, vehicles } = layOutApproach(
    view.direction.stopDistancesM,
    riderStop.index,
    view.arrivals,
  );
  return (
    <View aria-hidden style={styles.diagram}>
      <View style={[styles.line, { backgroundColor: color }]} />
      {stopFractions.map((fraction) => (
        <View key={fraction} style={[styles.slot, { left: `${fraction * 100}%` }]}>
          <View style={[styles.stop, { borderColor: color }]} />
        </View>
      ))}
      <View style={[styles.slot, styles.riderHalo]}>
        <View style={styles.rider} />
      </View>
      {vehicles.map(({ arrival, fraction }) => (
        <DiagramVehicle key={arrival.vehicle.id} fraction={fraction} isFaded={arrival.isFaded}>
          <VehicleIcon route={view.route} type={arrival.vehicle.type} size={MARKER_SIZE} />
        </DiagramVehicle>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  diagram: { height: MARKER_SIZE, marginHorizontal: MARKER_SIZE / 2, justifyContent: 'center' },
  line: { height: 5, marginLeft: -MARKER_SIZE / 2, borderRadius: radii.pill },
  slot: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stop: {
    width: 10,
    height: 10,
    borderWidth: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.onButton,
  },
  riderHalo: { left: '100%', borderRadius: radii.pill, backgroundColor: colors.accentTint },
  rider: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.onButton,
    borderRadius: radii.pill,
    backgroundColor: colors.rider,
  },
}));
