import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { dismissToast, useToastStore, type Toast } from '../../stores/toastStore';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4_000;
const TAB_BAR_CLEARANCE = 76;
const TONE_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
} as const;

function ToastCard({ toast: { id, message, tone = 'info', action } }: { toast: Toast }) {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeout = setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [id, message]);

  return (
    <Animated.View entering={FadeIn} style={[styles.toast, !action && styles.passive]}>
      <Icon name={TONE_ICONS[tone]} color="onInverse" />
      <AppText role="alert" variant="detailStrong" color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        >
          <AppText variant="detailStrong" color="inverseAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** Shows plain toasts at the top, clear of panels, and toasts with an action within thumb reach. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = useToastStore((state) => state.toasts);
  const renderToast = (toast: Toast) => <ToastCard key={toast.id} toast={toast} />;
  return (
    <>
      <View style={[styles.stack, { top: insets.top + spacing.sm }]}>
        {toasts.filter((toast) => !toast.action).map(renderToast)}
      </View>
      <View style={[styles.stack, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
        {toasts.filter((toast) => toast.action).map(renderToast)}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stack: {
    position: 'absolute',
    left: spacing.inset,
    right: spacing.inset,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    ...shadows.high,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.inset },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: spacing.sm },
}));
