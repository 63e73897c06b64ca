import { createContext, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Caps the system font scale for a subtree. Content screens scale fully. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
