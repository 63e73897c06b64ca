import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { PremiumOffer } from '../../models/billing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function PlanCard({ displayPrice }: PremiumOffer) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.description}>
        <AppText variant="bodyStrong">{t('premium.plan.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('premium.plan.detail')}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="heading">{displayPrice}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('premium.plan.period')}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  description: { flex: 1 },
  price: { alignItems: 'flex-end' },
}));
