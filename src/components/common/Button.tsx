import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'button', text: 'onButton' },
  tinted: { fill: 'accentTint', text: 'accent' },
  neutral: { fill: 'fill', text: 'text' },
  danger: { fill: 'dangerButton', text: 'onButton' },
  plain: { fill: null, text: 'accent' },
} satisfies Record<string, { fill: ColorName | null; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `tile` stacks the icon over the label, for a row of equal actions. */
  size?: 'large' | 'small' | 'tile';
  icon?: IconName;
  accessory?: ReactNode;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessory,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} color={text} />}
      <AppText variant={LABEL_VARIANTS[size]} color={text} style={styles.label}>
        {label}
      </AppText>
      {accessory}
    </Touchable>
  );
}

const LABEL_VARIANTS = {
  large: 'bodyStrong',
  small: 'detailStrong',
  tile: 'captionStrong',
} as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderCurve: 'continuous',
  },
  large: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, borderRadius: radii.pill },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'column',
    gap: 2,
    minHeight: 54,
    paddingHorizontal: 3,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
