import { StyleSheet, View } from 'react-native';

import { MODE_ICONS } from '../../constants/icons';
import { fonts, MAP_CONTROL_MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import type { Route } from '../../models/api';
import { getRouteColor, getTextColorOn } from '../../utils/color';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const MAX_SHORT_CODE_LENGTH = 3;

interface RouteBadgeProps {
  route: Route;
  size?: 'regular' | 'small';
  hasModeIcon?: boolean;
}

export function RouteBadge({ route, size = 'regular', hasModeIcon = false }: RouteBadgeProps) {
  const backgroundColor = getRouteColor(route);
  const color = getTextColorOn(backgroundColor);
  const isSmallText = size === 'small' || route.code.length > MAX_SHORT_CODE_LENGTH;
  return (
    <View style={[styles.badge, styles[size], { backgroundColor }]}>
      {(hasModeIcon || route.code === '') && (
        <Icon name={MODE_ICONS[route.mode]} size={14} hexColor={color} />
      )}
      <AppText
        variant={isSmallText ? 'captionStrong' : 'detailStrong'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAP_CONTROL_MAX_FONT_SCALE}
        style={[styles.code, { color }]}
      >
        {route.code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: 96,
    borderRadius: radii.badge,
    borderCurve: 'continuous',
  },
  regular: { minWidth: 44, minHeight: 30, paddingHorizontal: spacing.xs },
  small: { minWidth: 30, minHeight: 24, paddingHorizontal: 6 },
  code: { flexShrink: 1, fontFamily: fonts.bold },
});
