import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../src/components/common/AppText';
import { Button } from '../src/components/common/Button';
import { Card } from '../src/components/common/Card';
import { FeatureRow } from '../src/components/common/FeatureRow';
import { StackScreen } from '../src/components/layout/StackScreen';
import { CheckoutFooter } from '../src/components/premium/CheckoutFooter';
import { PastDueNotice } from '../src/components/premium/PastDueNotice';
import { PremiumPass } from '../src/components/premium/PremiumPass';
import { SubscriptionTerms } from '../src/components/premium/SubscriptionTerms';
import { spacing } from '../src/constants/theme';
import { useCheckout } from '../src/hooks/useCheckout';
import { useIsPremium } from '../src/hooks/useIsPremium';
import { useOpenSubscriptionManagement } from '../src/hooks/usePurchases';
import { useRequireSignIn } from '../src/hooks/useSignIn';
import { createStylesHook } from '../src/hooks/useTheme';
import { useUser } from '../src/hooks/useUser';
import type { User } from '../src/models/api';

const BENEFITS = [
  { key: 'noAds', icon: 'map', tone: 'accent' },
  { key: 'badge', icon: 'diamond', tone: 'warning' },
  { key: 'support', icon: 'heart', tone: 'live' },
] as const;

function describeSubscription(t: TFunction, { premiumUntil, subscriptionStatus }: User): string {
  const key = subscriptionStatus === 'active' ? 'premium.renewsOn' : 'premium.endsOn';
  return t(key, { date: new Date(premiumUntil ?? 0) });
}

export function PremiumScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const subscriber = useIsPremium() ? user : null;
  const checkout = useCheckout();
  const requireSignIn = useRequireSignIn();
  const openManagement = useOpenSubscriptionManagement();

  function renderFooter() {
    if (user?.subscriptionStatus === 'past_due') return <PastDueNotice />;
    if (subscriber)
      return <Button variant="tinted" label={t('premium.manage')} onPress={openManagement} />;
    return <CheckoutFooter checkout={checkout} />;
  }

  return (
    <StackScreen dismissal="close" footer={<View style={styles.footer}>{renderFooter()}</View>}>
      <View style={styles.hero}>
        <PremiumPass holderName={subscriber?.displayName} />
        <AppText
          role="heading"
          aria-live="polite"
          variant="title"
          style={[styles.centered, styles.title]}
        >
          {subscriber ? t('premium.activeTitle') : t('premium.title')}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {subscriber ? describeSubscription(t, subscriber) : t('premium.subtitle')}
        </AppText>
      </View>
      <Card style={styles.benefits}>
        {BENEFITS.map(({ key, icon, tone }) => (
          <FeatureRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`premium.benefits.${key}.title`)}
            detail={t(`premium.benefits.${key}.description`)}
          />
        ))}
      </Card>
      {!subscriber && (
        <View style={styles.actions}>
          <Button
            variant="plain"
            size="small"
            label={t('premium.restore')}
            isLoading={checkout.isRestoring}
            isDisabled={checkout.isBuying}
            onPress={() => requireSignIn(checkout.restore)}
            style={styles.action}
          />
          <Button
            variant="plain"
            size="small"
            label={t('premium.manage')}
            onPress={openManagement}
            style={styles.action}
          />
        </View>
      )}
      <SubscriptionTerms />
    </StackScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    marginTop: -spacing.inset,
    marginHorizontal: -spacing.md,
    paddingTop: spacing.inset,
    paddingHorizontal: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  hero: { gap: spacing.xs, marginTop: -spacing.md },
  centered: { textAlign: 'center' },
  title: { marginTop: spacing.sm },
  benefits: { gap: spacing.inset, padding: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.inset,
  },
  action: { paddingHorizontal: spacing.inset },
}));
