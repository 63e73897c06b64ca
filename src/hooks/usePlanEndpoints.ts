import { useState } from 'react';

import type { LatLon } from '../models/geo';
import type { Endpoint, EndpointKind, Endpoints } from '../models/plan';
import { measureDistance } from '../services/geometry/distance';
import { addRecentPoint } from '../stores/recentPointsStore';

/** Beyond this distance from the planned "My location", the rider is offered an update. */
const STALE_LOCATION_DISTANCE_M = 300;

export interface PlanEndpoints {
  endpoints: Endpoints;
  /** The endpoint under the crosshair; null when both are set and neither is being changed. */
  pickingKind: EndpointKind | null;
  /** False when there is no earlier choice to return to. */
  canCancelPicking: boolean;
  isRiderLocationStale: boolean;
  startPicking: (kind: EndpointKind) => void;
  cancelPicking: () => void;
  choosePoint: (point: LatLon) => void;
  /** Makes the rider's location the origin, as soon as there is one. */
  chooseRiderLocation: () => void;
  refreshRiderLocation: () => void;
  swap: () => void;
}

function findMissingKind({ origin, destination }: Endpoints): EndpointKind | null {
  if (!destination) return 'destination';
  return origin ? null : 'origin';
}

/**
 * Holds the two ends of a trip. A null origin stands for the rider's location, which is copied
 * once there is a destination, so that the options do not change with every position.
 */
export function usePlanEndpoints(riderPoint: LatLon | null): PlanEndpoints {
  const [endpoints, setEndpoints] = useState<Endpoints>({ origin: null, destination: null });
  const [editedKind, setEditedKind] = useState<EndpointKind | null>(null);
  const { origin, destination } = endpoints;
  const pickingKind = editedKind ?? findMissingKind(endpoints);
  const riderEndpoint = riderPoint && {
    lat: riderPoint.lat,
    lon: riderPoint.lon,
    isRiderLocation: true,
  };

  if (riderEndpoint && destination && !origin && !editedKind) {
    setEndpoints({ origin: riderEndpoint, destination });
  }

  const refresh = (endpoint: Endpoint | null) =>
    endpoint?.isRiderLocation && riderEndpoint ? riderEndpoint : endpoint;

  function updateEndpoints(changes: Partial<Endpoints>): void {
    setEndpoints({ origin: refresh(origin), destination: refresh(destination), ...changes });
    setEditedKind(null);
  }

  return {
    endpoints,
    pickingKind,
    canCancelPicking: editedKind !== null && editedKind !== findMissingKind(endpoints),
    isRiderLocationStale: [origin, destination].some(
      (endpoint) =>
        endpoint?.isRiderLocation &&
        riderPoint &&
        measureDistance(endpoint, riderPoint) > STALE_LOCATION_DISTANCE_M,
    ),
    startPicking: setEditedKind,
    cancelPicking: () => setEditedKind(null),
    choosePoint({ lat, lon }) {
      addRecentPoint({ lat, lon });
      updateEndpoints({ [pickingKind ?? 'destination']: { lat, lon, isRiderLocation: false } });
    },
    chooseRiderLocation: () => updateEndpoints({ origin: null }),
    refreshRiderLocation: () => updateEndpoints({}),
    swap: () => updateEndpoints({ origin: refresh(destination), destination: refresh(origin) }),
  };
}
