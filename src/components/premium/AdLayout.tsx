import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { AdSlotProps } from '../../models/ads';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface AdLayoutProps extends AdSlotProps {
  leading: ReactNode;
  children: ReactNode;
}

/** The row of an `AdSlot`: its content, then the link to Premium. */
export function AdLayout({ leading, children, onRemoveAds }: AdLayoutProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>{children}</View>
      <Touchable onPress={() => onRemoveAds()} style={styles.link}>
        <AppText variant="detailStrong" color="accent">
          {t('premium.removeAds')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  content: { flex: 1 },
  link: { alignSelf: 'stretch', justifyContent: 'center', paddingRight: spacing.md },
});
