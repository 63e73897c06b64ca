import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './Pill';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An inline message, announced when it appears, with an optional next step. */
export function Notice({ message, icon = 'alert-circle', tone = 'warning', action }: NoticeProps) {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={text} />
      <View style={styles.content}>
        <AppText role="alert" aria-live="polite" variant="detail" color={text}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="detailStrong" color={text} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.inset,
    borderRadius: radii.control,
  },
  content: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.inset,
    marginTop: -spacing.xs,
    marginBottom: -spacing.inset,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
