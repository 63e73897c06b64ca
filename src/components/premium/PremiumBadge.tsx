import { useTranslation } from 'react-i18next';

import { Pill } from '../common/Pill';

export function PremiumBadge() {
  const { t } = useTranslation();
  return <Pill icon="diamond" tone="warning" label={t('premium.name')} />;
}
