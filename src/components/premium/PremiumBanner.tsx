import { useTranslation } from 'react-i18next';

import type { AdSlotProps } from '../../models/ads';
import { AppText } from '../common/AppText';
import { AdLayout } from './AdLayout';
import { PremiumBadge } from './PremiumBadge';

/** The production `AdSlot`: the app advertises its own subscription. */
export function PremiumBanner({ onRemoveAds }: AdSlotProps) {
  const { t } = useTranslation();
  return (
    <AdLayout leading={<PremiumBadge />} onRemoveAds={onRemoveAds}>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {t('premium.bannerMessage')}
      </AppText>
    </AdLayout>
  );
}
