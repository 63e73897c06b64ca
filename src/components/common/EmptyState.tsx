import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for a list that is empty, failed or unavailable, and offers the next step. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <AppText role="heading" variant="subheading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText aria-live="polite" variant="detail" color="textSecondary" style={styles.text}>
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconCircle: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: spacing.inset, paddingHorizontal: spacing.lg },
}));
