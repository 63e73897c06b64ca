import { useTranslation } from 'react-i18next';

import { RULES } from '../../constants/rules.generated';
import type { RouteView } from '../../hooks/useRouteView';
import type { Arrival } from '../../services/arrivals/arrivals';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { VehicleSummary } from './VehicleList';

interface VehicleSheetProps {
  view: RouteView;
  arrival: Arrival;
  onClose: () => void;
}

/** Explains where a marker comes from and how far to trust it. */
export function VehicleSheet({ view, arrival, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const { type } = arrival.vehicle;
  const values = { headsign: view.direction.headsign, minutes: RULES.reportLifetimeSeconds / 60 };
  return (
    <Sheet title={t(`map.explanationTitle.${type}`)} onClose={onClose}>
      <VehicleSummary view={view} arrival={arrival} />
      <Notice
        tone="neutral"
        icon="information-circle"
        message={t(type === 'trip' ? 'map.tripExplanation' : 'map.reportExplanation', values)}
      />
    </Sheet>
  );
}
