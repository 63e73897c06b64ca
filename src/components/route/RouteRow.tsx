import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Route } from '../../models/api';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RouteBadge } from './RouteBadge';

interface RouteRowProps extends AccessibilityProps {
  route: Route;
  detail: string;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A route in a list. The name may wrap, since branches differ only in its last words. */
export function RouteRow({
  route,
  detail,
  trailing,
  onPress,
  ...accessibilityProps
}: RouteRowProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      <RouteBadge route={route} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {route.name}
        </AppText>
        <AppText variant="detail" color="textSecondary" numberOfLines={1} style={styles.detail}>
          {detail}
        </AppText>
      </View>
      {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inset,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  name: { fontSize: 15, lineHeight: 20 },
  detail: { fontSize: 13, lineHeight: 18 },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
