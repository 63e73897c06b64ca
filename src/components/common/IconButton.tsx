import { View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, radii, shadows, type ColorName } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  neutral: 'text',
  tinted: 'accent',
  primary: 'onButton',
  floating: 'accent',
  plain: 'text',
  scrim: 'text',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` sits over the map; `scrim` darkens any background, a route's colour included. */
  variant?: keyof typeof ICON_COLORS;
  hexColor?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  hexColor,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon
          name={icon}
          color={ICON_COLORS[variant]}
          hexColor={hexColor}
          size={variant === 'floating' ? 22 : 20}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  neutral: { backgroundColor: colors.fill },
  tinted: { backgroundColor: colors.accentTint },
  primary: { backgroundColor: colors.button },
  floating: {
    width: 46,
    height: 46,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.medium,
  },
  plain: {},
  scrim: { backgroundColor: isDark ? 'rgba(128, 128, 140, 0.22)' : 'rgba(0, 0, 0, 0.08)' },
}));
