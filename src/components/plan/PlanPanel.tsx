import type { LegArrivals } from '../../hooks/useLegArrivals';
import type { PlanEndpoints } from '../../hooks/usePlanEndpoints';
import type { PlanOptions } from '../../hooks/usePlanOptions';
import type { LatLon } from '../../models/geo';
import { LegLiveStatus } from './LegLiveStatus';
import { NoRoutePanel } from './NoRoutePanel';
import { OptionsPanel } from './OptionsPanel';
import { PickerPanel } from './PickerPanel';
import { StepsPanel } from './StepsPanel';

interface PlanPanelProps {
  trip: PlanEndpoints;
  options: PlanOptions;
  crosshairPoint: LatLon | null;
  legArrivals: LegArrivals;
  onCoveredHeightChange: (height: number) => void;
}

/** Chooses the panel for the present stage of planning. */
export function PlanPanel({
  trip,
  options,
  crosshairPoint,
  legArrivals,
  onCoveredHeightChange,
}: PlanPanelProps) {
  const { plan, openedOption } = options;

  if (trip.pickingKind) {
    return (
      <PickerPanel
        key={trip.pickingKind}
        kind={trip.pickingKind}
        point={crosshairPoint}
        otherPoint={trip.endpoints[trip.pickingKind === 'origin' ? 'destination' : 'origin']}
        onChoosePoint={trip.choosePoint}
        onChooseRiderLocation={trip.chooseRiderLocation}
        onCancel={trip.canCancelPicking ? trip.cancelPicking : undefined}
        onCoveredHeightChange={onCoveredHeightChange}
      />
    );
  }

  if (openedOption) {
    const legIndex = options.framedLegIndex ?? 0;
    return (
      <StepsPanel
        option={openedOption}
        legIndex={legIndex}
        liveStatus={
          <LegLiveStatus mode={openedOption.legs[legIndex].route.mode} {...legArrivals} />
        }
        onSelectLeg={options.frameLeg}
        onClose={options.closeOption}
        onCoveredHeightChange={onCoveredHeightChange}
      />
    );
  }

  if (plan && (plan.walk || plan.options.length > 0)) {
    return (
      <OptionsPanel
        plan={plan}
        shownOption={options.shownOption}
        onRefreshLocation={trip.isRiderLocationStale ? trip.refreshRiderLocation : undefined}
        onOpenOption={options.openOption}
        onCoveredHeightChange={onCoveredHeightChange}
      />
    );
  }

  return (
    <NoRoutePanel
      endpoints={trip.endpoints}
      maxTransfers={options.maxTransfers}
      onAllowTwoTransfers={options.allowTwoTransfers}
      onPick={trip.startPicking}
      onCoveredHeightChange={onCoveredHeightChange}
    />
  );
}
