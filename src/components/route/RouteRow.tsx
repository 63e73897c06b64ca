import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import type { Route } from '../../models/api';
import { AppText } from '../common/AppText';
import { cardRowLayout } from '../common/CardRow';
import { Touchable } from '../common/Touchable';
import { RouteBadge } from './RouteBadge';

interface RouteRowProps extends AccessibilityProps {
  route: Route;
  detail: string;
  trailing?: ReactNode;
  /** Sits under `trailing`, or under the text where the row is too narrow for both. */
  status?: ReactNode;
  onPress: () => void;
}

/** A route in a list. The name may wrap, since branches differ only in its last words. */
export function RouteRow({
  route,
  detail,
  trailing,
  status,
  onPress,
  ...accessibilityProps
}: RouteRowProps) {
  const isCompact = useIsCompact();
  return (
    <Touchable onPress={() => onPress()} style={cardRowLayout} {...accessibilityProps}>
      <RouteBadge route={route} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {route.name}
        </AppText>
        <AppText variant="detail" color="textSecondary" numberOfLines={1} style={styles.detail}>
          {detail}
        </AppText>
        {isCompact && status && <View style={styles.statusLine}>{status}</View>}
      </View>
      {(trailing || (status && !isCompact)) && (
        <View style={styles.trailing}>
          {trailing}
          {!isCompact && status}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  name: { fontSize: 15, lineHeight: 20 },
  detail: { fontSize: 13, lineHeight: 18 },
  statusLine: { alignItems: 'flex-start', marginTop: 2 },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
