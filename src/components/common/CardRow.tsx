import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Divider } from './Card';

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
