import { useTranslation } from 'react-i18next';

import type { LegArrivals } from '../../hooks/useLegArrivals';
import type { TransitMode } from '../../models/api';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { formatEstimate, formatStopsAway } from '../route/arrivalText';

/** The next vehicle to reach the boarding stop, or the reason why none is known. */
export function LegLiveStatus({ mode, status, arrivals }: LegArrivals & { mode: TransitMode }) {
  const { t } = useTranslation();
  const next = arrivals.find((arrival) => arrival.status === 'incoming');
  if (!next) {
    return (
      <AppText variant="captionStrong" color="textSecondary">
        {t(`plan.live.${status}`)}
      </AppText>
    );
  }
  const label = t('plan.nextVehicle', {
    estimate: formatEstimate(next.estimate),
    stopsAway: formatStopsAway(t, mode, next.stopsAway),
  });
  return <Pill tone="live" icon="radio" label={label} />;
}
