import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface StackScreenProps {
  title?: string;
  /** `close` suits a screen that slides up from the bottom. */
  dismissal?: 'back' | 'close';
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  dismissal = 'back',
  isScrollable = true,
  footer,
  children,
}: StackScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
        <IconButton
          variant="scrim"
          icon={dismissal === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${dismissal}`)}
          onPress={navigation.goBack}
        />
        {title !== undefined && (
          <AppText role="heading" variant="subheading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        )}
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
      )}
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      <View style={{ height: insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.inset,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE, textAlign: 'center' },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  list: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.inset },
}));
