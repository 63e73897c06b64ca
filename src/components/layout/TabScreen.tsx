import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { StatusBanners } from './StatusBanners';

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** Fills the rest of the screen and does its own scrolling and side padding. */
  children: ReactNode;
}

export function TabScreen({ title, subtitle, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.banners}>
        <StatusBanners />
      </View>
      <View style={styles.header}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banners: { gap: spacing.sm, paddingHorizontal: spacing.inset },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
