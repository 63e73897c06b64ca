import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogue } from '../../hooks/useCatalogue';
import type { Crosshair } from '../../hooks/useCrosshair';
import type { PlanEndpoints } from '../../hooks/usePlanEndpoints';
import type { PlanOptions } from '../../hooks/usePlanOptions';
import { useTheme } from '../../hooks/useTheme';
import type { MapInsets, MapRider } from '../../models/map';
import type { PlanLeg } from '../../models/plan';
import type { Arrival } from '../../services/arrivals/arrivals';
import { TransitMap } from '../map/TransitMap';
import { createVehicleMarker } from '../map/vehicleMarkers';
import { createApproachLines, createEndpointPins, createTripScene } from './planScene';

interface PlanMapProps {
  trip: PlanEndpoints;
  options: PlanOptions;
  crosshair: Crosshair;
  leg: PlanLeg | null;
  arrivals: Arrival[];
  rider: MapRider | null;
  insets: MapInsets;
}

/** Shows the trip with the vehicles of `leg`, or a free map while the rider picks a point. */
export function PlanMap({ trip, options, crosshair, leg, arrivals, rider, insets }: PlanMapProps) {
  const { t } = useTranslation();
  const index = useCatalogue();
  const walkColor = useTheme().colors.textSecondary;
  const { endpoints, pickingKind } = trip;
  const { plan, shownOption: option, framedLegIndex } = options;

  const scene = useMemo(() => {
    const { origin, destination } = endpoints;
    if (!origin || !destination) return null;
    const isWalkSuggested = Boolean(plan?.walk);
    return createTripScene(index, {
      origin,
      destination,
      option,
      isWalkSuggested,
      framedLegIndex,
      walkColor,
    });
  }, [endpoints, framedLegIndex, index, option, plan, walkColor]);

  const vehicles = useMemo(() => {
    if (!leg) return [];
    const shape = index.getShape(leg.direction);
    return arrivals.map((arrival) => createVehicleMarker(t, leg.route, shape, arrival));
  }, [arrivals, index, leg, t]);

  const lines = useMemo(
    () => [...(leg ? createApproachLines(index, leg, arrivals) : []), ...(scene?.lines ?? [])],
    [arrivals, index, leg, scene],
  );

  const sharedProps = { pins: createEndpointPins(trip), rider, insets };
  if (!pickingKind)
    return <TransitMap {...sharedProps} {...scene} lines={lines} vehicles={vehicles} />;
  return (
    <TransitMap
      {...sharedProps}
      camera={crosshair.camera}
      onCameraIdle={crosshair.handleCameraIdle}
      onMapPress={crosshair.centerOn}
      onUserMove={() => {
        // A position that arrives now must not replace the origin that the rider is picking.
        trip.startPicking(pickingKind);
        crosshair.handleUserMove();
      }}
    />
  );
}
