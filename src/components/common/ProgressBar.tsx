import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { radii, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const FILL_DURATION_MS = 700;

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ value, label, color = 'accent', height = 10 }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const shownPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));

  useEffect(() => {
    shownPercent.set(withTiming(percent, { duration: FILL_DURATION_MS }));
  }, [percent, shownPercent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
