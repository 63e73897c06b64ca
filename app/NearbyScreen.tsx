import { useTranslation } from 'react-i18next';

import { TabScreen } from '../src/components/layout/TabScreen';
import { LocationState } from '../src/components/nearby/LocationState';
import { NearbyRoutes } from '../src/components/nearby/NearbyRoutes';
import { useCoarsePosition } from '../src/hooks/useCoarsePosition';

export function NearbyScreen() {
  const { t } = useTranslation();
  const position = useCoarsePosition();
  if (position) return <NearbyRoutes position={position} />;
  return (
    <TabScreen title={t('common.tabs.Nearby')}>
      <LocationState />
    </TabScreen>
  );
}
