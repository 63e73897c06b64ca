import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { radii, spacing, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const TONE_COLORS = {
  neutral: { fill: 'fill', text: 'textSecondary' },
  accent: { fill: 'accentTint', text: 'accent' },
  live: { fill: 'liveTint', text: 'live' },
  warning: { fill: 'warningTint', text: 'warning' },
  danger: { fill: 'dangerTint', text: 'danger' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small, non-interactive status label. */
export function Pill({ label, icon, tone = 'neutral' }: PillProps) {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="captionStrong" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
