import { useTranslation } from 'react-i18next';

import { useIsPremium } from '../../hooks/useIsPremium';
import { useOpenSubscriptionManagement } from '../../hooks/usePurchases';
import { useUser } from '../../hooks/useUser';
import { Notice } from '../common/Notice';

/** Renders nothing unless the store failed to collect the rider's last payment. */
export function PastDueNotice() {
  const { t } = useTranslation();
  const user = useUser();
  const isPremium = useIsPremium();
  const openManagement = useOpenSubscriptionManagement();
  if (user?.subscriptionStatus !== 'past_due' || user.premiumUntil === null) return null;
  return (
    <Notice
      icon="card"
      message={
        isPremium
          ? t('premium.pastDue', { date: new Date(user.premiumUntil) })
          : t('premium.pastDueEnded')
      }
      action={{ label: t('premium.updatePayment'), onPress: openManagement }}
    />
  );
}
