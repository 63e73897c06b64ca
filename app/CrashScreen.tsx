import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../src/components/common/EmptyState';
import { createStylesHook } from '../src/hooks/useTheme';
import { clearSelectedRoute } from '../src/stores/selectionStore';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  // The selected route is restored at launch, so one that causes the error would cause it forever.
  function restartApp() {
    clearSelectedRoute();
    resetErrorBoundary();
  }

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: restartApp }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
