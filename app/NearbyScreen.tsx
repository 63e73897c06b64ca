import { useTranslation } from 'react-i18next';

import { TabScreen } from '../src/components/layout/TabScreen';
import { LocationState } from '../src/components/nearby/LocationState';
import { NearbyRoutes } from '../src/components/nearby/NearbyRoutes';
import { useRiderLocation } from '../src/hooks/useRiderLocation';

export function NearbyScreen() {
  const { t } = useTranslation();
  const location = useRiderLocation();
  if (location.position) {
    return (
      <NearbyRoutes position={location.position} isApproximate={location.status === 'imprecise'} />
    );
  }
  return (
    <TabScreen title={t('common.tabs.Nearby')}>
      <LocationState {...location} />
    </TabScreen>
  );
}
