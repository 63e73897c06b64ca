import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Divider } from './Card';

/** The layout of a row with a leading badge or icon. */
export const cardRowLayout = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.inset,
  minHeight: 60,
  paddingHorizontal: spacing.md,
  paddingVertical: 10,
} as const;

/** How far past the screen a list renders. Each row costs time on opening and at every keystroke. */
export const LIST_DRAW_DISTANCE = 120;

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive rows look like a single `Card`. */
export function CardRow({ isFirst, isLast, hasDivider = true, children }: CardRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {hasDivider && !isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.surface, borderCurve: 'continuous', overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
