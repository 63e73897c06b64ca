import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { AppText } from '../../src/components/common/AppText';
import { Pill } from '../../src/components/common/Pill';
import { AdLayout } from '../../src/components/premium/AdLayout';
import { PremiumBanner } from '../../src/components/premium/PremiumBanner';
import type { AdSlotProps } from '../../src/models/ads';

const TEXTS = {
  es: { tag: 'Anuncio', body: 'Espacio publicitario' },
  en: { tag: 'Ad', body: 'Advertising space' },
};

const useIsProductionBanner = create(() => false);

export function PlaceholderAd({ onRemoveAds }: AdSlotProps) {
  const { tag, body } = useTranslation().i18n.language === 'en' ? TEXTS.en : TEXTS.es;
  if (useIsProductionBanner()) return <PremiumBanner onRemoveAds={onRemoveAds} />;
  return (
    <AdLayout leading={<Pill label={tag} />} onRemoveAds={onRemoveAds}>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {body}
      </AppText>
    </AdLayout>
  );
}

/** Previews the release's banner in place of the placeholder. */
PlaceholderAd.showProductionBanner = (isShown: boolean) => useIsProductionBanner.setState(isShown);
